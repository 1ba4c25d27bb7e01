import { test as baseTest, expect } from '@playwright/test';

/** Warnings about the browser stand-ins of native features, which a phone never prints. */
const WEB_ONLY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /Reduced motion setting is enabled/,
];

/** Playwright's `test`, which also fails on a console warning, a console error or an exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = new Set<string>();
    page.on('pageerror', (error) => problems.add(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !WEB_ONLY_WARNINGS.some((pattern) => pattern.test(message.text()))) {
        problems.add(message.text());
      }
    });
    // Fast Refresh would react to the saved screenshots, and draw its badge on the next one.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect([...problems], 'console output').toEqual([]);
  },
});
