import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../dev/builders';
import { createDrive } from '../../dev/fakes/sampleDrive';
import {
  advanceTime,
  fillField,
  navigateBack,
  navigateTo,
  press,
  setSwitch,
  triggerEvent,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const METERS_PER_MILE = 1609.344;
const MINUTE_MS = 60_000;

const renderMileageTab = (options = {}) =>
  renderApp({ url: '/mileage', vehicles: [buildVehicle()], isPro: true, ...options });

async function switchOnAutoTrack() {
  await setSwitch('Auto-track', true);
  await press('Continue');
}

async function renderAndStartTracking(options = {}) {
  const app = await renderMileageTab(options);
  await switchOnAutoTrack();
  return app;
}

/** Delivers a drive that begins now, and moves the clock to its end. */
async function driveMiles({ services }, miles, startMile = 0) {
  const fixes = createDrive({
    startMs: Date.now(),
    startMeters: startMile * METERS_PER_MILE,
    distanceMeters: miles * METERS_PER_MILE,
  });
  jest.setSystemTime(fixes.at(-1).timestampMs);
  await triggerEvent(() => services.locationTracker.deliverFixes(fixes));
  await advanceTime(1000);
}

async function renderAndDriveTwoMiles(options = {}) {
  const app = await renderAndStartTracking(options);
  await driveMiles(app, 2);
  return app;
}

/** The system ends location updates together with the app. */
async function killAndRelaunch(app, delayMs = 0) {
  await app.services.locationTracker.stop();
  jest.setSystemTime(Date.now() + delayMs);
  await app.relaunch('/mileage');
}

const readTrips = async (app) => (await app.readStoredData()).records.trips;

function expectTrackingCleared({ services }) {
  const keys = [...services.keyValueStore.values.keys()];
  expect(keys.filter((key) => key.startsWith('tracking/'))).toEqual([]);
  expect(services.locationTracker.isStarted).toBe(false);
}

describe('starting', () => {
  test('leads to the paywall on the free plan', async () => {
    const { services } = await renderMileageTab({ isPro: false });

    await press('Auto-track');

    expect(screen.getByText('Restore')).toBeOnTheScreen();
    expect(services.locationTracker.isStarted).toBe(false);
  });

  test('asks for no permission when the user declines the explanation', async () => {
    const { services } = await renderMileageTab();

    await setSwitch('Auto-track', true);
    await press('Not now');

    expect(services.locationTracker.hasPrompted).toBe(false);
  });

  test.each([
    ['denied', 'Location access is off'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location is off on this phone'],
  ])('shows manual entry with an explanation when access is %s', async (access, explanation) => {
    await renderAndStartTracking({
      arrange: ({ locationTracker }) => (locationTracker.access = access),
    });

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance')).toBeOnTheScreen();
  });

  test('leaves nothing behind when the system refuses to start', async () => {
    const app = await renderAndStartTracking({
      arrange: ({ locationTracker }) =>
        jest.spyOn(locationTracker, 'start').mockRejectedValue(new Error('Not in the foreground')),
    });

    expect(screen.getByText("Couldn't start tracking. Try again.")).toBeOnTheScreen();
    expectTrackingCleared(app);
  });
});

describe('while recording', () => {
  test('waits for a signal', async () => {
    await renderAndStartTracking();

    expect(screen.getByText(/Waiting for a GPS signal/)).toBeOnTheScreen();
  });

  test('shows the live distance and what it is worth', async () => {
    await renderAndDriveTwoMiles();

    expect(screen.getByText('2.0')).toBeOnTheScreen();
    expect(screen.getByText('$1.52')).toBeOnTheScreen();
  });

  test('shows on other tabs that it is running', async () => {
    await renderAndDriveTwoMiles();

    await navigateBack();
    await navigateTo('/history');

    expect(screen.getByText('Tracking your drive')).toBeOnTheScreen();
  });

  test('names location being switched off as the cause of a lost signal', async () => {
    const { services } = await renderAndDriveTwoMiles();

    services.locationTracker.access = 'servicesOff';
    await advanceTime(20_000);

    expect(screen.getByText('Location is off on this phone')).toBeOnTheScreen();
  });

  test('bridges a gap and says so', async () => {
    const app = await renderAndDriveTwoMiles();

    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);
    await driveMiles(app, 1, 3);

    expect(screen.getByText('4.0')).toBeOnTheScreen();
    expect(screen.getByText(/1.0 mi without a signal/)).toBeOnTheScreen();
  });

  test('keeps the distance when fixes cannot be stored', async () => {
    const app = await renderAndStartTracking();
    app.services.keyValueStore.shouldFailWrite = () => true;
    const fixes = createDrive({ startMs: Date.now(), distanceMeters: 2 * METERS_PER_MILE });

    await triggerEvent(() => app.services.locationTracker.deliverFixes(fixes).catch(() => {}));
    await press('Stop');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('2');
  });

  test('stops and deletes the route when all data is deleted', async () => {
    const app = await renderAndDriveTwoMiles();

    await navigateBack();
    await navigateTo('/settings');
    await press('Delete all data');
    await press('Delete everything');

    expectTrackingCleared(app);
  });
});

describe('stopping', () => {
  test('saves the corrected distance as a GPS trip', async () => {
    const app = await renderAndDriveTwoMiles();

    await press('Stop');
    await fillField('Distance', '2.5');
    await press('Save trip');

    expect(await readTrips(app)).toMatchObject([
      { source: 'gps', distance: 2.5, deductionCents: 190 },
    ]);
  });

  test('deletes the route on save', async () => {
    const app = await renderAndDriveTwoMiles();

    await press('Stop');
    await press('Save trip');

    expectTrackingCleared(app);
  });

  test('deletes the route on discard and saves nothing', async () => {
    const app = await renderAndDriveTwoMiles();

    await press('Stop');
    await press('Discard drive');
    await press('Discard');

    expect(await readTrips(app)).toEqual([]);
    expectTrackingCleared(app);
  });

  test('returns to the Mileage tab from the review in one step', async () => {
    await renderAndDriveTwoMiles();

    await press('Stop');
    await navigateBack();

    expect(screen.getByText('Review your drive')).toBeOnTheScreen();
  });

  test('works from the switch too', async () => {
    await renderAndDriveTwoMiles();

    await navigateBack();
    await setSwitch('Auto-track', false);

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('2');
  });

  test('discards a drive under 0.1 mi', async () => {
    const app = await renderAndStartTracking();

    await driveMiles(app, 0.09);
    await press('Stop');

    expect(screen.getByText('Too short to save')).toBeOnTheScreen();
    expectTrackingCleared(app);
  });

  test('shows the saved trip after the user switched vehicles during the drive', async () => {
    await renderAndDriveTwoMiles({
      vehicles: [buildVehicle(), buildVehicle({ id: 'vehicle-2', model: 'Fit' })],
    });
    await navigateBack();
    await press(/switch vehicle/i);
    await press('Fit');

    await setSwitch('Auto-track', false);
    await fillField('Purpose', 'Site visit');
    await press('Save trip');

    expect(screen.getByText('Site visit')).toBeOnTheScreen();
  });

  test('saves to a vehicle that became read-only during the drive', async () => {
    const app = await renderAndDriveTwoMiles({
      vehicles: [buildVehicle(), buildVehicle({ id: 'vehicle-2' })],
      settings: { activeVehicleId: 'vehicle-2' },
    });

    await triggerEvent(() => app.services.billing.lapse());
    await press('Stop');
    await press('Save trip');

    expect(screen.getByText(/Read-only without Pro/)).toBeOnTheScreen();
    expect(await readTrips(app)).toMatchObject([{ vehicleId: 'vehicle-2', distance: 2 }]);
  });
});

describe('after the app was killed', () => {
  test('resumes a recent recording', async () => {
    const app = await renderAndDriveTwoMiles();

    await killAndRelaunch(app, MINUTE_MS);
    await driveMiles(app, 1, 2.5);

    expect(screen.getByText('Tracking your drive')).toBeOnTheScreen();
    expect(screen.getByText('3.5 mi')).toBeOnTheScreen();
  });

  test('counts the fixes that were stored while the app was closed', async () => {
    const app = await renderAndStartTracking();

    await screen.unmountAsync();
    await driveMiles(app, 2);
    await app.relaunch('/mileage');

    expect(screen.getByText('2.0 mi')).toBeOnTheScreen();
  });

  test('offers an old recording for review without resuming it', async () => {
    const app = await renderAndDriveTwoMiles();

    await killAndRelaunch(app, 60 * MINUTE_MS);
    await press('Review your drive');

    expect(screen.getByText('Tracking was interrupted')).toBeOnTheScreen();
    expect(app.services.locationTracker.isStarted).toBe(false);
  });

  test('offers the recording for review when the permission was withdrawn', async () => {
    const app = await renderAndDriveTwoMiles();

    app.services.locationTracker.access = 'denied';
    await killAndRelaunch(app);

    expect(screen.getByText('Review your drive')).toBeOnTheScreen();
  });

  test('returns to a review that was not finished', async () => {
    const app = await renderAndDriveTwoMiles();
    await press('Stop');

    await killAndRelaunch(app);
    await press('Review your drive');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('2');
  });

  test('does not offer a saved trip again when its route was left behind', async () => {
    const app = await renderAndDriveTwoMiles();
    await press('Stop');
    await fillField('Date', '2023-05-02');
    app.services.keyValueStore.shouldFailWrite = (key) => key.startsWith('tracking/');
    await press('Save trip');
    app.services.keyValueStore.clearFailures();

    await killAndRelaunch(app);

    expect(await readTrips(app)).toHaveLength(1);
    expectTrackingCleared(app);
  });

  test('keeps the drive of a vehicle that could not be read at one launch', async () => {
    const app = await renderAndDriveTwoMiles();
    app.services.keyValueStore.shouldFailRead = (key) => key.includes('vehicles/');
    await killAndRelaunch(app);
    app.services.keyValueStore.clearFailures();

    await killAndRelaunch(app);

    expect(screen.getByText('2.0 mi')).toBeOnTheScreen();
  });

  test('deletes the route of a vehicle that no longer exists', async () => {
    const app = await renderAndDriveTwoMiles();
    const { values } = app.services.keyValueStore;
    const openTripKey = 'tracking/open-trip';
    values.set(openTripKey, values.get(openTripKey).replace('vehicle-1', 'removed-vehicle'));

    await app.relaunch('/mileage');

    expectTrackingCleared(app);
  });
});
