import { z } from 'zod';

import { MAX_INTERVAL_MONTHS } from '@constants/limits';
import { type DistanceUnit, MAX_ODOMETER } from '@contracts/common';
import type { Interval } from '@lib/domain/scheduleItems';
import { formatDistanceInput, formatWholeNumberInput } from '@lib/format/formatNumber';

import { allowBlank, createTextField, createWholeNumberField, requireField } from './fieldSchemas';

export const scheduleItemFormSchema = z
  .object({
    title: requireField(createTextField(), 'Enter a name.'),
    distance: allowBlank(createWholeNumberField(1, MAX_ODOMETER)),
    months: allowBlank(createWholeNumberField(1, MAX_INTERVAL_MONTHS)),
  })
  .refine(({ distance, months }) => distance !== null || months !== null, {
    path: ['distance'],
    error: 'Enter a distance, a time or both.',
  });

export function formatIntervalFields(interval: Interval | undefined, unit: DistanceUnit) {
  return {
    distance: formatDistanceInput(interval?.intervalDistance, unit),
    months: formatWholeNumberInput(interval?.intervalMonths ?? null),
  };
}
