import type { IconName } from '@constants/icons';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { isPlugIn } from '@lib/domain/vehicle';

export function getVehicleIcon(vehicle: Vehicle): IconName {
  return isPlugIn(vehicle) ? 'car-electric' : 'car-side';
}
