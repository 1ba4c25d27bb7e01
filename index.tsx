import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { createAiClient } from '@lib/adapters/aiClient';
import { createBilling } from '@lib/adapters/billing';
import { readConfiguration } from '@lib/adapters/configuration';
import { createDeviceServices } from '@lib/adapters/deviceServices';
import { createFunctionsClient } from '@lib/adapters/functionsClient';
import { createIdTokenProvider } from '@lib/adapters/idTokenProvider';
import { createSubscriptionClient } from '@lib/adapters/subscriptionClient';
import type { Services } from '@lib/services/Services';

import { AppRoot } from './AppRoot';

const { functionsUrl, firebaseApiKey, firebaseProjectId, aiProviderName } = readConfiguration();

const getIdToken = createIdTokenProvider(() => {
  const app = initializeApp({ apiKey: firebaseApiKey, projectId: firebaseProjectId });
  return initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
});
const functionsClient = createFunctionsClient({ baseUrl: functionsUrl, getIdToken });

const services: Services = {
  ...createDeviceServices(),
  aiClient: createAiClient(functionsClient, aiProviderName),
  billing: createBilling(),
  subscriptionClient: createSubscriptionClient(functionsClient),
};

registerRootComponent(() => <AppRoot services={services} />);
