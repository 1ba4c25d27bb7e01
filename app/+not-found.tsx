import { router } from 'expo-router';

import { EmptyState } from '@components/ui/EmptyState';
import { StackScreen } from '@components/ui/screen/StackScreen';

export default function NotFoundRoute() {
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon="sign-direction-remove"
        title="This page doesn't exist"
        message="The link may be out of date."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </StackScreen>
  );
}
