import { verifySubscriptionResponseSchema } from '@contracts/verifySubscription';
import type { SubscriptionClient } from '@lib/services/SubscriptionClient';

import type { FunctionsClient } from './functionsClient';

export function createSubscriptionClient(functionsClient: FunctionsClient): SubscriptionClient {
  return {
    async verifySubscription(body, options) {
      const result = await functionsClient.callFunction(
        { name: 'verifySubscription', body, responseSchema: verifySubscriptionResponseSchema },
        options,
      );
      // Refreshing at the next call means that a failed refresh cannot fail a verified purchase.
      if (result.ok) functionsClient.invalidateIdToken();
      return result;
    },
  };
}
