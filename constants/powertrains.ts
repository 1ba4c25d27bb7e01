import type { Powertrain } from '@contracts/common';

export const POWERTRAIN_LABELS: Record<Powertrain, string> = {
  gas: 'Gas',
  diesel: 'Diesel',
  hev: 'Hybrid',
  phev: 'Plug-in hybrid',
  bev: 'Battery-electric',
  fcev: 'Fuel-cell',
};

export const POWERTRAIN_ICONS = {
  gas: 'gas-station-outline',
  diesel: 'fuel',
  hev: 'leaf',
  phev: 'power-plug-outline',
  bev: 'car-electric',
  fcev: 'hydrogen-station',
} as const satisfies Record<Powertrain, string>;
