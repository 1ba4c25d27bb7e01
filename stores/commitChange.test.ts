import fc from 'fast-check';

import { incrementUsage } from '@lib/domain/plan';
import { compareNewestFirst } from '@lib/domain/records/fields';

import { buildServiceRecord, buildTrip, buildVehicle, DEFAULT_VEHICLE_ID } from '../dev/builders';
import { launchRuntime, launchSeededRuntime } from '../tests/support/launchRuntime';
import { commitChange, commitChangeWithPhoto, MissingVehicleError } from './commitChange';
import { getRecords } from './dataState';
import { loadAllTrips } from './loadData';
import { removeRecord, saveRecord } from './recordActions';

const PHOTO_URI = 'data:image/jpeg;base64,/9j/';
const getOwnRecords = (state) => getRecords(state, DEFAULT_VEHICLE_ID);

it('leaves memory unchanged when the write fails', async () => {
  const runtime = await launchSeededRuntime({ records: {} });
  const stateBefore = runtime.dataStore.getState();
  runtime.services.keyValueStore.maxTotalBytes = 0;
  await expect(saveRecord(runtime, 'trips', buildTrip())).rejects.toThrow();
  expect(runtime.dataStore.getState()).toBe(stateBefore);
});

it('applies concurrent changes one after the other', async () => {
  const runtime = await launchSeededRuntime({ records: {} });
  const countDiagnosis = () =>
    commitChange(runtime, ({ usage }) => ({
      documents: { usage: incrementUsage(usage, 'diagnoses', '2026-12-18') },
    }));
  await Promise.all([countDiagnosis(), countDiagnosis(), countDiagnosis()]);
  expect(runtime.dataStore.getState().usage.diagnoses).toBe(3);
});

it('refuses a record of a vehicle that does not exist', async () => {
  const runtime = await launchSeededRuntime({ records: {} });
  const trip = buildTrip({ vehicleId: 'deleted' });
  await expect(saveRecord(runtime, 'trips', trip)).rejects.toThrow(MissingVehicleError);
});

describe('a read-only vehicle', () => {
  const trip = buildTrip({ vehicleId: 'vehicle-2' });
  const seed = {
    vehicles: [buildVehicle(), buildVehicle({ id: 'vehicle-2' })],
    records: { trips: [trip] },
  };

  it('refuses a save', async () => {
    const runtime = await launchSeededRuntime(seed);
    await expect(saveRecord(runtime, 'trips', trip)).rejects.toThrow('read-only');
  });

  it('allows a deletion and its undo', async () => {
    const runtime = await launchSeededRuntime(seed);
    const { undo } = await removeRecord(runtime, 'trips', trip);
    await undo();
    expect(getRecords(runtime.dataStore.getState(), 'vehicle-2').trips).toEqual([trip]);
  });
});

describe('photo files', () => {
  const record = buildServiceRecord({ photoId: 'original' });
  const launchWithPhoto = () => launchSeededRuntime({ records: { serviceRecords: [record] } });
  const replacePhoto = (runtime) =>
    commitChangeWithPhoto(runtime, PHOTO_URI, (photoId) => ({
      savedRecords: { serviceRecords: [{ ...record, photoId }] },
    }));

  it('lose the old photo when it is replaced', async () => {
    const runtime = await launchWithPhoto();
    await replacePhoto(runtime);
    const [{ photoId }] = getOwnRecords(runtime.dataStore.getState()).serviceRecords;
    expect(await runtime.services.mediaStore.listIds()).toEqual([photoId]);
  });

  it('lose the new photo when its record cannot be saved', async () => {
    const runtime = await launchWithPhoto();
    runtime.services.keyValueStore.shouldFailWrite = () => true;
    await expect(replacePhoto(runtime)).rejects.toThrow();
    expect(await runtime.services.mediaStore.listIds()).toEqual(['original']);
  });

  it('keep the photo of a deletion that is undone', async () => {
    const runtime = await launchWithPhoto();
    await (await removeRecord(runtime, 'serviceRecords', record)).undo();
    expect(await runtime.services.mediaStore.listIds()).toEqual(['original']);
  });

  it('lose the photo of a deletion that is final', async () => {
    const runtime = await launchWithPhoto();
    await (await removeRecord(runtime, 'serviceRecords', record)).finalize();
    expect(await runtime.services.mediaStore.listIds()).toEqual([]);
  });
});

it('keeps memory and storage equal to a plain map through any saves, moves and deletions', async () => {
  const operations = fc.array(
    fc.record({
      id: fc.nat(8).map((index) => `id-${index}`),
      date: fc.constantFrom('2024-12-31', '2025-01-01', '2026-12-01', '2026-12-02'),
      isRemoval: fc.boolean(),
      relaunches: fc.boolean(),
    }),
    { maxLength: 30, size: 'max' },
  );
  const property = fc.asyncProperty(operations, async (steps) => {
    let runtime = await launchSeededRuntime({ records: {} });
    const expectedById = new Map();

    for (const { id, date, isRemoval, relaunches } of steps) {
      if (isRemoval && expectedById.has(id)) {
        await removeRecord(runtime, 'serviceRecords', expectedById.get(id));
        expectedById.delete(id);
      } else {
        expectedById.set(id, buildServiceRecord({ id, date }));
        await saveRecord(runtime, 'serviceRecords', expectedById.get(id));
      }
      if (relaunches) runtime = await launchRuntime(runtime.services);
    }

    const expected = [...expectedById.values()].sort(compareNewestFirst);
    const storedState = await loadAllTrips(await launchRuntime(runtime.services));
    expect(getOwnRecords(runtime.dataStore.getState()).serviceRecords).toEqual(expected);
    expect(getOwnRecords(storedState).serviceRecords).toEqual(expected);
  });
  await fc.assert(property, { seed: 20_270_110, numRuns: 60 });
});
