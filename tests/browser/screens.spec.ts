// Opens the states of tests/browser/screenshots and runs axe on them. The `screenshots` project
// takes every state and saves pictures; `accessibility` takes each feature's first state of a URL.
// SCHEME and WIDTH limit the variants.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import uniqBy from 'lodash/uniqBy';

import { createPhoneEmulator, measureFullHeight, PHONES, waitUntilSettled } from './support/phones';
import { openPreview } from './support/preview';
import type { ScreenState } from './support/ScreenState';
import { test } from './support/test';

const STATES_DIRECTORY = path.join(__dirname, 'screenshots');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../artifacts/screenshots');
const MIN_HIDDEN_HEIGHT = 24;

const SCHEME = process.env.SCHEME;
const WIDTH = process.env.WIDTH;
const schemes = (['light', 'dark'] as const).filter((scheme) => !SCHEME || scheme === SCHEME);
const phones = PHONES.filter(({ width }) => !WIDTH || width === Number(WIDTH));

async function saveScreenshots(page: Page, pathPrefix: string, pathSuffix: string) {
  for (const colorScheme of schemes) {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);
    await page.screenshot({ path: `${pathPrefix}.${colorScheme}.${pathSuffix}.png` });
  }
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch and needs no keyboard focus for it.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));
}

for (const fileName of readdirSync(STATES_DIRECTORY)) {
  const feature = path.parse(fileName).name;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Tests are declared synchronously.
  const screens: ScreenState[] = require(path.join(STATES_DIRECTORY, fileName)).screens;

  const firstStates = uniqBy(screens, 'url');

  for (const state of screens) {
    const { name, steps, ...options } = state;
    const tag = firstStates.includes(state) ? '@first' : [];
    test(`${feature}/${name}`, { tag }, async ({ page }, { project }) => {
      const emulatePhone = await createPhoneEmulator(page);
      await emulatePhone(phones[0]);
      await page.context().clearPermissions();
      await openPreview(page, options);
      await waitUntilSettled(page);
      await steps?.(page);
      await page.mouse.move(0, 0);

      // One page load serves every variant, since loading is the slowest part.
      for (const phone of project.name === 'screenshots' ? phones : []) {
        const pathPrefix = path.join(OUTPUT_DIRECTORY, feature, name);
        await emulatePhone(phone);
        await saveScreenshots(page, pathPrefix, `${phone.width}`);
        const height = await measureFullHeight(page);
        if (height < phone.height + MIN_HIDDEN_HEIGHT) continue;
        await emulatePhone({ ...phone, height });
        await saveScreenshots(page, pathPrefix, `${phone.width}.full`);
      }

      for (const colorScheme of schemes) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        expect.soft(await listSeriousViolations(page), `axe, ${colorScheme}`).toEqual([]);
      }
    });
  }
}
