import type { StoreVerifier, StoreVerifiers } from '../../functions/src/verifiers/StoreVerifier';
import { parseFakePurchaseExpiryMs } from '../fakes/purchaseId';

export function createFakeVerifiers(): StoreVerifiers {
  const verifier: StoreVerifier = {
    getExpiryMs: async (purchaseId) => parseFakePurchaseExpiryMs(purchaseId),
  };
  return { apple: verifier, google: verifier };
}
