import type { Page } from '@playwright/test';

import { buildServiceRecord } from '../../../dev/builders';
import { choosePhoto, press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const scan = { scenario: 'driver', url: '/service-records/scan' } as const;

const chooseReceipt = (text: string) => async (page: Page) => {
  await choosePhoto(page, 'Library', 'receipt');
  await page.getByText(text).waitFor();
};

export const screens: ScreenState[] = [
  { name: 'start', ...scan },
  { name: 'consent-off', ...scan, hasConsent: false },
  {
    name: 'quota-used',
    ...scan,
    usage: { extractions: 5 },
    steps: async (page) => {
      await choosePhoto(page, 'Library', 'receipt');
      await page.getByLabel('Remove photo').waitFor();
    },
  },
  {
    name: 'reading',
    ...scan,
    arrange: ({ aiClient }) => void aiClient.holdAt('sending'),
    steps: chooseReceipt('Reading your receipt'),
  },
  {
    name: 'mismatch',
    ...scan,
    arrange: ({ aiClient }) =>
      aiClient.nextAnswers.extractReceipt.push({
        shop: 'Northside Auto',
        date: '2026-12-18',
        odometer: 88_640,
        lineItems: [
          { description: 'Synthetic oil, 4 qt', category: 'oil', amountCents: 5400 },
          { description: 'Oil filter', category: 'filters', amountCents: 1250 },
          { description: 'Tire rotation', category: 'tires', amountCents: 2900 },
        ],
        totalCents: 10_266,
      }),
    steps: chooseReceipt('Check receipt'),
  },
  {
    name: 'duplicate',
    url: scan.url,
    hasConsent: true,
    records: { serviceRecords: [buildServiceRecord({ date: '2026-12-16', totalCents: 7560 })] },
    steps: async (page) => {
      await chooseReceipt('Check receipt')(page);
      await press(page, 'Save to history');
    },
  },
  {
    name: 'offline',
    ...scan,
    url: `${scan.url}?calls=offline`,
    steps: chooseReceipt("You're offline"),
  },
];
