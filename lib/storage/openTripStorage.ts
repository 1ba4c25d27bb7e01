// The trip being tracked is stored apart from the records: it changes every second, it is written
// without the app being mounted, and it is never part of a backup.
import groupBy from 'lodash/groupBy';
import { z } from 'zod';

import { type OpenTrip, openTripSchema } from '@lib/domain/openTrip';
import type { LocationFix } from '@lib/domain/trackDistance';
import type { KeyValueStore } from '@lib/services/KeyValueStore';

import { parseStoredJson } from './parseStoredJson';

const OPEN_TRIP_KEY = 'tracking/open-trip';
const ROUTE_KEY_PREFIX = 'tracking/route/';
/** Each route value holds this span of time, so that an append rewrites only a few kilobytes. */
const ROUTE_CHUNK_MS = 120_000;

const fixSchema = z.object({
  timestampMs: z.number(),
  latitude: z.number(),
  longitude: z.number(),
  accuracyMeters: z.number().nullable(),
  speedMetersPerSecond: z.number().nullable(),
}) satisfies z.ZodType<LocationFix>;

function getRouteKey(fix: LocationFix): string {
  return `${ROUTE_KEY_PREFIX}${Math.floor(fix.timestampMs / ROUTE_CHUNK_MS)}`;
}

async function listRouteKeys(store: KeyValueStore): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(ROUTE_KEY_PREFIX));
}

export async function readOpenTrip(store: KeyValueStore): Promise<OpenTrip | null> {
  const [entry] = await store.multiGet([OPEN_TRIP_KEY]);
  return parseStoredJson(entry?.[1], openTripSchema);
}

export function writeOpenTrip(store: KeyValueStore, openTrip: OpenTrip): Promise<void> {
  return store.multiSet([[OPEN_TRIP_KEY, JSON.stringify(openTrip)]]);
}

export function removeOpenTrip(store: KeyValueStore): Promise<void> {
  return store.multiRemove([OPEN_TRIP_KEY]);
}

/** Stores one JSON line per fix. The caller must serialize calls, which read before they write. */
export async function appendToRoute(store: KeyValueStore, fixes: readonly LocationFix[]) {
  const fixesByKey = groupBy(fixes, getRouteKey);
  const entries = await store.multiGet(Object.keys(fixesByKey));
  await store.multiSet(
    entries.map(([key, storedLines]) => {
      const newLines = (fixesByKey[key] ?? []).map((fix) => `${JSON.stringify(fix)}\n`);
      return [key, (storedLines ?? '') + newLines.join('')];
    }),
  );
}

/** The fixes are in no particular order. */
export async function readRoute(store: KeyValueStore): Promise<LocationFix[]> {
  const routeKeys = await listRouteKeys(store);
  if (routeKeys.length === 0) return [];
  const entries = await store.multiGet(routeKeys);
  return entries
    .flatMap(([, lines]) => lines?.split('\n') ?? [])
    .flatMap((line) => parseStoredJson(line, fixSchema) ?? []);
}

export async function removeRoute(store: KeyValueStore): Promise<void> {
  const routeKeys = await listRouteKeys(store);
  if (routeKeys.length > 0) await store.multiRemove(routeKeys);
}
