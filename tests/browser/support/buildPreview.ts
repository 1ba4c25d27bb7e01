import { chromium, type FullConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const BUILD_TIMEOUT_MS = 300_000;

/** Metro builds on the first request, which would exceed the first test's timeout. */
export default async function buildPreview(config: FullConfig) {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ baseURL: config.projects[0].use.baseURL });
  await page.goto('/', { timeout: BUILD_TIMEOUT_MS });
  await browser.close();
}
