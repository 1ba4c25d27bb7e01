import { screen } from '@testing-library/react-native';

import { buildServiceRecord } from '../../dev/builders';
import { navigateTo, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const records = { serviceRecords: [buildServiceRecord()] };
const isServiceRecordKey = (key) => key.includes('/serviceRecords/');

function corruptServiceRecords({ keyValueStore }) {
  keyValueStore.values.set(
    [...keyValueStore.values.keys()].find(isServiceRecordKey),
    '[{"id":"cut',
  );
}

it('opens the rest of the data and says so when a value is unreadable', async () => {
  await renderApp({ records, arrange: corruptServiceRecords });
  expect(screen.getByText('2020 Honda Civic')).toBeOnTheScreen();
  expect(screen.getByText("Some of your saved data couldn't be opened.")).toBeOnTheScreen();
});

it('exports an unreadable value as it is stored', async () => {
  const { services } = await renderApp({ records, arrange: corruptServiceRecords });
  const shareText = jest.spyOn(services.fileSharer, 'shareText');
  await press('Review');
  await press('Export the raw data');
  expect(JSON.parse(shareText.mock.calls[0][0].text)[0].value).toBe('[{"id":"cut');
});

it('recovers a value whose read failed once', async () => {
  const { services } = await renderApp({
    records,
    arrange: ({ keyValueStore }) => (keyValueStore.shouldFailRead = isServiceRecordKey),
  });
  services.keyValueStore.clearFailures();
  await press('Review');
  await press('Try again');
  expect(screen.getByText('Everything opens')).toBeOnTheScreen();
});

it('offers another try when the storage cannot be opened', async () => {
  await renderApp({
    records,
    arrange: ({ keyValueStore }) =>
      jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('Database locked')),
  });
  await press('Try again');
  expect(screen.getByText('2020 Honda Civic')).toBeOnTheScreen();
});

it('asks for an update when the data is from a newer version', async () => {
  await renderApp({
    arrange: ({ keyValueStore }) => keyValueStore.values.set('milewright/v2/a', ''),
  });
  expect(screen.getByText('Update Milewright')).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown link', async () => {
  await renderApp({ records, url: '/unknown' });
  expect(screen.getByText("This page doesn't exist")).toBeOnTheScreen();
});

it('says so when a link leads to a deleted record', async () => {
  await renderApp({ records, url: '/schedule/deleted' });
  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

it('replaces a screen that throws with a way to try again', async () => {
  const { services } = await renderApp({ records });
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  Object.defineProperty(services.billing, 'storeName', {
    get() {
      throw new Error('Simulated render failure');
    },
  });
  await navigateTo('/settings/terms');
  errorLog.mockRestore();
  expect(screen.getByText(/Everything you saved is still on your phone/)).toBeOnTheScreen();
});
