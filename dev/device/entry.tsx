import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createDeviceServices } from '@lib/adapters/deviceServices';
import type { Services } from '@lib/services/Services';

import { DevRoot } from '../DevRoot';
import { createEmulatorClients } from '../emulatorClients';
import { createFakeServices } from '../fakes/services';
import { createSwitchStore } from '../switches';

const fakes = createFakeServices();
const switchStore = createSwitchStore(fakes);

// The emulators run on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const persistence = getReactNativePersistence(AsyncStorage);

const services: Services = {
  ...createDeviceServices(),
  ...createEmulatorClients({ host: hostname, persistence, fakes, switchStore }),
  billing: fakes.billing,
};

const rootProps = { services, fakes, switchStore, preparation: Promise.resolve() };
registerRootComponent(() => <DevRoot {...rootProps} isMenuShown />);
