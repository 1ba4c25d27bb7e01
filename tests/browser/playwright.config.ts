import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './support/chromium';

// With PREVIEW_PORT set, the tests use that running preview and start no server.
const PREVIEW_PORT = process.env.PREVIEW_PORT;
const baseURL = `http://localhost:${PREVIEW_PORT ?? 8081}`;

export default defineConfig({
  outputDir: '../../artifacts/playwright',
  globalSetup: './support/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: PREVIEW_PORT ? 1 : 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 15_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', testIgnore: 'screens.spec.ts' },
    // A reused page keeps the compiled bundle, which halves the cost of loading a screen.
    {
      name: 'accessibility',
      testMatch: 'screens.spec.ts',
      grep: /@first/,
      use: { reuseContext: true },
    },
    {
      name: 'screenshots',
      testMatch: 'screens.spec.ts',
      use: { reuseContext: true, deviceScaleFactor: 2 },
    },
  ],
  webServer: PREVIEW_PORT
    ? undefined
    : {
        command: 'npm run dev',
        cwd: '../..',
        env: { EXPO_UNSTABLE_HEADLESS: '1' },
        // The functions are the last part of `npm run dev` to become ready.
        wait: { stdout: /All emulators ready/ },
        timeout: 180_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
      },
});
