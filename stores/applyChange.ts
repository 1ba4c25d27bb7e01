import groupBy from 'lodash/groupBy';
import omitBy from 'lodash/omitBy';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { COLLECTION_NAMES, EMPTY_RECORD_SET } from '@lib/domain/records/collections';
import { type BaseRecord, compareNewestFirst } from '@lib/domain/records/fields';
import { type Change, isVehicleRemoved } from '@lib/storage/Change';

import type { DataState } from './dataState';

/** Sorts only as far as the oldest added record reaches, which for a new record is the head. */
function mergeNewestFirst(sorted: readonly BaseRecord[], added: readonly BaseRecord[]) {
  const sortedAdded = [...added].sort(compareNewestFirst);
  const oldestAdded = sortedAdded.at(-1);
  if (!oldestAdded) return sorted;
  const tailIndex = sorted.findIndex((record) => compareNewestFirst(oldestAdded, record) < 0);
  const headLength = tailIndex < 0 ? sorted.length : tailIndex;
  if (headLength === 0) return sortedAdded.concat(sorted);
  const head = sorted.slice(0, headLength).concat(sortedAdded).sort(compareNewestFirst);
  return head.concat(sorted.slice(headLength));
}

function applyRecordChanges(state: DataState, change: Change): DataState['recordsByVehicleId'] {
  const recordsByVehicleId = omitBy(state.recordsByVehicleId, (_records, vehicleId) =>
    isVehicleRemoved(change, vehicleId),
  );
  for (const collection of COLLECTION_NAMES) {
    const saved: readonly BaseRecord[] = change.savedRecords?.[collection] ?? [];
    const removed: readonly BaseRecord[] = change.removedRecords?.[collection] ?? [];
    const savedByVehicleId = groupBy(saved, (record) => record.vehicleId);
    const changed = [...saved, ...removed];
    const changedIds = new Set(changed.map(({ id }) => id));

    for (const vehicleId of new Set(changed.map((record) => record.vehicleId))) {
      const records = recordsByVehicleId[vehicleId] ?? EMPTY_RECORD_SET;
      const current: readonly BaseRecord[] = records[collection];
      const unchanged = current.filter(({ id }) => !changedIds.has(id));
      const merged = mergeNewestFirst(unchanged, savedByVehicleId[vehicleId] ?? []);
      recordsByVehicleId[vehicleId] = { ...records, [collection]: merged };
    }
  }
  return recordsByVehicleId;
}

function applyVehicleChanges(state: DataState, change: Change): DataState['vehicles'] {
  const remaining = state.vehicles.filter(({ id }) => !isVehicleRemoved(change, id));
  if (!change.savedVehicles && remaining.length === state.vehicles.length) return state.vehicles;
  return sortBy(unionBy(change.savedVehicles, remaining, 'id'), ['createdAt', 'id']);
}

/** Returns the state after `change`. Untouched arrays keep their identity, so views stay cached. */
export function applyChange(state: DataState, change: Change): DataState {
  return {
    ...state,
    ...change.documents,
    vehicles: applyVehicleChanges(state, change),
    recordsByVehicleId: applyRecordChanges(state, change),
  };
}
