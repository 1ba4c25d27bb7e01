import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { APPLICATION_ID } from '@contracts/verifySubscription';

import { FunctionError } from '../FunctionError';
import { parseOrThrow } from '../parseOrThrow';
import {
  assertStatusOk,
  type Entitlement,
  fetchFromStore,
  getLatestProExpiryMs,
  type StoreResponse,
} from './storeApi';
import type { StoreVerifier } from './StoreVerifier';

const TRANSACTION_ID_PATTERN = /^\d{1,30}$/;
const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const ERROR_INVALID_TRANSACTION_ID = 4000006;
const ERROR_TRANSACTION_NOT_FOUND = 4040010;

interface AppleSettings {
  productionUrl: string;
  sandboxUrl: string;
  issuerId: string;
  keyId: string;
  privateKeyPem: string;
  timeoutMs?: number;
}

// The signatures are not checked: these payloads come from Apple over TLS, never from the client.
const jwsPayloadSchema = z.jwt().transform((jws): unknown => decodeJwt(jws));

const subscriptionSchema = z.object({
  status: z.int(),
  signedTransactionInfo: jwsPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      expiresDate: z.int(),
      revocationDate: z.int().optional(),
    }),
  ),
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({ gracePeriodExpiresDate: z.int().optional() }),
  ),
});

const statusResponseSchema = z.object({
  bundleId: z.string(),
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});

const unknownTransactionSchema = z.object({
  errorCode: z.literal([ERROR_INVALID_TRANSACTION_ID, ERROR_TRANSACTION_NOT_FOUND]),
});

function isUnknownTransaction({ body }: StoreResponse): boolean {
  return unknownTransactionSchema.safeParse(body).success;
}

async function createApiToken({ issuerId, keyId, privateKeyPem }: AppleSettings): Promise<string> {
  return new SignJWT({ bid: APPLICATION_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKeyPem, 'ES256'));
}

/** App Review and TestFlight buy in the sandbox, so it is asked when production has no answer. */
async function fetchStatus(settings: AppleSettings, transactionId: string): Promise<StoreResponse> {
  const token = await createApiToken(settings);
  const fetchFrom = (baseUrl: string) =>
    fetchFromStore(
      `${baseUrl}/inApps/v1/subscriptions/${transactionId}`,
      token,
      settings.timeoutMs,
    );

  const production = await fetchFrom(settings.productionUrl);
  if (isUnknownTransaction(production)) return fetchFrom(settings.sandboxUrl);
  if (production.status !== 401) return production;

  // Production returns 401 until the first release. That says nothing about the purchase, so a
  // sandbox that does not know it must not clear a subscriber's claim.
  const sandbox = await fetchFrom(settings.sandboxUrl);
  return isUnknownTransaction(sandbox) ? production : sandbox;
}

function getEntitlement(subscription: z.infer<typeof subscriptionSchema>): Entitlement | null {
  const { productId, expiresDate, revocationDate } = subscription.signedTransactionInfo;
  const { gracePeriodExpiresDate = expiresDate } = subscription.signedRenewalInfo;
  if (revocationDate !== undefined) return null;

  switch (subscription.status) {
    case STATUS_ACTIVE:
      return { productId, expiresAtMs: expiresDate };
    case STATUS_GRACE_PERIOD:
      return { productId, expiresAtMs: gracePeriodExpiresDate };
    default:
      return null;
  }
}

export function createAppleVerifier(settings: AppleSettings): StoreVerifier {
  return {
    async getExpiryMs(transactionId) {
      if (!TRANSACTION_ID_PATTERN.test(transactionId)) {
        throw new FunctionError('invalidRequest', 'purchaseId is not an Apple transaction ID.');
      }
      const response = await fetchStatus(settings, transactionId);
      if (isUnknownTransaction(response)) return null;
      assertStatusOk('The App Store', response);

      const { bundleId, data } = parseOrThrow(
        statusResponseSchema,
        response.body,
        'storeUnavailable',
      );
      if (bundleId !== APPLICATION_ID) return null;

      const entitlements = data.flatMap((group) => group.lastTransactions).map(getEntitlement);
      return getLatestProExpiryMs(entitlements.filter((entitlement) => entitlement !== null));
    },
  };
}
