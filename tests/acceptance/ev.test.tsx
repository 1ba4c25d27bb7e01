import { fireEvent, screen } from '@testing-library/react-native';

import { addCalendarDays } from '@lib/domain/calendarDate';

import {
  buildChargingSession,
  buildRangeReading,
  buildSoftwareUpdate,
  buildVehicle,
} from '../../dev/builders';
import { fillFields, navigateTo, press, triggerEvent } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { TODAY } from '../support/today';

function openSegment(segment, records = {}, powertrain = 'bev') {
  const vehicles = [buildVehicle({ powertrain })];
  return renderApp({ url: `/history?segment=${segment}`, vehicles, records });
}

async function addSession(textsByLabel) {
  await press('Add a charging session');
  await fillFields(textsByLabel);
  await press('Save session');
}

async function addReading(date, percent, range) {
  await press('Add a range reading');
  await fillFields({ Date: date, 'Battery level': percent, 'Range shown': range });
  await press('Save reading');
}

/** Returns the center of each point, in drawing order. */
async function readChartPoints() {
  const chart = screen.getByLabelText(/^Range at 100%/);
  await triggerEvent(() => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } }));
  const path = screen.getByTestId('range-points').props.d;
  return [...path.matchAll(/M([\d.]+),([\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
}

describe('the charging log', () => {
  it('lists a new session of a plug-in hybrid on the free plan, with no paywall', async () => {
    await openSegment('service', {}, 'phev');

    await press('Charging');
    await addSession({ 'Energy added': '12,5', 'Start (optional)': '20', 'End (optional)': '100' });

    expect(screen.getByText('Dec 18 · 20% to 100%')).toBeOnTheScreen();
    expect(screen.getAllByText('12.5 kWh')).not.toHaveLength(0);
  });

  it('lists two sessions of one day as two rows', async () => {
    await openSegment('charging');

    await addSession({ 'Energy added': '10' });
    await addSession({ 'Energy added': '10' });

    expect(screen.getAllByText('Dec 18')).toHaveLength(2);
  });

  it('starts a session at the last location type', async () => {
    const chargingSessions = [buildChargingSession({ locationType: 'work' })];
    const { readStoredData } = await openSegment('charging', { chargingSessions });

    await addSession({ 'Energy added': '10' });

    expect((await readStoredData()).records.chargingSessions[0].locationType).toBe('work');
  });

  it('rejects an end below the start', async () => {
    await openSegment('charging');

    await addSession({ 'Energy added': '10', 'Start (optional)': '80', 'End (optional)': '30' });

    expect(screen.getByText("The end can't be below the start.")).toBeOnTheScreen();
  });

  it('shows an edit on the detail screen', async () => {
    await openSegment('charging', { chargingSessions: [buildChargingSession()] });

    await press('Dec 1');
    await press('Edit');
    await fillFields({ 'Cost (optional)': '6' });
    await press('Save session');

    expect(screen.getByText('15¢')).toBeOnTheScreen();
  });
});

describe('the charging summary', () => {
  const chargingSessions = [
    buildChargingSession({ kwh: 40, costCents: 1200, locationType: 'fast' }),
    buildChargingSession({ kwh: 10, costCents: 0, locationType: 'work' }),
    buildChargingSession({ kwh: 50, costCents: null, date: '2026-11-05' }),
  ];

  it('shows the cost per kWh overall and by location type', async () => {
    await openSegment('charging', { chargingSessions });

    expect(screen.getByText('24¢')).toBeOnTheScreen();
    expect(screen.getByText('30¢/kWh')).toBeOnTheScreen();
  });

  it('charts energy by month', async () => {
    await openSegment('charging', { chargingSessions });

    expect(screen.getByLabelText(/November 50 kWh, December 50 kWh$/)).toBeOnTheScreen();
  });

  it('charts cost by month', async () => {
    await openSegment('charging', { chargingSessions });

    await press('Show cost');

    expect(screen.getByLabelText(/^Cost by month.*December \$12\.00$/)).toBeOnTheScreen();
  });
});

describe('the range log', () => {
  it('charts three readings as three points in date order', async () => {
    await openSegment('range');
    await addReading('2026-12-01', '50', '140');
    await addReading('2026-02-01', '80', '240');
    await addReading('2026-07-01', '100', '290');

    const [february, july, december, ...others] = await readChartPoints();

    expect(others).toEqual([]);
    // The range at 100% falls from 300 to 280, and y grows downward.
    expect([february.x < july.x, july.x < december.x]).toEqual([true, true]);
    expect([february.y < july.y, july.y < december.y]).toEqual([true, true]);
  });

  it('charts every one of 1,000 readings', async () => {
    const rangeReadings = Array.from({ length: 1000 }, (_, index) =>
      buildRangeReading({ date: addCalendarDays(TODAY, -index) }),
    );

    await openSegment('range', { rangeReadings });

    expect(await readChartPoints()).toHaveLength(1000);
  });

  it('shows the range at 100% while the user types', async () => {
    await openSegment('range');

    await press('Add a range reading');
    await fillFields({ 'Battery level': '80', 'Range shown': '240' });

    expect(screen.getByText('That is 300 mi at 100%.')).toBeOnTheScreen();
  });

  it('keeps a range in kilometers when its date is edited in miles', async () => {
    const reading = buildRangeReading({ estimatedRange: 400, unit: 'km' });
    const { readStoredData } = await openSegment('range', { rangeReadings: [reading] });

    await press('249 mi at 80%');
    await press('Edit');
    await fillFields({ Date: '2026-11-30' });
    await press('Save reading');

    const { rangeReadings } = (await readStoredData()).records;
    expect(rangeReadings).toEqual([{ ...reading, date: '2026-11-30' }]);
  });
});

describe('the software history', () => {
  async function addUpdate() {
    await press('Add a software update');
    await fillFields({ Version: '2026.44.1', 'Notes (optional)': 'Faster route planning' });
    await press('Save update');
  }

  it('lists a new update', async () => {
    await openSegment('software');

    await addUpdate();

    expect(screen.getByText('Dec 18 · Faster route planning')).toBeOnTheScreen();
  });

  it('completes the software check', async () => {
    await openSegment('software');

    await addUpdate();
    await navigateTo('/schedule');

    expect(screen.getByText(/Last: Dec 18/)).toBeOnTheScreen();
  });
});

describe('the shortcuts on Home', () => {
  const options = {
    vehicles: [buildVehicle({ powertrain: 'bev' })],
    records: {
      chargingSessions: [buildChargingSession(), buildChargingSession({ date: '2026-11-30' })],
      rangeReadings: [buildRangeReading()],
      softwareUpdates: [buildSoftwareUpdate()],
    },
  };

  it.each([
    ['Charging, 40 kWh this month', 'Energy by month'],
    ['Range, 300 mi at 100%', 'Estimated range at 100%'],
    ['Software, 2.14 installed', 'Current version'],
  ])('opens its log from "%s"', async (label, heading) => {
    await renderApp(options);

    await press(label);

    expect(screen.getByText(heading)).toBeOnTheScreen();
  });
});

it('mounts fewer than 50 of 5,000 charging sessions', async () => {
  const chargingSessions = Array.from({ length: 5000 }, (_, index) =>
    buildChargingSession({ date: addCalendarDays(TODAY, -Math.floor(index / 2)) }),
  );

  await openSegment('charging', { chargingSessions });

  expect(screen.getAllByText('40 kWh').length).toBeLessThan(50);
});
