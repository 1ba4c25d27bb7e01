import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  buildAnnualSummary,
  buildDiagnosis,
  buildOdometer,
  buildOdometerReading,
  buildServiceRecord,
  buildTrip,
  buildVehicle,
} from '../../dev/builders';
import { navigateBack, navigateTo, press, triggerEvent } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const NARRATIVE = 'A quiet year, apart from the tires.';
const SAVED_SUMMARY = buildAnnualSummary({
  year: 2026,
  date: '2026-12-17',
  narrative: 'Written yesterday.',
});

const buildReading = (date, value) =>
  buildOdometerReading({ date, odometer: buildOdometer(value) });

const RECORDS = {
  odometerReadings: [
    buildReading('2024-01-01', 20_000),
    buildReading('2025-01-01', 31_000),
    buildReading('2026-01-01', 38_000),
    buildReading('2026-12-01', 50_000),
  ],
  serviceRecords: [
    buildServiceRecord({ date: '2024-06-01' }),
    buildServiceRecord({ date: '2026-03-01' }),
    buildServiceRecord({
      date: '2026-09-01',
      lineItems: [{ description: 'Two tires', category: 'tires', amountCents: 42_000 }],
    }),
  ],
  diagnoses: [buildDiagnosis({ date: '2026-02-01', note: 'Near my home' }), buildDiagnosis()],
};

function openSummary({ records = {}, ...options } = {}) {
  return renderApp({
    url: '/summary',
    isPro: true,
    hasConsent: true,
    records: { ...RECORDS, ...records },
    arrange: ({ aiClient }) => aiClient.nextAnswers.annualSummary.push({ narrative: NARRATIVE }),
    ...options,
  });
}

const openSavedSummary = (options = {}) =>
  openSummary({ records: { annualSummaries: [SAVED_SUMMARY] }, ...options });

async function chooseYear(year) {
  await press(/change year$/);
  await press(String(year));
}

it('shows the 2024 summary again after reopening, with no network call', async () => {
  const app = await openSummary();
  await chooseYear(2024);
  await press('Generate');

  await app.relaunch('/summary');
  await chooseYear(2024);

  expect(await screen.findByText(NARRATIVE)).toBeOnTheScreen();
  expect(app.services.aiClient.requests.annualSummary).toHaveLength(1);
});

