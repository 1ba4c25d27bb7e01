import sumBy from 'lodash/sumBy';

import { COLLECTION_NAMES, type RecordSet } from '@lib/domain/records/collections';
import type { PortableSettings } from '@lib/domain/records/documents';
import type { Vehicle } from '@lib/domain/records/vehicle';

export const EXPORT_FORMAT = 'milewright-export';
export const EXPORT_VERSION = 1;

export const JSON_ENTRY_NAME = 'milewright.json';
export const PHOTO_DIRECTORY = 'photos/';

/** The number of records that are serialized or validated between two progress reports. */
export const RECORD_BATCH_SIZE = 250;

export interface ExportData {
  exportedAt: string;
  /** The number of stored values that the exporting phone could not read, and so left out. */
  unreadableValueCount: number;
  settings: PortableSettings;
  vehicles: readonly Vehicle[];
  records: RecordSet;
}

export function getPhotoEntryName(photoId: string): string {
  return `${PHOTO_DIRECTORY}${photoId}.jpg`;
}

export function countRecords(records: Record<keyof RecordSet, readonly unknown[]>): number {
  return sumBy(COLLECTION_NAMES, (name) => records[name].length);
}
