import groupBy from 'lodash/groupBy';

import { getMonthKey, getYear, toCalendarDate } from '@lib/domain/calendarDate';
import type { Trip } from '@lib/domain/records/trip';
import { calculateBusinessTotals, getTripDistance, getTripKind } from '@lib/domain/trip';

import { formatDate, formatMonthAndDay, formatMonthName } from '../formatDate';
import { formatCents, formatNumber } from '../formatNumber';
import {
  formatMissingDetails,
  formatOdometerRange,
  formatRate,
  TRIP_KIND_LABELS,
} from '../formatTrip';
import { joinDetails } from '../joinDetails';
import { html } from '../reportHtml';

/** Fixed widths align the columns of all months, and spare the renderer measuring every row. */
const COLUMNS = [
  { label: 'Date', widthPercent: 8, className: '' },
  { label: 'Purpose and destination', widthPercent: 37, className: '' },
  { label: 'Type', widthPercent: 10, className: '' },
  { label: 'Miles', widthPercent: 9, className: 'number' },
  { label: 'Rate', widthPercent: 8, className: 'number' },
  { label: 'Amount', widthPercent: 11, className: 'number' },
  { label: 'Parking, tolls', widthPercent: 9, className: 'number' },
  { label: 'Logged', widthPercent: 8, className: '' },
];

/** The app's notes on a trip, which are printed apart from the user's own text. */
function describeEvidence(trip: Trip): string {
  const odometerRange = formatOdometerRange(trip, trip.unit);
  return joinDetails(
    formatMissingDetails(trip),
    odometerRange !== null && `Odometer ${odometerRange}`,
    trip.source === 'gps' && 'GPS',
  );
}

function renderTripRow(trip: Trip) {
  const rate = formatRate(trip.rateCentsPerMile) + (trip.isRateProvisional ? '*' : '');
  const { parkingAndTollsCents } = trip;
  return html`<tr>
    <td class="nowrap">${formatMonthAndDay(trip.date)}</td>
    <td>
      ${joinDetails(trip.purpose, trip.destination)}
      <span class="supporting">${describeEvidence(trip)}</span>
    </td>
    <td class="nowrap">${TRIP_KIND_LABELS[getTripKind(trip)]}</td>
    <td class="number">${formatNumber(getTripDistance(trip, 'mi'), 'hundredths')}</td>
    <td class="number">${trip.isBusiness && rate}</td>
    <td class="number">${trip.isBusiness && formatCents(trip.deductionCents)}</td>
    <td class="number">
      ${trip.isBusiness && parkingAndTollsCents !== null && formatCents(parkingAndTollsCents)}
    </td>
    <td class="supporting">${formatDate(toCalendarDate(new Date(trip.createdAt)), trip.date)}</td>
  </tr>`;
}

function renderMonthTable(monthKey: string, trips: readonly Trip[]) {
  const monthName = formatMonthName(monthKey);
  const totals = calculateBusinessTotals(trips, 'mi');
  return html`<h3>${monthName} ${getYear(monthKey)}</h3>
    <table class="dense">
      <thead>
        <tr>
          ${COLUMNS.map(
            ({ label, widthPercent, className }) =>
              html`<th class="${className}" style="width: ${widthPercent}%">${label}</th>`,
          )}
        </tr>
      </thead>
      <tbody>
        ${trips.map(renderTripRow)}
        <tr class="total">
          <td colspan="3">Business total for ${monthName}</td>
          <td class="number">${formatNumber(totals.distance, 'hundredths')}</td>
          <td></td>
          <td class="number">${formatCents(totals.deductionCents)}</td>
          <td class="number">${formatCents(totals.parkingAndTollsCents)}</td>
          <td></td>
        </tr>
      </tbody>
    </table>`;
}

/** `trips` are sorted oldest first. */
export function renderTripTables(trips: readonly Trip[]) {
  const tripsByMonth = groupBy(trips, (trip) => getMonthKey(trip.date));
  return [
    trips.some((trip) => trip.isBusiness && trip.isRateProvisional) &&
      html`<p class="supporting">* Provisional rate</p>`,
    Object.entries(tripsByMonth).map(([monthKey, monthTrips]) =>
      renderMonthTable(monthKey, monthTrips),
    ),
  ];
}
