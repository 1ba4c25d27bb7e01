import { Linking } from 'react-native';

import { Notice } from '@components/ui/Notice';
import type { LocationProblem } from '@lib/services/LocationTracker';

interface LocationProblemNoticeProps {
  problem: LocationProblem;
  isAboveForm?: boolean;
}

const TEXTS: Record<LocationProblem, { title: string; message: string }> = {
  denied: {
    title: 'Location access is off',
    message: 'To measure drives, allow Milewright to use your location while using the app.',
  },
  approximate: {
    title: 'Precise location is off',
    message:
      "An approximate location can't measure a drive. Turn on precise location for Milewright.",
  },
  servicesOff: {
    title: 'Location is off on this phone',
    message: "To measure drives, turn on location in your phone's settings.",
  },
};

export function LocationProblemNotice({ problem, isAboveForm }: LocationProblemNoticeProps) {
  const { title, message } = TEXTS[problem];
  return (
    <Notice
      isAlert
      tone="warning"
      icon="map-marker-off-outline"
      title={title}
      message={isAboveForm ? `${message} You can still enter this trip below.` : message}
      action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
    />
  );
}
