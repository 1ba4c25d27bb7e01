import { screen } from '@testing-library/react-native';

import {
  buildCompletion,
  buildOdometer,
  buildOdometerReading,
  buildServiceRecord,
} from '../../dev/builders';
import {
  bringToForeground,
  fillField,
  fillFields,
  navigateBack,
  press,
  setSwitch,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const buildReading = (date, value) =>
  buildOdometerReading({ date, odometer: buildOdometer(value) });

/** A gas car added at 50,000 mi on December 1, whose oil change is due at 55,000. */
const renderSchedule = (odometer = 50_000, records = {}) =>
  renderApp({
    url: '/schedule',
    records: {
      odometerReadings: [buildReading('2026-12-18', odometer), buildReading('2026-12-01', 50_000)],
      ...records,
    },
  });

async function addFirstVehicle(powertrainLabel) {
  const app = await renderApp();
  await press('I understand, continue');
  await press('Add your vehicle');
  await fillFields({ Make: 'Hyundai', Model: 'Kona', Year: '2026', 'Current odometer': '120' });
  await press(powertrainLabel);
  await press('Save vehicle');
  return app;
}

describe('from a fresh install', () => {
  it('a battery-electric car gets tire rotation and a 12V check, and no oil change', async () => {
    await addFirstVehicle('Battery-electric');
    await press('Schedule');
    expect(screen.getByRole('button', { name: 'Tire rotation' })).toHaveTextContent(/In 5,000 mi/);
    expect(screen.getByText('12V battery check')).toBeOnTheScreen();
    expect(screen.getByText('Every 36 months')).toBeOnTheScreen();
    expect(screen.queryByText('Oil change')).toBeNull();
  });

  it('a gas car gets oil, spark plugs, transmission fluid and an air filter', async () => {
    await addFirstVehicle('Gas');
    await press('Schedule');
    for (const title of ['Oil change', 'Spark plugs', 'Transmission fluid', 'Engine air filter']) {
      expect(screen.getByText(title)).toBeOnTheScreen();
    }
  });

  it('the vehicle and its schedule are there after a restart', async () => {
    const { relaunch } = await addFirstVehicle('Diesel');
    await relaunch('/schedule');
    expect(screen.getByText('Fuel filter')).toBeOnTheScreen();
  });
});

describe('status', () => {
  it('puts an overdue item on Home', async () => {
    await renderSchedule(55_480);
    await press('Back');
    expect(screen.getByText('480 mi past 55,000 mi')).toBeOnTheScreen();
  });

  it('forecasts the date of an item that is due by distance', async () => {
    await renderSchedule(54_250);
    expect(screen.getByText('In 750 mi · around Dec 21')).toBeOnTheScreen();
  });

  it('refreshes when the app returns on a later day', async () => {
    await renderSchedule();
    jest.setSystemTime(new Date('2027-06-02T12:00'));
    await bringToForeground();
    expect(screen.getByText('1 day past Jun 1')).toBeOnTheScreen();
  });
});

describe('Mark done', () => {
  it('starts the next interval at the current odometer', async () => {
    await renderSchedule(55_100);
    await press('Mark done: Oil change');
    await press('Save as done');
    expect(screen.getByText('In 5,000 mi · at 60,100 mi')).toBeOnTheScreen();
  });

  it("does not apply today's odometer to an earlier date", async () => {
    await renderSchedule(55_100);
    await press('Mark done: Oil change');
    await fillField('Done on', '2026-12-10');
    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('');
  });

  it('refuses a future date', async () => {
    await renderSchedule(55_100);
    await press('Mark done: Oil change');
    await fillField('Done on', '2026-12-19');
    await press('Save as done');
    expect(screen.getByText("The date can't be in the future.")).toBeOnTheScreen();
  });

  it('links an existing service record', async () => {
    const record = buildServiceRecord({ date: '2026-12-15', odometer: buildOdometer(54_900) });
    await renderSchedule(55_100, { serviceRecords: [record] });
    await press('Mark done: Oil change');
    await press('Link a service record');
    await press('Dec 15, 2026 · Northside Auto');
    expect(screen.getByText('Last: Dec 15 · 54,900 mi')).toBeOnTheScreen();
  });

  it('returns to the previous completion when the latest is deleted', async () => {
    const completions = [
      buildCompletion({ date: '2026-12-10', odometer: buildOdometer(50_500) }),
      buildCompletion({ date: '2026-08-01', odometer: buildOdometer(47_000) }),
    ];
    await renderSchedule(50_600, { completions });
    await press('Oil change');
    await press('Dec 10 · 50,500 mi');
    await press('Delete entry');
    expect(screen.getByText('52,000 mi')).toBeOnTheScreen();
  });
});

it('replaces "No record" once the user sets when it was last done', async () => {
  await renderSchedule();
  await press('Set when it was last done: Oil change');
  await fillFields({ 'Done on': '2026-08-14', Odometer: '45,300' });
  await press('Save as done');
  expect(screen.getByText('In 300 mi · at 50,300 mi')).toBeOnTheScreen();
});

describe('editing', () => {
  it('applies a changed interval', async () => {
    await renderSchedule();
    await press('Oil change');
    await press('Edit');
    await fillField('Distance', '8,000');
    await press('Save item');
    expect(screen.getByText('58,000 mi')).toBeOnTheScreen();
  });

  it('refuses an item with no interval', async () => {
    await renderSchedule();
    await press('Add');
    await fillField('Name', 'Car wash');
    await press('Save item');
    expect(screen.getByText('Enter a distance, a time or both.')).toBeOnTheScreen();
  });

  it('counts a custom item from the day it is added', async () => {
    await renderSchedule();
    await press('Add');
    await press('Registration');
    await press('Save item');
    expect(screen.getByText('In 12 months · Dec 18, 2027')).toBeOnTheScreen();
  });

  it('stops flagging an item that is switched off', async () => {
    await renderSchedule(55_480);
    await press('Oil change');
    await setSwitch('Keep track of this', false);
    await navigateBack();
    expect(screen.queryByText('Overdue')).toBeNull();
  });
});
