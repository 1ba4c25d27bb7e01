import { screen } from '@testing-library/react-native';

import { buildOdometer, buildOdometerReading, buildVehicle } from '../../dev/builders';
import { fillField, fillFields, navigateBack, navigateTo, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const buildReading = (date, value, unit) =>
  buildOdometerReading({ date, odometer: buildOdometer(value, unit) });
const renderWithReadings = (odometerReadings, options = {}) =>
  renderApp({ records: { odometerReadings }, ...options });

async function updateOdometer(text) {
  await press('Update odometer');
  await fillField('Odometer', text);
  await press('Save reading');
}

describe('the vehicle form', () => {
  const renderForm = () =>
    renderApp({ url: '/vehicles/add', settings: { hasAcceptedDisclaimer: true } });
  const FIELDS = { Make: 'Honda', Model: 'Civic', Year: '2020', 'Current odometer': '45.210' };

  it('names what is missing', async () => {
    await renderForm();
    await press('Save vehicle');
    expect(screen.getByText('Enter the make.')).toBeOnTheScreen();
    expect(screen.getByText('Choose what powers this vehicle.')).toBeOnTheScreen();
  });

  it('refuses a year after next year', async () => {
    await renderForm();
    await fillFields({ ...FIELDS, Year: '2028' });
    await press('Save vehicle');
    expect(screen.getByText('Enter 1950 to 2027.')).toBeOnTheScreen();
  });

  it('keeps the input when the save fails', async () => {
    const { services } = await renderForm();
    await fillFields(FIELDS);
    await press('Gas');
    services.keyValueStore.shouldFailWrite = () => true;
    await press('Save vehicle');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Honda');
  });

  it('asks before discarding input', async () => {
    await renderApp({ records: {}, isPro: true });
    await navigateTo('/vehicles/add');
    await fillField('Make', 'Ford');
    await navigateBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('changes only the display when the unit changes', async () => {
    await renderWithReadings([buildReading('2026-12-01', 100_000, 'km')], {
      vehicles: [buildVehicle({ unit: 'km' })],
    });
    const changeUnit = async (unit) => {
      await press('2020 Honda Civic');
      await press(unit);
      await press('Save changes');
    };
    await changeUnit('mi');
    expect(screen.getByText('62,137')).toBeOnTheScreen();
    await changeUnit('km');
    expect(screen.getByText('100,000')).toBeOnTheScreen();
  });
});

describe('the odometer', () => {
  it('shows a new reading on Home', async () => {
    await renderWithReadings([buildReading('2026-12-01', 50_000)]);
    await updateOdometer('50 420');
    expect(screen.getByText('50,420')).toBeOnTheScreen();
  });

  it('names the conflicting entry for a lower value', async () => {
    await renderWithReadings([buildReading('2026-12-01', 50_000)]);
    await updateOdometer('49000');
    expect(screen.getByText(/Your reading of Dec 1 says 50,000 mi/)).toBeOnTheScreen();
  });

  it('saves nothing when the correction is declined', async () => {
    const { readStoredData } = await renderWithReadings([buildReading('2026-12-01', 50_000)]);
    await updateOdometer('49000');
    await press('Go back');
    expect((await readStoredData()).records.odometerReadings).toHaveLength(1);
  });

  it('leaves 154,754 when 301,464 is corrected on the same day', async () => {
    await renderWithReadings([buildReading('2026-12-01', 154_000)]);
    await updateOdometer('301,464');
    await press('Yes, save it');
    await updateOdometer('154,754');
    await press('Correct it to 154,754 mi');
    expect(screen.getByText('154,754')).toBeOnTheScreen();
  });

  it('keeps a correction in force when it is edited', async () => {
    const odometer = { ...buildOdometer(154_754), correctedAt: '2026-12-01T20:00:00.000Z' };
    const readings = [buildOdometerReading({ odometer }), buildReading('2026-12-01', 301_464)];
    await renderWithReadings(readings, { url: '/odometer' });
    await press('154,754 mi');
    await fillField('Odometer', '154,760');
    await press('Save reading');
    expect(screen.getByText('154,760')).toBeOnTheScreen();
  });

  it('returns to the previous reading when the latest is deleted', async () => {
    const readings = [buildReading('2026-12-10', 59_000), buildReading('2026-12-01', 50_000)];
    await renderWithReadings(readings, { url: '/odometer' });
    await press('59,000 mi');
    await press('Delete reading');
    expect(screen.getByText('50,000')).toBeOnTheScreen();
  });

  it('is asked for on Home when it is over 30 days old', async () => {
    await renderWithReadings([buildReading('2026-11-17', 50_000)]);
    expect(screen.getByText('Add a reading')).toBeOnTheScreen();
  });
});

it('switches vehicles from the header', async () => {
  const secondVehicle = buildVehicle({ id: 'second', make: 'Ford', model: 'Focus' });
  await renderApp({ vehicles: [buildVehicle(), secondVehicle], isPro: true });
  await press('Civic, switch vehicle');
  await press('Focus');
  expect(screen.getByLabelText('Focus, switch vehicle')).toBeOnTheScreen();
});
