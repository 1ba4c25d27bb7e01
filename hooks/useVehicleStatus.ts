import { useMemo } from 'react';

import type { Vehicle } from '@lib/domain/records/vehicle';
import { getRecords } from '@stores/dataState';
import { getVehicleStatus, type VehicleStatus } from '@stores/vehicleStatus';

import { useToday } from './useClock';
import { useData } from './useData';

export function useVehicleStatus(vehicle: Vehicle): VehicleStatus {
  const today = useToday();
  const records = useData((state) => getRecords(state, vehicle.id));
  return useMemo(() => getVehicleStatus(vehicle, records, today), [vehicle, records, today]);
}
