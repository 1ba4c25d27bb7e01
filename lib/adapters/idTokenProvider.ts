import { Mutex } from 'async-mutex';
import { FirebaseError } from 'firebase/app';
import { type Auth, signInAnonymously, signOut } from 'firebase/auth';
import once from 'lodash/once';

/** What a token refresh fails with after Firebase has deleted the anonymous user. */
const DELETED_USER_CODES = new Set([
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-token-expired',
]);

export type IdTokenProvider = (options: { forceRefresh: boolean }) => Promise<string>;

async function getStoredUserToken(auth: Auth, forceRefresh: boolean): Promise<string | null> {
  await auth.authStateReady();
  try {
    return (await auth.currentUser?.getIdToken(forceRefresh)) ?? null;
  } catch (error) {
    // Any other failure keeps the user, because a new one would not have the Pro claim.
    if (!(error instanceof FirebaseError && DELETED_USER_CODES.has(error.code))) throw error;
    await signOut(auth);
    return null;
  }
}

/** `createAuth` runs at the first call, so the app contacts Firebase only when a feature needs it. */
export function createIdTokenProvider(createAuth: () => Auth): IdTokenProvider {
  const getAuth = once(createAuth);
  // Two concurrent first calls would otherwise create two users.
  const mutex = new Mutex();

  return ({ forceRefresh }) =>
    mutex.runExclusive(async () => {
      const auth = getAuth();
      const storedUserToken = await getStoredUserToken(auth, forceRefresh);
      return storedUserToken ?? (await signInAnonymously(auth)).user.getIdToken();
    });
}
