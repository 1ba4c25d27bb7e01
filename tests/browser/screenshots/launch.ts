import { press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const WITH_UNREADABLE_DATA: Omit<ScreenState, 'name'> = {
  scenario: 'driver',
  arrange: ({ keyValueStore }) => {
    keyValueStore.shouldFailRead = (key) => key.includes('/serviceRecords/2026');
  },
};

export const screens: ScreenState[] = [
  { name: 'unreadable-notice', ...WITH_UNREADABLE_DATA },
  { name: 'unreadable-review', ...WITH_UNREADABLE_DATA, steps: (page) => press(page, 'Review') },
  {
    name: 'failed',
    arrange: ({ keyValueStore }) => {
      keyValueStore.getAllKeys = () => Promise.reject(new Error('Simulated storage failure'));
    },
  },
  {
    name: 'newer-format',
    arrange: ({ keyValueStore }) => void keyValueStore.values.set('milewright/v2/a', ''),
  },
  { name: 'not-found', scenario: 'driver', url: '/unknown' },
  { name: 'missing-record', scenario: 'driver', url: '/schedule/deleted' },
];
