import { decodeJwt, UnsecuredJWT } from 'jose';

import { MAX_REQUEST_BYTES } from '@contracts/common';

import {
  ANNUAL_SUMMARY_REQUEST,
  DIAGNOSE_REQUEST,
  EXTRACT_RECEIPT_REQUEST,
} from '../support/functionRequests';
import { adminAuth, createUser, FUNCTIONS_URL, postToFunction } from './support/emulators';

const FUNCTION_NAMES = ['diagnose', 'extractReceipt', 'annualSummary', 'verifySubscription'];

async function createIdToken() {
  return (await createUser()).getIdToken();
}

async function createAlteredIdToken(claims) {
  return new UnsecuredJWT({ ...decodeJwt(await createIdToken()), ...claims }).encode();
}

async function createProIdToken() {
  const user = await createUser();
  await adminAuth.setCustomUserClaims(user.uid, { proExpiresAtMs: Date.now() + 3_600_000 });
  return user.getIdToken(true);
}

describe.each(FUNCTION_NAMES)('%s', (name) => {
  it('answers GET with 405', async () => {
    const response = await fetch(`${FUNCTIONS_URL}/${name}`);
    expect([response.status, response.headers.get('Allow')]).toEqual([405, 'POST']);
  });

  it('answers a missing token with 401', async () => {
    expect(await postToFunction(name, null, {})).toMatchObject({
      status: 401,
      body: { code: 'unauthenticated' },
    });
  });
});

// The emulator's tokens are unsigned. functions/src/installations.test.ts covers signatures.
it.each([
  ['is not a JWT', async () => 'forged'],
  ['has a corrupt payload', async () => (await createIdToken()).replace(/\.\w/, '.A')],
  ['has expired', () => createAlteredIdToken({ exp: Math.floor(Date.now() / 1000) - 60 })],
  ['names another project', () => createAlteredIdToken({ aud: 'demo-other' })],
  ['names another issuer', () => createAlteredIdToken({ iss: 'https://example.com' })],
  ['names an unknown user', () => createAlteredIdToken({ sub: 'unknown', user_id: 'unknown' })],
])('answers a token that %s with 401', async (_description, createToken) => {
  const response = await postToFunction('diagnose', await createToken(), DIAGNOSE_REQUEST);
  expect(response.status).toBe(401);
});

it('answers a body over 4 MB with 413', async () => {
  const photo = DIAGNOSE_REQUEST.photo.padEnd(MAX_REQUEST_BYTES, 'A');
  const request = { ...DIAGNOSE_REQUEST, photo };
  expect(await postToFunction('diagnose', await createIdToken(), request)).toMatchObject({
    status: 413,
    body: { code: 'requestTooLarge' },
  });
});

it.each([
  ['photo', 'iVBORw0KGgo='],
  ['note', 'x'.repeat(121)],
  ['powertrain', 'steam'],
  ['odometer', 2_000_001],
  ['nickname', 'An unknown field'],
])('answers an invalid %s with 400 and names it', async (field, value) => {
  const request = { ...DIAGNOSE_REQUEST, [field]: value };
  expect(await postToFunction('diagnose', await createIdToken(), request)).toEqual({
    status: 400,
    body: { code: 'invalidRequest', message: expect.stringContaining(field) },
  });
});

it.each([
  ['diagnose', DIAGNOSE_REQUEST],
  ['extractReceipt', EXTRACT_RECEIPT_REQUEST],
  ['annualSummary', ANNUAL_SUMMARY_REQUEST],
])('answers %s without consent with 400', async (name, request) => {
  const idToken = await createProIdToken();
  expect(await postToFunction(name, idToken, { ...request, consent: false })).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('consent') },
  });
});

// The limit counts per instance, and the emulator adds instances while other test files run.
it('answers repeated requests with 429', async () => {
  const idToken = await createIdToken();
  const statuses = [];
  while (statuses.length < 50 && !statuses.includes(429)) {
    const { status } = await postToFunction('extractReceipt', idToken, EXTRACT_RECEIPT_REQUEST);
    statuses.push(status);
  }
  expect([...new Set(statuses)]).toEqual([200, 429]);
});
