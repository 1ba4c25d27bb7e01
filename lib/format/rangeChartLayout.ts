import { scaleLinear } from 'd3-scale';
import uniqBy from 'lodash/uniqBy';

import { addCalendarDays, type CalendarDate, getYear } from '@lib/domain/calendarDate';
import type { RangePoint, RangeTrend } from '@lib/domain/rangeTrend';

import { formatMonthAndDay, formatShortMonthName } from './formatDate';
import { formatNumber } from './formatNumber';

export interface Position {
  x: number;
  y: number;
}

/** The left and bottom margins hold the axis labels. */
const MARGIN = { top: 8, right: 16, bottom: 26, left: 36 };
const POINT_INSET = 8;
/** Keeps a change of a mile or two from filling the chart's height. */
const MIN_PADDING_SHARE = 0.01;
const RANGE_TICK_COUNT = 3;
const DATE_TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];
const MAX_DAILY_SPAN_DAYS = 120;

function formatDateTick(date: CalendarDate, { start, end }: RangeTrend): string {
  if (end.epochDay - start.epochDay <= MAX_DAILY_SPAN_DAYS) return formatMonthAndDay(date);
  const monthName = formatShortMonthName(date);
  const isOneYear = getYear(start.date) === getYear(end.date);
  return isOneYear ? monthName : `${monthName} ’${date.slice(2, 4)}`;
}

/** Maps the readings, the trend line and the axis labels to positions. */
export function layOutRangeChart(trend: RangeTrend, width: number, height: number) {
  const { points, start, end } = trend;
  const plot = { left: MARGIN.left, bottom: height - MARGIN.bottom };

  const ranges = [...points, start, end].map((point) => point.fullRange);
  const padding = Math.max(1, end.fullRange * MIN_PADDING_SHARE);
  const scaleY = scaleLinear()
    .domain([Math.max(0, Math.min(...ranges) - padding), Math.max(...ranges) + padding])
    .range([plot.bottom, MARGIN.top])
    .nice(RANGE_TICK_COUNT);
  // With a single date the domain is empty, and d3 centers the points.
  const scaleX = scaleLinear()
    .domain([start.epochDay, end.epochDay])
    .range([plot.left + POINT_INSET, width - MARGIN.right]);
  const getPosition = (point: RangePoint): Position => ({
    x: scaleX(point.epochDay),
    y: scaleY(point.fullRange),
  });

  const dateTicks = DATE_TICK_FRACTIONS.map((fraction) => {
    const dayCount = Math.round((end.epochDay - start.epochDay) * fraction);
    return {
      label: formatDateTick(addCalendarDays(start.date, dayCount), trend),
      offset: scaleX(start.epochDay + dayCount),
    };
  });

  return {
    plot,
    points: points.map(getPosition),
    start: getPosition(start),
    end: getPosition(end),
    rangeTicks: scaleY
      .ticks(RANGE_TICK_COUNT)
      .map((range) => ({ label: formatNumber(range, 'compact'), offset: scaleY(range) })),
    dateTicks: uniqBy(dateTicks, 'offset'),
  };
}
