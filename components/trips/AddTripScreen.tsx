import { type ReactNode, useState } from 'react';

import { showMileageTab } from '@components/mileage/showMileageTab';
import { ReadOnlyNotice } from '@components/vehicles/ReadOnlyNotice';
import { useRuntime } from '@context/RuntimeContext';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import { getCurrentOdometer } from '@lib/domain/odometer';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { createTripFormValues, type TripFormValues } from '@lib/forms/tripForm';
import { addTrip } from '@stores/tripActions';
import type { VehicleStatus } from '@stores/vehicleStatus';

import { TripForm } from './TripForm';

interface AddTripScreenProps {
  vehicle: Vehicle;
  notice?: ReactNode;
}

/** The form opens in the entry mode of the latest trip. */
function createInitialValues({ today, odometerEntries, records }: VehicleStatus): TripFormValues {
  const startOdometer = getCurrentOdometer(odometerEntries);
  return {
    ...createTripFormValues({ date: today, startOdometer }),
    entryMode: records.trips[0]?.endOdometer ? 'odometer' : 'distance',
  };
}

export function AddTripScreen({ vehicle, notice }: AddTripScreenProps) {
  const runtime = useRuntime();
  const status = useVehicleStatus(vehicle);
  const [initialValues] = useState(() => createInitialValues(status));
  return (
    <TripForm
      title="Add trip"
      vehicle={vehicle}
      initialValues={initialValues}
      saveTrip={(fields) => addTrip(runtime, vehicle.id, fields)}
      onSaved={showMileageTab}
    >
      <ReadOnlyNotice vehicleId={vehicle.id} />
      {notice}
    </TripForm>
  );
}
