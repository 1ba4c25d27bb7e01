import type { Page } from '@playwright/test';

/** The smallest and the largest supported phone. */
export const PHONES = [
  { width: 320, height: 640, insets: { top: 24, bottom: 16 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];
export type Phone = (typeof PHONES)[number];

const MAX_FULL_HEIGHT = 2_400;

/** Returns a function that gives `page` the size and the safe area of a phone. */
export async function createPhoneEmulator(page: Page) {
  // The override lasts only as long as its session.
  const session = await page.context().newCDPSession(page);
  return async ({ width, height, insets }: Phone) => {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
  };
}

/** Returns the height at which the visible content needs no scrolling, within a limit. */
export async function measureFullHeight(page: Page): Promise<number> {
  const fullHeight = await page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll('#root div')]
      .filter((element) => element.scrollHeight > element.clientHeight)
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return innerHeight + Math.max(0, ...hiddenHeights);
  });
  return Math.min(fullHeight, MAX_FULL_HEIGHT);
}

/** Waits until fonts and images have loaded and the page has stopped changing. */
export async function waitUntilSettled(page: Page) {
  await page.evaluate(async () => {
    const QUIET_MS = 120;
    const TIMEOUT_MS = 1_500;
    await document.fonts.ready;
    await new Promise((resolve) => {
      let timer = setTimeout(resolve, QUIET_MS);
      new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(resolve, QUIET_MS);
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
      setTimeout(resolve, TIMEOUT_MS);
    });
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  });
}
