import { TODAY } from '../../support/today';
import { press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const settings = { url: '/settings', scenario: 'driver' } as const;

export const screens: ScreenState[] = [
  { ...settings, name: 'free' },
  { ...settings, name: 'pro', scenario: 'household', settings: { lastBackupDate: '2026-11-30' } },
  {
    ...settings,
    name: 'renewal-unconfirmed',
    subscription: { proExpiresAtMs: Date.parse(TODAY) },
  },
  {
    ...settings,
    name: 'purchase-unconfirmed',
    url: '/settings?calls=offline',
    subscription: { unconfirmedPurchase: { store: 'apple', purchaseId: '1' } },
  },
  { name: 'no-vehicle', url: '/settings', settings: { hasAcceptedDisclaimer: true } },
  { ...settings, name: 'units', steps: (page) => press(page, 'Units') },
  { ...settings, name: 'appearance', steps: (page) => press(page, 'Appearance') },
  { ...settings, name: 'delete', isPro: true, steps: (page) => press(page, 'Delete all data') },
  { ...settings, name: 'ai-access-on', url: '/settings/ai-access' },
  { name: 'ai-access-off', url: '/settings/ai-access' },
  { name: 'privacy', url: '/settings/privacy' },
  { name: 'terms', url: '/settings/terms' },
  { name: 'disclaimer', url: '/settings/disclaimer' },
];
