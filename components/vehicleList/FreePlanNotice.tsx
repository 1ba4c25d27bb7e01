import { router } from 'expo-router';

import { Footnote } from '@components/ui/Footnote';
import { Notice } from '@components/ui/Notice';
import { useData } from '@hooks/useData';
import { useIsPro } from '@hooks/usePlan';
import { useCanChooseFreeVehicle } from '@hooks/useSubscriptionStatus';
import { getFreeVehicle } from '@lib/domain/plan';
import { getShortName } from '@lib/domain/vehicle';

/** Explains the one-vehicle limit. Renders nothing on Pro. */
export function FreePlanNotice() {
  const isPro = useIsPro();
  const canChoose = useCanChooseFreeVehicle();
  const freeVehicle = useData(getFreeVehicle);
  const hasExtraVehicles = useData((state) => state.vehicles.length > 1);
  if (isPro || !freeVehicle) return null;
  if (!hasExtraVehicles)
    return <Footnote icon="information-outline">The free plan covers one vehicle.</Footnote>;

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
