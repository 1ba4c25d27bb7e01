import type { RateSubtotal, TaxFigures, VehicleLog } from '@lib/domain/taxYear';
import type { YearDistance } from '@lib/domain/yearDistance';

import { formatFullDate, formatMonthAndDay } from '../formatDate';
import { formatCents, formatNumber } from '../formatNumber';
import { formatRate } from '../formatTrip';
import { html } from '../reportHtml';

const formatMiles = (miles: number) => formatNumber(miles, 'tenths');

function formatDateRange(firstDate: string, lastDate: string): string {
  const firstDay = formatMonthAndDay(firstDate);
  return firstDate === lastDate ? firstDay : `${firstDay} to ${formatMonthAndDay(lastDate)}`;
}

function renderRateRow(subtotal: RateSubtotal) {
  return html`<tr>
    <td>${formatDateRange(subtotal.firstDate, subtotal.lastDate)}</td>
    <td class="number">${formatNumber(subtotal.tripCount)}</td>
    <td class="number">${formatNumber(subtotal.miles, 'hundredths')}</td>
    <td class="number">
      ${formatRate(subtotal.rateCentsPerMile)}${subtotal.isRateProvisional && ' (provisional)'}
    </td>
    <td class="number">${formatCents(subtotal.amountCents)}</td>
  </tr>`;
}

function renderRoundingNote({ mileageCents, summedTripCents }: TaxFigures) {
  const differenceCents = summedTripCents - mileageCents;
  if (differenceCents === 0) return null;
  const direction = differenceCents > 0 ? 'more' : 'less';
  const difference = `${formatCents(Math.abs(differenceCents))} ${direction}`;
  return html`<p class="supporting">
    Schedule C multiplies total miles by the rate, which gives ${formatCents(mileageCents)}. The
    trip log rounds each trip to the cent and adds up to ${formatCents(summedTripCents)},
    ${difference}.
  </p>`;
}

export function renderDeductionTable(figures: TaxFigures) {
  return html`<table>
      <thead>
        <tr>
          <th>Business trips by rate</th>
          <th class="number">Trips</th>
          <th class="number">Miles</th>
          <th class="number">Rate</th>
          <th class="number">Amount</th>
        </tr>
      </thead>
      <tbody>
        ${figures.rateSubtotals.map(renderRateRow)}
        <tr>
          <td colspan="4">Business parking and tolls</td>
          <td class="number">${formatCents(figures.parkingAndTollsCents)}</td>
        </tr>
        <tr class="total">
          <td colspan="4">Car and truck expenses (Schedule C, line 9)</td>
          <td class="number">
            ${formatCents(figures.mileageCents + figures.parkingAndTollsCents)}
          </td>
        </tr>
      </tbody>
    </table>
    ${renderRoundingNote(figures)}`;
}

function describeTotalMiles(yearDistance: YearDistance | null, figures: TaxFigures): string {
  const advice = 'Odometer readings from before and after the year would give the total.';
  if (!yearDistance) return advice;
  if (!yearDistance.isWholeYear) {
    const dates = formatDateRange(yearDistance.startDate, yearDistance.endDate);
    const miles = `${yearDistance.isEstimated ? 'about ' : ''}${formatNumber(yearDistance.distance)}`;
    return `The odometer shows ${miles} miles for ${dates}. ${advice}`;
  }
  if (figures.otherMiles === null) {
    return 'The logged trips add up to more than the odometer shows. Check both before you file.';
  }
  return yearDistance.isEstimated
    ? 'Total and other miles are estimated from the odometer readings around January 1.'
    : 'Total and other miles come from odometer readings at the start and end of the year.';
}

export function renderMilesTable({ trips, yearDistance }: VehicleLog, figures: TaxFigures) {
  const firstBusinessTrip = trips.find((trip) => trip.isBusiness);
  const estimateSuffix = yearDistance?.isEstimated ? ', estimated' : '';
  const rows = [
    ['Business (line 44a)', formatMiles(figures.businessMiles)],
    ['Commuting (line 44b)', formatMiles(figures.commutingMiles)],
    figures.otherMiles === null
      ? ['Other (line 44c), logged trips only', formatMiles(figures.loggedPersonalMiles)]
      : [`Other (line 44c)${estimateSuffix}`, formatMiles(figures.otherMiles)],
  ] as const;
  const [totalLabel, total] = yearDistance?.isWholeYear
    ? [`Total for the year${estimateSuffix}`, formatMiles(yearDistance.distance)]
    : ['Total for the year', 'Unknown'];

  return html`<table>
      <thead>
        <tr>
          <th>Use of the vehicle (Schedule C, Part IV)</th>
          <th class="number">Miles</th>
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          ([label, miles]) =>
            html`<tr>
              <td>${label}</td>
              <td class="number">${miles}</td>
            </tr>`,
        )}
        <tr class="total">
          <td>${totalLabel}</td>
          <td class="number">${total}</td>
        </tr>
      </tbody>
    </table>
    <p class="supporting">${describeTotalMiles(yearDistance, figures)}</p>
    ${firstBusinessTrip !== undefined && html`<p class="supporting">First business trip of the year: ${formatFullDate(firstBusinessTrip.date)}.</p>`}`;
}
