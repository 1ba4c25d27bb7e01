import { screen } from '@testing-library/react-native';
import { strToU8, unzipSync } from 'fflate';

import { buildDiagnosis, buildServiceRecord, buildTrip, buildVehicle } from '../../dev/builders';
import {
  buildExportData,
  createJsonBytes,
  createJsonDocument,
  createZipBytes,
} from '../support/backupFiles';
import {
  advanceTime,
  navigateBack,
  navigateTo,
  press,
  triggerEvent,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const RECORDS = {
  trips: [buildTrip(), buildTrip({ date: '2019-04-02' })],
  serviceRecords: [buildServiceRecord({ photoId: 'receipt' })],
};

const PRIUS = buildVehicle({ id: 'prius', make: 'Toyota', model: 'Prius' });
const PRIUS_RECORDS = { diagnoses: [buildDiagnosis({ vehicleId: PRIUS.id, photoId: 'leak' })] };
const PRIUS_DATA = buildExportData(PRIUS_RECORDS, { vehicles: [PRIUS] });
const PRIUS_PHOTOS = { leak: Uint8Array.of(1, 2, 3) };

function corruptOldTrips({ keyValueStore }) {
  const key = [...keyValueStore.values.keys()].find((key) => key.includes('trips/2019'));
  keyValueStore.values.set(key, '[{"id');
}

/** The work yields through timers. */
async function pressAndWait(label) {
  await press(label);
  await advanceTime(100);
}

async function chooseFile(services, bytes) {
  services.filePicker.nextFile = { name: 'chosen-file', bytes };
  await pressAndWait('Choose a file');
}

async function replaceData() {
  await press('Restore this file');
  await pressAndWait('Replace and restore');
}

describe('export', () => {
  test('holds every year of every vehicle, read-only ones included', async () => {
    const records = { ...RECORDS, ...PRIUS_RECORDS };
    const { services } = await renderApp({
      url: '/settings',
      vehicles: [buildVehicle(), PRIUS],
      records,
    });

    await pressAndWait('Export all data');

    const [{ name, text }] = services.fileSharer.sharedFiles;
    expect(name).toBe('Milewright-export-2026-12-18.json');
    expect(JSON.parse(text)).toMatchObject(records);
  });

  test('holds nothing about Pro, consent or usage', async () => {
    const seed = { records: RECORDS, isPro: true, hasConsent: true, usage: { extractions: 3 } };
    const { services } = await renderApp({ url: '/settings', ...seed });

    await pressAndWait('Export all data');

    expect(services.fileSharer.sharedFiles[0].text).not.toMatch(/proExpires|consent|extractions/i);
  });

  test('says when unreadable data is left out', async () => {
    await renderApp({ url: '/settings', records: RECORDS, arrange: corruptOldTrips });

    await pressAndWait('Export all data');

    expect(screen.getByText(/this file is incomplete/)).toBeOnTheScreen();
  });
});

describe('backup', () => {
  const renderBackup = (options = {}) =>
    renderApp({ url: '/settings/backup', records: RECORDS, ...options });

  test('shares one ZIP with the records and photos', async () => {
    const { services } = await renderBackup();

    await pressAndWait('Back up now');

    const [{ name, bytes }] = services.fileSharer.sharedFiles;
    expect(name).toBe('Milewright-backup-2026-12-18.zip');
    expect(Object.keys(unzipSync(bytes))).toEqual(['milewright.json', 'photos/receipt.jpg']);
  });

  test('Settings shows its date', async () => {
    await renderBackup();

    await pressAndWait('Back up now');
    await navigateTo('/settings');

    expect(await screen.findByText('Last backup Dec 18')).toBeOnTheScreen();
  });

  test('Cancel shares nothing and records no date', async () => {
    const { services, readStoredData } = await renderBackup();
    let finishRead;
    services.mediaStore.readBytes = () => new Promise((resolve) => (finishRead = resolve));
    await pressAndWait('Back up now');

    await press('Cancel');
    await triggerEvent(() => finishRead(Uint8Array.of(1)));

    expect(await screen.findByText('Never')).toBeOnTheScreen();
    expect(services.fileSharer.sharedFiles).toEqual([]);
    expect((await readStoredData()).settings.lastBackupDate).toBeNull();
  });

  test('a full disk is reported and records no date', async () => {
    await renderBackup({ arrange: ({ fileSharer }) => (fileSharer.isFailing = true) });

    await pressAndWait('Back up now');

    expect(screen.getByText("Couldn't back up")).toBeOnTheScreen();
    expect(screen.getByText('Never')).toBeOnTheScreen();
  });

  test('says when a photo is missing from the phone', async () => {
    await renderBackup({ arrange: ({ mediaStore }) => mediaStore.files.clear() });

    await pressAndWait('Back up now');

    expect(screen.getByText(/leaves out 1 photo/)).toBeOnTheScreen();
  });

  test('says when unreadable data is left out', async () => {
    await renderBackup({ arrange: corruptOldTrips });

    await pressAndWait('Back up now');

    expect(screen.getByText(/this file is incomplete/)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  async function renderWithFile(bytes, options = {}) {
    const app = await renderApp({ url: '/settings/restore', records: RECORDS, ...options });
    const storedValues = new Map(app.services.keyValueStore.values);
    await chooseFile(app.services, await bytes);
    return { ...app, storedValues };
  }
  const createPriusBackup = () => createZipBytes(PRIUS_DATA, PRIUS_PHOTOS);

  test('from onboarding ends on Home', async () => {
    const { services } = await renderApp();
    await press('I understand, continue');
    await press('Restore a backup');
    await chooseFile(services, await createPriusBackup());

    await pressAndWait('Restore this file');

    expect(await screen.findByText('Recent diagnoses')).toBeOnTheScreen();
    expect(screen.getByText('2020 Toyota Prius')).toBeOnTheScreen();
  });

  test('previews the counts and warns, before anything changes', async () => {
    const { services, storedValues } = await renderWithFile(createPriusBackup());

    expect(screen.root).toHaveTextContent(/1 vehicle.*2020 Toyota Prius.*Diagnoses1Photos1/);
    expect(screen.getByText(/replaces every vehicle and record on this phone/)).toBeOnTheScreen();
    expect(services.keyValueStore.values).toEqual(storedValues);
  });

  test('replaces the vehicles, records and photos', async () => {
    const { services, readStoredData } = await renderWithFile(createPriusBackup());

    await replaceData();

    const { vehicles, records } = await readStoredData();
    expect({ vehicles, records }).toEqual({ vehicles: [PRIUS], records: PRIUS_DATA.records });
    expect(Object.fromEntries(services.mediaStore.files)).toEqual(PRIUS_PHOTOS);
  });

  test('declining the confirmation changes nothing', async () => {
    const { services, storedValues } = await renderWithFile(createPriusBackup());
    await press('Restore this file');

    await pressAndWait('Cancel');

    expect(services.keyValueStore.values).toEqual(storedValues);
  });

  test('takes no Pro status, consent or usage from the file', async () => {
    const document = await createJsonDocument(PRIUS_DATA);
    document.settings = { ...document.settings, isPro: true, aiConsentProvider: 'Example AI' };
    document.subscription = { proExpiresAtMs: Date.parse('2099-01-01') };
    document.usage = { monthKey: '2026-12', diagnoses: 0, extractions: 0 };
    const bytes = strToU8(JSON.stringify(document));
    const { readStoredData } = await renderWithFile(bytes, { usage: { diagnoses: 4 } });

    await replaceData();

    expect(await readStoredData()).toMatchObject({
      vehicles: [PRIUS],
      settings: { aiConsentProvider: null },
      subscription: { proExpiresAtMs: null },
      usage: { diagnoses: 4 },
    });
  });

  test('on the free plan, an extra vehicle arrives read-only', async () => {
    const olderVehicle = buildVehicle({ createdAt: '2020-01-01T17:00:00.000Z' });
    const data = buildExportData({}, { vehicles: [olderVehicle, PRIUS] });
    await renderWithFile(createZipBytes(data));

    await replaceData();
    await navigateTo('/vehicles');

    expect(await screen.findByLabelText('Edit Civic')).toBeOnTheScreen();
    expect(screen.getByLabelText('Make editable: Prius')).toBeOnTheScreen();
  });

  test('a missing photo is reported and the rest restores', async () => {
    const { readStoredData } = await renderWithFile(createZipBytes(PRIUS_DATA));
    expect(screen.getByText(/1 photo is missing or damaged/)).toBeOnTheScreen();

    await replaceData();

    expect((await readStoredData()).records).toEqual(PRIUS_DATA.records);
  });

  test('a JSON export says that it has no photos', async () => {
    await renderWithFile(createJsonBytes(PRIUS_DATA));

    expect(screen.getByText(/An export has no photos, so 1 photo/)).toBeOnTheScreen();
  });

  test('an incomplete backup says so', async () => {
    await renderWithFile(createZipBytes({ ...PRIUS_DATA, unreadableValueCount: 2 }));

    expect(screen.getByText(/2 parts .* this file is incomplete/)).toBeOnTheScreen();
  });

  test('a bad file names its cause and changes nothing', async () => {
    const truncatedBytes = (await createPriusBackup()).slice(0, -30);

    const { services, storedValues } = await renderWithFile(truncatedBytes);

    expect(screen.getByText(/cut off or damaged/)).toBeOnTheScreen();
    expect(services.keyValueStore.values).toEqual(storedValues);
  });

  test('a failed write is reported and keeps the old data', async () => {
    const { services, storedValues } = await renderWithFile(createPriusBackup());
    services.keyValueStore.shouldFailWrite = (key) => key.includes('prius/diagnoses');

    await replaceData();

    expect(screen.getByText(/free space/)).toBeOnTheScreen();
    expect(await services.mediaStore.listIds()).toEqual(['receipt']);
    expect([...services.keyValueStore.values]).toEqual(expect.arrayContaining([...storedValues]));
  });

  test('leaving the screen releases the chosen file', async () => {
    const { services } = await renderApp({ url: '/settings', records: RECORDS });
    await press('Restore from backup');
    await chooseFile(services, await createPriusBackup());

    await navigateBack();

    expect(services.filePicker.openFileCount).toBe(0);
  });
});
