import { fireEvent, screen } from '@testing-library/react-native';

import { addCalendarDays } from '@lib/domain/calendarDate';

import { buildDiagnosis, buildServiceRecord, buildVehicle } from '../../dev/builders';
import { advanceTime, fillField, press, triggerEvent } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { TODAY } from '../support/today';

const oilChange = buildServiceRecord({ date: '2026-12-02', photoId: 'receipt-photo' });
const brakeJob = buildServiceRecord({
  date: '2026-12-09',
  shop: 'Lakeview Tire',
  lineItems: [{ description: 'Front pads', category: 'brakes', amountCents: 12_800 }],
  totalCents: 13_500,
});
const oldBattery = buildServiceRecord({
  date: '2025-03-04',
  lineItems: [{ description: 'New battery', category: 'battery', amountCents: 19_900 }],
});
const serviceRecords = [oilChange, brakeJob, oldBattery];

const openHistory = (options = {}) =>
  renderApp({ url: '/history', records: { serviceRecords }, ...options });

async function search(label, query) {
  await fillField(label, query);
  await advanceTime(200);
}

function swipeToDelete(title) {
  const event = { nativeEvent: { actionName: 'delete' } };
  return triggerEvent(() => fireEvent(screen.getByText(title), 'accessibilityAction', event));
}

describe('the Service segment', () => {
  it("opens with the year's spending by category", async () => {
    await openHistory();

    expect(screen.getByText('2026 spending')).toBeOnTheScreen();
    expect(
      screen.getAllByText(/^(Brakes|Oil|Battery|Other)$/).map(({ children }) => children[0]),
    ).toEqual(['Brakes', 'Oil', 'Other']);
  });

  it('shows the spending of another year', async () => {
    await openHistory();

    await press('2026 spending, change year');
    await press('2025');

    expect(screen.getByText('Battery')).toBeOnTheScreen();
  });

  it('gives each month its total', async () => {
    const november = buildServiceRecord({ date: '2026-11-20' });
    await openHistory({ records: { serviceRecords: [...serviceRecords, november] } });

    expect(screen.getByText('$215.00')).toBeOnTheScreen();
  });

  it('mounts fewer than 50 of 5,000 rows', async () => {
    const manyRecords = Array.from({ length: 5000 }, (_, index) =>
      buildServiceRecord({ date: addCalendarDays(TODAY, -Math.floor(index / 2)) }),
    );

    await openHistory({ records: { serviceRecords: manyRecords } });

    expect(screen.getAllByText('Oil change').length).toBeLessThan(50);
  });

  it('opens in place of a segment that the vehicle does not have', async () => {
    await openHistory({ url: '/history?segment=charging' });

    expect(screen.getByText('Front pads')).toBeOnTheScreen();
    expect(screen.queryByText('Charging')).toBeNull();
  });
});

describe('search', () => {
  it('narrows the service records', async () => {
    await openHistory();

    await search('Search records', 'lakev');

    expect(screen.getByText('Front pads')).toBeOnTheScreen();
    expect(screen.queryByText('Oil change')).toBeNull();
  });

  it('says when nothing matches', async () => {
    await openHistory();

    await search('Search records', 'muffler');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it('narrows the diagnoses', async () => {
    const diagnoses = [buildDiagnosis(), buildDiagnosis({ title: 'Coolant leak', note: 'Puddle' })];
    await openHistory({ records: { diagnoses } });

    await press('Diagnoses');
    await search('Search diagnoses', 'puddle');

    expect(screen.getByText('Coolant leak')).toBeOnTheScreen();
    expect(screen.queryByText('Low tire pressure')).toBeNull();
  });
});

describe('deleting a record', () => {
  it('removes its photo once Undo has expired', async () => {
    const { services, readStoredData } = await openHistory();

    await swipeToDelete('Oil change');
    await advanceTime(10_000);

    expect((await readStoredData()).records.serviceRecords).toEqual([brakeJob, oldBattery]);
    expect(services.mediaStore.files.size).toBe(0);
  });

  it('can be undone, photo included', async () => {
    const { services } = await openHistory();

    await swipeToDelete('Oil change');
    await press('Undo');
    await advanceTime(10_000);

    expect(screen.getByText('Oil change')).toBeOnTheScreen();
    expect(services.mediaStore.files.size).toBe(1);
  });

  it('returns from its detail screen to the updated list', async () => {
    await openHistory();

    await press('Front pads');
    await press('Delete service record');

    expect(screen.getByText('Oil change')).toBeOnTheScreen();
    expect(screen.queryByText('Front pads')).toBeNull();
  });
});

describe('a read-only vehicle', () => {
  const olderVehicle = buildVehicle({ id: 'older', createdAt: '2020-01-01T00:00:00.000Z' });
  const vehicles = [buildVehicle(), olderVehicle];

  it('offers no way to add a record', async () => {
    await openHistory({ vehicles });

    expect(screen.getByText(/^Read-only without Pro/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Add a service record|Scan a receipt)$/)).toBeNull();
  });

  it('shows a record without Edit', async () => {
    await openHistory({ vehicles });

    await press('Front pads');

    expect(screen.getByText('Line items')).toBeOnTheScreen();
    expect(screen.queryByText('Edit')).toBeNull();
  });

  it('still deletes a record', async () => {
    const { readStoredData } = await openHistory({ vehicles });

    await swipeToDelete('Front pads');

    expect((await readStoredData()).records.serviceRecords).toEqual([oilChange, oldBattery]);
  });
});
