import { randomUUID } from 'node:crypto';

import { initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInAnonymously } from 'firebase/auth';

import firebaseConfig from '../../../dev/firebase.json';

export const PROJECT_ID = 'demo-milewright';

const { auth, functions } = firebaseConfig.emulators;
const AUTH_HOST = `${auth.host}:${auth.port}`;
export const FUNCTIONS_URL = `http://${functions.host}:${functions.port}/${PROJECT_ID}/us-central1`;

// The Admin SDK has no other way to select the emulator.
process.env.FIREBASE_AUTH_EMULATOR_HOST = AUTH_HOST;
export const adminAuth = getAdminAuth(initializeAdminApp({ projectId: PROJECT_ID }));

/** The client SDK of a newly installed app. */
export function createAuth() {
  const app = initializeApp({ apiKey: 'demo-key', projectId: PROJECT_ID }, randomUUID());
  const clientAuth = initializeAuth(app);
  connectAuthEmulator(clientAuth, `http://${AUTH_HOST}`, { disableWarnings: true });
  return clientAuth;
}

export async function createUser() {
  return (await signInAnonymously(createAuth())).user;
}

export async function postToFunction(name: string, idToken: string | null, body: object) {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken !== null && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}
