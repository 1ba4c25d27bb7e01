import type { StandardCode } from '@constants/scheduleTemplates';

import type { CalendarDate } from './calendarDate';
import type { RecordSet } from './records/collections';
import { type BaseRecord, compareNewestFirst } from './records/fields';

const SOFTWARE_CHECK_CODE: StandardCode = 'softwareCheck';

export type CompletionRecords = Pick<
  RecordSet,
  'completions' | 'serviceRecords' | 'softwareUpdates'
>;

/** An occasion on which a schedule item was done, from any record that can show it. */
export interface CompletionEvent {
  source: keyof CompletionRecords;
  recordId: string;
  date: CalendarDate;
}

/** Returns each time that the item with `code` was done, newest first. */
export function listCompletionEvents(records: CompletionRecords, code: string): CompletionEvent[] {
  const tagRecords = (source: CompletionEvent['source'], matches: readonly BaseRecord[]) =>
    matches.map((record) => ({ source, record }));

  const completions = records.completions.filter((completion) => completion.code === code);
  const services = records.serviceRecords.filter((record) => record.scheduleCodes.includes(code));
  const updates = code === SOFTWARE_CHECK_CODE ? records.softwareUpdates : [];
  return [
    ...tagRecords('completions', completions),
    ...tagRecords('serviceRecords', services),
    ...tagRecords('softwareUpdates', updates),
  ]
    .sort((first, second) => compareNewestFirst(first.record, second.record))
    .map(({ source, record }) => ({ source, recordId: record.id, date: record.date }));
}
