import { PRODUCT_IDS } from '@contracts/verifySubscription';

import { FunctionError } from '../FunctionError';

/** Apple's production and sandbox requests together must fit in the app's 30 seconds. */
const DEFAULT_TIMEOUT_MS = 10_000;

export interface StoreResponse {
  status: number;
  /** Null when the body is not JSON. */
  body: unknown;
}

export async function fetchFromStore(
  url: string,
  bearerToken: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<StoreResponse> {
  try {
    const response = await fetch(url, {
      headers: { Authorization: `Bearer ${bearerToken}` },
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, body: await response.json().catch(() => null) };
  } catch {
    // The path holds the purchase identifier, which must stay out of the logs.
    throw new FunctionError('storeUnavailable', `${new URL(url).host} did not respond.`);
  }
}

export function assertStatusOk(storeName: string, { status }: StoreResponse): void {
  if (status !== 200) {
    throw new FunctionError('storeUnavailable', `${storeName} returned status ${status}.`);
  }
}

export interface Entitlement {
  productId: string;
  expiresAtMs: number;
}

export function getLatestProExpiryMs(entitlements: Entitlement[]): number | null {
  const proProductIds: string[] = Object.values(PRODUCT_IDS);
  const expiries = entitlements
    .filter(({ productId }) => proProductIds.includes(productId))
    .map(({ expiresAtMs }) => expiresAtMs);
  return expiries.length > 0 ? Math.max(...expiries) : null;
}
