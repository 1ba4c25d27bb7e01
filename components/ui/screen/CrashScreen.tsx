import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorState } from '../ErrorState';
import { Screen } from './Screen';

/** The router shows this when a layout exports it as `ErrorBoundary` and a screen throws. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ErrorState
        message="This screen couldn't be shown. Everything you saved is still on your phone."
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
