import type {
  VerifySubscriptionRequest,
  VerifySubscriptionResponse,
} from '@contracts/verifySubscription';

import type { Installations } from '../installations';
import type { StoreVerifiers } from '../verifiers/StoreVerifier';

/** The only writer of the Pro claim. A verifier that throws leaves the claim as it was. */
export async function verifySubscription(
  verifiers: StoreVerifiers,
  installations: Installations,
  uid: string,
  { store, purchaseId }: VerifySubscriptionRequest,
): Promise<VerifySubscriptionResponse> {
  const expiresAtMs = await verifiers[store].getExpiryMs(purchaseId);
  const proExpiresAtMs = expiresAtMs !== null && expiresAtMs > Date.now() ? expiresAtMs : null;
  await installations.setProClaim(uid, proExpiresAtMs);
  return { proExpiresAtMs };
}
