import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import { buildDiagnosis } from '../../dev/builders';
import {
  advanceTime,
  fillField,
  fillFields,
  navigateTo,
  press,
  pressAndroidBack,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const diagnosis = buildDiagnosis({ id: 'diagnosis-1', severity: 'soon' });

async function renderDiagnosis(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    url: '/diagnose',
    records: { diagnoses: [diagnosis] },
    ...options,
  });
  await navigateTo('/diagnoses/diagnosis-1');
  return app;
}

test('a result that is not urgent has the disclaimer and no stop warning', async () => {
  await renderDiagnosis();

  expect(screen.getByText(/not a substitute for a licensed mechanic/)).toBeOnTheScreen();
  expect(screen.queryByText(/Stop driving/)).toBeNull();
});

test('Copy puts the message for the mechanic on the clipboard', async () => {
  await renderDiagnosis();
  await press('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(diagnosis.mechanicText);
});

test('Share hands the message for the mechanic to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderDiagnosis();
  await press('Share');

  expect(share).toHaveBeenCalledWith({ message: diagnosis.mechanicText });
});

test('dismissing the enlarged photo returns to the diagnosis', async () => {
  await renderDiagnosis();
  await press('Your photo, enlarge');
  expect(screen.queryByText('What it means')).toBeNull();

  await (Platform.OS === 'android' ? pressAndroidBack() : press('Close'));
  expect(screen.getByText('What it means')).toBeOnTheScreen();
});

test('a missing photo file shows a placeholder', async () => {
  await renderDiagnosis({ arrange: ({ mediaStore }) => mediaStore.remove(diagnosis.photoId) });

  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
});

test('editing changes the title and the note, and nothing else', async () => {
  const { readStoredData } = await renderDiagnosis();
  await press('Edit');
  await fillFields({ Title: 'Front left tire', 'Note (optional)': 'Nail found' });
  await press('Save changes');

  expect(screen.getByRole('heading', { name: 'Front left tire' })).toBeOnTheScreen();
  expect((await readStoredData()).records.diagnoses).toEqual([
    { ...diagnosis, title: 'Front left tire', note: 'Nail found' },
  ]);
});

test('leaving with unsaved edits asks first, and discards them when confirmed', async () => {
  await renderDiagnosis();
  await press('Edit');
  await fillField('Title', 'Front left tire');
  await press('Back');
  await press('Discard');

  expect(screen.getByRole('heading', { name: diagnosis.title })).toBeOnTheScreen();
});

test('deleting removes the record, and its photo once Undo has expired', async () => {
  const { services, readStoredData } = await renderDiagnosis();
  await press('Delete diagnosis');
  await advanceTime(10_000);

  expect((await readStoredData()).records.diagnoses).toEqual([]);
  expect(await services.mediaStore.listIds()).toEqual([]);
});
