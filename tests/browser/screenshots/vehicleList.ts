import type { Page } from '@playwright/test';

import { buildVehicle } from '../../../dev/builders';
import { press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const url = '/vehicles';
const requestChoice = (page: Page) => press(page, 'Make editable: Civic');

export const screens: ScreenState[] = [
  { name: 'empty', url, settings: { hasAcceptedDisclaimer: true } },
  { name: 'free', url, scenario: 'driver' },
  { name: 'household', url, scenario: 'household' },
  { name: 'lapsed', url, scenario: 'lapsed' },
  { name: 'choice', url, scenario: 'lapsed', steps: requestChoice },
  {
    name: 'chosen',
    url,
    scenario: 'lapsed',
    async steps(page) {
      await requestChoice(page);
      await press(page, 'Make editable');
      await page.getByText('Civic is now editable').waitFor();
    },
  },
  {
    name: 'long-names',
    url,
    vehicles: [
      buildVehicle({ nickname: 'The weekend van that we take to the lake every summer' }),
      buildVehicle({ id: 'vehicle-2', make: 'Mercedes-Benz', model: 'Sprinter 2500 High Roof' }),
    ],
  },
];
