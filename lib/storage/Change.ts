import type { RecordSet } from '@lib/domain/records/collections';
import type { Documents } from '@lib/domain/records/documents';
import type { Vehicle } from '@lib/domain/records/vehicle';

/** Edits that apply together or not at all. Removals apply before saves. */
export interface Change {
  /** Removes every vehicle and record, unreadable ones included. */
  removesAllVehicles?: boolean;
  /** Removes this vehicle with all of its records. */
  removedVehicleId?: string;
  removedRecords?: Partial<RecordSet>;
  savedVehicles?: readonly Vehicle[];
  /** Each record is added, or replaces the one with its id. */
  savedRecords?: Partial<RecordSet>;
  documents?: Partial<Documents>;
}

export function isVehicleRemoved(change: Change, vehicleId: string): boolean {
  return change.removesAllVehicles === true || change.removedVehicleId === vehicleId;
}
