import { getToday } from '@lib/domain/calendarDate';
import type { ScheduleItem, ServiceRecord } from '@lib/domain/records/maintenance';
import type { Interval } from '@lib/domain/scheduleItems';

import { commitChange } from './commitChange';
import { getRecords } from './dataState';
import { createBaseRecord, saveRecord } from './recordActions';
import type { AppRuntime } from './runtime';

export function addCustomItem(
  runtime: AppRuntime,
  vehicleId: string,
  fields: Interval & { title: string },
): Promise<void> {
  const baseRecord = createBaseRecord(runtime, vehicleId, getToday());
  const item = { ...baseRecord, ...fields, code: baseRecord.id, isEnabled: true };
  return saveRecord(runtime, 'scheduleItems', item);
}

/** Removes the item with its completions. Service records that mention it are kept. */
export function removeCustomItem(runtime: AppRuntime, item: ScheduleItem): Promise<void> {
  return commitChange(runtime, (state) => {
    const { completions } = getRecords(state, item.vehicleId);
    return {
      removedRecords: {
        scheduleItems: [item],
        completions: completions.filter(({ code }) => code === item.code),
      },
    };
  });
}

/** Marks `item` as done by an existing service record, at that record's date and odometer. */
export function linkServiceRecord(runtime: AppRuntime, item: ScheduleItem, record: ServiceRecord) {
  const scheduleCodes = [...record.scheduleCodes, item.code];
  return saveRecord(runtime, 'serviceRecords', { ...record, scheduleCodes });
}
