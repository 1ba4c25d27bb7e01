import { buildTrip, buildVehicle } from '../../../dev/builders';
import { fillFields, press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const trips = [
  buildTrip({
    id: 'complete',
    date: '2026-12-17',
    distance: 42,
    startOdometer: 50_210,
    endOdometer: 50_252,
    parkingAndTollsCents: 1250,
  }),
  buildTrip({ id: 'incomplete', date: '2026-12-16', purpose: null, source: 'gps' }),
  buildTrip({
    date: '2026-12-15',
    distance: 1480.5,
    purpose: 'Quarterly inspection of the refrigeration units with the regional facilities team',
    destination: 'Eastgate Cold Storage, 4410 North Industrial Parkway, Building C, Dock 12',
  }),
  buildTrip({ date: '2026-12-14', purpose: null, isBusiness: false, isCommute: true }),
];

const provisional = {
  today: '2027-01-10',
  records: { trips: ['2027-01-04', '2027-01-08'].map((date) => buildTrip({ date, distance: 64 })) },
};

export const screens: ScreenState[] = [
  { name: 'list', scenario: 'courier', url: '/mileage' },
  { name: 'free-long-names', records: { trips }, url: '/mileage' },
  {
    name: 'incomplete-only',
    records: { trips },
    url: '/mileage',
    steps: (page) => press(page, '1 trip needs details'),
  },
  { name: 'empty', vehicles: [buildVehicle()], url: '/mileage' },
  { name: 'read-only', scenario: 'lapsed', url: '/mileage' },
  { name: 'provisional', ...provisional, url: '/mileage' },
  {
    name: 'repricing',
    ...provisional,
    settings: { rateOverridesByYear: { 2027: 78.5 } },
    url: '/mileage',
  },
  {
    name: 'export',
    scenario: 'household',
    url: '/mileage',
    steps: (page) => press(page, 'Export'),
  },
  { name: 'detail', records: { trips }, url: '/trips/complete' },
  { name: 'detail-incomplete', records: { trips }, url: '/trips/incomplete' },
  {
    name: 'add',
    scenario: 'driver',
    url: '/trips/add',
    async steps(page) {
      await press(page, 'By distance');
      await fillFields(page, { Distance: '24.5' });
    },
  },
  {
    name: 'add-errors',
    records: { trips },
    url: '/trips/add',
    async steps(page) {
      await fillFields(page, { 'End odometer': '50,100', 'Parking and tolls': 'abc' });
      await page.getByRole('switch', { name: 'Business trip' }).click();
      await press(page, 'Save trip');
    },
  },
  {
    name: 'edit-rate-change',
    records: { trips },
    url: '/trips/complete/edit',
    steps: (page) => fillFields(page, { Date: '2026-06-30' }),
  },
  { name: 'rates', ...provisional, url: '/settings/mileage-rates' },
  {
    name: 'rate-override',
    records: { trips },
    settings: { rateOverridesByYear: { 2026: 67 } },
    url: '/settings/mileage-rates',
    steps: (page) => press(page, '2026'),
  },
];
