import { router } from 'expo-router';

import { Notice } from '@components/ui/Notice';
import { useData } from '@hooks/useData';
import { useIsPro } from '@hooks/usePlan';
import { useCanChooseFreeVehicle } from '@hooks/useSubscriptionStatus';
import { getFreeVehicle } from '@lib/domain/plan';
import { getShortName } from '@lib/domain/vehicle';

/** Explains why vehicles are read-only. Renders nothing while all of them are editable. */
export function FreePlanNotice() {
  const isPro = useIsPro();
  const canChoose = useCanChooseFreeVehicle();
  const freeVehicle = useData(getFreeVehicle);
  const hasExtraVehicles = useData((state) => state.vehicles.length > 1);
  if (isPro || !hasExtraVehicles || !freeVehicle) return null;

  const summary = `${getShortName(freeVehicle)} is editable. The rest are read-only, with every record kept.`;
  return (
    <Notice
      tone="accent"
      icon="lock-outline"
      title="Free covers one vehicle"
      message={canChoose ? `${summary} You can switch once.` : summary}
      action={{ label: 'Edit them all with Pro', onPress: () => router.push('/paywall') }}
    />
  );
}
