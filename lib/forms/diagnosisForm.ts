import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@contracts/diagnose';

import { allowBlank, createTextField, requireField } from './fieldSchemas';

export const diagnosisNoteField = allowBlank(createTextField(MAX_NOTE_LENGTH));

/** The AI's findings stay as given; only the user's own words can be edited. */
export const diagnosisEditSchema = z.object({
  title: requireField(createTextField(), 'Enter a title.'),
  note: diagnosisNoteField,
});
