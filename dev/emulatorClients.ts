import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';

import { createAiClient } from '@lib/adapters/aiClient';
import { createFunctionsClient } from '@lib/adapters/functionsClient';
import { createIdTokenProvider } from '@lib/adapters/idTokenProvider';
import { createSubscriptionClient } from '@lib/adapters/subscriptionClient';
import type { Services } from '@lib/services/Services';

import type { FakeServices } from './fakes/services';
import type { SwitchStore } from './switches';

const PROJECT_ID = 'demo-milewright';

interface EmulatorSettings {
  host: string;
  persistence: Persistence;
  fakes: FakeServices;
  switchStore: SwitchStore;
}

/** The production clients on the Firebase emulators. A fake answers when the switches say so. */
export function createEmulatorClients({
  host,
  persistence,
  fakes,
  switchStore,
}: EmulatorSettings): Pick<Services, 'aiClient' | 'subscriptionClient'> {
  const getIdToken = createIdTokenProvider(() => {
    const app = initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID });
    const auth = initializeAuth(app, { persistence });
    connectAuthEmulator(auth, `http://${host}:9099`, { disableWarnings: true });
    return auth;
  });
  const baseUrl = `http://${host}:5001/${PROJECT_ID}/us-central1`;
  const functionsClient = createFunctionsClient({ baseUrl, getIdToken });
  const aiClient = createAiClient(functionsClient, fakes.aiClient.providerName);
  const subscriptionClient = createSubscriptionClient(functionsClient);

  const isBackendFake = () => switchStore.getState().backend === 'fake';
  const getAiClient = () => (isBackendFake() || fakes.aiClient.failure ? fakes.aiClient : aiClient);
  const getSubscriptionClient = () =>
    isBackendFake() || fakes.subscriptionClient.failure
      ? fakes.subscriptionClient
      : subscriptionClient;

  return {
    aiClient: {
      providerName: aiClient.providerName,
      diagnose: (...parameters) => getAiClient().diagnose(...parameters),
      extractReceipt: (...parameters) => getAiClient().extractReceipt(...parameters),
      generateAnnualSummary: (...parameters) => getAiClient().generateAnnualSummary(...parameters),
    },
    subscriptionClient: {
      verifySubscription: (...parameters) =>
        getSubscriptionClient().verifySubscription(...parameters),
    },
  };
}
