import { getToday } from '@lib/domain/calendarDate';
import { applyRate, getRateAfterEdit, getRateOnDate } from '@lib/domain/mileageRate';
import type { Trip } from '@lib/domain/records/trip';
import type { TripFields } from '@lib/domain/trip';

import { createBaseRecord, saveRecord } from './recordActions';
import type { AppRuntime } from './runtime';

const getOverrides = (runtime: AppRuntime) =>
  runtime.dataStore.getState().settings.rateOverridesByYear;

/** Returns an unsaved manual trip at the rate in force on its date. */
export function createTrip(runtime: AppRuntime, vehicleId: string, fields: TripFields): Trip {
  return {
    ...createBaseRecord(runtime, vehicleId, fields.date),
    ...applyRate(fields, getRateOnDate(fields.date, getOverrides(runtime))),
    source: 'manual',
  };
}

export async function addTrip(runtime: AppRuntime, vehicleId: string, fields: TripFields) {
  const trip = createTrip(runtime, vehicleId, fields);
  await saveRecord(runtime, 'trips', trip);
  return trip;
}

export function editTrip(runtime: AppRuntime, trip: Trip, fields: TripFields): Promise<void> {
  const rate = getRateAfterEdit(trip, fields.date, getOverrides(runtime));
  return saveRecord(runtime, 'trips', { ...trip, ...applyRate(fields, rate) });
}

/** Logs the same drive for today. Odometers and expenses belong to one day and are not copied. */
export function repeatTrip(runtime: AppRuntime, trip: Trip): Promise<Trip> {
  const { distance, unit, purpose, destination, isBusiness, isCommute } = trip;
  return addTrip(runtime, trip.vehicleId, {
    date: getToday(),
    distance,
    unit,
    purpose,
    destination,
    isBusiness,
    isCommute,
    startOdometer: null,
    endOdometer: null,
    parkingAndTollsCents: null,
  });
}
