import type { OpenTrip } from '@lib/domain/openTrip';
import { addFixes, EMPTY_TRACK, getTrackTotals } from '@lib/domain/trackDistance';
import { readOpenTrip, readRoute } from '@lib/storage/openTripStorage';
import { getVehicleValueName } from '@lib/storage/valueNames';

import { type DataState, findVehicle, getRecords, listTripYears } from './dataState';
import { loadTripYears } from './loadData';
import type { AppRuntime } from './runtime';
import { clearOpenTrip, finishRecording } from './trackingActions';

/** After a longer silence the phone may be on another journey, which must not be bridged. */
const MAX_RESUME_DELAY_MS = 15 * 60_000;

/** A vehicle whose stored value is unreadable may yet open, so its drive must be kept. */
export function isVehicleDeleted(state: DataState, vehicleId: string): boolean {
  const isUnreadable = state.unreadableNames.includes(getVehicleValueName(vehicleId));
  return !findVehicle(state, vehicleId) && !isUnreadable;
}

/** True when the app was killed between saving the trip and deleting its route. */
async function isAlreadySaved(runtime: AppRuntime, openTrip: OpenTrip) {
  const { tripId, vehicleId, measurement } = openTrip;
  if (!measurement) return false;
  // The review can move the trip to any date.
  await loadTripYears(runtime, vehicleId, listTripYears(runtime.dataStore.getState(), vehicleId));
  return getRecords(runtime.dataStore.getState(), vehicleId).trips.some(({ id }) => id === tripId);
}

/** Returns false when the system refuses, as it does once the permission is withdrawn. */
function restartTracker({ services }: AppRuntime): Promise<boolean> {
  return services.locationTracker.start().then(
    () => true,
    () => false,
  );
}

async function recoverRecording(runtime: AppRuntime, openTrip: OpenTrip): Promise<void> {
  const fixes = await readRoute(runtime.services.keyValueStore);
  const track = addFixes(EMPTY_TRACK, fixes);
  const endedAtMs = fixes.reduce((ms, fix) => Math.max(ms, fix.timestampMs), openTrip.startedAtMs);
  runtime.trackingStore.setState({ openTrip, track });

  // Without its vehicle a recording has no screen, so the user could not stop it.
  const vehicle = findVehicle(runtime.dataStore.getState(), openTrip.vehicleId);
  if (vehicle && Date.now() - endedAtMs <= MAX_RESUME_DELAY_MS && (await restartTracker(runtime)))
    return;
  await runtime.services.locationTracker.stop();
  await finishRecording(runtime, { ...getTrackTotals(track), endedAtMs, wasInterrupted: true });
}

async function restoreStoredTrip(runtime: AppRuntime): Promise<void> {
  const openTrip = await readOpenTrip(runtime.services.keyValueStore);
  const isObsolete =
    !openTrip ||
    isVehicleDeleted(runtime.dataStore.getState(), openTrip.vehicleId) ||
    (await isAlreadySaved(runtime, openTrip));

  if (isObsolete) await clearOpenTrip(runtime);
  else if (openTrip.measurement) runtime.trackingStore.setState({ openTrip });
  else await recoverRecording(runtime, openTrip);
}

/** Resumes, or offers for review, the trip that was open when the app last ran. */
export function recoverOpenTrip(runtime: AppRuntime): Promise<void> {
  const { trackingStore } = runtime;
  return trackingStore.mutex
    .runExclusive(() => restoreStoredTrip(runtime))
    .finally(() => trackingStore.setState({ isRecovered: true }));
}
