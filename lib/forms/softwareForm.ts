import { z } from 'zod';

import { MAX_SOFTWARE_NOTES_LENGTH } from '@constants/limits';
import type { CalendarDate } from '@lib/domain/calendarDate';
import type { SoftwareUpdate } from '@lib/domain/records/evLogs';

import { allowBlank, createDateField, createTextField, requireField } from './fieldSchemas';

export function createSoftwareFormSchema(today: CalendarDate) {
  return z.object({
    date: createDateField(today),
    version: requireField(createTextField(), 'Enter the version.'),
    notes: allowBlank(createTextField(MAX_SOFTWARE_NOTES_LENGTH)),
  });
}

export type SoftwareFormValues = z.input<ReturnType<typeof createSoftwareFormSchema>>;

export function createEmptySoftwareValues(date: CalendarDate): SoftwareFormValues {
  return { date, version: '', notes: '' };
}

export function toSoftwareFormValues({ date, version, notes }: SoftwareUpdate): SoftwareFormValues {
  return { date, version, notes: notes ?? '' };
}
