import { buildOdometerReading, buildVehicle } from '../../../dev/builders';
import { fillFields, press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const WITHOUT_VEHICLE = { settings: { hasAcceptedDisclaimer: true } };

export const screens: ScreenState[] = [
  { name: 'onboarding-welcome' },
  { name: 'onboarding-privacy', steps: (page) => press(page, 'I understand, continue') },
  { name: 'home-empty', ...WITHOUT_VEHICLE },
  { name: 'home', scenario: 'household' },
  { name: 'home-read-only', scenario: 'lapsed' },
  {
    name: 'home-long-name-and-old-reading',
    vehicles: [buildVehicle({ make: 'Mercedes-Benz', model: 'Sprinter 2500 High Roof Crew Van' })],
    records: { odometerReadings: [buildOdometerReading({ date: '2026-10-01' })] },
  },
  { name: 'switcher', scenario: 'household', steps: (page) => press(page, /switch vehicle/) },
  {
    name: 'add',
    url: '/vehicles/add',
    ...WITHOUT_VEHICLE,
    steps: async (page) => {
      await fillFields(page, {
        Make: 'Toyota',
        Model: 'RAV4 Prime',
        Year: '2022',
        'Current odometer': '42,150',
      });
      await press(page, 'Plug-in hybrid');
    },
  },
  {
    name: 'add-errors',
    url: '/vehicles/add',
    ...WITHOUT_VEHICLE,
    steps: (page) => press(page, 'Save vehicle'),
  },
  { name: 'edit', scenario: 'driver', url: '/vehicles/civic/edit' },
  { name: 'odometer-readings', scenario: 'driver', url: '/odometer' },
  { name: 'odometer-update', scenario: 'driver', steps: (page) => press(page, 'Update odometer') },
  {
    name: 'odometer-correction',
    scenario: 'driver',
    steps: async (page) => {
      await press(page, 'Update odometer');
      await fillFields(page, { Odometer: '48,000' });
      await press(page, 'Save reading');
    },
  },
];
