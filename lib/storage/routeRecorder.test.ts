import fc from 'fast-check';

import { createFakeKeyValueStore } from '../../dev/fakes/keyValueStore';
import { createDrive, createFix } from '../../dev/fakes/sampleDrive';
import { readRoute, writeOpenTrip } from './openTripStorage';
import { createRouteRecorder } from './routeRecorder';

const START_MS = 1_000_000;

async function createRecorderWithOpenTrip() {
  const store = createFakeKeyValueStore();
  await writeOpenTrip(store, {
    tripId: 'trip-1',
    vehicleId: 'vehicle-1',
    date: '2026-12-18',
    startedAtMs: START_MS,
    measurement: null,
  });
  return { store, recorder: createRouteRecorder(store) };
}

test('stores every fix of overlapping batches', async () => {
  const batchesArbitrary = fc.array(fc.array(fc.integer({ min: 0, max: 600 })));
  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (secondsByBatch) => {
      const { store, recorder } = await createRecorderWithOpenTrip();
      const batches = secondsByBatch.map((seconds) =>
        seconds.map((second) => createFix(START_MS + second * 1000, second)),
      );

      await Promise.all(batches.map((batch) => recorder.recordFixes(batch)));

      const toSortedJson = (fixes) => fixes.map((fix) => JSON.stringify(fix)).sort();
      expect(toSortedJson(await readRoute(store))).toEqual(toSortedJson(batches.flat()));
    }),
    { seed: 5, numRuns: 30 },
  );
});

test('keeps every value small on a long drive', async () => {
  const { store, recorder } = await createRecorderWithOpenTrip();
  await recorder.recordFixes(createDrive({ startMs: START_MS, distanceMeters: 72_000 }));
  expect(store.getLargestValueBytes()).toBeLessThan(20_000);
});

test('drops a cached position from before the trip', async () => {
  const { store, recorder } = await createRecorderWithOpenTrip();
  await recorder.recordFixes([createFix(START_MS - 600_000, 0)]);
  expect(await readRoute(store)).toEqual([]);
});

test('stores nothing without an open trip', async () => {
  const store = createFakeKeyValueStore();
  await createRouteRecorder(store).recordFixes([createFix(START_MS, 0)]);
  expect(store.values.size).toBe(0);
});

test('reads the rest of a route that has a damaged line', async () => {
  const { store, recorder } = await createRecorderWithOpenTrip();
  const fix = createFix(START_MS, 0);
  await recorder.recordFixes([fix]);
  store.values.set('tracking/route/1', '{"timestampMs":');
  expect(await readRoute(store)).toEqual([fix]);
});
