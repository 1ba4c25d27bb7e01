import { fireEvent, screen } from '@testing-library/react-native';

import { buildOdometerReading, buildTrip, buildVehicle } from '../../dev/builders';
import {
  fillField,
  fillFields,
  navigateTo,
  press,
  setSwitch,
  triggerEvent,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { TODAY } from '../support/today';

const renderWithTrips = (trips, options = {}) =>
  renderApp({ url: '/mileage', records: { trips }, ...options });

const readTrips = async (app) => (await app.readStoredData()).records.trips;

async function addTrip(fields) {
  await navigateTo('/trips/add');
  await fillFields(fields);
  await press('Save trip');
}

async function setRate(year, rate) {
  await navigateTo('/settings/mileage-rates');
  await press(year);
  await fillField('Cents per mile', rate);
  await press('Save rate');
}

describe('the Mileage tab', () => {
  test('totals only business trips', async () => {
    await renderWithTrips([
      buildTrip({ distance: 60 }),
      buildTrip({ distance: 40 }),
      buildTrip({ distance: 50, isBusiness: false }),
    ]);

    expect(screen.getByText('$76.00')).toBeOnTheScreen();
    expect(screen.getByText('100 business mi · $76.00')).toBeOnTheScreen();
  });

  test('loads an earlier year from the year picker', async () => {
    await renderWithTrips([buildTrip(), buildTrip({ date: '2023-05-02', purpose: 'Trade fair' })]);

    await press('2026 deduction, change year');
    await press('2023');

    expect(screen.getByText('Trade fair')).toBeOnTheScreen();
    expect(screen.queryByText('Client meeting')).toBeNull();
  });

  test('narrows the list to incomplete trips', async () => {
    await renderWithTrips([buildTrip(), buildTrip({ purpose: 'Delivery', destination: null })]);

    await press('1 trip needs details');

    expect(screen.getByText('Dec 1 · No destination')).toBeOnTheScreen();
    expect(screen.queryByText('Client meeting')).toBeNull();
  });

  test('deletes a swiped trip', async () => {
    const app = await renderWithTrips([buildTrip()]);

    await triggerEvent(() =>
      fireEvent(screen.getByText('Client meeting'), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      }),
    );

    expect(await readTrips(app)).toEqual([]);
  });

  test('offers no way to add a trip to a read-only vehicle', async () => {
    await renderWithTrips([buildTrip({ vehicleId: 'vehicle-2' })], {
      vehicles: [buildVehicle(), buildVehicle({ id: 'vehicle-2' })],
      settings: { activeVehicleId: 'vehicle-2' },
    });

    expect(screen.getByText('Client meeting')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add trip')).toBeNull();
  });
});

describe('adding a trip', () => {
  test('shows the deduction while typing', async () => {
    await renderWithTrips([], { url: '/trips/add' });

    await fillField('Distance', '24,5');

    expect(screen.getByText('$18.62')).toBeOnTheScreen();
  });

  test('shows the saved trip in the list of its year', async () => {
    await renderWithTrips([]);

    await addTrip({ Distance: '100', Purpose: 'Site visit', Date: '2025-12-30' });

    expect(screen.getByText('2025 deduction')).toBeOnTheScreen();
    expect(screen.getByText('Site visit')).toBeOnTheScreen();
  });

  test('starts from the current odometer', async () => {
    const app = await renderWithTrips([], { url: '/trips/add' });

    await press('By odometer');
    await fillField('End odometer', '50,042');
    await press('Save trip');

    expect(await readTrips(app)).toMatchObject([{ startOdometer: 50_000, distance: 42 }]);
  });

  test('rejects an end reading at the start reading', async () => {
    const app = await renderWithTrips([], { url: '/trips/add' });

    await press('By odometer');
    await fillField('End odometer', '50000');
    await press('Save trip');

    expect(screen.getByText('Must be more than the start.')).toBeOnTheScreen();
    expect(await readTrips(app)).toEqual([]);
  });

  test('asks about an end reading that contradicts the odometer', async () => {
    const app = await renderWithTrips([], { url: '/trips/add' });

    await press('By odometer');
    await fillFields({ 'Start odometer': '5,000', 'End odometer': '5,042' });
    await press('Save trip');
    await press('Go back');

    expect(await readTrips(app)).toEqual([]);
  });

  test('fills a recent purpose and destination with one tap each', async () => {
    const app = await renderWithTrips([buildTrip()], { url: '/trips/add' });

    await fillField('Distance', '5');
    await press('Client meeting');
    await press('Downtown office');
    await press('Save trip');

    expect((await readTrips(app))[0]).toMatchObject({
      distance: 5,
      purpose: 'Client meeting',
      destination: 'Downtown office',
    });
  });

  test('saves a commute without a deduction', async () => {
    const app = await renderWithTrips([], { url: '/trips/add' });

    await fillField('Distance', '12');
    await setSwitch('Business trip', false);
    await setSwitch('Commute', true);
    await press('Save trip');

    expect(await readTrips(app)).toMatchObject([{ isCommute: true, deductionCents: 0 }]);
  });

  test('keeps the input when the save fails', async () => {
    const { services } = await renderWithTrips([]);
    services.keyValueStore.shouldFailWrite = () => true;

    await addTrip({ Distance: '12' });

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('12');
  });

  test("repeats an earlier trip in two taps, at today's rate", async () => {
    const app = await renderWithTrips([buildTrip({ date: '2026-03-02', distance: 100 })]);

    await press('Client meeting');
    await press('Repeat today');

    expect(await readTrips(app)).toMatchObject([
      { date: TODAY, destination: 'Downtown office', deductionCents: 7600 },
      { date: '2026-03-02', deductionCents: 7250 },
    ]);
  });
});

describe('editing a trip', () => {
  const url = '/trips/trip-1/edit';

  test('keeps the stored rate when the distance changes', async () => {
    const app = await renderWithTrips([buildTrip({ id: 'trip-1', rateCentsPerMile: 67 })], { url });

    await fillField('Distance', '200');
    await press('Save trip');

    expect(await readTrips(app)).toMatchObject([{ rateCentsPerMile: 67, deductionCents: 13_400 }]);
  });

  test('shows the new rate before saving a date in another rate period', async () => {
    await renderWithTrips([buildTrip({ id: 'trip-1' })], { url });

    await fillField('Date', '2026-06-30');

    expect(screen.getByText(/changes the rate from 76¢ to 72.5¢/)).toBeOnTheScreen();
  });

  test("keeps untouched distances after the vehicle's unit changed", async () => {
    const distances = { unit: 'km', distance: 101, startOdometer: 81_001, endOdometer: 81_102 };
    const trip = buildTrip({ id: 'trip-1', ...distances });
    const app = await renderApp({
      url,
      records: { trips: [trip], odometerReadings: [buildOdometerReading()] },
    });

    await fillField('Purpose', 'Audit');
    await press('Save trip');

    expect(await readTrips(app)).toEqual([{ ...trip, purpose: 'Audit' }]);
  });
});

describe('rates', () => {
  test('a trip saved at 67¢ still shows $67.00 after the rate changes to 70¢', async () => {
    await renderWithTrips([]);
    await setRate('2026', '67');
    await addTrip({ Distance: '100', Purpose: 'Site visit' });

    await setRate('2026', '70');
    await navigateTo('/mileage');

    expect(screen.getByText(/now 70¢ a mile/)).toBeOnTheScreen();
    expect(screen.getByText('100 business mi · $67.00')).toBeOnTheScreen();
  });

  test('removing an override returns to the IRS rate', async () => {
    await renderWithTrips([], {
      url: '/settings/mileage-rates',
      settings: { rateOverridesByYear: { 2026: 99 } },
    });

    await press('2026');
    await press('Remove my rate');

    expect(screen.queryByText('99¢')).toBeNull();
  });

  describe('in a year with no published rate', () => {
    const today = '2040-01-10';
    const provisionalTrips = ['2040-01-04', '2040-01-08'].map((date) =>
      buildTrip({ date, distance: 50, rateCentsPerMile: 76 }),
    );

    test('a new trip is provisional', async () => {
      const app = await renderWithTrips([], { today });

      await addTrip({ Distance: '100' });

      expect(await readTrips(app)).toMatchObject([{ isRateProvisional: true }]);
    });

    test('setting the rate shows the totals before and after, and changes no trip', async () => {
      const app = await renderWithTrips(provisionalTrips, { today });

      await press('Set the 2040 rate');
      await fillField('Cents per mile', '80');
      await press('Save rate');

      expect(screen.getByText('$80.00')).toBeOnTheScreen();
      expect(await readTrips(app)).toEqual(provisionalTrips.toReversed());
    });

    test('"Update 2 trips" applies the rate', async () => {
      const settings = { rateOverridesByYear: { 2040: 80 } };
      const app = await renderWithTrips(provisionalTrips, { today, settings });

      await press('Update 2 trips');

      const expectedTrip = { deductionCents: 4000, isRateProvisional: false };
      expect(await readTrips(app)).toMatchObject([expectedTrip, expectedTrip]);
    });
  });
});

describe('export', () => {
  const vehicles = [buildVehicle(), buildVehicle({ id: 'vehicle-2', model: 'Fit' })];
  const trips = [
    buildTrip({ purpose: 'This year' }),
    buildTrip({ purpose: 'Last year', date: '2025-12-31' }),
    buildTrip({ purpose: 'Other vehicle', vehicleId: 'vehicle-2' }),
  ];

  test("shares a CSV of the year's trips of one vehicle", async () => {
    const { services } = await renderWithTrips(trips, { vehicles });

    await press('Export');
    await press('Spreadsheet (CSV)');

    const [{ name, text }] = services.fileSharer.sharedFiles;
    expect(name).toBe('Mileage-2026-Civic.csv');
    expect(text.match(/This year|Last year|Other vehicle/g)).toEqual(['This year']);
  });

  test('shares a tax report of all vehicles, read-only ones included', async () => {
    const { services } = await renderWithTrips(trips, { vehicles });

    await press('Export');
    await press('All vehicles');
    await press('Tax report (PDF)');

    const [{ html }] = services.pdfPrinter.sharedDocuments;
    expect(html.match(/This year|Last year|Other vehicle/g)).toEqual([
      'This year',
      'Other vehicle',
    ]);
  });

  test('reports a file that could not be written', async () => {
    const { services } = await renderWithTrips([buildTrip()]);
    services.fileSharer.isFailing = true;

    await press('Export');
    await press('Spreadsheet (CSV)');

    expect(screen.getByText("Couldn't create the file. Try again.")).toBeOnTheScreen();
  });
});
