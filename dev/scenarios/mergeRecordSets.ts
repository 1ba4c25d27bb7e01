import {
  COLLECTION_NAMES,
  EMPTY_RECORD_SET,
  type RecordSet,
} from '@lib/domain/records/collections';
import type { BaseRecord } from '@lib/domain/records/fields';

export function mergeRecordSets(recordSets: readonly Partial<RecordSet>[]): RecordSet {
  const entries = COLLECTION_NAMES.map(
    (name) => [name, recordSets.flatMap<BaseRecord>((records) => records[name] ?? [])] as const,
  );
  return { ...EMPTY_RECORD_SET, ...Object.fromEntries(entries) };
}
