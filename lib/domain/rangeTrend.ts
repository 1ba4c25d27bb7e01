import { millisecondsInDay } from 'date-fns/constants';
import sumBy from 'lodash/sumBy';

import type { DistanceUnit } from '@contracts/common';

import type { CalendarDate } from './calendarDate';
import { convertDistance } from './distance';
import type { RangeReading } from './records/evLogs';

export interface RangePoint {
  date: CalendarDate;
  /** Days since 1970-01-01. */
  epochDay: number;
  /** The range at 100% charge. */
  fullRange: number;
}

interface WeightedPoint extends RangePoint {
  weight: number;
}

export interface RangeTrend {
  /** One point for each reading, oldest first. */
  points: RangePoint[];
  /** The trend line on the first and on the last date. With one date, they are equal. */
  start: RangePoint;
  end: RangePoint;
}

type RangeEstimate = Pick<RangeReading, 'batteryPercent' | 'estimatedRange' | 'unit'>;

export function getEstimatedRange(reading: RangeEstimate, unit: DistanceUnit): number {
  return convertDistance({ value: reading.estimatedRange, unit: reading.unit }, unit);
}

export function calculateFullRange(reading: RangeEstimate, unit: DistanceUnit): number {
  return (getEstimatedRange(reading, unit) * 100) / reading.batteryPercent;
}

/** Weighted least squares. Returns the line as a function of `epochDay`. */
function fitLine(points: readonly WeightedPoint[]): (epochDay: number) => number {
  const totalWeight = sumBy(points, 'weight');
  const calculateMean = (getValue: (point: WeightedPoint) => number) =>
    sumBy(points, (point) => point.weight * getValue(point)) / totalWeight;

  const meanDay = calculateMean((point) => point.epochDay);
  const meanRange = calculateMean((point) => point.fullRange);
  const variance = calculateMean((point) => (point.epochDay - meanDay) ** 2);
  const covariance = calculateMean(
    (point) => (point.epochDay - meanDay) * (point.fullRange - meanRange),
  );
  const slope = variance === 0 ? 0 : covariance / variance;
  return (epochDay) => meanRange + slope * (epochDay - meanDay);
}

/** Readings are weighted by percent, because an estimate at low charge is noisy. */
export function calculateRangeTrend(
  readings: readonly RangeReading[],
  unit: DistanceUnit,
): RangeTrend | null {
  const points = readings
    .map((reading) => ({
      date: reading.date,
      // A date without a time parses as UTC, so the quotient is a whole number in every time zone.
      epochDay: Date.parse(reading.date) / millisecondsInDay,
      fullRange: calculateFullRange(reading, unit),
      weight: reading.batteryPercent,
    }))
    .sort((first, second) => first.epochDay - second.epochDay);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const predictRange = fitLine(points);
  const projectOntoLine = ({ date, epochDay }: RangePoint): RangePoint => ({
    date,
    epochDay,
    fullRange: Math.max(0, predictRange(epochDay)),
  });
  return { points, start: projectOntoLine(firstPoint), end: projectOntoLine(lastPoint) };
}

/** Returns the change along the trend line, or null when there is no line to compare along. */
export function calculateChangePercent({ start, end }: RangeTrend): number | null {
  if (start.epochDay === end.epochDay || start.fullRange === 0) return null;
  return (end.fullRange / start.fullRange - 1) * 100;
}
