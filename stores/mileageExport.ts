import { getToday } from '@lib/domain/calendarDate';
import { listOdometerEntries } from '@lib/domain/odometer';
import type { Vehicle } from '@lib/domain/records/vehicle';
import type { VehicleLog } from '@lib/domain/taxYear';
import { filterTripsByYear } from '@lib/domain/trip';
import { getShortName } from '@lib/domain/vehicle';
import { calculateYearDistance, listRequiredTripYears } from '@lib/domain/yearDistance';
import { UserFacingError } from '@lib/errors';
import { createFileName } from '@lib/format/fileName';
import { renderTaxReport } from '@lib/format/taxReport/taxReport';
import { formatTripCsv } from '@lib/format/tripCsv';

import { getRecords } from './dataState';
import { loadTripYears } from './loadData';
import type { AppRuntime } from './runtime';

export type ExportFormat = 'pdf' | 'csv';

interface MileageExport {
  format: ExportFormat;
  year: number;
  /** Null exports every vehicle, read-only ones included. */
  vehicle: Vehicle | null;
}

async function loadVehicleLog(runtime: AppRuntime, vehicle: Vehicle, year: number) {
  await loadTripYears(runtime, vehicle.id, listRequiredTripYears(year));
  const records = getRecords(runtime.dataStore.getState(), vehicle.id);
  return {
    vehicle,
    trips: filterTripsByYear(records.trips, year).reverse(),
    yearDistance: calculateYearDistance(listOdometerEntries(records, 'mi'), year),
  } satisfies VehicleLog;
}

export async function exportMileage(runtime: AppRuntime, { format, year, vehicle }: MileageExport) {
  const vehicles = vehicle ? [vehicle] : runtime.dataStore.getState().vehicles;
  const allLogs = await Promise.all(vehicles.map((each) => loadVehicleLog(runtime, each, year)));
  const logs = allLogs.filter((log) => log.trips.length > 0);
  if (logs.length === 0) throw new UserFacingError(`There are no trips in ${year} to export.`);

  const scopeName = vehicle ? getShortName(vehicle) : 'All vehicles';
  const name = createFileName(['Mileage', year, scopeName], format);
  const { fileSharer, pdfPrinter } = runtime.services;
  if (format === 'csv') {
    await fileSharer.shareText({ name, mimeType: 'text/csv', text: formatTripCsv(logs) });
  } else {
    await pdfPrinter.sharePdf({ name, html: renderTaxReport({ year, today: getToday(), logs }) });
  }
}
