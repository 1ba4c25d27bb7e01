import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../dev/builders';
import { fillField, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SEARCH_LABEL = 'Search by name, shape or color';

function openGuide(powertrain = 'gas', options = {}) {
  return renderApp({
    url: '/warning-lights',
    vehicles: [buildVehicle({ powertrain })],
    ...options,
  });
}

describe('powertrain filter', () => {
  it('shows no oil light for a battery-electric vehicle', async () => {
    await openGuide('bev');
    expect(screen.getByText('Reduced power')).toBeOnTheScreen();
    expect(screen.queryByText(/\boil\b/i)).toBeNull();
  });

  it('shows the glow plug light for a diesel', async () => {
    await openGuide('diesel');
    expect(screen.getByText('Glow plugs')).toBeOnTheScreen();
  });

  it('shows the lights of another powertrain on request', async () => {
    await openGuide('bev');
    await press('Battery-electric vehicles');
    await press('Fuel-cell');
    expect(await screen.findByText('Hydrogen leak')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('finds a light by its shape', async () => {
    await openGuide();
    await fillField(SEARCH_LABEL, 'horseshoe');
    expect(screen.getByText('Tire pressure')).toBeOnTheScreen();
    expect(screen.queryByText('Check engine')).toBeNull();
  });

  it('leads from no match back to all lights', async () => {
    await openGuide();
    await fillField(SEARCH_LABEL, 'banana');
    await press('Show all lights');
    expect(screen.getByText('Check engine')).toBeOnTheScreen();
  });
});

describe('a light', () => {
  it('has separate advice for steady and flashing', async () => {
    await openGuide();
    await press('Check engine');
    for (const text of ['If it stays on', 'Soon', 'If it flashes', 'Urgent']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('carries the disclaimer', async () => {
    await openGuide('gas', { url: '/warning-lights/oil-pressure' });
    expect(screen.getByText(/not a substitute for a licensed mechanic/)).toBeOnTheScreen();
  });

  it('is reported as missing for an unknown id', async () => {
    await openGuide('gas', { url: '/warning-lights/unknown' });
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('from Diagnose', () => {
  it('opens offline, without consent and with the quota used', async () => {
    await openGuide('gas', {
      url: '/diagnose',
      hasConsent: false,
      usage: { diagnoses: 5 },
      arrange: ({ aiClient }) => (aiClient.failure = 'offline'),
    });
    await press('Warning light guide');
    await press('Oil pressure');
    expect(screen.getByText('Pull over and switch the engine off right away.')).toBeOnTheScreen();
  });
});
