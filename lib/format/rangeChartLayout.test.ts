import fc from 'fast-check';

import { addCalendarDays } from '@lib/domain/calendarDate';
import { calculateRangeTrend } from '@lib/domain/rangeTrend';

import { layOutRangeChart } from './rangeChartLayout';

const WIDTH = 300;
const HEIGHT = 176;
const layOutReadings = (readings) =>
  layOutRangeChart(calculateRangeTrend(readings, 'mi'), WIDTH, HEIGHT);
const layOutDates = (dates) =>
  layOutReadings(
    dates.map((date) => ({ date, estimatedRange: 240, batteryPercent: 80, unit: 'mi' })),
  );

describe('layOutRangeChart', () => {
  it('spaces the points by date', () => {
    const [first, second, third] = layOutDates(['2026-01-01', '2026-01-02', '2026-01-11']).points;

    expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
  });

  it.each([
    [['2026-03-05'], ['Mar 5']],
    [
      ['2026-03-01', '2026-03-31'],
      ['Mar 1', 'Mar 11', 'Mar 21', 'Mar 31'],
    ],
    [
      ['2026-01-15', '2026-10-15'],
      ['Jan', 'Apr', 'Jul', 'Oct'],
    ],
    [
      ['2023-06-15', '2026-06-15'],
      ['Jun ’23', 'Jun ’24', 'Jun ’25', 'Jun ’26'],
    ],
  ])('labels the dates %j', (dates, expected) => {
    expect(layOutDates(dates).dateTicks.map((tick) => tick.label)).toEqual(expected);
  });

  it('keeps every point and the line inside the chart', () => {
    const reading = fc.record({
      date: fc.nat(4000).map((dayCount) => addCalendarDays('2015-01-01', dayCount)),
      estimatedRange: fc.integer({ min: 1, max: 2000 }),
      batteryPercent: fc.integer({ min: 1, max: 100 }),
      unit: fc.constantFrom('mi', 'km'),
    });
    const isInside = ({ x, y }) => x >= 0 && x <= WIDTH && y >= 0 && y <= HEIGHT;

    fc.assert(
      fc.property(fc.array(reading, { minLength: 1 }), (readings) => {
        const { points, start, end } = layOutReadings(readings);
        expect([...points, start, end].every(isInside)).toBe(true);
      }),
      { seed: 3 },
    );
  });
});
