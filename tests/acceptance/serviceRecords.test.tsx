import { screen } from '@testing-library/react-native';

import {
  buildCompletion,
  buildOdometer,
  buildServiceRecord,
  buildVehicle,
} from '../../dev/builders';
import { fillFields, navigateBack, navigateTo, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openForm(options = {}) {
  const app = await renderApp({ url: '/history', vehicles: [buildVehicle()], ...options });
  await press('Add a service record');
  return app;
}

async function openEditForm(record, options = {}) {
  const records = { serviceRecords: [record] };
  const app = await renderApp({ url: `/service-records/${record.id}`, records, ...options });
  await press('Edit');
  return app;
}

async function attachPhoto() {
  await press('Add a receipt photo');
  await press('Library');
}

describe('a scanned receipt', () => {
  it('appears in History as extracted, with its items and the edited total', async () => {
    const lineItems = [
      { description: 'Synthetic oil, 4 qt', category: 'oil', amountCents: 5400 },
      { description: 'Oil filter', category: 'filters', amountCents: 1250 },
    ];
    const answer = { shop: 'Northside Auto', date: '2026-12-17', odometer: 50_200, lineItems };
    const { readStoredData } = await renderApp({
      url: '/history',
      vehicles: [buildVehicle()],
      hasConsent: true,
      arrange: ({ aiClient }) =>
        aiClient.nextAnswers.extractReceipt.push({ ...answer, totalCents: 6650 }),
    });

    await press('Scan a receipt');
    await press('Library');
    await fillFields({ Total: '71,15' });
    await press('Save to history');

    expect(screen.getByText('Dec 17 · Northside Auto')).toBeOnTheScreen();
    expect((await readStoredData()).records.serviceRecords).toMatchObject([
      { ...answer, odometer: buildOdometer(50_200), source: 'extracted', totalCents: 7115 },
    ]);
  });
});

describe('a manual record', () => {
  it('saves while AI access is off', async () => {
    const { readStoredData } = await openForm({ hasConsent: false });

    await fillFields({ 'Item 1 description': 'Front brake pads', 'Item 1 amount': '128' });
    await press('Save to history');

    expect(screen.getByText('Front brake pads')).toBeOnTheScreen();
    expect((await readStoredData()).records.serviceRecords).toMatchObject([
      { date: '2026-12-18', source: 'manual', totalCents: 12_800 },
    ]);
  });

  it('keeps the category that the user chose', async () => {
    const { readStoredData } = await openForm();

    await press('Item 1 category, Other');
    await press('Repair');
    await fillFields({ 'Item 1 description': 'Oil drain' });
    await press('Save to history');

    const [{ lineItems }] = (await readStoredData()).records.serviceRecords;
    expect(lineItems).toMatchObject([{ category: 'repair' }]);
  });

  it('removes the chosen line item', async () => {
    await openForm();
    await press('Add item');
    await fillFields({ 'Item 1 description': 'Wipers', 'Item 2 description': 'Labor' });

    await press('Remove item 1');

    expect(screen.getByLabelText('Item 1 description')).toHaveDisplayValue('Labor');
  });

  it('shows an ambiguous amount as an error of its line', async () => {
    await openForm();

    await fillFields({ 'Item 1 description': 'Labor', 'Item 1 amount': '12.345' });
    await press('Save to history');

    expect(screen.getByText('Enter an amount like 15.65.')).toBeOnTheScreen();
  });

  it('adds the difference to the total as a line', async () => {
    await openForm();
    await fillFields({ 'Item 1 description': 'Oil', 'Item 1 amount': '95.50', Total: '102.66' });
    expect(screen.getByText(/\$95\.50, \$7\.16 less than the \$102\.66/)).toBeOnTheScreen();

    await press('Add it as tax and fees');

    expect(screen.getByLabelText('Item 2 amount')).toHaveDisplayValue('7.16');
    expect(screen.queryByText(/^Items add up/)).toBeNull();
  });

  it('asks before saving the date and total of another record', async () => {
    const serviceRecords = [buildServiceRecord({ date: '2026-12-18' })];
    const { readStoredData } = await openForm({ records: { serviceRecords } });

    await fillFields({ Total: '80' });
    await press('Save to history');

    expect(screen.getByText('Already in your history?')).toBeOnTheScreen();
    expect((await readStoredData()).records.serviceRecords).toEqual(serviceRecords);
  });

  it('keeps the form, and no photo file, when the save fails', async () => {
    const { services } = await openForm();
    await attachPhoto();
    await fillFields({ Shop: 'Northside Auto' });
    services.keyValueStore.shouldFailWrite = () => true;

    await press('Save to history');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Shop')).toHaveDisplayValue('Northside Auto');
    expect(services.mediaStore.files.size).toBe(0);
  });
});

describe('the odometer of a record', () => {
  it("saves last year's lower value without a question", async () => {
    await openForm();

    await fillFields({ Date: '2025-12-01', Odometer: '42 000', Total: '80' });
    await press('Save to history');

    expect(screen.getByText('42,000 mi')).toBeOnTheScreen();
  });

  it('asks before saving a lower value today', async () => {
    await openForm();

    await fillFields({ Odometer: '42000', Total: '80' });
    await press('Save to history');

    expect(screen.getByText('Correct the odometer?')).toBeOnTheScreen();
  });

  it('keeps its stored value and unit when another field is edited', async () => {
    const odometer = buildOdometer(100_000, 'km');
    const { readStoredData } = await openEditForm(buildServiceRecord({ odometer }));
    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('62,137');

    await fillFields({ Shop: 'Lakeview Tire' });
    await press('Save changes');

    expect((await readStoredData()).records.serviceRecords).toMatchObject([
      { shop: 'Lakeview Tire', odometer },
    ]);
  });
});

describe('the schedule', () => {
  const completion = buildCompletion({ date: '2026-12-10', odometer: buildOdometer(50_300) });

  async function openCompletionForm() {
    const app = await renderApp({ url: '/history', records: { completions: [completion] } });
    await navigateTo(`/service-records/add?completionId=${completion.id}`);
    return app;
  }

  it('is updated by the line items of a saved record', async () => {
    await openForm();
    await fillFields({ Odometer: '50,400', 'Item 1 description': 'Rotate tires' });
    await press('Save to history');

    await navigateTo('/schedule');

    expect(screen.getByText(/Dec 18 · 50,400 mi/)).toBeOnTheScreen();
  });

  it('has its "Mark done" entry replaced by the record of its cost', async () => {
    const { readStoredData } = await openCompletionForm();

    await fillFields({ 'Item 1 amount': '64' });
    await press('Save to history');

    expect((await readStoredData()).records).toMatchObject({
      completions: [],
      serviceRecords: [
        { date: '2026-12-10', odometer: completion.odometer, scheduleCodes: ['oil'] },
      ],
    });
  });

  it('keeps the entry when the record no longer completes its item', async () => {
    const { readStoredData } = await openCompletionForm();

    await press('Oil change');
    await press('Save to history');

    expect((await readStoredData()).records.completions).toEqual([completion]);
  });
});

describe('the photo of a record', () => {
  const record = buildServiceRecord({ photoId: 'old-photo' });

  it('leaves only the new file when it is replaced', async () => {
    const { services, readStoredData } = await openEditForm(record);

    await press('Remove photo');
    await attachPhoto();
    await press('Save changes');

    const [{ photoId }] = (await readStoredData()).records.serviceRecords;
    expect(photoId).not.toBe('old-photo');
    expect([...services.mediaStore.files.keys()]).toEqual([photoId]);
  });

  it('leaves no file when the form is discarded', async () => {
    const { services } = await openForm();
    await attachPhoto();

    await navigateBack();
    await press('Discard');

    expect(services.mediaStore.files.size).toBe(0);
    expect(services.photoSource.temporaryUris.size).toBe(0);
  });

  it('shows a placeholder when its file is missing', async () => {
    await renderApp({
      url: `/service-records/${record.id}`,
      records: { serviceRecords: [record] },
      arrange: ({ mediaStore }) => mediaStore.files.clear(),
    });

    expect(await screen.findByText('Photo missing')).toBeOnTheScreen();
  });
});
