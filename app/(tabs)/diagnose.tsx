import { router } from 'expo-router';

import { DiagnosisDraft } from '@components/diagnoses/DiagnosisDraft';
import { DiagnosisProgress } from '@components/diagnoses/DiagnosisProgress';
import { DiagnosisSubmitBar } from '@components/diagnoses/DiagnosisSubmitBar';
import { WarningLightGuideLink } from '@components/diagnoses/WarningLightGuideLink';
import { EmptyState } from '@components/ui/EmptyState';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';
import { VehicleTabScreen } from '@components/vehicles/VehicleTabScreen';
import { useDiagnosisState } from '@hooks/useDiagnosisState';
import { useIsReadOnly } from '@hooks/usePlan';
import type { Vehicle } from '@lib/domain/records/vehicle';

const TITLE = 'Diagnose';

function DiagnoseScreen({ vehicle }: { vehicle: Vehicle }) {
  const pending = useDiagnosisState((state) => state.pending);
  const isReadOnly = useIsReadOnly(vehicle.id);

  // The keys reset the scroll position, so that progress and a failure appear in view.
  if (pending) {
    return (
      <VehicleTabScreen key="progress" title={TITLE}>
        <DiagnosisProgress pending={pending} />
      </VehicleTabScreen>
    );
  }
  if (isReadOnly) {
    return (
      <VehicleTabScreen key="readOnly" title={TITLE}>
        <EmptyState
          icon="lock-outline"
          title="This vehicle is read-only"
          message="A new diagnosis needs Pro. Its saved diagnoses are still in History."
          action={{ label: 'See your options', onPress: () => router.push('/vehicles') }}
        />
        <WarningLightGuideLink />
      </VehicleTabScreen>
    );
  }
  return (
    <VehicleTabScreen key="draft" title={TITLE} footer={<DiagnosisSubmitBar vehicle={vehicle} />}>
      <DiagnosisDraft vehicle={vehicle} />
    </VehicleTabScreen>
  );
}

export default function DiagnoseRoute() {
  return (
    <ActiveVehicleRoute
      isTab
      title={TITLE}
      emptyMessage="Each diagnosis is tailored to your vehicle and its powertrain."
    >
      {(vehicle) => <DiagnoseScreen vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
