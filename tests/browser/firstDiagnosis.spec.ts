import { expect, type Page } from '@playwright/test';

import { fillFields, press } from './support/preview';
import { test } from './support/test';

const DIAGNOSIS_TITLE = /Low oil pressure/;

/** Noise keeps the file as large as a camera's, above the 4 MB limit of a request. */
async function createTwelveMegapixelJpeg(page: Page): Promise<Buffer> {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
    const pixels = new ImageData(canvas.width, canvas.height);
    for (let index = 0; index < pixels.data.length; index += 4) {
      const brightness = Math.random() * 96;
      pixels.data.set([brightness, brightness, brightness + 48, 255], index);
    }
    canvas.getContext('2d')?.putImageData(pixels, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.92);
  });
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

async function completeOnboarding(page: Page) {
  await press(page, 'I understand, continue');
  await page.getByRole('switch').check();
  await press(page, 'Add your vehicle');
  await fillFields(page, {
    Make: 'Honda',
    Model: 'Civic',
    Year: '2017',
    'Current odometer': '88,640',
  });
  await press(page, 'Gas');
  await press(page, 'Save vehicle');
}

test('a 12-megapixel photo is diagnosed on the emulators and found after a reload', async ({
  page,
}) => {
  const buffer = await createTwelveMegapixelJpeg(page);
  expect(buffer.length).toBeGreaterThan(4 * 1024 * 1024);

  await page.goto('/');
  await completeOnboarding(page);
  await press(page, 'Diagnose');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Library')]);
  await chooser.setFiles({ name: 'dashboard.jpg', mimeType: 'image/jpeg', buffer });
  const [response] = await Promise.all([
    page.waitForResponse(
      (candidate) =>
        candidate.request().method() === 'POST' && candidate.url().endsWith('/diagnose'),
    ),
    press(page, 'Get diagnosis'),
  ]);
  expect(response.status()).toBe(200);
  await expect(page.getByRole('heading', { name: DIAGNOSIS_TITLE })).toBeVisible();

  await page.goto('/');
  await press(page, DIAGNOSIS_TITLE);
  const photo = page.getByLabel('Your photo, enlarge').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1568);
  await expect(photo).toHaveJSProperty('naturalHeight', 1176);
});
