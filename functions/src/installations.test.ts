import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { SignJWT, UnsecuredJWT } from 'jose';

import { createInstallations } from './installations';

const PROJECT_ID = 'demo-milewright';
const NOW_SECONDS = Math.floor(Date.now() / 1000);
const CLAIMS = {
  iss: `https://securetoken.google.com/${PROJECT_ID}`,
  aud: PROJECT_ID,
  sub: 'uid',
  iat: NOW_SECONDS,
  exp: NOW_SECONDS + 3600,
  proExpiresAtMs: Number.MAX_SAFE_INTEGER,
};

// With this variable the Admin SDK accepts unsigned tokens. Without it, the tokens below are
// rejected before any of Google's public keys is fetched.
delete process.env.FIREBASE_AUTH_EMULATOR_HOST;
const { authenticate } = createInstallations(getAuth(initializeApp({ projectId: PROJECT_ID })));

it('rejects an unsigned token that claims Pro', async () => {
  const token = new UnsecuredJWT(CLAIMS).encode();
  await expect(authenticate(token)).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('rejects a token that is signed with the caller’s own secret', async () => {
  const token = await new SignJWT(CLAIMS)
    .setProtectedHeader({ alg: 'HS256', kid: 'key-id' })
    .sign(new Uint8Array(32));
  await expect(authenticate(token)).rejects.toMatchObject({ code: 'unauthenticated' });
});
