import path from 'node:path';

import type { Page } from '@playwright/test';

import { press } from './preview';

export function getFixturePath(name: string): string {
  return path.join(__dirname, '../../fixtures/v1', name);
}

/** Presses a control that opens the document picker, and chooses `file` there. */
export async function chooseFile(
  page: Page,
  controlName: string,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, controlName)]);
  await chooser.setFiles(file);
}
