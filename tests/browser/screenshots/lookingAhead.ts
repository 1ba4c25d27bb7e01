import { buildAnnualSummary, buildVehicle } from '../../../dev/builders';
import { fillFields, press } from '../support/preview';
import type { ScreenState } from '../support/ScreenState';

const SAVED_SUMMARY = buildAnnualSummary({
  vehicleId: 'prius',
  year: 2026,
  date: '2026-11-30',
  narrative:
    'Your Prius worked hard this year, and most of the money went to tires and brakes. The tire light came on twice, so ask about a slow leak at your next visit.\n\nAt this pace, plan on an oil change and a tire rotation about every three months.',
});

const summary = { url: '/summary', scenario: 'courier' } as const;
const savedSummary = { ...summary, records: { annualSummaries: [SAVED_SUMMARY] } };
const reminders = { url: '/settings/reminders', scenario: 'household' } as const;
const guide = { url: '/warning-lights', scenario: 'driver' } as const;

const turnOnReminders: ScreenState['steps'] = (page) =>
  page.getByRole('switch', { name: 'Remind me' }).click();

export const screens: ScreenState[] = [
  { name: 'summary-not-generated', ...summary },
  {
    name: 'summary-generating',
    ...summary,
    arrange: ({ aiClient }) => aiClient.holdAt('waiting'),
    steps: (page) => press(page, 'Generate'),
  },
  {
    name: 'summary-generated',
    ...summary,
    scenario: 'household',
    steps: (page) => press(page, 'Generate'),
  },
  { name: 'summary-cached', ...savedSummary },
  {
    name: 'summary-offline',
    ...summary,
    url: '/summary?calls=offline',
    steps: (page) => press(page, 'Generate'),
  },
  {
    name: 'summary-failed',
    ...savedSummary,
    url: '/summary?calls=unreadable',
    steps: (page) => press(page, 'Regenerate'),
  },
  { name: 'summary-consent-off', ...summary, hasConsent: false },
  { name: 'summary-year-picker', ...summary, steps: (page) => press(page, /change year$/) },
  {
    name: 'summary-no-records',
    url: '/summary',
    isPro: true,
    vehicles: [buildVehicle({ nickname: "Grandma's long-distance touring wagon" })],
  },
  { name: 'summary-free', ...summary, scenario: 'driver' },

  { name: 'reminders-off', ...reminders },
  { name: 'reminders-on', ...reminders, steps: turnOnReminders },
  {
    name: 'reminders-denied',
    ...reminders,
    url: '/settings/reminders?permissions=denied',
    steps: turnOnReminders,
  },
  {
    name: 'reminders-not-allowed-yet',
    ...reminders,
    settings: { areRemindersEnabled: true },
    steps: (page) => page.getByText('Allow notifications').waitFor(),
  },
  {
    name: 'reminders-failed',
    ...reminders,
    arrange: ({ notifier }) => (notifier.shouldFailScheduling = true),
    steps: turnOnReminders,
  },

  { name: 'guide-gas', ...guide },
  { name: 'guide-electric', ...guide, scenario: 'household' },
  {
    name: 'guide-diesel',
    url: '/warning-lights',
    vehicles: [buildVehicle({ powertrain: 'diesel' })],
  },
  {
    name: 'guide-search',
    ...guide,
    steps: (page) => fillFields(page, { 'Search by name, shape or color': 'circle' }),
  },
  {
    name: 'guide-no-match',
    ...guide,
    steps: (page) => fillFields(page, { 'Search by name, shape or color': 'banana' }),
  },
  { name: 'guide-powertrain-picker', ...guide, steps: (page) => press(page, 'Gas vehicles') },
  { name: 'light-flashing', ...guide, url: '/warning-lights/check-engine' },
  { name: 'light-urgent', ...guide, url: '/warning-lights/hydrogen-leak' },
];
