import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../dev/builders';
import { fillFields, navigateBack, press, setSwitch, triggerEvent } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const UNREADABLE_RECEIPT = {
  shop: null,
  date: null,
  odometer: null,
  lineItems: [],
  totalCents: null,
};

async function scanReceipt(options = {}) {
  const vehicles = [buildVehicle()];
  const app = await renderApp({ url: '/history', vehicles, hasConsent: true, ...options });
  await press('Scan a receipt');
  await press('Library');
  return app;
}

const answerWith = (fields) => ({
  arrange: ({ aiClient }) =>
    aiClient.nextAnswers.extractReceipt.push({ ...UNREADABLE_RECEIPT, ...fields }),
});
const failWith = (failure) => ({
  arrange: ({ aiClient }) => {
    aiClient.failure = failure;
  },
});

describe('a successful scan', () => {
  it('sends the photo and nothing about the vehicle', async () => {
    const { services } = await scanReceipt();

    expect(services.aiClient.requests.extractReceipt).toEqual([
      { consent: true, photo: expect.stringMatching(/^\/9j\//) },
    ]);
  });

  it('counts once against the quota', async () => {
    const { readStoredData } = await scanReceipt();

    expect((await readStoredData()).usage).toMatchObject({ extractions: 1, diagnoses: 0 });
  });

  it('saves the photo and the completed schedule item in one confirmation', async () => {
    const { services, readStoredData } = await scanReceipt();

    await press('Save to history');

    const [photoId] = services.mediaStore.files.keys();
    expect((await readStoredData()).records.serviceRecords).toMatchObject([
      { photoId, scheduleCodes: ['tireRotation'] },
    ]);
  });

  it('shows no mismatch for a receipt with a coupon and tax', async () => {
    await scanReceipt();

    expect(screen.getByLabelText('Item 3 amount')).toHaveDisplayValue('-10.00');
    expect(screen.queryByText(/^Items add up/)).toBeNull();
  });

  it.each([null, '2026-12-19'])('asks for the date when the answer has %s', async (date) => {
    await scanReceipt(answerWith({ date, totalCents: 7560 }));

    await press('Save to history');

    expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
  });

  it('refuses a 101st line item and names the limit', async () => {
    const lineItems = Array(100).fill({ description: 'Bolt', category: 'repair', amountCents: 99 });
    await scanReceipt(answerWith({ lineItems }));

    await press('Add item');

    expect(screen.getByText('A record can have up to 100 line items.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Item 101 amount')).toBeNull();
  });

  it('asks before discarding the unsaved answer', async () => {
    await scanReceipt();

    await navigateBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a failed scan', () => {
  it.each([
    ['offline', "You're offline"],
    ['timeout', 'That took too long'],
    ['unreadable', "Couldn't read the answer, try again"],
    ['unusablePhoto', "Couldn't use that photo"],
    ['busy', 'The service is busy'],
  ])('opens the empty form with the photo, uncounted, when %s', async (failure, title) => {
    const { readStoredData } = await scanReceipt(failWith(failure));

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText('Receipt photo, enlarge')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('');
    expect((await readStoredData()).usage.extractions).toBe(0);
  });

  it('saves what the user types as a manual record with the photo', async () => {
    const { readStoredData } = await scanReceipt(failWith('offline'));

    await fillFields({ Date: '2026-12-17', Total: '40' });
    await press('Save to history');

    expect((await readStoredData()).records.serviceRecords).toMatchObject([
      { source: 'manual', photoId: expect.any(String) },
    ]);
  });

  it('can be repeated with the same photo', async () => {
    const { services } = await scanReceipt(failWith('offline'));
    services.aiClient.failure = null;

    await press('Scan again');

    expect(screen.getByLabelText('Total')).toHaveDisplayValue('75.60');
  });

  it('offers no repeat that would replace typed text', async () => {
    await scanReceipt(failWith('offline'));

    await fillFields({ Shop: 'Northside Auto' });

    expect(screen.queryByText('Scan again')).toBeNull();
  });
});

describe('a running scan', () => {
  it('keeps the photo when it is cancelled', async () => {
    await scanReceipt({ arrange: ({ aiClient }) => void aiClient.holdAt('waiting') });

    await press('Cancel');

    expect(screen.getByText('Read the receipt')).toBeOnTheScreen();
  });

  it('is not counted after the user has left', async () => {
    let releaseAnswer;
    const { readStoredData } = await scanReceipt({
      arrange: ({ aiClient }) => {
        releaseAnswer = aiClient.holdAt('waiting');
      },
    });

    await navigateBack();
    await triggerEvent(releaseAnswer);

    expect((await readStoredData()).usage.extractions).toBe(0);
  });
});

describe('consent and quota', () => {
  it('sends nothing while AI access is off', async () => {
    const { services } = await scanReceipt({ hasConsent: false });

    expect(screen.getByText('AI access is off')).toBeOnTheScreen();
    expect(services.aiClient.requests.extractReceipt).toEqual([]);
  });

  it('keeps the photo while the user turns AI access on', async () => {
    await scanReceipt({ hasConsent: false });

    await press('Review AI access');
    await setSwitch('Allow AI features', true);
    await navigateBack();
    await press('Read the receipt');

    expect(screen.getByLabelText('Total')).toHaveDisplayValue('75.60');
  });

  it('sends nothing after five scans in a month, and offers Pro', async () => {
    const { services } = await scanReceipt({ usage: { extractions: 5 } });

    expect(screen.getByText('Upgrade')).toBeOnTheScreen();
    expect(services.aiClient.requests.extractReceipt).toEqual([]);
  });

  it('carries the photo into the manual form when the quota is used', async () => {
    await scanReceipt({ usage: { extractions: 5 } });

    await press('Enter it by hand');

    expect(screen.getByLabelText('Receipt photo, enlarge')).toBeOnTheScreen();
  });

  it('has no quota on Pro', async () => {
    await scanReceipt({ usage: { extractions: 5 }, isPro: true });

    expect(screen.getByLabelText('Total')).toHaveDisplayValue('75.60');
  });
});
