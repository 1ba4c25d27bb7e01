import { router } from 'expo-router';

import type { Action } from '@components/ui/Button';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';

export const WARNING_LIGHT_GUIDE_ACTION: Action = {
  label: 'Look up a warning light',
  onPress: () => router.push('/warning-lights'),
};

export function WarningLightGuideLink() {
  return (
    <RowGroup>
      <ListRow
        icon="car-light-alert"
        tone="neutral"
        title="Warning light guide"
        detail="Works without a signal"
        onPress={WARNING_LIGHT_GUIDE_ACTION.onPress}
      />
    </RowGroup>
  );
}
