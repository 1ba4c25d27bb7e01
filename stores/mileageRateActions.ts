import omit from 'lodash/omit';

import { planRepricing, type Repricing } from '@lib/domain/mileageRate';
import { isVehicleReadOnly } from '@lib/domain/plan';
import { filterTripsByYear } from '@lib/domain/trip';

import { commitChange } from './commitChange';
import { type DataState, getRecords } from './dataState';
import { loadTripYears } from './loadData';
import type { AppRuntime } from './runtime';

/** Null returns `year` to the bundled rate. Saved trips are not touched. */
export function setRateOverride(runtime: AppRuntime, year: number, centsPerMile: number | null) {
  return commitChange(runtime, ({ settings }) => {
    const rateOverridesByYear =
      centsPerMile === null
        ? omit(settings.rateOverridesByYear, year)
        : { ...settings.rateOverridesByYear, [year]: centsPerMile };
    return { documents: { settings: { ...settings, rateOverridesByYear } } };
  });
}

export async function loadYearOfAllVehicles(runtime: AppRuntime, year: number): Promise<void> {
  for (const { id } of runtime.dataStore.getState().vehicles) {
    await loadTripYears(runtime, id, [year]);
  }
}

/** Covers the loaded trips of `year`, of every vehicle that can be edited. */
export function planYearRepricing(state: DataState, year: number, nowMs: number): Repricing {
  const trips = state.vehicles
    .filter(({ id }) => !isVehicleReadOnly(state, id, nowMs))
    .flatMap(({ id }) => filterTripsByYear(getRecords(state, id).trips, year));
  return planRepricing(trips, state.settings.rateOverridesByYear);
}

/** Gives the provisional trips of `year` their year's rate, all in one write. */
export async function repriceTrips(runtime: AppRuntime, year: number): Promise<void> {
  await loadYearOfAllVehicles(runtime, year);
  await commitChange(runtime, (state) => ({
    savedRecords: { trips: planYearRepricing(state, year, Date.now()).updatedTrips },
  }));
}
