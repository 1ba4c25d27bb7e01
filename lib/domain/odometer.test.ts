import {
  buildCompletion,
  buildOdometer,
  buildOdometerReading,
  buildServiceRecord,
  buildTrip,
} from '../../dev/builders';
import { estimateOdometer, getCurrentOdometer, listOdometerEntries } from './odometer';
import { findOdometerConflict } from './odometerConflict';
import { EMPTY_RECORD_SET } from './records/collections';

const buildReading = (date, value, odometerFields = {}) =>
  buildOdometerReading({ date, odometer: { ...buildOdometer(value), ...odometerFields } });
const listEntries = (records, unit = 'mi') =>
  listOdometerEntries({ ...EMPTY_RECORD_SET, ...records }, unit);
const getCurrent = (records, unit) => getCurrentOdometer(listEntries(records, unit));

describe('the current odometer', () => {
  const odometerReadings = [buildReading('2026-12-01', 50_000)];
  const laterFields = { date: '2026-12-05', odometer: buildOdometer(50_400) };

  it.each([
    ['serviceRecords', buildServiceRecord(laterFields)],
    ['completions', buildCompletion(laterFields)],
    ['trips', buildTrip({ date: '2026-12-05', endOdometer: 50_400 })],
  ])('follows a later value in %s', (collection, record) => {
    expect(getCurrent({ odometerReadings, [collection]: [record] })).toBe(50_400);
  });

  it("stays at 50,000 after last year's receipt at 42,000", () => {
    const receipt = buildServiceRecord({ date: '2025-11-03', odometer: buildOdometer(42_000) });
    expect(getCurrent({ odometerReadings, serviceRecords: [receipt] })).toBe(50_000);
  });

  it('is the highest value of the latest date', () => {
    const readings = [...odometerReadings, buildReading('2026-12-01', 50_120)];
    expect(getCurrent({ odometerReadings: readings })).toBe(50_120);
  });

  it.each([
    ['mi', 62_137],
    ['km', 100_000],
  ])('shows 100,000 km in %s as %d', (unit, expectedValue) => {
    const readings = [buildReading('2026-12-01', 100_000, { unit: 'km' })];
    expect(getCurrent({ odometerReadings: readings }, unit)).toBe(expectedValue);
  });
});

describe('a correction', () => {
  const mistyped = buildReading('2026-12-01', 301_464);
  const correction = buildReading('2026-12-01', 154_754, {
    correctedAt: '2026-12-01T18:00:00.000Z',
  });

  it('supersedes a higher value entered earlier on the same day', () => {
    expect(getCurrent({ odometerReadings: [correction, mistyped] })).toBe(154_754);
  });

  it('does not supersede a value entered after it', () => {
    const later = { ...buildReading('2026-12-01', 154_800), createdAt: '2026-12-01T19:00:00.000Z' };
    expect(getCurrent({ odometerReadings: [later, correction, mistyped] })).toBe(154_800);
  });

  it('does not supersede a value with a later date', () => {
    const later = { ...buildReading('2026-12-09', 155_000), createdAt: mistyped.createdAt };
    expect(getCurrent({ odometerReadings: [later, correction] })).toBe(155_000);
  });
});

describe('estimateOdometer', () => {
  const entries = listEntries({
    odometerReadings: [
      buildReading('2026-06-11', 11_000),
      buildReading('2026-06-01', 10_000),
      buildReading('2026-06-01', 9_900),
    ],
  });

  it.each([
    ['the lowest value on a recorded date', '2026-06-01', 9_900],
    ['a proportional value between two dates', '2026-06-04', 10_300],
    ['the first value before the recorded period', '2026-01-01', 9_900],
    ['the last value after the recorded period', '2026-12-01', 11_000],
  ])('returns %s', (_description, date, expectedValue) => {
    expect(estimateOdometer(entries, date)).toBe(expectedValue);
  });
});

describe('findOdometerConflict', () => {
  const entries = listEntries({ odometerReadings: [buildReading('2026-12-01', 50_000)] });
  const findConflict = (date, value, fields = {}) =>
    findOdometerConflict(entries, { date, value, unit: 'mi', isLatestOfDay: true, ...fields });

  it("accepts last year's receipt at 42,000", () => {
    expect(findConflict('2025-11-03', 42_000)).toBeNull();
  });

  it('names the entry that a lower value conflicts with', () => {
    expect(findConflict('2026-12-01', 49_000)).toEqual({
      kind: 'belowPrevious',
      entry: entries[0],
    });
  });

  it('accepts a lower value from earlier in the same day', () => {
    expect(findConflict('2026-12-01', 49_950, { isLatestOfDay: false })).toBeNull();
  });

  it('questions an older value above a later one', () => {
    expect(findConflict('2025-11-03', 420_000)?.kind).toBe('aboveNext');
  });

  it('accepts exactly 1,500 miles a day', () => {
    expect(findConflict('2026-12-03', 53_000)).toBeNull();
  });

  it('questions more than 1,500 miles a day', () => {
    expect(findConflict('2026-12-03', 53_001)?.kind).toBe('implausibleIncrease');
  });

  it('converts the daily limit to kilometers', () => {
    expect(findConflict('2026-12-02', 52_400, { unit: 'km' })).toBeNull();
  });
});
