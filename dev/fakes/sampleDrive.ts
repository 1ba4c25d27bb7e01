import type { LocationFix } from '@lib/domain/trackDistance';

const EQUATOR_METERS_PER_DEGREE = 111_319.49;

/** A fix on a straight road along the equator, where longitude is proportional to distance. */
export function createFix(
  timestampMs: number,
  positionMeters: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    timestampMs,
    latitude: 0,
    longitude: (positionMeters / EQUATOR_METERS_PER_DEGREE) % 180,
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
