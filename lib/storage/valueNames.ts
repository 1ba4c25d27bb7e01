// The names under which values are stored:
//   documents/<document>/<index>
//   vehicles/<vehicleId>
//   records/<vehicleId>/<collection>/<YYYY-MM>/<index>
//   records/<vehicleId>/trips/<YYYY-MM>/no-odometer/<index>
import { getMonthKey, getYear } from '@lib/domain/calendarDate';
import { COLLECTION_NAMES, type CollectionName } from '@lib/domain/records/collections';
import type { DocumentName } from '@lib/domain/records/documents';
import type { BaseRecord } from '@lib/domain/records/fields';

export interface PageAddress {
  name: string;
  vehicleId: string;
  collection: CollectionName;
  monthKey: string;
  year: number;
  mayHoldOdometer: boolean;
}

/** Trips without an odometer are kept apart, so that the search for one can skip them unread. */
const NO_ODOMETER_SEGMENT = 'no-odometer';

export function getDocumentValueName(document: DocumentName, index: number): string {
  return `documents/${document}/${index}`;
}

/** Returns the indexes of `document` among `names`, in ascending order. */
export function listDocumentIndexes(names: readonly string[], document: DocumentName): number[] {
  const prefix = `documents/${document}/`;
  return names
    .filter((name) => name.startsWith(prefix))
    .map((name) => Number(name.slice(prefix.length)))
    .sort((first, second) => first - second);
}

export function getVehicleValueName(vehicleId: string): string {
  return `vehicles/${vehicleId}`;
}

/** A partition is the pages of one vehicle, collection and month. */
export function getPartitionName(collection: CollectionName, record: BaseRecord): string {
  const name = `records/${record.vehicleId}/${collection}/${getMonthKey(record.date)}`;
  const lacksOdometer = 'endOdometer' in record && record.endOdometer === null;
  return lacksOdometer ? `${name}/${NO_ODOMETER_SEGMENT}` : name;
}

export function isVehicleValueName(name: string): boolean {
  return name.startsWith('vehicles/');
}

/** Returns the id of the vehicle that the value belongs to, or null for a document. */
export function getOwnerVehicleId(name: string): string | null {
  const [kind, vehicleId = null] = name.split('/');
  return kind === 'documents' ? null : vehicleId;
}

export function parsePageName(name: string): PageAddress | null {
  const [kind, vehicleId, collectionText, monthKey, segment] = name.split('/');
  const collection = COLLECTION_NAMES.find((candidate) => candidate === collectionText);
  if (kind !== 'records' || !vehicleId || !collection || !monthKey) return null;
  return {
    name,
    vehicleId,
    collection,
    monthKey,
    year: getYear(monthKey),
    mayHoldOdometer: segment !== NO_ODOMETER_SEGMENT,
  };
}
