import { expect } from '@playwright/test';

import { choosePhoto, press } from './support/preview';
import { test } from './support/test';

test('a receipt read by the emulated function is in History after a reload', async ({ page }) => {
  await page.goto('/history?scenario=driver');
  await press(page, 'Scan a receipt');
  const functionResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith('/extractReceipt') && response.request().method() === 'POST',
  );

  await choosePhoto(page, 'Library', 'receipt');
  expect((await functionResponse).status()).toBe(200);
  await press(page, 'Save to history');
  await expect(page.getByText('Service record saved')).toBeVisible();
  await page.goto('/history');
  await press(page, /Sample Tire & Auto/);

  await expect(page.getByText('Scanned')).toBeVisible();
  await expect(page.getByText('-$10.00')).toBeVisible();
  await expect(page.getByLabel('Receipt photo, enlarge')).toBeVisible();
});
