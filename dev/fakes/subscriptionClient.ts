import type { VerifySubscriptionRequest } from '@contracts/verifySubscription';
import type { SubscriptionClient } from '@lib/services/SubscriptionClient';

import { type CallControls, createCallSimulator } from './functionCalls';
import { parseFakePurchaseExpiryMs } from './purchaseId';

export interface FakeSubscriptionClient extends SubscriptionClient, CallControls {
  /** Every request, failed ones included. */
  requests: VerifySubscriptionRequest[];
}

export function createFakeSubscriptionClient(): FakeSubscriptionClient {
  const { holdAt, simulateCall } = createCallSimulator();

  const client: FakeSubscriptionClient = {
    failure: null,
    holdAt,
    requests: [],

    verifySubscription(request, options) {
      client.requests.push(request);
      const expiresAtMs = parseFakePurchaseExpiryMs(request.purchaseId);
      const isActive = expiresAtMs !== null && expiresAtMs > Date.now();
      const getAnswer = () => ({ proExpiresAtMs: isActive ? expiresAtMs : null });
      return simulateCall(client, getAnswer, options);
    },
  };
  return client;
}
