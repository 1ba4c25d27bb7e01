import { fireEvent, screen } from '@testing-library/react-native';

import { buildVehicle } from '../../dev/builders';
import { createFakePurchaseId } from '../../dev/fakes/purchaseId';
import { bringToForeground, navigateTo, press, triggerEvent } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SUBSCRIBE_ANNUAL = 'Subscribe for $29.99 a year';
const civic = buildVehicle();
const leaf = buildVehicle({
  id: 'vehicle-2',
  make: 'Nissan',
  model: 'Leaf',
  powertrain: 'bev',
  createdAt: '2026-12-02T17:00:00.000Z',
});

function buildSubscription(expiryDate) {
  const proExpiresAtMs = new Date(`${expiryDate}T12:00`).getTime();
  const purchaseId = createFakePurchaseId('annual', proExpiresAtMs);
  return { proExpiresAtMs, confirmedPurchase: { store: 'apple', purchaseId } };
}

function goOffline({ billing, subscriptionClient }) {
  billing.isAvailable = false;
  subscriptionClient.failure = 'offline';
}

async function openPaywall(options = {}) {
  const app = await renderApp({ url: '/settings', vehicles: [civic], ...options });
  await press('Get Pro');
  return app;
}

describe('the free plan', () => {
  it('opens the Paywall for a second vehicle', async () => {
    await renderApp({ url: '/vehicles', vehicles: [civic] });
    await press('Add vehicle');
    expect(screen.getByText(SUBSCRIBE_ANNUAL)).toBeOnTheScreen();
  });

  it('disables a sixth diagnosis and offers the upgrade', async () => {
    await renderApp({ url: '/diagnose', scenario: 'driver', usage: { diagnoses: 5 } });
    expect(screen.getByText(/used this month's 5 free diagnoses/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Get diagnosis')).toBeDisabled();
    await press('Upgrade');
    expect(screen.getByText(SUBSCRIBE_ANNUAL)).toBeOnTheScreen();
  });

  it('never contacts the server about a subscription', async () => {
    const { services } = await renderApp({ url: '/settings', vehicles: [civic] });
    await bringToForeground();
    expect(services.subscriptionClient.requests).toEqual([]);
  });
});

