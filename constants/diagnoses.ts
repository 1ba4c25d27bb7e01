import type { Severity, ThemeTag } from '@contracts/diagnose';

import type { IconName } from './icons';
import type { Tone } from './theme';

export const SEVERITY_BADGES: Record<Severity, { label: string; tone: Tone; icon: IconName }> = {
  urgent: { label: 'Urgent', tone: 'danger', icon: 'alert-circle' },
  soon: { label: 'Soon', tone: 'warning', icon: 'clock-alert' },
  informational: { label: 'Informational', tone: 'accent', icon: 'information' },
};

export const THEME_ICONS: Record<ThemeTag, IconName> = {
  engine: 'engine-outline',
  oil: 'oil',
  cooling: 'coolant-temperature',
  transmission: 'car-shift-pattern',
  exhaust: 'smoke',
  fuel: 'gas-station-outline',
  brakes: 'car-brake-alert',
  tires: 'car-tire-alert',
  steering: 'steering',
  battery12v: 'car-battery',
  highVoltage: 'flash-triangle-outline',
  charging: 'ev-station',
  hydrogen: 'hydrogen-station',
  electrical: 'flash-outline',
  lights: 'car-light-high',
  climate: 'fan',
  safety: 'airbag',
  leak: 'water-outline',
  body: 'car-door',
  software: 'update',
  other: 'car-wrench',
};
