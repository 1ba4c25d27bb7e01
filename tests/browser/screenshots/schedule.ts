import { press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const DRIVER_SCHEDULE = { scenario: 'driver', url: '/schedule' } as const;

export const screens: ScreenState[] = [
  { name: 'list', ...DRIVER_SCHEDULE },
  { name: 'no-record', records: {}, url: '/schedule' },
  { name: 'item', ...DRIVER_SCHEDULE, steps: (page) => press(page, 'Oil change') },
  {
    name: 'mark-done',
    ...DRIVER_SCHEDULE,
    steps: async (page) => {
      await press(page, 'Oil change');
      await press(page, 'Mark done');
    },
  },
  {
    name: 'edit-item',
    ...DRIVER_SCHEDULE,
    steps: async (page) => {
      await press(page, 'Oil change');
      await press(page, 'Edit');
    },
  },
  { name: 'add-item', scenario: 'driver', url: '/schedule/add' },
];
