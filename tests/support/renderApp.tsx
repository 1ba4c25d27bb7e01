import { render, screen } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { Linking } from 'react-native';

import type { CalendarDate } from '@lib/domain/calendarDate';
import { findActiveVehicle, getRecords } from '@stores/dataState';
import { loadAllTrips, loadData } from '@stores/loadData';
import { createRuntime } from '@stores/runtime';

import { AppRoot } from '../../AppRoot';
import { createFakeKeyValueStore } from '../../dev/fakes/keyValueStore';
import { createFakeServices, type FakeServices } from '../../dev/fakes/services';
import { TextDatePicker } from '../../dev/fakes/TextDatePicker';
import { type Seed, writeSeed } from '../../dev/scenarios/seed';
import { advanceTime } from './interactions';
import { TODAY } from './today';

interface RenderAppOptions extends Seed {
  url?: string;
  /** The clock starts at noon on this date. */
  today?: CalendarDate;
  /** Sets the clock exactly, in place of `today`. */
  now?: Date;
  /** Runs after seeding and before the launch, to set the controls of the fakes. */
  arrange?: (services: FakeServices) => unknown;
}

async function launchApp(services: FakeServices, url: string) {
  // The router asks expo-linking on iOS and React Native on Android.
  const deepLink = `milewright://${url}`;
  jest.mocked(ExpoLinking.getLinkingURL).mockReturnValue(deepLink);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(deepLink);
  render(<AppRoot services={services} />);
  await advanceTime(0);
}

/** Reads a copy of the storage, as the next launch would, with the trips of every year. */
async function readStoredData(services: FakeServices) {
  const keyValueStore = createFakeKeyValueStore(services.keyValueStore.values);
  const runtime = createRuntime({ ...services, keyValueStore });
  await loadData(runtime);
  const state = await loadAllTrips(runtime);
  return { ...state, records: getRecords(state, findActiveVehicle(state)?.id ?? '') };
}

/** Launches the real app on fake services and fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = '/', today = TODAY, now = new Date(`${today}T12:00`), arrange, ...seed } = options;
  jest.useFakeTimers({ now });
  jest.clearAllTimers();

  const services = createFakeServices(TextDatePicker);
  await writeSeed(services, seed);
  await arrange?.(services);
  await launchApp(services, url);

  return {
    services,
    /** `records` holds those of the active vehicle. */
    readStoredData: () => readStoredData(services),
    /** Closes the app and launches it again on the same services. */
    async relaunch(relaunchUrl = '/') {
      await screen.unmountAsync();
      await launchApp(services, relaunchUrl);
    },
  };
}
