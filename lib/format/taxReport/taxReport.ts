import sumBy from 'lodash/sumBy';

import type { CalendarDate } from '@lib/domain/calendarDate';
import { calculateTaxFigures, type VehicleLog } from '@lib/domain/taxYear';
import { isIncomplete } from '@lib/domain/trip';
import { getFullName } from '@lib/domain/vehicle';

import { formatFullDate } from '../formatDate';
import { formatCents, formatCount, formatNumber } from '../formatNumber';
import { joinDetails } from '../joinDetails';
import { html, renderFigures, renderReport } from '../reportHtml';
import { renderDeductionTable, renderMilesTable } from './summaryTables';
import { renderTripTables } from './tripTables';

interface TaxReport {
  year: number;
  today: CalendarDate;
  logs: readonly VehicleLog[];
}

const getVehicleLabel = ({ vehicle }: VehicleLog) =>
  joinDetails(getFullName(vehicle), vehicle.nickname);

function renderNotices({ year, logs }: TaxReport) {
  const businessTrips = logs.flatMap((log) => log.trips).filter((trip) => trip.isBusiness);
  const provisionalCount = businessTrips.filter((trip) => trip.isRateProvisional).length;
  const incompleteCount = businessTrips.filter(isIncomplete).length;
  return [
    provisionalCount > 0 &&
      html`<p class="notice">
        Provisional rate on ${formatCount(provisionalCount, 'trip')}: the IRS rate for ${year} was
        not known when saved. Update the rate before you file.
      </p>`,
    incompleteCount > 0 &&
      html`<p class="notice">
        ${formatCount(incompleteCount, 'business trip')} without a purpose or a destination. The IRS
        asks for both; the trip log shows what is missing.
      </p>`,
  ];
}

/** Returns the HTML of the PDF: each vehicle's summary, then each vehicle's trips. */
export function renderTaxReport(report: TaxReport): string {
  const { year, today, logs } = report;
  const summaries = logs.map((log) => ({ log, figures: calculateTaxFigures(log) }));
  const mileageCents = sumBy(summaries, ({ figures }) => figures.mileageCents);
  const parkingCents = sumBy(summaries, ({ figures }) => figures.parkingAndTollsCents);
  const businessMiles = sumBy(summaries, ({ figures }) => figures.businessMiles);
  const tripCount = sumBy(logs, (log) => log.trips.length);

  return renderReport({
    kind: 'Mileage report',
    title: `Tax year ${year}`,
    subtitle: joinDetails(
      formatCount(tripCount, 'trip'),
      formatCount(logs.length, 'vehicle'),
      `Prepared ${formatFullDate(today)}`,
    ),
    body: html`${renderFigures([
      { label: 'Business miles', value: formatNumber(businessMiles, 'tenths') },
      { label: 'Standard mileage', value: formatCents(mileageCents) },
      { label: 'Parking and tolls', value: formatCents(parkingCents) },
      { label: 'Total deduction', value: formatCents(mileageCents + parkingCents) },
    ])}
    ${renderNotices(report)}
    ${summaries.map(
      ({ log, figures }) =>
        html`<section class="unbroken">
          <h2>${getVehicleLabel(log)}</h2>
          ${renderDeductionTable(figures)} ${renderMilesTable(log, figures)}
        </section>`,
    )}
    ${logs.map(
      (log) =>
        html`<section class="new-page">
          <h2>Trip log: ${getVehicleLabel(log)}</h2>
          ${renderTripTables(log.trips)}
        </section>`,
    )}`,
    footer:
      'Made with Milewright from the trips that the driver logged. It is a record, not tax advice.',
  });
}
