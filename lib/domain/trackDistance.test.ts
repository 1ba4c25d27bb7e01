import fc from 'fast-check';

import { createDrive, createFix } from '../../dev/fakes/sampleDrive';
import {
  addFixes,
  calculateTrackDistanceMeters,
  EMPTY_TRACK,
  getTrackTotals,
} from './trackDistance';

const drive = createDrive({ startMs: 0, distanceMeters: 2000 });

const displaceFixes = (startIndex, count, overrides = {}) =>
  drive.map((fix, index) =>
    index >= startIndex && index < startIndex + count
      ? { ...fix, latitude: fix.latitude + 0.01, ...overrides }
      : fix,
  );

const expectMeters = (fixes, expectedMeters) =>
  expect(calculateTrackDistanceMeters(fixes)).toBeCloseTo(expectedMeters, -1);

test('measures a clean drive', () => expectMeters(drive, 2000));

test.each([0, 1])('measures nothing from %i fixes', (count) => {
  expect(calculateTrackDistanceMeters(drive.slice(0, count))).toBe(0);
});

test.each([
  ['reports standing still', 0.2, 10],
  ['reports no speed', null, 5],
])('counts no trip in 20 minutes of drift while the phone %s', (_, speed, driftMeters) => {
  const fixes = Array.from({ length: 1200 }, (_, second) =>
    createFix(second * 1000, driftMeters * Math.sin(second / 7), {
      accuracyMeters: 5,
      speedMetersPerSecond: speed,
    }),
  );
  expect(calculateTrackDistanceMeters(fixes)).toBe(0);
});

test('measures a drive whose speed is always reported as zero', () => {
  expectMeters(
    drive.map((fix) => ({ ...fix, speedMetersPerSecond: 0 })),
    2000,
  );
});

test.each([51, -1])('drops fixes with an accuracy of %i m', (accuracyMeters) => {
  expectMeters(
    drive.map((fix) => ({ ...fix, accuracyMeters })),
    0,
  );
});

test.each([null, 0])('keeps fixes with an unknown accuracy of %s', (accuracyMeters) => {
  expectMeters(
    drive.map((fix) => ({ ...fix, accuracyMeters })),
    2000,
  );
});

test.each([1, 3, 9])('drops a run of %i false fixes', (count) => {
  expectMeters(displaceFixes(40, count), 2000);
});

test('drops a false first fix', () => expectMeters(displaceFixes(0, 1), 1980));

test('drops a false last fix', () => expectMeters(displaceFixes(100, 1), 1980));

test('follows a lasting jump without counting it', () => expectMeters(displaceFixes(50, 51), 1980));

test('bridges a loss of signal with a straight line', () => {
  const track = addFixes(EMPTY_TRACK, [...drive.slice(0, 21), ...drive.slice(80)]);
  expect(getTrackTotals(track)).toEqual({
    distanceMeters: expect.closeTo(2000, -1),
    bridgedMeters: expect.closeTo(1200, -1),
  });
});

test('gives the same distance for fixes in any order and repeated', () => {
  const repeatedFixes = [...drive, ...drive];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(repeatedFixes, { minLength: repeatedFixes.length }),
      (fixes) => {
        expect(calculateTrackDistanceMeters(fixes)).toBe(calculateTrackDistanceMeters(drive));
      },
    ),
    { seed: 5, numRuns: 20 },
  );
});

test('gives the same distance live, fix by fix, as in one batch', () => {
  const fixes = displaceFixes(40, 3);
  const track = fixes.reduce((liveTrack, fix) => addFixes(liveTrack, [fix]), EMPTY_TRACK);
  expect(getTrackTotals(track).distanceMeters).toBe(calculateTrackDistanceMeters(fixes));
});
