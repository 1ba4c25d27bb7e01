import { useEffect } from 'react';

import { useRuntime } from '@context/RuntimeContext';
import { reverifySubscription, syncSubscription } from '@stores/subscriptionCheck';

import { useOnForeground } from './useOnForeground';

/** Checks the subscription at launch, on foreground and when the store reports a change. */
export function useSubscriptionSync(): void {
  const runtime = useRuntime();

  useOnForeground(() => void syncSubscription(runtime));
  useEffect(() => {
    void syncSubscription(runtime);
    return runtime.services.billing.addChangeListener(() => void reverifySubscription(runtime));
  }, [runtime]);
}
