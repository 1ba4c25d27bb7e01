// This import must precede the router's.
import { requestedScenario, requestedSwitches, saveSwitches } from './launchParameters';

import '@expo/metro-runtime';
import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';
import noop from 'lodash/noop';
import { Appearance } from 'react-native';

import type { Services } from '@lib/services/Services';

import { DevRoot } from '../DevRoot';
import { createEmulatorClients } from '../emulatorClients';
import {
  createBrowserFilePicker,
  downloadPdfSource,
  downloadSharedFile,
} from '../fakes/browserFiles';
import { createFakeFileSharer } from '../fakes/fileSharer';
import { createFakeLocationTracker } from '../fakes/locationTracker';
import { createFakePdfPrinter } from '../fakes/pdfPrinter';
import { createFakeServices } from '../fakes/services';
import { loadScenario } from '../scenarios/loadScenario';
import { writeSeed } from '../scenarios/seed';
import { createSwitchStore } from '../switches';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserPhotoSource } from './browserPhotoSource';
import { createCacheMediaStore } from './cacheMediaStore';
import { loadRoboto } from './roboto';

// react-native-web lacks this function; the app's own palette does not depend on it.
Appearance.setColorScheme = noop;

const { previewSetup } = window;
const fakes = createFakeServices(BrowserDatePicker);
const keyValueStore = previewSetup ? fakes.keyValueStore : AsyncStorage;
fakes.fileSharer = createFakeFileSharer(downloadSharedFile);
fakes.pdfPrinter = createFakePdfPrinter(downloadPdfSource);
fakes.locationTracker = createFakeLocationTracker(keyValueStore, { isReplaying: true });
window.fakes = fakes;

const switchStore = createSwitchStore(fakes, requestedSwitches);
saveSwitches(switchStore.getState());
switchStore.subscribe(saveSwitches);

const persistentServices = {
  ...createEmulatorClients({
    host: '127.0.0.1',
    persistence: browserLocalPersistence,
    fakes,
    switchStore,
  }),
  keyValueStore,
  mediaStore: createCacheMediaStore(),
};

const services: Services = {
  ...fakes,
  ...(previewSetup ? {} : persistentServices),
  createId: randomUUID,
  filePicker: createBrowserFilePicker(),
  photoSource: createBrowserPhotoSource(),
};

async function preparePreview(): Promise<void> {
  await loadRoboto();
  if (previewSetup) {
    await writeSeed(services, previewSetup.seed);
    await previewSetup.arrange?.(fakes);
  } else if (requestedScenario) {
    await loadScenario(services, requestedScenario);
  }
}

const rootProps = { services, fakes, switchStore, preparation: preparePreview() };
registerRootComponent(() => <DevRoot {...rootProps} isMenuShown={!navigator.webdriver} />);
