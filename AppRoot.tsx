import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { RuntimeContext } from '@context/RuntimeContext';
import { ServicesContext } from '@context/ServicesContext';
import type { Services } from '@lib/services/Services';
import { launchApp } from '@stores/dataActions';
import { createRuntime } from '@stores/runtime';

import { routeContext } from './routeContext';

// The root layout hides the splash screen once the data has loaded.
void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  const [runtime] = useState(() => createRuntime(services));

  useEffect(() => {
    void launchApp(runtime);
  }, [runtime]);

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeContext>
    </ServicesContext>
  );
}
