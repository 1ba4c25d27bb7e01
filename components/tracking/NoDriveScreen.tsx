import { router } from 'expo-router';

import { EmptyState } from '@components/ui/EmptyState';
import { goBack } from '@components/ui/screen/goBack';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { MIN_TRACKED_MILES } from '@lib/domain/openTrip';

const TOO_SHORT_TEXT = {
  title: 'Too short to save',
  message: `Drives under ${MIN_TRACKED_MILES} mi aren't kept. If you drove further, enter the trip by hand.`,
};

const IDLE_TEXT = {
  title: 'No drive is being tracked',
  message: 'Turn on Auto-track on the Mileage tab to measure one.',
};

export function NoDriveScreen({ wasTooShort }: { wasTooShort: boolean }) {
  return (
    <StackScreen title="Tracking" backButton="close">
      <EmptyState
        icon="map-marker-distance"
        {...(wasTooShort ? TOO_SHORT_TEXT : IDLE_TEXT)}
        action={{ label: 'Done', onPress: goBack }}
        secondaryAction={{
          label: 'Enter a trip by hand',
          onPress: () => router.replace('/trips/add'),
        }}
      />
    </StackScreen>
  );
}
