import { expect } from '@playwright/test';

import { fillFields, press } from './support/preview';
import { test } from './support/test';

// Without openPreview, the purchase is verified by the emulated function and stored in the browser.
test('buys Pro and adds a second vehicle', async ({ page }) => {
  await page.goto('/settings?scenario=driver');
  await press(page, 'Vehicles');
  await press(page, 'Add vehicle');

  const verification = page.waitForResponse(
    (response) =>
      response.url().endsWith('/verifySubscription') && response.request().method() === 'POST',
  );
  await press(page, 'Subscribe for $29.99 a year');
  expect(await (await verification).json()).toEqual({ proExpiresAtMs: expect.any(Number) });

  await fillFields(page, {
    Make: 'Nissan',
    Model: 'Leaf',
    Year: '2022',
    'Current odometer': '18000',
  });
  await press(page, 'Battery-electric');
  await press(page, 'Save vehicle');
  await expect(page.getByText('2022 Nissan Leaf').filter({ visible: true })).toBeVisible();

  await page.goto('/vehicles');
  await expect(page.getByLabel('Edit Civic')).toBeVisible();
  await expect(page.getByLabel('Edit Leaf')).toBeVisible();
});
