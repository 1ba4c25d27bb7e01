import noop from 'lodash/noop';

import { getToday } from '@lib/domain/calendarDate';
import { convertMeters, type Measurement, MIN_TRACKED_MILES } from '@lib/domain/openTrip';
import { hasPro } from '@lib/domain/plan';
import type { Trip } from '@lib/domain/records/trip';
import {
  addFixes,
  calculateTrackDistanceMeters,
  EMPTY_TRACK,
  getTrackTotals,
  type LocationFix,
} from '@lib/domain/trackDistance';
import type { TripFields } from '@lib/domain/trip';
import { UserFacingError } from '@lib/errors';
import type { LocationProblem } from '@lib/services/LocationTracker';
import {
  readRoute,
  removeOpenTrip,
  removeRoute,
  writeOpenTrip,
} from '@lib/storage/openTripStorage';

import { commitChange } from './commitChange';
import type { AppRuntime } from './runtime';
import { createTrip } from './tripActions';

export type StopResult = 'awaitingReview' | 'tooShort';

/** The caller holds the tracking mutex. */
export async function clearOpenTrip({ services, trackingStore }: AppRuntime): Promise<void> {
  trackingStore.setState({ openTrip: null, track: EMPTY_TRACK });
  try {
    // First, so that a batch still on its way finds no trip to append to.
    await removeOpenTrip(services.keyValueStore);
  } finally {
    await services.locationTracker.stop();
  }
  await removeRoute(services.keyValueStore);
}

/** The caller holds the tracking mutex and has stopped the tracker. */
export async function finishRecording(
  runtime: AppRuntime,
  measurement: Measurement,
): Promise<StopResult> {
  const { openTrip } = runtime.trackingStore.getState();
  if (!openTrip || convertMeters(measurement.distanceMeters, 'mi') < MIN_TRACKED_MILES) {
    await clearOpenTrip(runtime);
    return 'tooShort';
  }
  const measuredTrip = { ...openTrip, measurement };
  // Without this write, a later launch measures the stored route again, so the review can go on.
  await writeOpenTrip(runtime.services.keyValueStore, measuredTrip).catch(noop);
  runtime.trackingStore.setState({ openTrip: measuredTrip });
  return 'awaitingReview';
}

/** Does nothing while a trip is open. */
export function startTracking(
  runtime: AppRuntime,
  vehicleId: string,
): Promise<'started' | LocationProblem> {
  const { services, dataStore, trackingStore } = runtime;
  return trackingStore.mutex.runExclusive(async () => {
    if (trackingStore.getState().openTrip) return 'started';
    if (!hasPro(dataStore.getState().subscription, Date.now())) {
      throw new UserFacingError('Auto-track is part of Pro.');
    }
    const access = await services.locationTracker.requestAccess();
    if (access !== 'granted') return access;

    const openTrip = {
      tripId: services.createId(),
      vehicleId,
      date: getToday(),
      startedAtMs: Date.now(),
      measurement: null,
    };
    try {
      await removeRoute(services.keyValueStore);
      await writeOpenTrip(services.keyValueStore, openTrip);
      await services.locationTracker.start();
    } catch (error) {
      await clearOpenTrip(runtime);
      throw error;
    }
    trackingStore.setState({ openTrip, track: EMPTY_TRACK });
    return 'started';
  });
}

export function addLiveFixes({ trackingStore }: AppRuntime, fixes: readonly LocationFix[]): void {
  const { openTrip, track } = trackingStore.getState();
  if (openTrip && !openTrip.measurement) trackingStore.setState({ track: addFixes(track, fixes) });
}

export function stopTracking(runtime: AppRuntime): Promise<StopResult> {
  const { services, trackingStore } = runtime;
  return trackingStore.mutex.runExclusive(async () => {
    if (trackingStore.getState().openTrip?.measurement) return 'awaitingReview';
    await services.locationTracker.stop();

    // The stored route also has the batches that came out of order; the live track also has
    // those that storage failed on. Missing fixes only shorten a track.
    const live = getTrackTotals(trackingStore.getState().track);
    const storedFixes = await readRoute(services.keyValueStore).catch(() => []);
    return finishRecording(runtime, {
      distanceMeters: Math.max(live.distanceMeters, calculateTrackDistanceMeters(storedFixes)),
      bridgedMeters: live.bridgedMeters,
      endedAtMs: Date.now(),
      wasInterrupted: false,
    });
  });
}

export function discardOpenTrip(runtime: AppRuntime): Promise<void> {
  return runtime.trackingStore.mutex.runExclusive(() => clearOpenTrip(runtime));
}

/**
 * Also activates the trip's vehicle, so that its list shows the trip. Works after Pro has lapsed,
 * because the drive was tracked while it was paid for.
 */
export function saveTrackedTrip(runtime: AppRuntime, fields: TripFields): Promise<void> {
  return runtime.trackingStore.mutex.runExclusive(async () => {
    const { openTrip } = runtime.trackingStore.getState();
    if (!openTrip) throw new UserFacingError('This drive has already been saved or discarded.');
    const { tripId, vehicleId } = openTrip;
    const trip: Trip = { ...createTrip(runtime, vehicleId, fields), id: tripId, source: 'gps' };
    await commitChange(
      runtime,
      ({ settings }) => ({
        savedRecords: { trips: [trip] },
        documents: { settings: { ...settings, activeVehicleId: vehicleId } },
      }),
      { allowsReadOnly: true },
    );
    // The trip is saved whatever happens here; the next launch deletes what is left.
    await clearOpenTrip(runtime).catch(noop);
  });
}