describe('figures', () => {
  it('are shown before any call', async () => {
    await openSummary();
    for (const text of [
      '12,000 mi',
      '$500.00',
      '$420.00',
      'Recurring',
      'Expected in 2027',
      'Oil change',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('include odometer values of trips that are not loaded at launch', async () => {
    const trips = [
      buildTrip({ date: '2021-12-31', startOdometer: 990, endOdometer: 1_000 }),
      buildTrip({ date: '2022-12-31', startOdometer: 9_490, endOdometer: 9_500 }),
      buildTrip(),
    ];
    await openSummary({ records: { trips } });
    await chooseYear(2022);
    expect(await screen.findByText('8,500 mi')).toBeOnTheScreen();
  });

  it('follow the chosen vehicle', async () => {
    const vehicles = [buildVehicle(), buildVehicle({ id: 'vehicle-2', model: 'Odyssey' })];
    await openSavedSummary({ vehicles });
    await press('Civic, switch vehicle');
    await press(/Odyssey/);
    expect(await screen.findByText('Nothing to sum up for 2026')).toBeOnTheScreen();
  });

  it('are shared together with the narrative', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await openSavedSummary();
    await press('Share');
    expect(share.mock.calls[0][0].message).toMatch(
      /^2020 Honda Civic: 2026 in review\n• 12,000 mi.*Written yesterday.*• Tires: \$420\.00/s,
    );
  });
});

describe('the request', () => {
  it('holds exactly the yearly aggregates', async () => {
    const { services } = await openSummary({ vehicles: [buildVehicle({ nickname: 'Daily' })] });
    await press('Generate');
    expect(services.aiClient.requests.annualSummary).toStrictEqual([
      {
        consent: true,
        year: 2026,
        vehicle: { make: 'Honda', model: 'Civic', year: 2020, powertrain: 'gas' },
        totalMiles: 12_000,
        spendCentsByCategory: { tires: 42_000, oil: 8_000 },
        diagnosisCountByTheme: { tires: 2 },
        serviceCount: 2,
      },
    ]);
  });

  it('is not offered for a year without records', async () => {
    await renderApp({ url: '/summary', isPro: true, hasConsent: true, vehicles: [buildVehicle()] });
    expect(screen.getByText('Nothing to sum up for 2026')).toBeOnTheScreen();
    expect(screen.queryByText('Generate')).toBeNull();
  });

  it('is not offered without consent', async () => {
    await openSummary({ hasConsent: false });
    expect(screen.getByText('AI access is off')).toBeOnTheScreen();
    expect(screen.queryByText('Generate')).toBeNull();
  });

  it('can be cancelled', async () => {
    const app = await openSummary();
    app.services.aiClient.holdAt('waiting');
    await press('Generate');
    await press('Cancel');
    expect(screen.getByText('Generate')).toBeOnTheScreen();
  });

  it('saves its answer after the user has left the screen', async () => {
    const app = await openSummary({ url: '/' });
    await navigateTo('/summary');
    const releaseCall = app.services.aiClient.holdAt('waiting');
    await press('Generate');
    await navigateBack();
    await triggerEvent(releaseCall);
    expect((await app.readStoredData()).records.annualSummaries).toMatchObject([
      { narrative: NARRATIVE },
    ]);
  });
});

describe('Regenerate', () => {
  it('replaces the saved narrative', async () => {
    const app = await openSavedSummary();
    await press('Regenerate');
    expect((await app.readStoredData()).records.annualSummaries).toMatchObject([
      { narrative: NARRATIVE, date: '2026-12-18' },
    ]);
  });

  it('is allowed once a day', async () => {
    await openSavedSummary();
    await press('Regenerate');
    expect(screen.getByRole('button', { name: 'Regenerate tomorrow' })).toBeDisabled();
  });

  it.each([
    ['offline', "You're offline"],
    ['timeout', 'That took too long'],
    ['unreadable', "Couldn't read the answer, try again"],
  ])("keeps the narrative and the day's attempt after the failure %s", async (failure, message) => {
    await openSavedSummary({ arrange: ({ aiClient }) => (aiClient.failure = failure) });
    await press('Regenerate');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText(SAVED_SUMMARY.narrative)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Regenerate' })).toBeEnabled();
  });

  it('reports an answer that could not be saved', async () => {
    const { services } = await openSavedSummary();
    jest.spyOn(services.keyValueStore, 'multiSet').mockRejectedValue(new Error('Disk full'));
    await press('Regenerate');
    expect(screen.getByText("Couldn't save the summary")).toBeOnTheScreen();
  });
});

describe('Pro', () => {
  it('hides a saved summary after a lapse', async () => {
    await openSavedSummary({ isPro: false });
    expect(screen.getByText(/They come back with Pro/)).toBeOnTheScreen();
    expect(screen.queryByText(SAVED_SUMMARY.narrative)).toBeNull();
  });

  it('verifies the subscription again and retries when the server lacks the claim', async () => {
    const { services } = await openSummary();
    await triggerEvent(() => services.billing.subscribe());
    const verificationCount = services.subscriptionClient.requests.length;
    jest
      .spyOn(services.aiClient, 'generateAnnualSummary')
      .mockResolvedValueOnce({ ok: false, failure: 'proRequired' });
    await press('Generate');
    expect(services.subscriptionClient.requests).toHaveLength(verificationCount + 1);
    expect(screen.getByText(NARRATIVE)).toBeOnTheScreen();
  });

  it('retries only once', async () => {
    const { services } = await openSummary();
    await triggerEvent(() => services.billing.subscribe());
    services.aiClient.failure = 'proRequired';
    await press('Generate');
    expect(services.aiClient.requests.annualSummary).toHaveLength(2);
  });
});
