import { screen, within } from '@testing-library/react-native';

import { buildDiagnosis, buildVehicle } from '../../dev/builders';
import { navigateTo, press, setSwitch } from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '1.2.3', scheme: 'milewright' } },
}));

const openSettings = (options = {}) =>
  renderApp({ url: '/settings', vehicles: [buildVehicle()], ...options });

describe('preferences', () => {
  it('offers the chosen unit for the next vehicle', async () => {
    await openSettings({ isPro: true });
    await press('Units');
    await press('Kilometers');
    await navigateTo('/vehicles/add');
    expect(screen.getByRole('radio', { name: 'km' })).toBeChecked();
  });

  it('leaves the unit of existing vehicles alone', async () => {
    const { readStoredData } = await openSettings();
    await press('Units');
    await press('Kilometers');
    expect((await readStoredData()).vehicles).toMatchObject([{ unit: 'mi' }]);
  });

  it('keeps the appearance after a relaunch', async () => {
    const { relaunch } = await openSettings();
    await press('Appearance');
    await press('Dark');
    await relaunch('/settings');
    expect(screen.getByText('Dark')).toBeOnTheScreen();
  });

  it('reports a failed save and keeps the previous value', async () => {
    const { services } = await openSettings();
    services.keyValueStore.shouldFailWrite = () => true;
    await press('Units');
    await press('Kilometers');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByText('Miles')).toBeOnTheScreen();
  });
});

describe('AI access', () => {
  it('is granted to the provider that the page names', async () => {
    const { readStoredData } = await openSettings();
    await press('AI access');
    expect(screen.getByText('Sends what you submit to Sample AI')).toBeOnTheScreen();
    await setSwitch('Allow AI features', true);
    expect((await readStoredData()).settings.aiConsentProvider).toBe('Sample AI');
  });

  it('can be revoked', async () => {
    await openSettings({ hasConsent: true });
    await press('AI access');
    await setSwitch('Allow AI features', false);
    await navigateTo('/diagnose');
    expect(screen.getByText('AI access is off')).toBeOnTheScreen();
  });

  it('is off when the consent was given to another provider', async () => {
    await openSettings({ url: '/settings/ai-access', settings: { aiConsentProvider: 'Other AI' } });
    expect(screen.getByRole('switch', { name: 'Allow AI features' })).not.toBeChecked();
  });

  it('discloses that a diagnosis sends the note', async () => {
    await openSettings({ url: '/settings/ai-access' });
    const diagnosisFields = within(screen.getByLabelText('Sent for: Diagnosis'));
    expect(diagnosisFields.getByText('Your note')).toBeOnTheScreen();
  });
});

describe('the plan', () => {
  it("shows what is left of this month's quotas", async () => {
    await openSettings({ usage: { diagnoses: 2, extractions: 5 } });
    expect(screen.getAllByText(/^\d of 5$/).map(({ props }) => props.children)).toEqual([
      '3 of 5',
      '0 of 5',
    ]);
  });

  it("does not count last month's usage", async () => {
    await openSettings({ usage: { monthKey: '2026-11', diagnoses: 5, extractions: 5 } });
    expect(screen.getAllByText('5 of 5')).toHaveLength(2);
  });

  it('has no quota on Pro', async () => {
    await openSettings({ isPro: true });
    expect(screen.getAllByText('No limit')).toHaveLength(2);
  });

  it("links a subscriber to the store's management page", async () => {
    const { services } = await openSettings({ isPro: true });
    await press('Manage subscription');
    expect(services.billing.managementPageOpenCount).toBe(1);
  });

  it('can be restored', async () => {
    await openSettings({ arrange: ({ billing }) => (billing.restorablePlanId = 'monthly') });
    await press('Restore purchase');
    expect(screen.getByText('Active through Jan 18, 2027')).toBeOnTheScreen();
  });

  it('stays on Pro when a restore finds nothing', async () => {
    await openSettings({ isPro: true });
    await press('Restore purchase');
    expect(screen.getByText(/No active subscription was found/)).toBeOnTheScreen();
    expect(screen.getByText('Milewright Pro')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  const seed = { records: { diagnoses: [buildDiagnosis()] }, usage: { diagnoses: 3 }, isPro: true };

  async function deleteAllData() {
    const app = await openSettings(seed);
    await press('Delete all data');
    await press('Delete everything');
    return app;
  }

  it('deletes nothing when canceled', async () => {
    const { readStoredData } = await openSettings(seed);
    await press('Delete all data');
    await press('Cancel');
    expect((await readStoredData()).records.diagnoses).toHaveLength(1);
  });

  it('deletes every vehicle, record and photo', async () => {
    const { services, readStoredData } = await deleteAllData();
    const { vehicles, recordsByVehicleId } = await readStoredData();
    expect({ vehicles, recordsByVehicleId }).toEqual({ vehicles: [], recordsByVehicleId: {} });
    expect(await services.mediaStore.listIds()).toEqual([]);
  });

  it('deletes an export that is still in the cache', async () => {
    const { services } = await openSettings(seed);
    await services.fileSharer.shareText({ name: 'a.json', mimeType: 'application/json', text: '' });
    await press('Delete all data');
    await press('Delete everything');
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  it("keeps this month's usage, and says so", async () => {
    const { readStoredData } = await openSettings(seed);
    await press('Delete all data');
    expect(screen.getByText(/This month's AI usage is kept/)).toBeOnTheScreen();
    await press('Delete everything');
    expect((await readStoredData()).usage.diagnoses).toBe(3);
  });

  it('keeps Pro', async () => {
    const { readStoredData } = await deleteAllData();
    expect((await readStoredData()).subscription.proExpiresAtMs).toBeGreaterThan(Date.now());
  });

  it('returns to onboarding', async () => {
    await deleteAllData();
    expect(screen.getByText('I understand, continue')).toBeOnTheScreen();
  });
});

it.each([
  'Vehicles',
  'Reminders',
  'Mileage rates',
  'Annual summary',
  'Service history report',
  'Warning lights',
  'Back up',
  'Restore from backup',
  'Privacy notice',
  'Terms of use',
  'Disclaimer',
])('opens a page from the row "%s"', async (title) => {
  await openSettings({ isPro: true });
  await press(title);
  expect(screen.getByLabelText('Back')).toBeOnTheScreen();
  expect(screen.queryByText('Not found')).toBeNull();
});

it('exports all data as JSON', async () => {
  const { services } = await openSettings();
  await press('Export all data');
  await screen.findByText('Export created');
  expect(JSON.parse(services.fileSharer.sharedFiles[0].text).vehicles).toHaveLength(1);
});

it('shows the date of the last backup', async () => {
  await openSettings({ settings: { lastBackupDate: '2026-11-30' } });
  expect(screen.getByText('Last backup Nov 30')).toBeOnTheScreen();
});

it('shows the version', async () => {
  await openSettings();
  expect(screen.getByText('Milewright 1.2.3')).toBeOnTheScreen();
});

it('opens the privacy notice before onboarding is done', async () => {
  await renderApp({ url: '/settings/privacy' });
  expect(screen.getByText(/goes through our server to Sample AI/)).toBeOnTheScreen();
});
