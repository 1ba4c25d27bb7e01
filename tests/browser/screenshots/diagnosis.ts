import type { Page } from '@playwright/test';

import { buildDiagnosis, buildVehicle } from '../../../dev/builders';
import { choosePhoto, fillFields, press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const DIAGNOSE = { url: '/diagnose', scenario: 'driver' } as const;
const FAILURES = ['offline', 'timeout', 'unreadable', 'unusablePhoto', 'busy'] as const;

const savedDiagnosis = buildDiagnosis({
  id: 'saved',
  photoId: 'dashboard-saved',
  note: 'Came on this morning',
});
const SAVED = { url: '/diagnoses/saved', records: { diagnoses: [savedDiagnosis] } };

async function addPhoto(page: Page) {
  await choosePhoto(page, 'Library');
  await page.getByLabel('Remove photo').waitFor();
}

async function submitPhoto(page: Page) {
  await addPhoto(page);
  await press(page, 'Get diagnosis');
}

async function openCamera(page: Page) {
  await page.context().grantPermissions(['camera']);
  await press(page, 'Camera');
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
}

export const screens: ScreenState[] = [
  { name: 'empty', ...DIAGNOSE },
  {
    name: 'ready',
    ...DIAGNOSE,
    steps: async (page) => {
      await addPhoto(page);
      await press(page, 'Light is flashing');
    },
  },
  { name: 'consent-off', ...DIAGNOSE, hasConsent: false },
  { name: 'quota-used', ...DIAGNOSE, usage: { diagnoses: 5 } },
  { name: 'read-only', url: '/diagnose', scenario: 'lapsed' },
  { name: 'no-vehicle', url: '/diagnose', settings: { hasAcceptedDisclaimer: true } },
  {
    name: 'progress',
    ...DIAGNOSE,
    arrange: ({ aiClient }) => aiClient.holdAt('sending'),
    steps: submitPhoto,
  },
  ...FAILURES.map((failure) => ({
    name: `failure-${failure}`,
    ...DIAGNOSE,
    url: `/diagnose?calls=${failure}`,
    steps: submitPhoto,
  })),
  { name: 'camera', ...DIAGNOSE, steps: openCamera },
  {
    name: 'camera-review',
    ...DIAGNOSE,
    steps: async (page) => {
      await openCamera(page);
      await press(page, 'Take photo');
      await page.getByText('Use photo').waitFor();
    },
  },
  {
    name: 'camera-denied',
    ...DIAGNOSE,
    steps: async (page) => {
      await page.context().grantPermissions([]);
      await press(page, 'Camera');
      await page.getByText('Camera access is off').waitFor();
    },
  },
  {
    name: 'result-urgent',
    ...DIAGNOSE,
    steps: async (page) => {
      await choosePhoto(page, 'Library', 'puddle');
      await press(page, 'Get diagnosis');
      await page.getByText('What it means').waitFor();
    },
  },
  { name: 'result-soon', ...SAVED },
  {
    name: 'result-long-names-missing-photo',
    url: SAVED.url,
    vehicles: [buildVehicle({ nickname: "Grandma's extremely reliable weekend wagon" })],
    records: {
      diagnoses: [
        {
          ...savedDiagnosis,
          severity: 'informational',
          title: 'Condensation from the air conditioning system',
        },
      ],
    },
    arrange: ({ mediaStore }) => mediaStore.files.clear(),
  },
  { name: 'photo-viewer', ...SAVED, steps: (page) => press(page, 'Your photo, enlarge') },
  { name: 'edit', ...SAVED, url: `${SAVED.url}/edit` },
  {
    name: 'edit-discard',
    ...SAVED,
    steps: async (page) => {
      await press(page, 'Edit');
      await fillFields(page, { Title: '' });
      await press(page, 'Save changes');
      await press(page, 'Back');
    },
  },
];
