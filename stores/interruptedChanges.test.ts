import range from 'lodash/range';

import {
  buildDiagnosis,
  buildServiceRecord,
  buildTrip,
  buildVehicle,
  DEFAULT_VEHICLE_ID,
} from '../dev/builders';
import { createFakeKeyValueStore } from '../dev/fakes/keyValueStore';
import { createFakeServices } from '../dev/fakes/services';
import { writeSeed } from '../dev/scenarios/seed';
import { buildExportData, createZipBytes } from '../tests/support/backupFiles';
import { readPortableState, restoreBytes } from '../tests/support/backupRuntime';
import { launchRuntime } from '../tests/support/launchRuntime';
import { repriceTrips } from './mileageRateActions';
import { saveRecord } from './recordActions';
import { removeVehicle } from './vehicleActions';

const TRIP = buildTrip({ date: '2027-01-05' });

const SEED = {
  isPro: true,
  settings: { rateOverridesByYear: { 2027: 80 } },
  vehicles: [buildVehicle(), buildVehicle({ id: 'vehicle-2' })],
  records: {
    trips: [
      TRIP,
      buildTrip({ date: '2020-03-01' }),
      buildTrip({ date: '2027-02-05' }),
      buildTrip({ date: '2027-01-06', vehicleId: 'vehicle-2' }),
    ],
    serviceRecords: [buildServiceRecord({ photoId: 'receipt' })],
    diagnoses: [buildDiagnosis({ photoId: 'dashboard' })],
  },
};

const SEED_PHOTOS = { receipt: Uint8Array.of(3), dashboard: Uint8Array.of(4) };

/** It shares a vehicle, a month and a photo with the seed, and differs in the rest. */
const BACKUP_DATA = buildExportData({
  trips: [buildTrip({ date: '2027-01-09' }), buildTrip({ date: '2024-06-01' })],
  diagnoses: ['dashboard', 'first', 'second'].map((photoId) => buildDiagnosis({ photoId })),
});
const BACKUP_PHOTOS = { first: Uint8Array.of(1), second: Uint8Array.of(2) };

const CHANGES = {
  'a restore': async (runtime) =>
    restoreBytes(runtime, await createZipBytes(BACKUP_DATA, BACKUP_PHOTOS)),
  'a vehicle removal': (runtime) => removeVehicle(runtime, DEFAULT_VEHICLE_ID),
  'moving a record to another month': (runtime) =>
    saveRecord(runtime, 'trips', { ...TRIP, date: '2027-02-01' }),
  'updating provisional trips': (runtime) => repriceTrips(runtime, 2027),
};

const seededServices = createFakeServices();

beforeAll(() => writeSeed(seededServices, SEED));

function copySeededServices() {
  const services = createFakeServices();
  services.keyValueStore = createFakeKeyValueStore(seededServices.keyValueStore.values);
  services.mediaStore.files = new Map(Object.entries(SEED_PHOTOS));
  return services;
}

/** Runs `applyChange` in a process that is killed after `maxWriteCount` key or photo writes. */
async function runUntilKilled(applyChange, maxWriteCount) {
  const services = copySeededServices();
  const { keyValueStore, mediaStore } = services;
  let writeCount = 0;
  const isKilled = () => ++writeCount > maxWriteCount;
  const guardWrite =
    (write) =>
    async (...parameters) => {
      if (isKilled()) throw new Error(`Killed after ${maxWriteCount} writes`);
      await write(...parameters);
    };

  const runtime = await launchRuntime({
    ...services,
    mediaStore: {
      ...mediaStore,
      writeBytes: guardWrite(mediaStore.writeBytes),
      remove: guardWrite(mediaStore.remove),
    },
  });
  keyValueStore.shouldFailWrite = isKilled;
  const [{ status }] = await Promise.allSettled([applyChange(runtime)]);
  keyValueStore.clearFailures();
  return { writeCount, isReportedAsSaved: status === 'fulfilled', services };
}

describe.each(Object.entries(CHANGES))('%s', (_, applyChange) => {
  let oldState;
  let newState;
  let totalWriteCount;

  beforeAll(async () => {
    const completeRun = await runUntilKilled(applyChange, Infinity);
    oldState = await readPortableState(copySeededServices());
    newState = await readPortableState(completeRun.services);
    totalWriteCount = completeRun.writeCount;
  });

  test('changes the data in several writes', () => {
    expect(newState).not.toEqual(oldState);
    expect(totalWriteCount).toBeGreaterThan(2);
  });

  test('killed at any write, relaunches to the old state or, once saved, the new one', async () => {
    for (const maxWriteCount of range(totalWriteCount)) {
      const { services, isReportedAsSaved } = await runUntilKilled(applyChange, maxWriteCount);

      expect(await readPortableState(services)).toEqual(isReportedAsSaved ? newState : oldState);
    }
  });

  test('keeps that state when every relaunch is killed after one write too', async () => {
    for (const maxWriteCount of range(totalWriteCount)) {
      const { services, isReportedAsSaved } = await runUntilKilled(applyChange, maxWriteCount);
      let previousWriteCount;
      do {
        previousWriteCount = services.keyValueStore.writeCount;
        services.keyValueStore.killAfterWrites(1);
        await launchRuntime(services);
      } while (services.keyValueStore.writeCount > previousWriteCount);

      expect(await readPortableState(services)).toEqual(isReportedAsSaved ? newState : oldState);
    }
  });
});
