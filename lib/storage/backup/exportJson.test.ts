import { strFromU8, strToU8 } from 'fflate';

import { MAX_EXPORT_JSON_BYTES } from '@constants/backupLimits';
import { DEFAULT_DOCUMENTS } from '@lib/domain/records/documents';
import { ignoreProgress } from '@lib/progress';

import {
  buildScheduleItem,
  buildServiceRecord,
  buildTrip,
  buildVehicle,
} from '../../../dev/builders';
import {
  buildExportData,
  createJsonBytes,
  createJsonDocument,
  openBytes,
} from '../../../tests/support/backupFiles';
import { openBackup } from './openBackup';

const DATA = buildExportData({
  trips: [buildTrip({ id: 'trip-1', purpose: 'Café "Zoë" 🚗' }), buildTrip({ id: 'trip-2' })],
  serviceRecords: [buildServiceRecord()],
});

async function openEditedExport(editDocument) {
  const document = await createJsonDocument(DATA);
  editDocument(document);
  return openBytes(strToU8(JSON.stringify(document)));
}

describe('writing', () => {
  test('names the format, its version and each kind of record', async () => {
    expect(Object.keys(await createJsonDocument(DATA))).toEqual([
      'format',
      'version',
      'exportedAt',
      'unreadableValueCount',
      'settings',
      'vehicles',
      'odometerReadings',
      'scheduleItems',
      'completions',
      'serviceRecords',
      'diagnoses',
      'trips',
      'chargingSessions',
      'rangeReadings',
      'softwareUpdates',
      'annualSummaries',
    ]);
  });

  test('leaves out the settings that belong to the phone', async () => {
    const settings = { ...DEFAULT_DOCUMENTS.settings, aiConsentProvider: 'Example AI' };

    const document = await createJsonDocument(buildExportData({}, { settings }));

    expect(document.settings).toEqual({
      defaultUnit: 'mi',
      appearance: 'system',
      rateOverridesByYear: {},
      activeVehicleId: null,
    });
  });

  test('writes a list that spans several batches', async () => {
    const data = buildExportData({ trips: Array.from({ length: 501 }, () => buildTrip()) });

    expect((await openBytes(await createJsonBytes(data))).data).toEqual(data);
  });
});

describe('a file saved again by an editor', () => {
  const reverseKeys = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  test.each([
    ['a BOM', (text) => `\uFEFF${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['no indentation', (text) => JSON.stringify(JSON.parse(text))],
    ['another key order', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
  ])('opens identically with %s', async (_, rewriteText) => {
    const text = rewriteText(strFromU8(await createJsonBytes(DATA)));

    expect((await openBytes(strToU8(text))).data).toEqual(DATA);
  });

  test('is refused, not garbled, in another encoding', async () => {
    const bytes = Buffer.from(strFromU8(await createJsonBytes(DATA)), 'latin1');

    await expect(openBytes(new Uint8Array(bytes))).rejects.toThrow('save it as UTF-8');
  });
});

describe('bad input', () => {
  test('a truncated export', async () => {
    const bytes = await createJsonBytes(DATA);

    await expect(openBytes(bytes.slice(0, -40))).rejects.toThrow('is cut off');
  });

  test('an empty file', async () => {
    await expect(openBytes(new Uint8Array(0))).rejects.toThrow('This file is empty.');
  });

  test.each(['{"version":1,"vehicles":[]}', '[]', 'null', 'Date,Miles\n2026-01-05,12'])(
    'a file of another app: %s',
    async (text) => {
      await expect(openBytes(strToU8(text))).rejects.toThrow("isn't a Milewright backup");
    },
  );

  test('a file over the size limit is refused without reading it whole', async () => {
    const readBytes = jest.fn(async (_, length) => new Uint8Array(length));
    const file = { name: 'a.json', byteCount: MAX_EXPORT_JSON_BYTES + 1, readBytes, release() {} };

    await expect(openBackup(file, ignoreProgress)).rejects.toThrow('limit of 64 MB');
    expect(readBytes.mock.calls).toEqual([[0, 2]]);
  });

  test.each([
    ['a newer version', (json) => (json.version = 2), 'from a newer version of Milewright'],
    ['a missing list', (json) => delete json.trips, 'This file has no "trips".'],
    ['a missing field', (json) => delete json.trips[1].date, 'Trip 2 has no "date".'],
    ['a row that is no object', (json) => (json.trips[0] = 5), "Trip 1 isn't a record."],
    [
      'an invalid field',
      (json) => (json.trips[1].distance = -5),
      'Trip 2 has an invalid "distance": -5',
    ],
    [
      'a record that breaks a rule of its own',
      (json) => json.scheduleItems.push(buildScheduleItem({ intervalMonths: null })),
      'Schedule item 1 is invalid. No interval is set.',
    ],
    [
      'an ambiguous date',
      (json) => (json.trips[0].date = '01/12/2026'),
      'Trip 1 has an invalid "date": "01/12/2026". Write it like 2026-12-31.',
    ],
    [
      'an invalid setting',
      (json) => (json.settings.defaultUnit = 'ft'),
      'This file has an invalid "settings.defaultUnit": "ft"',
    ],
    [
      'a photo id that is a path',
      (json) => (json.serviceRecords[0].photoId = '../x'),
      'Service record 1 has an invalid "photoId": "../x"',
    ],
    [
      'a duplicate record id',
      (json) => (json.trips[1].id = 'trip-1'),
      'Trip 2 has a duplicate id: "trip-1"',
    ],
    [
      'an id shared by two kinds of record',
      (json) => (json.serviceRecords[0].id = 'trip-1'),
      'Trip 1 has a duplicate id: "trip-1"',
    ],
    [
      'a duplicate vehicle id',
      (json) => json.vehicles.push(buildVehicle()),
      'Vehicle 2 has a duplicate id: "vehicle-1"',
    ],
    [
      'a record without its vehicle',
      (json) => (json.trips[1].vehicleId = 'vehicle-2'),
      "Trip 2 belongs to a vehicle that isn't in this file.",
    ],
  ])('%s', async (_, editDocument, expectedMessage) => {
    await expect(openEditedExport(editDocument)).rejects.toThrow(expectedMessage);
  });
});
