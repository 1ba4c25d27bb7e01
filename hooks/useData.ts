import { useStore } from 'zustand';

import { useRuntime } from '@context/RuntimeContext';
import type { CollectionName, RecordOf, RecordSet } from '@lib/domain/records/collections';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { type DataState, findActiveVehicle, findVehicle, getRecords } from '@stores/dataState';

/** `selector` must return a primitive or a part of the state, not a new object. */
export function useData<Value>(selector: (state: DataState) => Value): Value {
  return useStore(useRuntime().dataStore, selector);
}

export function useActiveVehicle(): Vehicle | undefined {
  return useData(findActiveVehicle);
}

export function useVehicleById(vehicleId: string | undefined): Vehicle | undefined {
  return useData((state) => (vehicleId ? findVehicle(state, vehicleId) : undefined));
}

/** Newest first. */
export function useRecords<Name extends CollectionName>(
  vehicleId: string,
  collection: Name,
): RecordSet[Name] {
  return useData((state) => getRecords(state, vehicleId)[collection]);
}

/** Searches every vehicle, so that a link to a record works whichever vehicle is active. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  recordId: string | undefined,
): RecordOf<Name> | undefined {
  return useData((state) => {
    for (const records of Object.values(state.recordsByVehicleId)) {
      const record = records[collection].find(({ id }) => id === recordId);
      if (record) return record;
    }
    return undefined;
  });
}
