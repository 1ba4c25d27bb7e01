import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { buildVehicle } from '../../../dev/builders';
import { chooseFile, getFixturePath } from '../support/files';
import { press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const BACKUP = { scenario: 'household', url: '/settings/backup' } as const;
const RESTORE = { scenario: 'driver', url: '/settings/restore' } as const;

async function pressAndWaitFor(page: Page, controlName: string, expectedText: string) {
  await press(page, controlName);
  await page.getByText(expectedText).waitFor();
}

async function previewFixture(page: Page, name: string) {
  await chooseFile(page, 'Choose a file', getFixturePath(name));
  await page.getByText('Restore this file').waitFor();
}

export const screens: ScreenState[] = [
  { name: 'never', ...BACKUP },
  { name: 'no-vehicle', url: BACKUP.url, settings: { hasAcceptedDisclaimer: true } },
  {
    name: 'progress',
    ...BACKUP,
    settings: { lastBackupDate: '2026-10-02' },
    arrange: ({ mediaStore }) => {
      let readCount = 0;
      mediaStore.readBytes = (id) =>
        new Promise((resolve) => {
          if (++readCount <= 5) setTimeout(resolve, 100, mediaStore.files.get(id));
        });
    },
    steps: (page) => pressAndWaitFor(page, 'Back up now', '5 of'),
  },
  {
    name: 'created',
    ...BACKUP,
    arrange: ({ mediaStore }) => mediaStore.files.delete([...mediaStore.files.keys()][0]),
    steps: (page) => pressAndWaitFor(page, 'Back up now', 'Backup created'),
  },
  {
    name: 'failed',
    ...BACKUP,
    arrange: ({ fileSharer }) => (fileSharer.isFailing = true),
    steps: (page) => pressAndWaitFor(page, 'Back up now', "Couldn't back up"),
  },
  { name: 'restore', ...RESTORE },
  {
    name: 'restore-bad-file',
    ...RESTORE,
    async steps(page) {
      const buffer = readFileSync(getFixturePath('backup.zip')).subarray(0, 2_000);
      await chooseFile(page, 'Choose a file', {
        name: 'a.zip',
        mimeType: 'application/zip',
        buffer,
      });
      await page.getByText('cut off or damaged').waitFor();
    },
  },
  {
    name: 'restore-new-phone',
    url: RESTORE.url,
    isPro: true,
    settings: { hasAcceptedDisclaimer: true },
    steps: (page) => previewFixture(page, 'backup.zip'),
  },
  { name: 'restore-warnings', ...RESTORE, steps: (page) => previewFixture(page, 'export.json') },
  {
    name: 'restore-confirmation',
    ...RESTORE,
    async steps(page) {
      await previewFixture(page, 'backup.zip');
      await pressAndWaitFor(page, 'Restore this file', 'Replace everything?');
    },
  },
  {
    name: 'vehicle-removal',
    scenario: 'household',
    url: '/vehicles',
    steps: (page) => pressAndWaitFor(page, 'Delete Civic', 'Schedule items'),
  },
  { name: 'service-report', scenario: 'driver', url: '/service-report' },
  { name: 'service-report-empty', vehicles: [buildVehicle()], url: '/service-report' },
];
