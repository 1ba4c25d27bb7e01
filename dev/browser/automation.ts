import type { FakeServices } from '../fakes/services';
import type { Seed } from '../scenarios/seed';

/** What a browser test can hand to the preview before it loads. */
export interface PreviewSetup {
  seed: Seed;
  /** Runs after seeding and before the app launches. */
  arrange?: (fakes: FakeServices) => unknown;
}

declare global {
  interface Window {
    /** When set, the preview keeps all data in memory and calls no emulator. */
    previewSetup?: PreviewSetup;
    /** The controls of the running preview, also for the browser's console. */
    fakes: FakeServices;
  }
}
