import round from 'lodash/round';
import { z } from 'zod';

import { MAX_ESTIMATED_RANGE } from '@constants/limits';
import type { DistanceUnit } from '@contracts/common';
import type { CalendarDate } from '@lib/domain/calendarDate';
import { getEstimatedRange } from '@lib/domain/rangeTrend';
import type { RangeReading } from '@lib/domain/records/evLogs';

import {
  createDateField,
  createDecimalField,
  createWholeNumberField,
  requireField,
} from './fieldSchemas';

function getDisplayedRange(reading: RangeReading, unit: DistanceUnit): number {
  return round(getEstimatedRange(reading, unit), 1);
}

/** An untouched range of `editedReading` keeps its stored value and unit, so it never drifts. */
export function createRangeFormSchema(
  today: CalendarDate,
  unit: DistanceUnit,
  editedReading?: RangeReading,
) {
  return z
    .object({
      date: createDateField(today),
      batteryPercent: requireField(createWholeNumberField(1, 100), 'Enter the battery level.'),
      estimatedRange: requireField(
        createDecimalField(MAX_ESTIMATED_RANGE, unit),
        'Enter the range shown.',
      ),
    })
    .transform((fields) =>
      editedReading && fields.estimatedRange === getDisplayedRange(editedReading, unit)
        ? { ...fields, estimatedRange: editedReading.estimatedRange, unit: editedReading.unit }
        : { ...fields, unit },
    );
}

export type RangeFormValues = z.input<ReturnType<typeof createRangeFormSchema>>;

export function createEmptyRangeValues(date: CalendarDate): RangeFormValues {
  return { date, batteryPercent: '', estimatedRange: '' };
}

export function toRangeFormValues(reading: RangeReading, unit: DistanceUnit): RangeFormValues {
  return {
    date: reading.date,
    batteryPercent: String(reading.batteryPercent),
    estimatedRange: String(getDisplayedRange(reading, unit)),
  };
}