describe('a purchase', () => {
  it('continues to the form for the second vehicle', async () => {
    await renderApp({ url: '/vehicles', vehicles: [civic] });
    await press('Add vehicle');
    await press(SUBSCRIBE_ANNUAL);
    expect(screen.getByLabelText('Make')).toBeOnTheScreen();
  });

  it('returns to Diagnose without the quota', async () => {
    await renderApp({ url: '/diagnose', scenario: 'driver', usage: { diagnoses: 5 } });
    await press('Upgrade');
    await press(SUBSCRIBE_ANNUAL);
    expect(screen.getByText('Add a photo to continue')).toBeOnTheScreen();
    expect(screen.queryByText(/free diagnoses/)).toBeNull();
  });

  it('buys the selected plan', async () => {
    await openPaywall();
    await press('Monthly');
    await press('Subscribe for $3.99 a month');
    expect(screen.getByText('Active through Jan 18, 2027')).toBeOnTheScreen();
  });

  it('ignores a next route that is not on the list', async () => {
    await renderApp({ url: '/settings', vehicles: [civic] });
    await navigateTo('/paywall?next=https://example.invalid');
    await press(SUBSCRIBE_ANNUAL);
    expect(screen.getByText('Active through Dec 18, 2027')).toBeOnTheScreen();
  });

  it('starts once on a double tap', async () => {
    const { services } = await openPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');
    const button = screen.getByLabelText(SUBSCRIBE_ANNUAL);
    await triggerEvent(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('does not navigate when it completes after the Paywall was closed', async () => {
    const { services } = await renderApp({ url: '/vehicles', vehicles: [civic] });
    await press('Add vehicle');
    const releaseAnswer = services.subscriptionClient.holdAt('waiting');
    await press(SUBSCRIBE_ANNUAL);
    await press('Close');
    await triggerEvent(releaseAnswer);
    expect(screen.getByLabelText('Edit Civic')).toBeOnTheScreen();
  });

  it.each(['cancelled', 'failed'])('changes nothing when %s', async (outcome) => {
    const { services, readStoredData } = await openPaywall();
    const expectedData = await readStoredData();
    services.billing.purchaseOutcome = outcome;
    await press(SUBSCRIBE_ANNUAL);
    expect(screen.getByLabelText(SUBSCRIBE_ANNUAL)).toBeEnabled();
    expect(await readStoredData()).toEqual(expectedData);
  });

  it('explains a failure', async () => {
    await openPaywall({ arrange: ({ billing }) => (billing.purchaseOutcome = 'failed') });
    await press(SUBSCRIBE_ANNUAL);
    expect(screen.getByText(/The purchase didn't go through/)).toBeOnTheScreen();
  });

  it('is pending until the store approves the payment', async () => {
    const { services } = await openPaywall();
    services.billing.purchaseOutcome = 'pending';
    await press(SUBSCRIBE_ANNUAL);
    expect(screen.getByText('Payment pending')).toBeOnTheScreen();
    await triggerEvent(() => services.billing.subscribe());
    expect(screen.getByText('Active through Dec 18, 2027')).toBeOnTheScreen();
  });

  it('is offered again once an unavailable store answers', async () => {
    const { services } = await openPaywall({ arrange: goOffline });
    expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
    services.billing.isAvailable = true;
    await press('Try again');
    expect(screen.getByLabelText(SUBSCRIBE_ANNUAL)).toBeEnabled();
  });

  it('is not offered to a subscriber', async () => {
    await renderApp({ url: '/paywall', vehicles: [civic], isPro: true });
    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
    expect(screen.queryByText(SUBSCRIBE_ANNUAL)).toBeNull();
  });
});

describe('a purchase that the server has not confirmed', () => {
  async function purchaseDuringOutage() {
    const app = await openPaywall();
    app.services.subscriptionClient.failure = 'busy';
    await press(SUBSCRIBE_ANNUAL);
    app.services.subscriptionClient.failure = null;
    return app;
  }

  it('shows as pending and grants nothing', async () => {
    const { readStoredData } = await purchaseDuringOutage();
    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
    expect((await readStoredData()).subscription.proExpiresAtMs).toBeNull();
  });

  it('says so when another check fails too', async () => {
    const { services } = await purchaseDuringOutage();
    services.subscriptionClient.failure = 'offline';
    await press('Check again');
    expect(screen.getByText(/Couldn't confirm your subscription/)).toBeOnTheScreen();
  });

  it.each([
    ['on request', () => press('Check again')],
    ['on foreground', bringToForeground],
    ['at launch', (app) => app.relaunch('/settings')],
  ])('is retried %s', async (_trigger, retry) => {
    const app = await purchaseDuringOutage();
    app.services.billing.isAvailable = false;
    await retry(app);
    expect(screen.getByText('Active through Dec 18, 2027')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('finds a subscription bought on another phone', async () => {
    await openPaywall({ arrange: ({ billing }) => (billing.restorablePlanId = 'annual') });
    await press('Restore');
    expect(screen.getByText('Active through Dec 18, 2027')).toBeOnTheScreen();
  });

  it('says so when there is no subscription', async () => {
    await openPaywall();
    await press('Restore');
    expect(screen.getByText(/No active subscription was found/)).toBeOnTheScreen();
  });

  it('says so when the store cannot be reached', async () => {
    await openPaywall({ arrange: goOffline });
    await press('Restore');
    expect(screen.getByText(/Couldn't restore/)).toBeOnTheScreen();
  });
});

describe('Pro while offline', () => {
  it.each([
    ['2027-03-01', 'Active through Mar 1, 2027'],
    ['2026-12-12', 'Go online soon to confirm your renewal.'],
    ['2026-12-10', 'Free plan'],
  ])('with an expiry of %s shows "%s"', async (expiryDate, expectedText) => {
    const subscription = buildSubscription(expiryDate);
    await renderApp({ url: '/settings', vehicles: [civic], subscription, arrange: goOffline });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a lapse', () => {
  async function lapseWithTwoVehicles() {
    const subscription = buildSubscription('2027-03-01');
    const app = await renderApp({ url: '/vehicles', vehicles: [civic, leaf], subscription });
    const dataBeforeLapse = await app.readStoredData();
    await triggerEvent(() => app.services.billing.lapse());
    return { ...app, dataBeforeLapse };
  }

  it('leaves only the oldest vehicle editable', async () => {
    await lapseWithTwoVehicles();
    expect(screen.getByLabelText('Edit Civic')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Edit Leaf')).toBeNull();
  });

  it('deletes nothing', async () => {
    const { readStoredData, dataBeforeLapse } = await lapseWithTwoVehicles();
    const { vehicles, recordsByVehicleId } = dataBeforeLapse;
    expect(await readStoredData()).toMatchObject({ vehicles, recordsByVehicleId });
  });

  it('lets the user choose another editable vehicle once', async () => {
    await lapseWithTwoVehicles();
    await press('Make editable: Leaf');
    await press('Make editable');
    expect(screen.getByLabelText('Edit Leaf')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Edit Civic')).toBeNull();
    expect(screen.queryByText('Make editable')).toBeNull();
  });

  it('still lets the user delete a read-only vehicle', async () => {
    const { readStoredData } = await lapseWithTwoVehicles();
    await press('Delete Leaf');
    await press('Delete vehicle');
    expect((await readStoredData()).vehicles).toEqual([civic]);
  });

  it('ends with a new purchase', async () => {
    await lapseWithTwoVehicles();
    await press('Edit them all with Pro');
    await press(SUBSCRIBE_ANNUAL);
    expect(screen.getByLabelText('Edit Leaf')).toBeOnTheScreen();
  });
});
