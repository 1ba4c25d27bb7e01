import { type CalendarDate, getToday, getYear } from '@lib/domain/calendarDate';
import type { OdometerSource } from '@lib/domain/odometer';
import { findOdometerConflict, type OdometerConflict } from '@lib/domain/odometerConflict';
import type { Vehicle } from '@lib/domain/records/vehicle';

import { getRecords } from './dataState';
import { loadTripYears } from './loadData';
import type { AppRuntime } from './runtime';
import { getVehicleStatus } from './vehicleStatus';

interface OdometerInput {
  source: OdometerSource;
  date: CalendarDate;
  /** In the vehicle's display unit. */
  value: number;
  /** The record that the value replaces. */
  replacedRecordId: string | undefined;
}

export async function checkOdometer(
  runtime: AppRuntime,
  vehicle: Vehicle,
  { source, date, value, replacedRecordId }: OdometerInput,
): Promise<OdometerConflict | null> {
  await loadTripYears(runtime, vehicle.id, [getYear(date)]);
  const today = getToday();
  const records = getRecords(runtime.dataStore.getState(), vehicle.id);
  const { odometerEntries } = getVehicleStatus(vehicle, records, today);
  const otherEntries = odometerEntries.filter(({ recordId }) => recordId !== replacedRecordId);
  // Trips of one day are often entered out of order.
  const isLatestOfDay = date === today && source !== 'trips';
  return findOdometerConflict(otherEntries, { date, value, unit: vehicle.unit, isLatestOfDay });
}
