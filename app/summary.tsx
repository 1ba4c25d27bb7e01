import { SummaryUpgradeScreen } from '@components/summary/SummaryUpgradeScreen';
import { YearSummaryScreen } from '@components/summary/YearSummaryScreen';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { NoVehicleState } from '@components/vehicles/NoVehicleState';
import { useActiveVehicle } from '@hooks/useData';
import { useIsPro } from '@hooks/usePlan';

export default function SummaryRoute() {
  const isPro = useIsPro();
  // Unlike other stack screens, this one has a vehicle switcher and follows it.
  const vehicle = useActiveVehicle();
  if (!isPro) return <SummaryUpgradeScreen />;
  if (vehicle) return <YearSummaryScreen key={vehicle.id} vehicle={vehicle} />;
  return (
    <StackScreen title="Annual summary">
      <NoVehicleState message="A summary looks back on one vehicle's year." />
    </StackScreen>
  );
}
