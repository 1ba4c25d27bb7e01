import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';

import { LaunchGate } from '@components/launch/LaunchGate';
import { RuntimeContext } from '@context/RuntimeContext';
import type { Services } from '@lib/services/Services';
import { createRuntime } from '@stores/runtime';

import { routeContext } from './routeContext';

// LaunchGate hides the splash screen once the data has loaded.
void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <RuntimeContext value={runtime}>
      <LaunchGate>
        <ExpoRoot context={routeContext} />
      </LaunchGate>
    </RuntimeContext>
  );
}
