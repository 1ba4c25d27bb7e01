import { router } from 'expo-router';

import { EmptyState } from '@components/ui/EmptyState';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { useData } from '@hooks/useData';

export function SummaryUpgradeScreen() {
  const hasSavedSummaries = useData((state) =>
    Object.values(state.recordsByVehicleId).some((records) => records.annualSummaries.length > 0),
  );
  return (
    <StackScreen title="Annual summary">
      <EmptyState
        icon="calendar-star"
        title="Your year in review is part of Pro"
        message={
          hasSavedSummaries
            ? 'Your saved summaries are still on this phone. They come back with Pro.'
            : 'See how far you drove, where the money went and what next year will bring.'
        }
        action={{ label: 'See Pro', onPress: () => router.push('/paywall') }}
      />
    </StackScreen>
  );
}
