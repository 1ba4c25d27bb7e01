import { getYear } from '@lib/domain/calendarDate';
import { EMPTY_RECORD_SET, listPhotoIds, type RecordSet } from '@lib/domain/records/collections';
import { DEFAULT_DOCUMENTS, type Documents } from '@lib/domain/records/documents';
import type { Vehicle } from '@lib/domain/records/vehicle';

/** The stored data in memory. It changes only after the matching write has succeeded. */
export interface DataState extends Documents {
  status: 'loading' | 'ready' | 'failed' | 'newerFormat';
  /** Oldest first. */
  vehicles: readonly Vehicle[];
  /** `trips` holds only the loaded years. */
  recordsByVehicleId: Readonly<Record<string, RecordSet>>;
  unloadedTripYearsByVehicleId: Readonly<Record<string, readonly number[]>>;
  /** The stored values that could not be read. They are kept as they are. */
  unreadableNames: readonly string[];
}

export const INITIAL_DATA_STATE: DataState = {
  ...DEFAULT_DOCUMENTS,
  status: 'loading',
  vehicles: [],
  recordsByVehicleId: {},
  unloadedTripYearsByVehicleId: {},
  unreadableNames: [],
};

export function findVehicle(state: DataState, vehicleId: string): Vehicle | undefined {
  return state.vehicles.find(({ id }) => id === vehicleId);
}

export function findActiveVehicle(state: DataState): Vehicle | undefined {
  return (
    state.vehicles.find(({ id }) => id === state.settings.activeVehicleId) ?? state.vehicles[0]
  );
}

export function getRecords(state: DataState, vehicleId: string): RecordSet {
  return state.recordsByVehicleId[vehicleId] ?? EMPTY_RECORD_SET;
}

export function isTripYearLoaded(state: DataState, vehicleId: string, year: number): boolean {
  return !state.unloadedTripYearsByVehicleId[vehicleId]?.includes(year);
}

/** Returns every year that has trips, loaded or not, newest first. */
export function listTripYears(state: DataState, vehicleId: string): number[] {
  const years = new Set(state.unloadedTripYearsByVehicleId[vehicleId]);
  for (const trip of getRecords(state, vehicleId).trips) years.add(getYear(trip.date));
  return [...years].sort((first, second) => second - first);
}

export function listReferencedPhotoIds(state: DataState): string[] {
  return Object.values(state.recordsByVehicleId).flatMap(listPhotoIds);
}

/** Unreadable settings must not make a phone with records look like a new one. */
export function needsOnboarding(state: DataState): boolean {
  const hasData = state.vehicles.length > 0 || state.unreadableNames.length > 0;
  return !state.settings.hasAcceptedDisclaimer && !hasData;
}
