import { EvShortcuts } from '@components/ev/EvShortcuts';
import { AttentionSection } from '@components/home/AttentionSection';
import { RecentDiagnosesSection } from '@components/home/RecentDiagnosesSection';
import { StaleOdometerNotice } from '@components/home/StaleOdometerNotice';
import { ToolsSection } from '@components/home/ToolsSection';
import { VehicleOverview } from '@components/home/VehicleOverview';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';
import { ReadOnlyNotice } from '@components/vehicles/ReadOnlyNotice';
import { VehicleTabScreen } from '@components/vehicles/VehicleTabScreen';
import { isPlugIn } from '@lib/domain/vehicle';

export default function HomeRoute() {
  return (
    <ActiveVehicleRoute
      isTab
      title="Home"
      emptyMessage="Tell us what you drive and get a maintenance schedule made for it."
    >
      {(vehicle) => (
        <VehicleTabScreen title="Home">
          <VehicleOverview vehicle={vehicle} />
          <ReadOnlyNotice vehicleId={vehicle.id} />
          <StaleOdometerNotice vehicle={vehicle} />
          {isPlugIn(vehicle) && <EvShortcuts vehicle={vehicle} />}
          <AttentionSection vehicle={vehicle} />
          <RecentDiagnosesSection vehicle={vehicle} />
          <ToolsSection />
        </VehicleTabScreen>
      )}
    </ActiveVehicleRoute>
  );
}
