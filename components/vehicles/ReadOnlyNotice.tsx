import { router } from 'expo-router';

import { Notice } from '@components/ui/Notice';
import { useIsReadOnly } from '@hooks/usePlan';

/** Renders nothing while the vehicle is editable. */
export function ReadOnlyNotice({ vehicleId }: { vehicleId: string }) {
  if (!useIsReadOnly(vehicleId)) return null;
  return (
    <Notice
      tone="accent"
      icon="lock-outline"
      message="Read-only without Pro. Every record is kept."
      action={{ label: 'See your options', onPress: () => router.push('/vehicles') }}
    />
  );
}
