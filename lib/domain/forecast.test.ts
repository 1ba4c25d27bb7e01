import { calculateDailyDistance, estimateOdometerDate, forecastDueDate } from './forecast';

/** `readings` are `[date, value]` pairs, latest first. */
const buildEntries = (...readings) => readings.map(([date, value]) => ({ date, value }));
const buildState = (remainingDistance) => ({
  distanceLimit: { remainingDistance, dueOdometer: 88_640 + remainingDistance },
});

const FORTY_A_DAY = buildEntries(['2026-12-18', 88_640], ['2026-11-18', 87_440]);

describe('calculateDailyDistance', () => {
  it('is null without entries', () => {
    expect(calculateDailyDistance([])).toBeNull();
  });

  it('is null for 13 days of entries', () => {
    expect(
      calculateDailyDistance(buildEntries(['2026-12-14', 1_130], ['2026-12-01', 1_000])),
    ).toBeNull();
  });

  it('is defined for 14 days of entries', () => {
    expect(calculateDailyDistance(buildEntries(['2026-12-15', 1_140], ['2026-12-01', 1_000]))).toBe(
      10,
    );
  });

  it('ignores driving from more than 90 days before the latest entry', () => {
    const entries = buildEntries(
      ['2026-12-30', 50_900],
      ['2026-10-01', 50_000],
      ['2026-09-30', 49_000],
    );
    expect(calculateDailyDistance(entries)).toBe(10);
  });

  it('widens to the previous entry when the window spans under two weeks', () => {
    const entries = buildEntries(
      ['2026-12-30', 52_000],
      ['2026-12-25', 51_000],
      ['2026-09-21', 50_000],
      ['2025-01-01', 0],
    );
    expect(calculateDailyDistance(entries)).toBe(20);
  });

  it('measures from the highest entry of the oldest date', () => {
    const entries = buildEntries(
      ['2026-12-21', 1_300],
      ['2026-12-01', 1_100],
      ['2026-12-01', 1_000],
    );
    expect(calculateDailyDistance(entries)).toBe(10);
  });

  it('is null for a vehicle that has not moved', () => {
    expect(
      calculateDailyDistance(buildEntries(['2026-12-30', 1_000], ['2026-11-01', 1_000])),
    ).toBeNull();
  });
});

describe('estimateOdometerDate', () => {
  it('interpolates a value between two entries', () => {
    expect(estimateOdometerDate(FORTY_A_DAY, 87_840, 40)).toBe('2026-11-28');
  });

  it('is null for a value before the first entry', () => {
    expect(estimateOdometerDate(FORTY_A_DAY, 80_000, 40)).toBeNull();
  });
});

describe('forecastDueDate', () => {
  it('divides the remaining distance by the daily distance', () => {
    expect(forecastDueDate(buildState(360), FORTY_A_DAY)).toBe('2026-12-27');
  });

  it('is null for an item without a distance limit', () => {
    expect(forecastDueDate({ distanceLimit: null }, FORTY_A_DAY)).toBeNull();
  });

  it('is null for an item that is past its distance limit', () => {
    expect(forecastDueDate(buildState(-1), FORTY_A_DAY)).toBeNull();
  });

  it('is null more than ten years ahead', () => {
    expect(forecastDueDate(buildState(150_000), FORTY_A_DAY)).toBeNull();
  });
});
