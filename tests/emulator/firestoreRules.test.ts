import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import devConfig from '../../dev/firebase.json';
import productionConfig from '../../firebase.json';
import { PROJECT_ID } from './support/emulators';

const PERMISSION_DENIED = { code: 'permission-denied' };
const EXISTING_PATH = 'users/alice';
const PRO_CLAIMS = { proExpiresAtMs: Date.now() + 3_600_000 };

let environment;

beforeAll(async () => {
  // The SDK logs a warning for every denied write.
  setLogLevel('silent');
  const rules = readFileSync(productionConfig.firestore.rules, 'utf8');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { ...devConfig.emulators.firestore, rules },
  });
  await environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), EXISTING_PATH), { ownerId: 'alice' }),
  );
});

afterAll(() => environment.cleanup());

describe.each([
  ['a signed-out client', () => environment.unauthenticatedContext()],
  ['the user alice', () => environment.authenticatedContext('alice')],
  ['the user alice with Pro', () => environment.authenticatedContext('alice', PRO_CLAIMS)],
])('%s', (_description, createContext) => {
  it.each([
    ['entitlements/alice', PRO_CLAIMS],
    ['entitlements/bob', PRO_CLAIMS],
    ['roles/alice', { role: 'admin' }],
    ['roles/bob', { role: 'admin' }],
    ['users/alice/vehicles/civic', { ownerId: 'alice' }],
  ])('cannot create %s', async (path, data) => {
    const result = setDoc(doc(createContext().firestore(), path), data);
    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([
    ['read', (firestore) => getDoc(doc(firestore, EXISTING_PATH))],
    ['list', (firestore) => getDocs(collection(firestore, 'users'))],
    ['update', (firestore) => updateDoc(doc(firestore, EXISTING_PATH), { isPro: true })],
    ['delete', (firestore) => deleteDoc(doc(firestore, EXISTING_PATH))],
  ])('cannot %s existing documents', async (_operation, runOperation) => {
    const result = runOperation(createContext().firestore());
    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
