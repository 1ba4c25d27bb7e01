import { addCalendarDays } from '@lib/domain/calendarDate';

import {
  buildChargingSession,
  buildRangeReading,
  buildSoftwareUpdate,
  buildVehicle,
} from '../../../dev/builders';
import { createRandom } from '../../../dev/scenarios/random';
import { TODAY } from '../../support/today';
import { fillFields, press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const vehicles = [buildVehicle({ make: 'Hyundai', model: 'Ioniq 5', powertrain: 'bev' })];
const session = buildChargingSession({
  kwh: 52.8,
  costCents: 2270,
  startPercent: 12,
  endPercent: 78,
  locationType: 'fast',
});
const reading = buildRangeReading();
const update = buildSoftwareUpdate({
  version: '2026.44.25.3 (build 8c1f20a)',
  notes:
    'Faster route planning.\nBattery preconditioning now starts when you navigate to a charger.',
});

function createRangeState(name: string, readingCount: number, daysApart: number): ScreenState {
  const random = createRandom(7);
  const rangeReadings = Array.from({ length: readingCount }, (_, index) => {
    const age = index * daysApart;
    const batteryPercent = Math.round(random.getNumber(40, 100));
    const fullRange = 285 + age / 60 + random.getNumber(-8, 8);
    const estimatedRange = Math.round((fullRange * batteryPercent) / 100);
    return buildRangeReading({
      date: addCalendarDays(TODAY, -age),
      batteryPercent,
      estimatedRange,
    });
  });
  return { name, vehicles, records: { rangeReadings }, url: '/history?segment=range' };
}

export const screens: ScreenState[] = [
  { name: 'charging', scenario: 'household', url: '/history?segment=charging' },
  { name: 'charging-empty', vehicles, url: '/history?segment=charging' },
  {
    name: 'charging-one-cost',
    vehicles,
    records: { chargingSessions: [session] },
    url: '/history?segment=charging',
    steps: (page) => press(page, 'Show cost'),
  },
  {
    name: 'charging-session',
    vehicles,
    records: { chargingSessions: [session] },
    url: `/charging/${session.id}`,
  },
  {
    name: 'charging-form',
    vehicles,
    url: '/charging/add',
    steps: async (page) => {
      await fillFields(page, {
        'Energy added': '42,5',
        'Start (optional)': '80',
        'End (optional)': '30',
      });
      await press(page, 'Save session');
    },
  },
  { name: 'range', scenario: 'household', url: '/history?segment=range' },
  createRangeState('range-0', 0, 0),
  createRangeState('range-1', 1, 0),
  createRangeState('range-3', 3, 20),
  createRangeState('range-1000', 1000, 2),
  {
    name: 'range-reading',
    vehicles,
    records: { rangeReadings: [reading] },
    url: `/range/${reading.id}`,
  },
  {
    name: 'range-form',
    vehicles,
    records: { rangeReadings: [reading] },
    url: `/range/${reading.id}/edit`,
  },
  { name: 'software', scenario: 'household', url: '/history?segment=software' },
  { name: 'software-empty', vehicles, url: '/history?segment=software' },
  {
    name: 'software-update',
    vehicles,
    records: { softwareUpdates: [update] },
    url: `/software/${update.id}`,
  },
  { name: 'software-form', vehicles, url: '/software/add' },
];
