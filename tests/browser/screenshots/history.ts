import type { Page } from '@playwright/test';

import { buildServiceRecord, buildVehicle } from '../../../dev/builders';
import { fillFields, press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const url = '/history';

const longRecord = buildServiceRecord({
  shop: 'Featherstonehaugh Brothers Import Specialists of Greater Minneapolis',
  odometer: { value: 1_250_000, unit: 'mi' },
  lineItems: [
    {
      description:
        'Remove and replace high-voltage battery assembly, including coolant and calibration',
      category: 'battery',
      amountCents: 2_184_950,
    },
    { description: 'Multi-point inspection', category: 'inspection', amountCents: null },
  ],
  totalCents: 2_100_000,
});

const search = (query: string) => async (page: Page) => {
  await fillFields(page, { 'Search records': query });
  await page.getByText(/spending$/).waitFor({ state: 'hidden' });
};

export const screens: ScreenState[] = [
  { name: 'service', scenario: 'driver', url },
  { name: 'service-empty', vehicles: [buildVehicle({ powertrain: 'bev' })], url },
  { name: 'service-read-only', scenario: 'lapsed', url },
  { name: 'service-long-names', records: { serviceRecords: [longRecord] }, url },
  {
    name: 'search',
    scenario: 'driver',
    url,
    steps: search('tire'),
  },
  {
    name: 'search-no-match',
    scenario: 'driver',
    url,
    steps: search('muffler'),
  },
  { name: 'diagnoses', scenario: 'driver', url: '/history?segment=diagnoses' },
  { name: 'diagnoses-empty', vehicles: [buildVehicle()], url: '/history?segment=diagnoses' },
  {
    name: 'record',
    scenario: 'driver',
    url,
    steps: (page) => page.getByText('Synthetic oil, 5 qt').first().click(),
  },
  {
    name: 'record-long-names',
    records: { serviceRecords: [longRecord] },
    url: `/service-records/${longRecord.id}`,
  },
  { name: 'form', scenario: 'driver', url: '/service-records/add' },
  {
    name: 'form-errors',
    scenario: 'driver',
    url: '/service-records/add',
    steps: async (page) => {
      await press(page, 'Add item');
      await fillFields(page, {
        Odometer: '12,5',
        'Item 1 description': 'Oil change',
        'Item 1 amount': '12.345',
        'Item 2 amount': '20',
      });
      await press(page, 'Save to history');
    },
  },
  {
    name: 'form-category',
    scenario: 'driver',
    url: '/service-records/add',
    steps: (page) => press(page, 'Item 1 category, Other'),
  },
];
