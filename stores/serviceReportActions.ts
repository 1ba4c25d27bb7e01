import { getToday } from '@lib/domain/calendarDate';
import { getCurrentOdometer } from '@lib/domain/odometer';
import type { ServiceRecord } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getFullName } from '@lib/domain/vehicle';
import { createFileName } from '@lib/format/fileName';
import { renderServiceReport, type ReportReceipt } from '@lib/format/serviceReportHtml';
import { COMMIT_PROGRESS, type ProgressReporter } from '@lib/progress';

import { getRecords } from './dataState';
import type { AppRuntime } from './runtime';
import { getVehicleStatus } from './vehicleStatus';

// The iOS renderer cannot load local files, so every photo is embedded in one HTML string.
export const MAX_REPORT_RECEIPT_COUNT = 100;
const RECEIPT_LONG_EDGE = 1280;

export interface ServiceReportOptions {
  includesCosts: boolean;
  includesReceipts: boolean;
}

/** The newest records that have a photo, up to the limit. */
function selectReceiptRecords(records: readonly ServiceRecord[]): ServiceRecord[] {
  return records.filter((record) => record.photoId).slice(0, MAX_REPORT_RECEIPT_COUNT);
}

async function encodeReceipts(
  { services }: AppRuntime,
  records: ServiceRecord[],
  reportProgress: ProgressReporter,
): Promise<ReportReceipt[]> {
  const receipts: ReportReceipt[] = [];
  for (const [index, record] of records.entries()) {
    await reportProgress({ step: 'photos', completedCount: index, totalCount: records.length });
    const uri = record.photoId && (await services.mediaStore.get(record.photoId));
    if (!uri) continue;
    // One photo that cannot be decoded must not block the report.
    const photo = await services.photoSource.encodeJpeg(uri, RECEIPT_LONG_EDGE).catch(() => null);
    if (!photo) continue;
    services.photoSource.discardFile(photo.uri);
    receipts.push({ record, jpegBase64: photo.base64 });
  }
  return receipts;
}

export async function shareServiceReport(
  runtime: AppRuntime,
  vehicle: Vehicle,
  { includesCosts, includesReceipts }: ServiceReportOptions,
  reportProgress: ProgressReporter,
): Promise<{ missingReceiptCount: number }> {
  const today = getToday();
  const records = getRecords(runtime.dataStore.getState(), vehicle.id);
  const { odometerEntries } = getVehicleStatus(vehicle, records, today);
  const currentOdometer = getCurrentOdometer(odometerEntries);
  const receiptRecords = includesReceipts ? selectReceiptRecords(records.serviceRecords) : [];
  const receipts = await encodeReceipts(runtime, receiptRecords, reportProgress);

  await reportProgress(COMMIT_PROGRESS);
  await runtime.services.pdfPrinter.sharePdf({
    name: createFileName(['Service history', getFullName(vehicle)], 'pdf'),
    html: renderServiceReport({
      vehicle,
      records,
      currentOdometer,
      today,
      includesCosts,
      receipts,
    }),
  });
  return { missingReceiptCount: receiptRecords.length - receipts.length };
}
