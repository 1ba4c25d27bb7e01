import { screen } from '@testing-library/react-native';

import { navigateBack, press, setSwitch } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('opens with the disclaimer on a fresh install', async () => {
  await renderApp();
  expect(screen.getByText(/not a substitute for a licensed mechanic/)).toBeOnTheScreen();
});

it('leaves AI consent off unless the user turns it on', async () => {
  const { readStoredData } = await renderApp();
  await press('I understand, continue');
  await press('Add your vehicle');
  expect((await readStoredData()).settings.aiConsentProvider).toBeNull();
});

it('stores consent for the named provider', async () => {
  const { services, readStoredData } = await renderApp();
  await press('I understand, continue');
  await setSwitch('Allow AI features', true);
  expect((await readStoredData()).settings.aiConsentProvider).toBe(services.aiClient.providerName);
});

it('shows the empty Home when the user leaves the vehicle form', async () => {
  await renderApp();
  await press('I understand, continue');
  await press('Add your vehicle');
  await navigateBack();
  expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();
});

it('is not repeated after a restart', async () => {
  const { relaunch } = await renderApp();
  await press('I understand, continue');
  await press('Add your vehicle');
  await relaunch();
  expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();
});
