import type { CalendarDate } from '@lib/domain/calendarDate';
import { listOdometerEntries, type OdometerEntry } from '@lib/domain/odometer';
import type { RecordSet } from '@lib/domain/records/collections';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { deriveSchedule, type ScheduleInput, type ScheduleState } from '@lib/domain/schedule';

export interface VehicleStatus extends ScheduleInput {
  /** Latest first; the first one is the current odometer. */
  odometerEntries: readonly OdometerEntry[];
  schedule: readonly ScheduleState[];
}

// Home, the switcher, the forms and the reminders all need the same derivation.
const statusCache = new WeakMap<RecordSet, VehicleStatus>();

/** Returns the same object until the vehicle, its records or the date change. */
export function getVehicleStatus(
  vehicle: Vehicle,
  records: RecordSet,
  today: CalendarDate,
): VehicleStatus {
  const cached = statusCache.get(records);
  if (cached?.vehicle === vehicle && cached.today === today) return cached;

  const odometerEntries = listOdometerEntries(records, vehicle.unit);
  const input = { vehicle, records, odometerEntries, today };
  const status = { ...input, schedule: deriveSchedule(input) };
  statusCache.set(records, status);
  return status;
}
