import { router } from 'expo-router';

import { EmptyState } from '@components/ui/EmptyState';
import { goBack } from '@components/ui/screen/goBack';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { MIN_TRACKED_MILES } from '@lib/domain/openTrip';

const MANUAL_ENTRY_ACTION = {
  label: 'Enter a trip by hand',
  onPress: () => router.replace('/trips/add'),
};

const STATES = {
  idle: {
    title: 'No drive is being tracked',
    message: 'Turn on Auto-track on the Mileage tab to measure one.',
    secondaryAction: MANUAL_ENTRY_ACTION,
  },
  tooShort: {
    title: 'Too short to save',
    message: `Drives under ${MIN_TRACKED_MILES} mi aren't kept. If you drove further, enter the trip by hand.`,
    secondaryAction: MANUAL_ENTRY_ACTION,
  },
  unreadableVehicle: {
    title: 'Your last drive is waiting',
    message: "Its vehicle couldn't be opened. The drive is kept until it can be.",
    secondaryAction: {
      label: 'See your options',
      onPress: () => router.replace('/unreadable-data'),
    },
  },
};

export function NoDriveScreen({ reason }: { reason: keyof typeof STATES }) {
  return (
    <StackScreen title="Tracking" backButton="close">
      <EmptyState
        icon="map-marker-distance"
        {...STATES[reason]}
        action={{ label: 'Done', onPress: goBack }}
      />
    </StackScreen>
  );
}
