import type {
  VerifySubscriptionRequest,
  VerifySubscriptionResponse,
} from '@contracts/verifySubscription';

import type { FunctionCall } from './functionCall';

export interface SubscriptionClient {
  /** Has the server check a purchase with its store, and write or clear the Pro claim. */
  verifySubscription: FunctionCall<VerifySubscriptionRequest, VerifySubscriptionResponse>;
}
