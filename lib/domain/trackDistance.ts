import getPreciseDistance from 'geolib/es/getPreciseDistance';

export interface LocationFix {
  timestampMs: number;
  latitude: number;
  longitude: number;
  /** Null or zero when unknown; negative when the fix is invalid. */
  accuracyMeters: number | null;
  /** Null or negative when unknown. */
  speedMetersPerSecond: number | null;
}

const MAX_ACCURACY_METERS = 50;
const DEFAULT_ACCURACY_METERS = 5;
const MAX_SPEED_METERS_PER_SECOND = 70;
const STATIONARY_SPEED_METERS_PER_SECOND = 1;
const MIN_STEP_METERS = 10;
/** A step counts beyond this multiple of the accuracy. The less sure the motion, the higher. */
const ACCURACY_FACTORS = { moving: 2.5, unknown: 3, stationary: 5 };
const MIN_RUN_FIX_COUNT = 10;
const MIN_GAP_MS = 30_000;
const MIN_GAP_METERS = 100;

/** Consecutive fixes with no jump between them that a car could not have driven. */
interface Run {
  fixCount: number;
  lastFix: LocationFix;
  /** The end of the last counted step. Drift around it adds no distance. */
  anchorFix: LocationFix;
  distanceMeters: number;
  /** The part of `distanceMeters` that crosses losses of signal in a straight line. */
  bridgedMeters: number;
}

/** A constant-size summary of all fixes so far, so that a live update takes constant time. */
export interface Track {
  acceptedRun: Run | null;
  /** The fixes since a jump. They are dropped unless they prove to be the real position. */
  candidateRun: Run | null;
}

export const EMPTY_TRACK: Track = { acceptedRun: null, candidateRun: null };

function measureMeters(start: LocationFix, end: LocationFix): number {
  return getPreciseDistance(start, end, 0.01);
}

function isUsable({ accuracyMeters }: LocationFix): boolean {
  return accuracyMeters === null || (accuracyMeters >= 0 && accuracyMeters <= MAX_ACCURACY_METERS);
}

function classifyMotion({ speedMetersPerSecond: speed }: LocationFix) {
  if (speed === null || speed < 0) return 'unknown';
  return speed < STATIONARY_SPEED_METERS_PER_SECOND ? 'stationary' : 'moving';
}

function getMinimumStepMeters(fix: LocationFix): number {
  const accuracyMeters = fix.accuracyMeters || DEFAULT_ACCURACY_METERS;
  return Math.max(MIN_STEP_METERS, ACCURACY_FACTORS[classifyMotion(fix)] * accuracyMeters);
}

/** Returns the distance from the end of `run` to `fix`, or Infinity when it is a jump. */
function measureReachableMeters(run: Run, fix: LocationFix): number {
  const meters = measureMeters(run.lastFix, fix);
  const elapsedSeconds = (fix.timestampMs - run.lastFix.timestampMs) / 1000;
  return meters <= MAX_SPEED_METERS_PER_SECOND * elapsedSeconds ? meters : Infinity;
}

function createRun(fix: LocationFix): Run {
  return { fixCount: 1, lastFix: fix, anchorFix: fix, distanceMeters: 0, bridgedMeters: 0 };
}

function extendRun(run: Run, fix: LocationFix, metersFromLastFix: number): Run {
  const stepMeters =
    run.anchorFix === run.lastFix ? metersFromLastFix : measureMeters(run.anchorFix, fix);
  const isCounted = stepMeters > getMinimumStepMeters(fix);
  const isGap =
    fix.timestampMs - run.lastFix.timestampMs >= MIN_GAP_MS && stepMeters >= MIN_GAP_METERS;
  return {
    fixCount: run.fixCount + 1,
    lastFix: fix,
    anchorFix: isCounted ? fix : run.anchorFix,
    distanceMeters: run.distanceMeters + (isCounted ? stepMeters : 0),
    bridgedMeters: run.bridgedMeters + (isCounted && isGap ? stepMeters : 0),
  };
}

/** Accepts the candidate once it is long enough. The jump that led to it is never counted. */
function resolveCandidate(acceptedRun: Run, candidateRun: Run): Track {
  if (acceptedRun.fixCount < MIN_RUN_FIX_COUNT && candidateRun.fixCount > acceptedRun.fixCount) {
    // A short first run is a stale position from before the drive.
    return { acceptedRun: candidateRun, candidateRun: null };
  }
  if (candidateRun.fixCount < MIN_RUN_FIX_COUNT) return { acceptedRun, candidateRun };
  return {
    acceptedRun: {
      ...candidateRun,
      distanceMeters: acceptedRun.distanceMeters + candidateRun.distanceMeters,
      bridgedMeters: acceptedRun.bridgedMeters + candidateRun.bridgedMeters,
    },
    candidateRun: null,
  };
}

function addFix(track: Track, fix: LocationFix): Track {
  const { acceptedRun, candidateRun } = track;
  if (!isUsable(fix) || fix.timestampMs <= (getLastFixTimestampMs(track) ?? -Infinity))
    return track;
  if (!acceptedRun) return { acceptedRun: createRun(fix), candidateRun: null };

  const acceptedMeters = measureReachableMeters(acceptedRun, fix);
  const candidateMeters = candidateRun ? measureReachableMeters(candidateRun, fix) : Infinity;
  if (candidateRun && candidateMeters < acceptedMeters) {
    return resolveCandidate(acceptedRun, extendRun(candidateRun, fix, candidateMeters));
  }
  if (acceptedMeters === Infinity) return { acceptedRun, candidateRun: createRun(fix) };
  return { acceptedRun: extendRun(acceptedRun, fix, acceptedMeters), candidateRun: null };
}

/** Adds a batch in time order. A fix that is not newer than the track's last one is dropped. */
export function addFixes(track: Track, fixes: readonly LocationFix[]): Track {
  return [...fixes]
    .sort((first, second) => first.timestampMs - second.timestampMs)
    .reduce(addFix, track);
}

/** Returns the time of the last usable fix, or null before the first. */
export function getLastFixTimestampMs({ acceptedRun, candidateRun }: Track): number | null {
  return (candidateRun ?? acceptedRun)?.lastFix.timestampMs ?? null;
}

export function getTrackTotals({ acceptedRun }: Track) {
  return {
    distanceMeters: acceptedRun?.distanceMeters ?? 0,
    bridgedMeters: acceptedRun?.bridgedMeters ?? 0,
  };
}

export function calculateTrackDistanceMeters(fixes: readonly LocationFix[]): number {
  return getTrackTotals(addFixes(EMPTY_TRACK, fixes)).distanceMeters;
}
