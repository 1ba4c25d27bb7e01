// The fixtures are what version 1 wrote. Never regenerate them: a later version must open them.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';
import pick from 'lodash/pick';

import { COLLECTION_NAMES } from '@lib/domain/records/collections';

import { createFakeKeyValueStore } from '../dev/fakes/keyValueStore';
import { createFakeServices } from '../dev/fakes/services';
import { normalizeData, readPortableState, restoreBytes } from '../tests/support/backupRuntime';
import { launchRuntime } from '../tests/support/launchRuntime';

function readFixture(name: string) {
  return readFileSync(path.join(__dirname, '../tests/fixtures/v1', name));
}

const EXPORT = JSON.parse(readFixture('export.json').toString());
const EXPECTED_STATE = {
  ...normalizeData({ ...EXPORT, records: pick(EXPORT, COLLECTION_NAMES) }),
  unreadableValueCount: 0,
};

function createServicesWithStorage() {
  const entries = Object.entries(JSON.parse(readFixture('storage.json').toString()));
  return { ...createFakeServices(), keyValueStore: createFakeKeyValueStore(entries) };
}

async function restoreFixture(name: string) {
  const services = createFakeServices();
  await restoreBytes(await launchRuntime(services), new Uint8Array(readFixture(name)));
  return readPortableState(services);
}

describe('version 1', () => {
  test('storage opens with every vehicle and record', async () => {
    expect(await readPortableState(createServicesWithStorage())).toEqual({
      ...EXPECTED_STATE,
      photos: {},
    });
  });

  test('storage opens with the values that stay on the phone', async () => {
    const { dataStore } = await launchRuntime(createServicesWithStorage());

    expect(dataStore.getState()).toMatchObject({
      settings: { aiConsentProvider: 'Example AI', lastBackupDate: '2026-11-30' },
      usage: { monthKey: '2026-12', diagnoses: 2, extractions: 1 },
      subscription: { proExpiresAtMs: Date.parse('2027-06-01') },
    });
  });

  test('a backup restores every vehicle, record and photo', async () => {
    const files = unzipSync(new Uint8Array(readFixture('backup.zip')));

    expect(await restoreFixture('backup.zip')).toEqual({
      ...EXPECTED_STATE,
      photos: {
        'receipt-1': files['photos/receipt-1.jpg'],
        'dashboard-1': files['photos/dashboard-1.jpg'],
      },
    });
  });

  test('an export restores every vehicle and record', async () => {
    expect(await restoreFixture('export.json')).toEqual({ ...EXPECTED_STATE, photos: {} });
  });
});
