import type { Powertrain } from '@contracts/common';
import type { Severity } from '@contracts/diagnose';

export const LAMP_COLORS = ['red', 'amber'] as const;
export type LampColor = (typeof LAMP_COLORS)[number];

export interface LightAdvice {
  severity: Severity;
  meaning: string;
  steps: readonly string[];
}

export interface WarningLight {
  id: string;
  name: string;
  /** The most common color. Some makers use the other. */
  color: LampColor;
  /** The symbol in words, for search and for screen readers. */
  shape: string;
  /** Search terms that are in neither `name` nor `shape`. */
  keywords: string;
  powertrains: readonly Powertrain[];
  steady: LightAdvice;
  /** Null when flashing means the same as steady. */
  flashing: LightAdvice | null;
}

export const ENGINE_POWERTRAINS = ['gas', 'diesel', 'hev', 'phev'] as const;
