import { router } from 'expo-router';

import { EmptyState } from '@components/ui/EmptyState';

export function NoVehicleState({ message }: { message: string }) {
  return (
    <EmptyState
      icon="car-outline"
      title="Add your first vehicle"
      message={message}
      action={{ label: 'Add vehicle', onPress: () => router.push('/vehicles/add') }}
      secondaryAction={{
        label: 'Restore a backup',
        onPress: () => router.push('/settings/restore'),
      }}
    />
  );
}
