import { router, useLocalSearchParams } from 'expo-router';

import { MileageScreen } from '@components/mileage/MileageScreen';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';
import { useToday } from '@hooks/useClock';
import { getYear } from '@lib/domain/calendarDate';

export default function MileageRoute() {
  const params = useLocalSearchParams<{ year?: string }>();
  const currentYear = getYear(useToday());
  return (
    <ActiveVehicleRoute
      isTab
      title="Mileage"
      emptyMessage="Log business trips and see your tax deduction add up."
    >
      {(vehicle) => (
        <MileageScreen
          vehicle={vehicle}
          year={Number(params.year) || currentYear}
          onYearChange={(year) => router.setParams({ year })}
        />
      )}
    </ActiveVehicleRoute>
  );
}
