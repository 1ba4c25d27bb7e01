import { calculateChangePercent, calculateFullRange, calculateRangeTrend } from './rangeTrend';

const createReading = (date, estimatedRange, batteryPercent = 100) => ({
  date,
  estimatedRange,
  batteryPercent,
  unit: 'mi',
});

describe('calculateFullRange', () => {
  it('gives 300 mi for 240 mi at 80%', () => {
    expect(calculateFullRange(createReading('2026-01-01', 240, 80), 'mi')).toBe(300);
  });

  it('converts to the display unit', () => {
    expect(calculateFullRange(createReading('2026-01-01', 240, 80), 'km')).toBeCloseTo(482.8, 1);
  });
});

describe('calculateRangeTrend', () => {
  it('is null without readings', () => {
    expect(calculateRangeTrend([], 'mi')).toBeNull();
  });

  it('orders the points by date', () => {
    const dates = ['2026-03-01', '2026-01-01', '2026-02-01'];

    const { points } = calculateRangeTrend(
      dates.map((date) => createReading(date, 300)),
      'mi',
    );

    expect(points.map((point) => point.date)).toEqual(['2026-01-01', '2026-02-01', '2026-03-01']);
  });

  it('keeps two readings of one day as two points', () => {
    const readings = [createReading('2026-01-01', 300), createReading('2026-01-01', 290)];

    expect(calculateRangeTrend(readings, 'mi').points).toHaveLength(2);
  });

  it('fits by date, not by position in the list', () => {
    const readings = [
      createReading('2026-01-01', 300),
      createReading('2026-01-02', 299),
      createReading('2026-01-11', 290),
    ];

    const { start, end } = calculateRangeTrend(readings, 'mi');

    expect([start.fullRange, end.fullRange]).toEqual([expect.closeTo(300), expect.closeTo(290)]);
  });

  it('weights each reading by its percent', () => {
    const readings = [
      createReading('2026-01-01', 300),
      createReading('2026-06-01', 270, 90),
      createReading('2026-06-01', 20, 10),
    ];

    expect(calculateRangeTrend(readings, 'mi').end.fullRange).toBeCloseTo(290);
  });

  it('gives the reading itself when there is only one', () => {
    const trend = calculateRangeTrend([createReading('2026-01-01', 240, 80)], 'mi');

    expect(trend.end.fullRange).toBe(300);
  });
});

describe('calculateChangePercent', () => {
  it('compares the end of the line with its start', () => {
    const readings = [createReading('2026-01-01', 300), createReading('2026-12-01', 285)];

    expect(calculateChangePercent(calculateRangeTrend(readings, 'mi'))).toBeCloseTo(-5);
  });

  it('is null when all readings share a date', () => {
    const readings = [createReading('2026-01-01', 300), createReading('2026-01-01', 285)];

    expect(calculateChangePercent(calculateRangeTrend(readings, 'mi'))).toBeNull();
  });
});
