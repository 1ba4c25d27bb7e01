import type { VehicleDescription } from '@contracts/common';

import type { Vehicle } from './records/vehicle';

/** "Ioniq 5", or the nickname. */
export function getShortName(vehicle: Vehicle): string {
  return vehicle.nickname ?? vehicle.model;
}

/** "2023 Hyundai Ioniq 5". */
export function getFullName(vehicle: VehicleDescription): string {
  return `${vehicle.year} ${vehicle.make} ${vehicle.model}`;
}

export function isPlugIn({ powertrain }: VehicleDescription): boolean {
  return powertrain === 'bev' || powertrain === 'phev';
}

/** Returns the only vehicle fields that may leave the phone. */
export function describeVehicle({ make, model, year, powertrain }: Vehicle): VehicleDescription {
  return { make, model, year, powertrain };
}
