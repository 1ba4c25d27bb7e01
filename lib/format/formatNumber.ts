import type { DistanceUnit } from '@contracts/common';
import { convertToWholeUnits, type Distance } from '@lib/domain/distance';

// Constructing a NumberFormat is slow on Hermes, so each one is built once.
const NUMBER_FORMATS = {
  whole: new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 }),
  tenths: new Intl.NumberFormat('en-US', { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
  hundredths: new Intl.NumberFormat('en-US', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }),
  compact: new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 }),
};

/** `compact` shows one decimal only where it is not zero. */
type Precision = keyof typeof NUMBER_FORMATS;

export function formatNumber(value: number, precision: Precision = 'whole'): string {
  return NUMBER_FORMATS[precision].format(value);
}

/** "$1,234.56" or "-$10.00". */
export function formatCents(cents: number): string {
  return `${cents < 0 ? '-' : ''}$${formatNumber(Math.abs(cents) / 100, 'hundredths')}`;
}

/** "31,480 mi". */
export function formatDistance(value: number, unit: DistanceUnit, precision?: Precision): string {
  return `${formatNumber(value, precision)} ${unit}`;
}

/** An odometer or an interval, in whole units of `unit`. */
export function formatStoredDistance(distance: Distance, unit: DistanceUnit): string {
  return formatDistance(convertToWholeUnits(distance, unit), unit);
}

/** "1 trip" or "3,600 trips". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** The initial text of an amount field. */
export function formatAmountInput(cents: number | null): string {
  return cents === null ? '' : formatNumber(cents / 100, 'hundredths');
}

/** The initial text of a whole-number field, such as an odometer. */
export function formatWholeNumberInput(value: number | null): string {
  return value === null ? '' : formatNumber(value);
}

/** The initial text of an odometer or interval field, in whole units of `unit`. */
export function formatDistanceInput(distance: Distance | null | undefined, unit: DistanceUnit) {
  return distance ? formatNumber(convertToWholeUnits(distance, unit)) : '';
}
