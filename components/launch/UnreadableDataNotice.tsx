import { router } from 'expo-router';

import { Notice } from '@components/ui/Notice';
import { useData } from '@hooks/useData';

export function UnreadableDataNotice() {
  if (!useData((state) => state.unreadableNames.length > 0)) return null;
  return (
    <Notice
      isAlert
      tone="warning"
      message="Some of your saved data couldn't be opened."
      action={{ label: 'Review', onPress: () => router.push('/unreadable-data') }}
    />
  );
}
