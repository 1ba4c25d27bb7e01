import type { DistanceUnit } from '@contracts/common';
import { type CalendarDate, getMonthKey } from '@lib/domain/calendarDate';
import { calculateChangePercent, getEstimatedRange, type RangeTrend } from '@lib/domain/rangeTrend';
import type { ChargingSession, RangeReading } from '@lib/domain/records/evLogs';

import { formatMonth, formatMonthAndDay } from './formatDate';
import { formatCents, formatDistance, formatNumber } from './formatNumber';

/** "37.2 kWh". */
export function formatEnergy(kwh: number): string {
  return `${formatNumber(kwh, 'compact')} kWh`;
}

/** "24¢", "13.5¢" or "$1.05". */
export function formatEnergyPrice(centsPerKwh: number): string {
  return centsPerKwh < 100 ? `${formatNumber(centsPerKwh, 'compact')}¢` : formatCents(centsPerKwh);
}

export function formatChargingCost(costCents: number | null): string | undefined {
  if (costCents === null) return undefined;
  return costCents === 0 ? 'Free' : formatCents(costCents);
}

/** "34% to 80%", "From 34%" or "To 80%". */
export function formatChargeSpan({ startPercent, endPercent }: ChargingSession): string | null {
  if (startPercent === null) return endPercent === null ? null : `To ${endPercent}%`;
  return endPercent === null ? `From ${startPercent}%` : `${startPercent}% to ${endPercent}%`;
}

/** "231 mi at 80%". */
export function formatRangeReading(reading: RangeReading, unit: DistanceUnit): string {
  return `${formatDistance(getEstimatedRange(reading, unit), unit)} at ${reading.batteryPercent}%`;
}

/** "3.6% less than in January". Returns null when the readings share one date. */
export function formatRangeChange(trend: RangeTrend, today: CalendarDate): string | null {
  const changePercent = calculateChangePercent(trend);
  if (changePercent === null) return null;

  const startMonthKey = getMonthKey(trend.start.date);
  const start =
    startMonthKey === getMonthKey(trend.end.date)
      ? `on ${formatMonthAndDay(trend.start.date)}`
      : `in ${formatMonth(startMonthKey, today)}`;
  const size = formatNumber(Math.abs(changePercent), 'compact');
  if (size === '0') return `Same as ${start}`;
  return `${size}% ${changePercent < 0 ? 'less' : 'more'} than ${start}`;
}
