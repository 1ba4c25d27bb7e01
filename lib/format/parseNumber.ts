// Some keypads offer only a comma, so both `.` and `,` can be the decimal or the group separator.

const MAX_TEXT_LENGTH = 32;

/** Each pattern captures the integer part and the fraction. `\s` includes no-break spaces. */
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_BY_COMMA = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const GROUPED_BY_POINT = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const GROUPED_BY_SPACE = /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/;

/** One separator before exactly three digits: a thousands group or three decimals. */
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

interface Digits {
  integer: string;
  fraction: string;
}

function splitDigits(text: string): Digits | null {
  if (text.length > MAX_TEXT_LENGTH || !/\d/.test(text)) return null;
  const match =
    GROUPED_BY_COMMA.exec(text) ??
    GROUPED_BY_POINT.exec(text) ??
    GROUPED_BY_SPACE.exec(text) ??
    UNGROUPED.exec(text);
  if (!match) return null;
  const [, integer = '', fraction = ''] = match;
  return { integer: integer.replace(/\D/g, ''), fraction };
}

/** Parses a dollar amount. `1,234` has a thousands group; `12.345` is ambiguous and gives null. */
export function parseAmountCents(text: string): number | null {
  const trimmedText = text.trim();
  const isNegative = /^\$?\s?[-−]/.test(trimmedText);
  const numberText = trimmedText.replace(/^(?:[-−]\s?\$?|\$\s?[-−]?)\s?|\s?\$$/g, '');
  if (SINGLE_GROUP.test(numberText) && numberText.includes('.')) return null;

  const digits = splitDigits(numberText);
  if (!digits || digits.fraction.length > 2) return null;
  const cents = Number(digits.integer + digits.fraction.padEnd(2, '0'));
  if (!Number.isSafeInteger(cents)) return null;
  return isNegative && cents !== 0 ? -cents : cents;
}

/** Parses a non-negative whole number. `45,210`, `45.210` and `45 210` are the same. */
export function parseWholeNumber(text: string): number | null {
  const digits = splitDigits(text.trim());
  // One zero is the tenths digit of an odometer. Two, as in `45,00`, are a mistyped group.
  if (!digits || !['', '0'].includes(digits.fraction)) return null;
  return Number(digits.integer);
}

/**
 * Parses a non-negative quantity. `42.125` and `42,125` are decimals in a field whose `maximum` has
 * no thousands. In a larger field a comma groups thousands, and a point is a decimal point unless
 * it could group thousands within `maximum`, which is ambiguous and gives null.
 */
export function parseDecimal(text: string, maximum: number): number | null {
  const trimmedText = text.trim();
  const digits = splitDigits(trimmedText);
  if (!digits) return null;
  const value = Number(`0${digits.integer}.${digits.fraction}`);

  if (!SINGLE_GROUP.test(trimmedText)) return value;
  if (maximum < 1000) return Number(trimmedText.replace(',', '.'));
  if (trimmedText.includes(',')) return value;
  return value > maximum ? Number(trimmedText) : null;
}
