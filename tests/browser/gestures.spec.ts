import { expect, type Locator, type Page } from '@playwright/test';

import { buildDiagnosis } from '../../dev/builders';
import { openPreview, press } from './support/preview';
import { test } from './support/test';

const diagnosis = buildDiagnosis();

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function dragElement(page: Page, element: Locator, deltaX: number, deltaY: number) {
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
  await page.mouse.up();
}

test('a swipe deletes a row, and Undo brings it back', async ({ page }) => {
  await openPreview(page, {
    url: '/history?segment=diagnoses',
    records: { diagnoses: [diagnosis] },
  });
  const row = page.getByRole('button', { name: diagnosis.title });

  await dragElement(page, row, -150, 0);
  await expect(row).toBeHidden();
  await press(page, 'Undo');
  await expect(row).toBeVisible();
});

test('a downward drag closes a sheet', async ({ page }) => {
  await openPreview(page, { scenario: 'driver' });
  await press(page, /switch vehicle$/);
  const sheet = page.getByRole('dialog');

  await dragElement(page, sheet.getByRole('heading').first(), 0, 120);
  await expect(sheet).toBeHidden();
});
