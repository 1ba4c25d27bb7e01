import type { Page } from '@playwright/test';

import type { PreviewSetup } from '../../../dev/browser/automation';
import samplePhotos from '../../../dev/scenarios/samplePhotos.json';
import type { Seed } from '../../../dev/scenarios/seed';
import { TODAY } from '../../support/today';

export interface PreviewOptions extends Seed {
  /** May hold dev switches, such as `?calls=offline` or `?permissions=denied`. */
  url?: string;
  /** The clock starts at noon on this date. */
  today?: string;
  /** Runs in the page before the launch, so it cannot use variables from outside itself. */
  arrange?: PreviewSetup['arrange'];
}

/** Opens the preview on in-memory fakes, and waits for its first screen. */
export async function openPreview(page: Page, options: PreviewOptions) {
  const { url = '/', today = TODAY, arrange, ...seed } = options;
  await page.clock.setSystemTime(`${today}T18:00:00Z`);
  await page.addInitScript(
    `
    sessionStorage.clear();
    window.previewSetup = { seed: ${JSON.stringify(seed)}, arrange: ${arrange} };
  `,
  );
  await page.goto(url);
  await page.locator('#root').getByText(/\w/).filter({ visible: true }).first().waitFor();
}

/** Locates the topmost visible control with this accessible name or text. */
export function locateControl(page: Page, name: string | RegExp) {
  const control = page.getByLabel(name, { exact: true }).or(page.getByText(name, { exact: true }));
  // Inactive tabs stay laid out beneath the active one.
  const exposedElement = page.locator(':not([aria-hidden="true"] *)');
  return control.and(exposedElement).filter({ visible: true }).last();
}

export async function press(page: Page, name: string | RegExp) {
  await locateControl(page, name).click();
}

/** A date field takes `YYYY-MM-DD`. */
export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }
}

/** Presses a control that opens the photo library, and chooses a sample photo there. */
export async function choosePhoto(
  page: Page,
  controlName: string | RegExp,
  photoName: keyof typeof samplePhotos = 'dashboard',
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, controlName)]);
  const buffer = Buffer.from(samplePhotos[photoName], 'base64');
  await chooser.setFiles({ name: `${photoName}.jpg`, mimeType: 'image/jpeg', buffer });
}
