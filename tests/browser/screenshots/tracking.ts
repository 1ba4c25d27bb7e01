import type { Page } from '@playwright/test';

import { buildVehicle } from '../../../dev/builders';
import { createDrive } from '../../../dev/fakes/sampleDrive';
import { press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const proDriver = { vehicles: [buildVehicle()], isPro: true, url: '/mileage' };

const toggleAutoTrack = (page: Page) => page.getByRole('switch', { name: 'Auto-track' }).click();

/** Starts tracking with the replayed drive silenced, so that each state supplies its own fixes. */
async function startTracking(page: Page) {
  await page.evaluate(() => (window.fakes.locationTracker.hasSignal = false));
  await toggleAutoTrack(page);
  await press(page, 'Continue');
  await page.getByText('Searching').waitFor();
}

async function driveDistance(page: Page, { hasGap = false, silenceMs = 0 } = {}) {
  await startTracking(page);
  const startMs = await page.evaluate(() => Date.now());
  const route = createDrive({ startMs, distanceMeters: 19_950 });
  const fixes = hasGap ? route.toSpliced(300, 90) : route;
  // A fixed time keeps the signal status the same in every variant of the picture.
  await page.clock.setFixedTime(route.at(-1).timestampMs + silenceMs);
  await page.evaluate((batch) => window.fakes.locationTracker.deliverFixes(batch), fixes);
  await page.getByText(/^1\d:\d\d$/).waitFor();
}

async function denyAccess(page: Page, access: string) {
  await page.evaluate((value) => (window.fakes.locationTracker.access = value), access);
  await toggleAutoTrack(page);
  await press(page, 'Continue');
  await page.getByText('Open settings').waitFor();
}

const STEPS_BY_NAME: Record<string, (page: Page) => Promise<unknown>> = {
  'first-use': toggleAutoTrack,
  denied: (page) => denyAccess(page, 'denied'),
  approximate: (page) => denyAccess(page, 'approximate'),
  searching: startTracking,
  recording: (page) => driveDistance(page),
  'signal-lost': (page) => driveDistance(page, { silenceMs: 60_000 }),
  async 'location-off'(page) {
    await driveDistance(page, { silenceMs: 60_000 });
    await page.evaluate(() => (window.fakes.locationTracker.access = 'servicesOff'));
    await page.getByText('Location is off on this phone').waitFor();
  },
  async banner(page) {
    await driveDistance(page);
    await press(page, 'Minimize');
  },
  async 'review-with-gap'(page) {
    await driveDistance(page, { hasGap: true });
    await press(page, 'Stop');
  },
  async 'review-pending'(page) {
    await driveDistance(page);
    await press(page, 'Stop');
    await press(page, 'Back');
  },
  async 'too-short'(page) {
    await startTracking(page);
    await press(page, 'Stop');
  },
};

const INTERRUPTED_REVIEW: ScreenState = {
  ...proDriver,
  name: 'review-interrupted',
  arrange: ({ keyValueStore }) => {
    const endedAtMs = Date.now() - 3_600_000;
    const openTrip = {
      tripId: 'interrupted',
      vehicleId: 'vehicle-1',
      date: '2026-12-18',
      startedAtMs: endedAtMs - 900_000,
      measurement: { distanceMeters: 12_000, bridgedMeters: 0, endedAtMs, wasInterrupted: true },
    };
    keyValueStore.values.set('tracking/open-trip', JSON.stringify(openTrip));
  },
  steps: (page) => press(page, 'Review your drive'),
};

export const screens: ScreenState[] = [
  ...Object.entries(STEPS_BY_NAME).map(([name, steps]) => ({ ...proDriver, name, steps })),
  INTERRUPTED_REVIEW,
];
