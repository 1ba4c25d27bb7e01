import { router } from 'expo-router';

import { useCanAddVehicle } from '@hooks/usePlan';

export const ADD_VEHICLE_PAYWALL_HREF = '/paywall?next=/vehicles/add';

/** Returns a function that opens the vehicle form, by way of the Paywall where that is needed. */
export function useAddVehicle(): () => void {
  const canAddVehicle = useCanAddVehicle();
  return () => router.push(canAddVehicle ? '/vehicles/add' : ADD_VEHICLE_PAYWALL_HREF);
}
