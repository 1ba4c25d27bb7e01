import { router } from 'expo-router';

import { Badge } from '@components/ui/Badge';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SwitchRow } from '@components/ui/SwitchRow';
import { useVehicleById } from '@hooks/useData';
import { useIsPro, useIsReadOnly } from '@hooks/usePlan';
import { useTracking } from '@hooks/useTracking';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getShortName } from '@lib/domain/vehicle';

import { useAutoTrack } from './useAutoTrack';

const ROW = {
  icon: 'crosshairs-gps',
  title: 'Auto-track',
  detail: 'Measure a drive with GPS',
} as const;

/** A drive that is being recorded keeps its switch, whichever vehicle or plan is current. */
export function AutoTrackCard({ vehicle }: { vehicle: Vehicle }) {
  const isPro = useIsPro();
  const isReadOnly = useIsReadOnly(vehicle.id);
  const openTrip = useTracking((state) => state.openTrip);
  const recordedVehicle = useVehicleById(openTrip?.measurement ? undefined : openTrip?.vehicleId);
  const { isBusy, setTracking } = useAutoTrack(vehicle.id);

  if (isPro || recordedVehicle) {
    return (
      <RowGroup>
        <SwitchRow
          {...ROW}
          {...(recordedVehicle && { detail: `On for ${getShortName(recordedVehicle)}` })}
          value={recordedVehicle !== undefined}
          isDisabled={isBusy}
          onChange={(isOn) => void setTracking(isOn)}
        />
      </RowGroup>
    );
  }
  if (isReadOnly) return null;
  return (
    <RowGroup>
      <ListRow
        {...ROW}
        trailing={<Badge label="Pro" tone="accent" />}
        onPress={() => router.push('/paywall')}
      />
    </RowGroup>
  );
}
