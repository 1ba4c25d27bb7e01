import { POWERTRAIN_LABELS } from '@constants/powertrains';
import type { CalendarDate } from '@lib/domain/calendarDate';
import type { RecordSet } from '@lib/domain/records/collections';
import type { ServiceRecord } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { listCompletedTitles, type ScheduleTitles } from '@lib/domain/serviceRecord';
import { sumKnownCents } from '@lib/domain/spending';
import { getFullName } from '@lib/domain/vehicle';

import { formatFullDate } from './formatDate';
import { formatCents, formatDistance, formatNumber, formatStoredDistance } from './formatNumber';
import { joinDetails } from './joinDetails';
import { html, type Html, renderFigures, renderReport } from './reportHtml';

export interface ReportReceipt {
  record: ServiceRecord;
  jpegBase64: string;
}

export interface ServiceReport {
  vehicle: Vehicle;
  records: Pick<RecordSet, 'serviceRecords' | 'completions' | 'scheduleItems'>;
  /** In the vehicle's unit. */
  currentOdometer: number;
  today: CalendarDate;
  includesCosts: boolean;
  receipts: ReportReceipt[];
}

export function listServiceFigures({
  vehicle,
  records,
  currentOdometer,
  includesCosts,
}: Omit<ServiceReport, 'today' | 'receipts'>) {
  const { serviceRecords } = records;
  const firstService = serviceRecords.at(-1);
  const totalCents = sumKnownCents(serviceRecords.map((record) => record.totalCents));
  const figures = [
    { label: 'Odometer', value: formatDistance(currentOdometer, vehicle.unit) },
    { label: 'Services', value: formatNumber(serviceRecords.length) },
  ];
  if (firstService) {
    figures.push({ label: 'First service', value: formatFullDate(firstService.date) });
  }
  if (includesCosts && totalCents !== null) {
    figures.push({ label: 'Recorded cost', value: formatCents(totalCents) });
  }
  return figures;
}

function renderService(record: ServiceRecord, report: ServiceReport, titles: ScheduleTitles): Html {
  const renderCost = (cents: number | null) =>
    report.includesCosts &&
    cents !== null &&
    html`<span class="number">${formatCents(cents)}</span>`;
  const lineItems = record.lineItems.map(
    ({ description, amountCents }) =>
      html`<div class="split"><span>${description}</span>${renderCost(amountCents)}</div>`,
  );
  const receiptNumber = report.receipts.findIndex((receipt) => receipt.record === record) + 1;
  const completedTitles = listCompletedTitles(record, titles);
  const notes = joinDetails(
    completedTitles.length > 0 && `Completed: ${completedTitles.join(', ')}`,
    receiptNumber > 0 && `See receipt ${receiptNumber}`,
  );

  return html`<tr>
    <td class="nowrap"><strong>${formatFullDate(record.date)}</strong></td>
    <td class="nowrap">
      ${record.odometer && formatStoredDistance(record.odometer, report.vehicle.unit)}
    </td>
    <td>
      <strong class="split">
        <span>${record.shop ?? 'Shop not recorded'}</span>${renderCost(record.totalCents)}
      </strong>
      ${lineItems}
      <div class="supporting">${notes}</div>
    </td>
  </tr>`;
}

function renderSection(title: string, rows: Html[]): Html | null {
  if (rows.length === 0) return null;
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th class="narrow">Date</th>
          <th class="narrow">Odometer</th>
          <th>Work</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
}

function renderCompletions({ records, vehicle }: ServiceReport, titles: ScheduleTitles): Html[] {
  return records.completions.flatMap(({ code, date, odometer }) => {
    const title = titles.get(code);
    if (title === undefined) return [];
    return html`<tr>
      <td class="nowrap">${formatFullDate(date)}</td>
      <td class="nowrap">${odometer && formatStoredDistance(odometer, vehicle.unit)}</td>
      <td>${title}</td>
    </tr>`;
  });
}

function renderReceipt({ record, jpegBase64 }: ReportReceipt, index: number): Html {
  return html`<section class="new-page">
    <h3>Receipt ${index + 1}</h3>
    <p class="supporting">${joinDetails(formatFullDate(record.date), record.shop)}</p>
    <img class="photo" alt="Photo of the receipt" src="data:image/jpeg;base64,${jpegBase64}" />
  </section>`;
}

/** The reader is a stranger, so the report leaves out the nickname, trips and diagnoses. */
export function renderServiceReport(report: ServiceReport): string {
  const { vehicle, records, today, receipts } = report;
  const titles = new Map(records.scheduleItems.map(({ code, title }) => [code, title]));
  const services = records.serviceRecords.map((record) => renderService(record, report, titles));

  return renderReport({
    kind: 'Service history',
    title: getFullName(vehicle),
    subtitle: joinDetails(POWERTRAIN_LABELS[vehicle.powertrain], `As of ${formatFullDate(today)}`),
    body: html`${renderFigures(listServiceFigures(report))} ${renderSection('Services', services)}
    ${renderSection('Maintenance marked done', renderCompletions(report, titles))}`,
    footer: 'These records were entered by the owner in Milewright and have not been verified.',
    appendix: html`${receipts.map(renderReceipt)}`,
  });
}
