import { FirebaseError } from 'firebase/app';

import { createAiClient } from '@lib/adapters/aiClient';
import { createFunctionsClient } from '@lib/adapters/functionsClient';
import { createIdTokenProvider } from '@lib/adapters/idTokenProvider';
import { createSubscriptionClient } from '@lib/adapters/subscriptionClient';

import { createFakePurchaseId } from '../../dev/fakes/purchaseId';
import { createSampleDiagnosis } from '../../dev/sampleAnswers/diagnosis';
import { createSampleReceipt } from '../../dev/sampleAnswers/receipt';
import {
  ANNUAL_SUMMARY_REQUEST,
  DIAGNOSE_REQUEST,
  EXTRACT_RECEIPT_REQUEST,
} from '../support/functionRequests';
import { adminAuth, createAuth, FUNCTIONS_URL } from './support/emulators';

jest.mock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isConnected: true }) }));

function createClients() {
  const auth = createAuth();
  const getIdToken = createIdTokenProvider(() => auth);
  const functionsClient = createFunctionsClient({ baseUrl: FUNCTIONS_URL, getIdToken });
  return {
    auth,
    getIdToken,
    aiClient: createAiClient(functionsClient, 'Test provider'),
    subscriptionClient: createSubscriptionClient(functionsClient),
  };
}

describe('the app’s clients', () => {
  it('get a diagnosis', async () => {
    expect(await createClients().aiClient.diagnose(DIAGNOSE_REQUEST)).toEqual({
      ok: true,
      value: createSampleDiagnosis(DIAGNOSE_REQUEST),
    });
  });

  it('get a receipt', async () => {
    expect(await createClients().aiClient.extractReceipt(EXTRACT_RECEIPT_REQUEST)).toEqual({
      ok: true,
      value: { ...createSampleReceipt(), date: expect.any(String) },
    });
  });

  it('get no summary without a purchase', async () => {
    expect(await createClients().aiClient.generateAnnualSummary(ANNUAL_SUMMARY_REQUEST)).toEqual({
      ok: false,
      failure: 'proRequired',
    });
  });

  it('get a summary directly after a purchase', async () => {
    const { aiClient, subscriptionClient } = createClients();
    const purchaseId = createFakePurchaseId('monthly', Date.now() + 3_600_000);
    await subscriptionClient.verifySubscription({ store: 'google', purchaseId });
    expect(await aiClient.generateAnnualSummary(ANNUAL_SUMMARY_REQUEST)).toMatchObject({
      ok: true,
    });
  });
});

describe('sign-in', () => {
  it('does not start Firebase before the first call', () => {
    const createAuthSpy = jest.fn();
    createIdTokenProvider(createAuthSpy);
    expect(createAuthSpy).not.toHaveBeenCalled();
  });

  it('creates one user for concurrent first calls', async () => {
    const { getIdToken } = createClients();
    const options = { forceRefresh: false };
    const [firstToken, secondToken] = await Promise.all([getIdToken(options), getIdToken(options)]);
    expect(secondToken).toBe(firstToken);
  });

  it('keeps the user when a refresh fails for lack of a network', async () => {
    const { auth, getIdToken } = createClients();
    await getIdToken({ forceRefresh: false });
    const { uid } = auth.currentUser;
    const networkError = new FirebaseError('auth/network-request-failed', 'No network.');
    jest.spyOn(auth.currentUser, 'getIdToken').mockRejectedValueOnce(networkError);
    await expect(getIdToken({ forceRefresh: true })).rejects.toBe(networkError);
    expect(auth.currentUser.uid).toBe(uid);
  });

  it('replaces a deleted user within the same call', async () => {
    const { auth, aiClient, getIdToken } = createClients();
    await getIdToken({ forceRefresh: false });
    await adminAuth.deleteUser(auth.currentUser.uid);
    expect(await aiClient.diagnose(DIAGNOSE_REQUEST)).toMatchObject({ ok: true });
  });
});
