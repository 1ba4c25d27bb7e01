import { COURIER_HYBRID, ELECTRIC_CROSSOVER, GAS_SEDAN, PLUG_IN_HYBRID } from './profiles';
import type { VehicleProfile } from './VehicleProfile';

export const SCENARIO_NAMES = ['empty', 'driver', 'household', 'courier', 'lapsed'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

interface Scenario {
  /** The first vehicle is the active one. */
  profiles: VehicleProfile[];
  /** Negative after a lapse; null for a user who never subscribed. */
  proDaysLeft: number | null;
}

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  empty: { profiles: [], proDaysLeft: null },
  driver: { profiles: [GAS_SEDAN], proDaysLeft: null },
  household: { profiles: [ELECTRIC_CROSSOVER, GAS_SEDAN, PLUG_IN_HYBRID], proDaysLeft: 200 },
  courier: { profiles: [COURIER_HYBRID], proDaysLeft: 20 },
  // The electric car is the oldest and stays editable, so the active vehicle is read-only.
  lapsed: { profiles: [GAS_SEDAN, ELECTRIC_CROSSOVER, PLUG_IN_HYBRID], proDaysLeft: -30 },
};
