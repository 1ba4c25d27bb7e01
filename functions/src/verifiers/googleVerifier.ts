import { z } from 'zod';

import { APPLICATION_ID } from '@contracts/verifySubscription';

import { FunctionError } from '../FunctionError';
import { parseOrThrow } from '../parseOrThrow';
import { assertStatusOk, fetchFromStore, getLatestProExpiryMs } from './storeApi';
import type { StoreVerifier } from './StoreVerifier';

const TOKENS_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens`;
/** The token becomes a path segment, so it cannot be "." or ".." or contain a separator. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
/** Invalid or another app's token, unknown token, and expired too long ago. */
const UNKNOWN_PURCHASE_STATUSES = new Set([400, 404, 410]);
/** A cancelled subscription stays entitled until its expiry time. */
const ENTITLED_STATES = new Set([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]);

interface GoogleSettings {
  baseUrl: string;
  getAccessToken: () => Promise<string | null | undefined>;
  timeoutMs?: number;
}

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() }),
  ),
});

export function createGoogleVerifier(settings: GoogleSettings): StoreVerifier {
  return {
    async getExpiryMs(purchaseToken) {
      if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
        throw new FunctionError('invalidRequest', 'purchaseId is not a Google purchase token.');
      }
      const accessToken = await settings.getAccessToken();
      if (!accessToken) {
        throw new FunctionError('storeUnavailable', 'The service account has no access token.');
      }
      const url = `${settings.baseUrl}${TOKENS_PATH}/${purchaseToken}`;
      const response = await fetchFromStore(url, accessToken, settings.timeoutMs);
      if (UNKNOWN_PURCHASE_STATUSES.has(response.status)) return null;
      assertStatusOk('Google Play', response);

      const subscription = parseOrThrow(subscriptionSchema, response.body, 'storeUnavailable');
      if (!ENTITLED_STATES.has(subscription.subscriptionState)) return null;

      return getLatestProExpiryMs(
        subscription.lineItems.flatMap(({ productId, expiryTime }) =>
          expiryTime ? [{ productId, expiresAtMs: Date.parse(expiryTime) }] : [],
        ),
      );
    },
  };
}
