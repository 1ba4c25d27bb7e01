import computeDestinationPoint from 'geolib/es/computeDestinationPoint';

import type { LocationFix } from '@lib/domain/trackDistance';

const ORIGIN = { latitude: 0, longitude: 10 };
const BEARING_DEGREES = 90;
const EQUATOR_RADIUS_METERS = 6_378_137;

/** A fix on a straight road along the equator, where every earth model gives the same distance. */
export function createFix(
  timestampMs: number,
  positionMeters: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    timestampMs,
    ...computeDestinationPoint(ORIGIN, positionMeters, BEARING_DEGREES, EQUATOR_RADIUS_METERS),
    accuracyMeters: 4,
    speedMetersPerSecond: 20,
    ...overrides,
  };
}

interface Drive {
  startMs: number;
  startMeters?: number;
  distanceMeters: number;
}

/** One fix a second at about 20 m/s, from the start to the end of the drive inclusive. */
export function createDrive({ startMs, startMeters = 0, distanceMeters }: Drive): LocationFix[] {
  const stepCount = Math.ceil(distanceMeters / 20);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    createFix(startMs + index * 1000, startMeters + (distanceMeters * index) / stepCount),
  );
}
