import {
  buildAnnualSummary,
  buildDiagnosis,
  buildScheduleItem,
  buildServiceRecord,
  buildSoftwareUpdate,
  buildTrip,
} from '../../dev/builders';
import { createFakeKeyValueStore } from '../../dev/fakes/keyValueStore';
import { Database } from './Database';

const MAX_VALUE_BYTES = 512 * 1024;

/** JSON escapes a control character to six bytes, the most that one character can take. */
const buildLargestText = (length) => '\u0001'.repeat(length);
const NAME = buildLargestText(200);
const PARAGRAPH = buildLargestText(2_000);

const LARGEST_RECORD_BUILDERS = {
  scheduleItems: () => buildScheduleItem({ title: NAME }),
  serviceRecords: () =>
    buildServiceRecord({
      shop: NAME,
      lineItems: Array(100).fill({ description: NAME, category: 'inspection', amountCents: 100 }),
      scheduleCodes: Array(100).fill('x'.repeat(64)),
    }),
  diagnoses: () =>
    buildDiagnosis({
      title: NAME,
      explanation: PARAGRAPH,
      mechanicText: PARAGRAPH,
      note: buildLargestText(120),
    }),
  trips: () => buildTrip({ purpose: NAME, destination: NAME }),
  softwareUpdates: () => buildSoftwareUpdate({ version: NAME, notes: PARAGRAPH }),
  annualSummaries: () => buildAnnualSummary({ narrative: buildLargestText(4_000) }),
};

async function openDatabase(keyValueStore) {
  const database = new Database(keyValueStore);
  await database.open();
  return database;
}

it.each(Object.entries(LARGEST_RECORD_BUILDERS))(
  'keeps every value under 512 KB in a month full of the largest %s',
  async (collection, buildRecord) => {
    const keyValueStore = createFakeKeyValueStore();
    const database = await openDatabase(keyValueStore);
    const records = Array.from({ length: 101 }, buildRecord);
    await database.write({ savedRecords: { [collection]: records } });
    expect(keyValueStore.getLargestValueBytes()).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  },
);

it('refuses to write a record that it could not load', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const database = await openDatabase(keyValueStore);
  const trips = [buildTrip(), { ...buildTrip(), distance: NaN }];
  await expect(database.write({ savedRecords: { trips } })).rejects.toThrow();
  expect(keyValueStore.writeCount).toBe(0);
});

it('keeps the records of an unloaded month when it adds one', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const trips = [buildTrip(), buildTrip()];
  for (const trip of trips) {
    await (await openDatabase(keyValueStore)).write({ savedRecords: { trips: [trip] } });
  }
  const database = await openDatabase(keyValueStore);
  expect(await database.loadRecords('trips', () => true)).toEqual(trips);
});
