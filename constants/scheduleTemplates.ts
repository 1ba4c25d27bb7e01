import type { Powertrain } from '@contracts/common';

export const STANDARD_ITEMS = {
  oil: { title: 'Oil change', icon: 'oil' },
  sparkPlugs: { title: 'Spark plugs', icon: 'flash-outline' },
  transmissionFluid: { title: 'Transmission fluid', icon: 'car-shift-pattern' },
  engineAirFilter: { title: 'Engine air filter', icon: 'air-filter' },
  fuelFilter: { title: 'Fuel filter', icon: 'filter-outline' },
  tireRotation: { title: 'Tire rotation', icon: 'tire' },
  auxiliaryBattery: { title: '12V battery check', icon: 'car-battery' },
  batteryCoolant: { title: 'Battery coolant', icon: 'coolant-temperature' },
  softwareCheck: { title: 'Software check', icon: 'update' },
  cabinFilter: { title: 'Cabin filter', icon: 'air-filter' },
  brakeFluid: { title: 'Brake fluid', icon: 'car-brake-fluid-level' },
  coolant: { title: 'Coolant', icon: 'coolant-temperature' },
  hydrogenInspection: { title: 'Hydrogen system inspection', icon: 'hydrogen-station' },
} as const;
export type StandardCode = keyof typeof STANDARD_ITEMS;

export interface ScheduleTemplate {
  code: StandardCode;
  miles?: number;
  months?: number;
}

const COMBUSTION: ScheduleTemplate[] = [
  { code: 'transmissionFluid', miles: 60_000 },
  { code: 'engineAirFilter', miles: 15_000 },
  { code: 'tireRotation', miles: 7_500 },
];
const STANDARD_OIL: ScheduleTemplate = { code: 'oil', miles: 5_000, months: 6 };
const SPARK_PLUGS: ScheduleTemplate = { code: 'sparkPlugs', miles: 60_000 };

const BATTERY_ELECTRIC: ScheduleTemplate[] = [
  { code: 'tireRotation', miles: 5_000 },
  { code: 'auxiliaryBattery', months: 36 },
  { code: 'batteryCoolant', miles: 150_000, months: 120 },
  { code: 'softwareCheck', months: 1 },
  { code: 'cabinFilter', months: 12 },
  { code: 'brakeFluid', months: 24 },
];

export const SCHEDULE_TEMPLATES: Record<Powertrain, readonly ScheduleTemplate[]> = {
  gas: [STANDARD_OIL, SPARK_PLUGS, ...COMBUSTION],
  diesel: [STANDARD_OIL, { code: 'fuelFilter', miles: 15_000 }, ...COMBUSTION],
  hev: [{ code: 'oil', miles: 7_500, months: 6 }, SPARK_PLUGS, ...COMBUSTION],
  // The engine runs for only part of the distance, so each of its items also has a time limit.
  phev: [
    ...BATTERY_ELECTRIC,
    { code: 'oil', miles: 10_000, months: 12 },
    { code: 'sparkPlugs', miles: 120_000, months: 120 },
    { code: 'transmissionFluid', miles: 60_000, months: 72 },
    { code: 'engineAirFilter', miles: 30_000, months: 24 },
  ],
  bev: BATTERY_ELECTRIC,
  fcev: [
    { code: 'tireRotation', miles: 5_000 },
    { code: 'cabinFilter', months: 12 },
    { code: 'coolant', miles: 150_000, months: 120 },
    { code: 'hydrogenInspection', months: 24 },
  ],
};
