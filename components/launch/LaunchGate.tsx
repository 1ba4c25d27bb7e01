import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@components/ui/EmptyState';
import { ErrorState } from '@components/ui/ErrorState';
import { LoadingState } from '@components/ui/LoadingState';
import { Screen } from '@components/ui/screen/Screen';
import { UiProviders } from '@components/ui/UiProviders';
import { useRuntime } from '@context/RuntimeContext';
import { useData } from '@hooks/useData';
import { launchApp } from '@stores/dataActions';

/** Loads the stored data, and renders `children` only once it is ready. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const status = useData((state) => state.status);
  const appearance = useData((state) => state.settings.appearance);

  useEffect(() => {
    void launchApp(runtime);
  }, [runtime]);
  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  const launchStates = {
    loading: <LoadingState label="Opening your records" />,
    failed: (
      <ErrorState
        title="Couldn't open your records"
        message="Nothing has been changed. If this keeps happening, restart your phone."
        onRetry={() => void launchApp(runtime)}
      />
    ),
    newerFormat: (
      <EmptyState
        icon="update"
        title="Update Milewright"
        message="Your records were saved by a newer version. They are untouched, and will open once you update the app."
      />
    ),
  };

  return (
    <UiProviders appearance={appearance}>
      {status === 'ready' ? children : <Screen>{launchStates[status]}</Screen>}
    </UiProviders>
  );
}
