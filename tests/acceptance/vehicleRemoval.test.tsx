import { screen } from '@testing-library/react-native';

import { readOpenTrip, writeOpenTrip } from '@lib/storage/openTripStorage';

import {
  buildAnnualSummary,
  buildDiagnosis,
  buildServiceRecord,
  buildTrip,
  buildVehicle,
  DEFAULT_VEHICLE_ID,
} from '../../dev/builders';
import { advanceTime, navigateTo, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { TODAY } from '../support/today';

const OTHER_VEHICLE = buildVehicle({ id: 'vehicle-2', make: 'Toyota', model: 'Camry' });

function renderHousehold(options = {}) {
  return renderApp({
    url: '/vehicles',
    isPro: true,
    vehicles: [buildVehicle(), OTHER_VEHICLE],
    records: {
      trips: [
        buildTrip({ purpose: 'Civic delivery' }),
        buildTrip({ date: '2019-04-02' }),
        buildTrip({ vehicleId: OTHER_VEHICLE.id, purpose: 'Camry delivery' }),
      ],
      diagnoses: [buildDiagnosis({ title: 'Civic coolant leak', photoId: 'civic-leak' })],
      serviceRecords: [
        buildServiceRecord({ shop: 'Civic garage', photoId: 'civic-receipt' }),
        buildServiceRecord({
          vehicleId: OTHER_VEHICLE.id,
          shop: 'Camry garage',
          photoId: 'camry-receipt',
        }),
      ],
      annualSummaries: [buildAnnualSummary()],
    },
    ...options,
  });
}

async function deleteCivic() {
  await press('Delete Civic');
  await press('Delete vehicle');
}

function listCivicEntries({ keyValueStore }) {
  return [...keyValueStore.values].filter(
    ([key, value]) => !key.includes('documents/') && (key + value).includes(DEFAULT_VEHICLE_ID),
  );
}

test('the trips, diagnoses and records of a deleted vehicle leave all lists', async () => {
  await renderHousehold();

  await deleteCivic();

  await navigateTo('/mileage');
  expect(await screen.findByText(/Camry delivery/)).toBeOnTheScreen();
  expect(screen.queryByText(/Civic delivery/)).toBeNull();
  await navigateTo('/history?segment=service');
  expect(await screen.findByText(/Camry garage/)).toBeOnTheScreen();
  expect(screen.queryByText(/Civic garage/)).toBeNull();
  await navigateTo('/history?segment=diagnoses');
  expect(await screen.findByText(/No diagnoses/)).toBeOnTheScreen();
});

test('nothing of the vehicle stays in storage, summaries and old years included', async () => {
  const { services } = await renderHousehold();

  await deleteCivic();

  expect(listCivicEntries(services)).toEqual([]);
});

test("its photos are deleted and the other vehicle's are kept", async () => {
  const { services } = await renderHousehold();

  await deleteCivic();

  expect(await services.mediaStore.listIds()).toEqual(['camry-receipt']);
});

test('its reminders are cancelled', async () => {
  const { services } = await renderHousehold({
    settings: { areRemindersEnabled: true },
    arrange: ({ notifier }) => (notifier.permission = 'granted'),
  });
  await advanceTime(5_000);
  expect(JSON.stringify(services.notifier.pendingReminders)).toContain(DEFAULT_VEHICLE_ID);

  await deleteCivic();
  await advanceTime(5_000);

  expect(JSON.stringify(services.notifier.pendingReminders)).not.toContain(DEFAULT_VEHICLE_ID);
});

test('its open trip is discarded', async () => {
  const openTrip = {
    tripId: 'open-trip',
    vehicleId: DEFAULT_VEHICLE_ID,
    date: TODAY,
    startedAtMs: Date.parse(`${TODAY}T11:55`),
    measurement: {
      distanceMeters: 5_000,
      bridgedMeters: 0,
      endedAtMs: Date.parse(`${TODAY}T12:00`),
      wasInterrupted: false,
    },
  };
  const { services } = await renderHousehold({
    arrange: ({ keyValueStore }) => writeOpenTrip(keyValueStore, openTrip),
  });
  expect(await readOpenTrip(services.keyValueStore)).not.toBeNull();

  await deleteCivic();

  expect(await readOpenTrip(services.keyValueStore)).toBeNull();
});

test('the next launch deletes the photos that an interrupted removal left', async () => {
  const { services, relaunch } = await renderHousehold();
  const remove = jest.spyOn(services.mediaStore, 'remove').mockRejectedValue(new Error('Killed'));
  await deleteCivic();
  remove.mockRestore();

  await relaunch();

  expect(await services.mediaStore.listIds()).toEqual(['camry-receipt']);
});

test('the confirmation counts the records of every year', async () => {
  await renderHousehold();

  await press('Delete Civic');

  expect(screen.root).toHaveTextContent(/Trips2\D/);
});

test('"Back up first" shares a backup and deletes nothing', async () => {
  const { services, readStoredData } = await renderHousehold();
  await press('Delete Civic');

  await press('Back up first');

  expect(await screen.findByText(/Backup created/)).toBeOnTheScreen();
  expect(services.fileSharer.sharedFiles).toHaveLength(1);
  expect((await readStoredData()).vehicles).toHaveLength(2);
});

test('closing the confirmation keeps the vehicle', async () => {
  const { readStoredData } = await renderHousehold();
  await press('Delete Civic');

  await press('Close');

  expect((await readStoredData()).vehicles).toHaveLength(2);
});

test('a failed removal says so and keeps the photos', async () => {
  const { services } = await renderHousehold();
  services.keyValueStore.shouldFailWrite = () => true;

  await deleteCivic();

  expect(await screen.findByText(/Couldn't delete the vehicle/)).toBeOnTheScreen();
  expect(await services.mediaStore.listIds()).toHaveLength(3);
});

test('a read-only vehicle can be deleted', async () => {
  const { readStoredData } = await renderHousehold({ isPro: false });

  await press('Delete Camry');
  await press('Delete vehicle');

  expect((await readStoredData()).vehicles).toEqual([buildVehicle()]);
});
