import { expect } from '@playwright/test';

import { chooseFile } from './support/files';
import { openPreview, press } from './support/preview';
import { test } from './support/test';

test('a downloaded backup restores on a fresh install', async ({ page }) => {
  await openPreview(page, { scenario: 'driver', url: '/settings/backup' });
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Back up now')]);

  await openPreview(page, {});
  await press(page, 'I understand, continue');
  await press(page, 'Restore a backup');
  await chooseFile(page, 'Choose a file', await download.path());
  await press(page, 'Restore this file');

  await expect(page.getByText('Recent diagnoses')).toBeVisible();
});
