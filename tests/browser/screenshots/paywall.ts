import type { Page } from '@playwright/test';

import { press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const paywall = { url: '/paywall', scenario: 'driver' } as const;
const subscribe = (page: Page) => press(page, 'Subscribe for $29.99 a year');

export const screens: ScreenState[] = [
  { ...paywall, name: 'offers' },
  {
    ...paywall,
    name: 'loading',
    arrange: ({ billing }) => {
      billing.responseDelay = new Promise(() => {});
    },
  },
  { ...paywall, name: 'unavailable', url: '/paywall?calls=offline' },
  {
    ...paywall,
    name: 'purchasing',
    arrange: ({ subscriptionClient }) => subscriptionClient.holdAt('waiting'),
    steps: subscribe,
  },
  { ...paywall, name: 'failed', url: '/paywall?purchase=failed', steps: subscribe },
  { ...paywall, name: 'payment-pending', url: '/paywall?purchase=pending', steps: subscribe },
  {
    ...paywall,
    name: 'unconfirmed',
    arrange: ({ subscriptionClient }) => (subscriptionClient.failure = 'busy'),
    steps: subscribe,
  },
  { ...paywall, name: 'nothing-to-restore', steps: (page) => press(page, 'Restore') },
  {
    ...paywall,
    name: 'purchased',
    url: '/paywall?next=/vehicles/add',
    async steps(page) {
      await subscribe(page);
      await page.getByText('Welcome to Milewright Pro').waitFor();
    },
  },
  { ...paywall, name: 'already-pro', isPro: true },
];
