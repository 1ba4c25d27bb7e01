import { getToday } from '@lib/domain/calendarDate';
import { canAddVehicle } from '@lib/domain/plan';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { generateScheduleItems } from '@lib/domain/scheduleItems';
import { UserFacingError } from '@lib/errors';

import { commitChange, MissingVehicleError } from './commitChange';
import { findVehicle } from './dataState';
import { createBaseRecord } from './recordActions';
import type { AppRuntime } from './runtime';
import { updateSettings } from './settingsActions';

type VehicleFields = Omit<Vehicle, 'id' | 'createdAt'>;

/** Saves the vehicle with its first odometer reading and its schedule, and makes it active. */
export async function addVehicle(
  runtime: AppRuntime,
  { odometer, ...fields }: VehicleFields & { odometer: number },
): Promise<Vehicle> {
  const vehicle = {
    ...fields,
    id: runtime.services.createId(),
    createdAt: new Date().toISOString(),
  };
  const today = getToday();
  const createRecord = () => createBaseRecord(runtime, vehicle.id, today);

  await commitChange(runtime, (state) => {
    if (!canAddVehicle(state, Date.now())) {
      throw new UserFacingError('The free plan covers one vehicle. Pro covers them all.');
    }
    return {
      savedVehicles: [vehicle],
      savedRecords: {
        odometerReadings: [{ ...createRecord(), odometer: { value: odometer, unit: fields.unit } }],
        scheduleItems: generateScheduleItems(vehicle.powertrain, createRecord),
      },
      documents: { settings: { ...state.settings, activeVehicleId: vehicle.id } },
    };
  });
  return vehicle;
}

/** The powertrain is fixed, because the schedule and the EV logs depend on it. */
export function editVehicle(
  runtime: AppRuntime,
  vehicleId: string,
  fields: Omit<VehicleFields, 'powertrain'>,
): Promise<void> {
  return commitChange(runtime, (state) => {
    const vehicle = findVehicle(state, vehicleId);
    if (!vehicle) throw new MissingVehicleError();
    return { savedVehicles: [{ ...vehicle, ...fields, powertrain: vehicle.powertrain }] };
  });
}

export function activateVehicle(runtime: AppRuntime, vehicleId: string): Promise<void> {
  return updateSettings(runtime, { activeVehicleId: vehicleId });
}

/** Removes the vehicle with every record and photo. */
export function removeVehicle(runtime: AppRuntime, vehicleId: string): Promise<void> {
  return commitChange(runtime, () => ({ removedVehicleId: vehicleId }));
}
