import type { Page } from '@playwright/test';

import type { PreviewOptions } from './preview';

/** Each file in tests/browser/screenshots exports a list of these as `screens`. */
export interface ScreenState extends PreviewOptions {
  name: string;
  /** Brings the opened screen into the state to capture. */
  steps?: (page: Page) => Promise<unknown>;
}
