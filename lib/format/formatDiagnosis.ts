import type { DistanceUnit } from '@contracts/common';
import type { CalendarDate } from '@lib/domain/calendarDate';
import type { Diagnosis } from '@lib/domain/records/aiResults';

import { formatDate } from './formatDate';
import { formatStoredDistance } from './formatNumber';
import { joinDetails } from './joinDetails';

/** "Dec 18 · 88,640 mi". */
export function formatDiagnosisDetails(
  { date, odometerAtTime }: Diagnosis,
  unit: DistanceUnit,
  today: CalendarDate,
): string {
  return joinDetails(formatDate(date, today), formatStoredDistance(odometerAtTime, unit));
}
