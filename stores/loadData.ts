import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import uniq from 'lodash/uniq';

import { addCalendarDays, getYear } from '@lib/domain/calendarDate';
import { FORECAST_WINDOW_DAYS } from '@lib/domain/forecast';
import { findLatestOdometerDate } from '@lib/domain/odometer';
import { COLLECTION_NAMES } from '@lib/domain/records/collections';
import type { Database } from '@lib/storage/Database';
import { NewerFormatError } from '@lib/storage/revisionKeys';
import type { PageAddress } from '@lib/storage/valueNames';

import { applyChange } from './applyChange';
import { type DataState, getRecords, INITIAL_DATA_STATE, isTripYearLoaded } from './dataState';
import type { AppRuntime } from './runtime';

/** Copies what the database knows about unloaded and unreadable values into `state`. */
export function syncStorageStatus(database: Database, state: DataState): DataState {
  const pagesByVehicleId = groupBy(database.listUnloadedPages(), (page) => page.vehicleId);
  return {
    ...state,
    unreadableNames: database.listUnreadableNames(),
    unloadedTripYearsByVehicleId: mapValues(pagesByVehicleId, (pages) =>
      uniq(pages.map((page) => page.year)),
    ),
  };
}

async function addTrips(
  database: Database,
  state: DataState,
  isSelected: (vehicleId: string, year: number) => boolean,
): Promise<DataState> {
  const trips = await database.loadRecords('trips', (page) =>
    isSelected(page.vehicleId, page.year),
  );
  return syncStorageStatus(database, applyChange(state, { savedRecords: { trips } }));
}

/** Returns the newest unloaded year that holds the vehicle's latest trips or a recent odometer. */
function findRequiredTripYear(database: Database, state: DataState, vehicleId: string) {
  const records = getRecords(state, vehicleId);
  const odometerDate = findLatestOdometerDate(records);
  const firstTripYear = records.trips[0] ? getYear(records.trips[0].date) : 0;
  const firstOdometerYear = odometerDate
    ? getYear(addCalendarDays(odometerDate, -FORECAST_WINDOW_DAYS))
    : 0;

  const isRequired = ({ year, mayHoldOdometer }: PageAddress) =>
    year >= firstTripYear || (mayHoldOdometer && year >= firstOdometerYear);
  const pages = database
    .listUnloadedPages()
    .filter((page) => page.vehicleId === vehicleId && isRequired(page));
  return max(pages.map(({ year }) => year)) ?? null;
}

/** Loads years of trips until neither the odometer nor the forecast can depend on an unloaded one. */
export async function addRequiredTrips(database: Database, state: DataState): Promise<DataState> {
  const yearsByVehicleId = new Map(
    state.vehicles.map(({ id }) => [id, findRequiredTripYear(database, state, id)]),
  );
  if ([...yearsByVehicleId.values()].every((year) => year === null)) return state;
  const isRequired = (vehicleId: string, year: number) => yearsByVehicleId.get(vehicleId) === year;
  return addRequiredTrips(database, await addTrips(database, state, isRequired));
}

async function readLaunchState(database: Database): Promise<DataState> {
  await database.open();
  const documents = {
    settings: await database.loadDocument('settings'),
    usage: await database.loadDocument('usage'),
    subscription: await database.loadDocument('subscription'),
  };
  const savedVehicles = await database.loadVehicles();
  const vehicleIds = new Set(savedVehicles.map(({ id }) => id));

  let state = applyChange(INITIAL_DATA_STATE, { documents, savedVehicles });
  for (const collection of COLLECTION_NAMES.filter((name) => name !== 'trips')) {
    const records = await database.loadRecords(collection, (page) =>
      vehicleIds.has(page.vehicleId),
    );
    state = applyChange(state, { savedRecords: { [collection]: records } });
  }
  return addRequiredTrips(database, syncStorageStatus(database, state));
}

/** Opens the stored data and reports the outcome in `status`. Calling it again rereads everything. */
export function loadData({ database, databaseMutex, dataStore }: AppRuntime): Promise<void> {
  return databaseMutex.runExclusive(async () => {
    try {
      dataStore.setState({ ...(await readLaunchState(database)), status: 'ready' });
    } catch (error) {
      dataStore.setState({ status: error instanceof NewerFormatError ? 'newerFormat' : 'failed' });
    }
  });
}

function loadTrips(
  { database, databaseMutex, dataStore }: AppRuntime,
  isSelected: (vehicleId: string, year: number) => boolean,
): Promise<void> {
  return databaseMutex.runExclusive(async () => {
    dataStore.setState(await addTrips(database, dataStore.getState(), isSelected));
  });
}

/** Never rejects: a value that cannot be read is listed in `unreadableNames`. */
export async function loadTripYears(runtime: AppRuntime, vehicleId: string, years: number[]) {
  const state = runtime.dataStore.getState();
  if (years.every((year) => isTripYearLoaded(state, vehicleId, year))) return;
  await loadTrips(runtime, (id, year) => id === vehicleId && years.includes(year));
}

/** Loads every year of every vehicle and returns the complete state. */
export async function loadAllTrips(runtime: AppRuntime): Promise<DataState> {
  const { vehicles } = runtime.dataStore.getState();
  await loadTrips(runtime, (vehicleId) => vehicles.some(({ id }) => id === vehicleId));
  return runtime.dataStore.getState();
}
