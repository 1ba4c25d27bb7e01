import type { DistanceUnit } from '@contracts/common';
import type { CalendarDate } from '@lib/domain/calendarDate';
import type { OdometerEntry, OdometerSource } from '@lib/domain/odometer';

import { formatDate } from './formatDate';
import { formatDistance } from './formatNumber';

export const ODOMETER_SOURCE_NOUNS: Record<OdometerSource, string> = {
  odometerReadings: 'reading',
  serviceRecords: 'service record',
  completions: 'completed item',
  trips: 'trip',
};

/** "Your reading of Dec 1 says 50,000 mi." */
export function describeOdometerEntry(
  entry: OdometerEntry,
  unit: DistanceUnit,
  today: CalendarDate,
): string {
  const noun = ODOMETER_SOURCE_NOUNS[entry.source];
  return `Your ${noun} of ${formatDate(entry.date, today)} says ${formatDistance(entry.value, unit)}.`;
}
