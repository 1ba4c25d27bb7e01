import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';

import { FunctionError } from './FunctionError';

/** One installed copy of the app, identified by its anonymous Firebase user. */
export interface Installation {
  uid: string;
  proExpiresAtMs: number | null;
}

export interface Installations {
  authenticate: (idToken: string) => Promise<Installation>;
  /** Null clears the claim. */
  setProClaim: (uid: string, proExpiresAtMs: number | null) => Promise<void>;
}

const UNAUTHENTICATED_CODES = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
]);

function rethrowAuthError(error: unknown): never {
  // The Admin SDK passes on the JSON error of a token whose payload is corrupt.
  if (error instanceof SyntaxError) {
    throw new FunctionError('unauthenticated', 'The payload of the ID token is not JSON.');
  }
  if (error instanceof FirebaseAuthError && UNAUTHENTICATED_CODES.has(error.code)) {
    throw new FunctionError('unauthenticated', `The ID token was rejected (${error.code}).`);
  }
  throw error;
}

export function createInstallations(auth: Auth): Installations {
  return {
    async authenticate(idToken) {
      const { uid, proExpiresAtMs } = await auth.verifyIdToken(idToken).catch(rethrowAuthError);
      return { uid, proExpiresAtMs: typeof proExpiresAtMs === 'number' ? proExpiresAtMs : null };
    },

    async setProClaim(uid, proExpiresAtMs) {
      const claims = proExpiresAtMs === null ? null : { proExpiresAtMs };
      await auth.setCustomUserClaims(uid, claims).catch(rethrowAuthError);
    },
  };
}
