// Form fields hold text as typed. These schemas turn it into values, or into the field's error.
import { z } from 'zod';

import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, MAX_ODOMETER, MIN_MODEL_YEAR } from '@contracts/common';
import { type CalendarDate, getYear } from '@lib/domain/calendarDate';
import { formatCents, formatNumber } from '@lib/format/formatNumber';
import { parseAmountCents, parseDecimal, parseWholeNumber } from '@lib/format/parseNumber';

type FieldSchema<Value> = z.ZodType<Value, string>;

/** Rejects a blank field with `message`. */
export function requireField<Value>(schema: FieldSchema<Value>, message: string) {
  return z.string().trim().min(1, message).pipe(schema);
}

/** Turns a blank field into null. */
export function allowBlank<Value>(schema: FieldSchema<Value>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export function createTextField(maxLength = MAX_NAME_LENGTH) {
  return z.string().max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

function createNumberField(
  parse: (text: string) => number | null,
  formatMessage: string,
  createRange: (schema: z.ZodNumber) => z.ZodNumber,
): FieldSchema<number> {
  return z
    .string()
    .transform(parse)
    .pipe(createRange(z.number(formatMessage)));
}

export function createWholeNumberField(minimum: number, maximum: number) {
  const rangeMessage = `Enter ${formatNumber(minimum)} to ${formatNumber(maximum)}.`;
  return createNumberField(parseWholeNumber, 'Enter a whole number.', (schema) =>
    schema.min(minimum, rangeMessage).max(maximum, rangeMessage),
  );
}

/** A positive quantity. `unitLabel` completes the error message. */
export function createDecimalField(maximum: number, unitLabel: string) {
  return createNumberField(
    (text) => parseDecimal(text, maximum),
    'Enter a number like 12.5 or 1250.',
    (schema) =>
      schema
        .positive('Enter more than 0.')
        .max(maximum, `The limit is ${formatNumber(maximum)} ${unitLabel}.`),
  );
}

function createAmountField(minimumCents: number, minimumMessage: string) {
  return createNumberField(parseAmountCents, 'Enter an amount like 15.65.', (schema) =>
    schema.min(minimumCents, minimumMessage).max(MAX_AMOUNT_CENTS, AMOUNT_LIMIT_MESSAGE),
  );
}

const AMOUNT_LIMIT_MESSAGE = `The limit is ${formatCents(MAX_AMOUNT_CENTS)}.`;

export const amountField = createAmountField(0, "This amount can't be negative.");
export const signedAmountField = createAmountField(-MAX_AMOUNT_CENTS, AMOUNT_LIMIT_MESSAGE);
export const odometerField = createWholeNumberField(0, MAX_ODOMETER);

/** The field holds `YYYY-MM-DD`, or an empty string while no date is chosen. */
export function createDateField(today: CalendarDate) {
  return z.iso
    .date({ error: 'Choose a date.', abort: true })
    .refine((date) => date <= today, "The date can't be in the future.")
    .refine((date) => getYear(date) >= MIN_MODEL_YEAR, `Choose ${MIN_MODEL_YEAR} or later.`);
}
