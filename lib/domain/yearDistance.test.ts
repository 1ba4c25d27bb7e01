import { calculateYearDistance } from './yearDistance';

const toEntries = (valuesByDate) =>
  Object.entries(valuesByDate)
    .map(([date, value]) => ({ date, value }))
    .reverse();

test.each([
  ['December 31', { '2024-12-31': 10_000, '2025-12-31': 22_000 }],
  ['January 1', { '2025-01-01': 10_000, '2026-01-01': 22_000 }],
])('is exact from readings on %s', (_, valuesByDate) => {
  expect(calculateYearDistance(toEntries(valuesByDate), 2025)).toMatchObject({
    distance: 12_000,
    isWholeYear: true,
    isEstimated: false,
  });
});

test('interpolates readings around January 1 and says so', () => {
  const entries = toEntries({ '2024-12-22': 9_900, '2025-01-11': 10_100, '2025-12-31': 22_000 });
  expect(calculateYearDistance(entries, 2025)).toMatchObject({
    distance: 12_000,
    isWholeYear: true,
    isEstimated: true,
  });
});

test('covers only the period with readings when they begin and end inside the year', () => {
  const entries = toEntries({ '2025-03-10': 10_000, '2025-09-05': 14_000 });
  expect(calculateYearDistance(entries, 2025)).toMatchObject({
    distance: 4_000,
    startDate: '2025-03-10',
    endDate: '2025-09-05',
    isWholeYear: false,
  });
});

test.each([
  ['one reading', { '2025-03-10': 10_000 }],
  ['readings of another year', { '2023-03-10': 10_000, '2023-09-05': 14_000 }],
  ['decreasing readings', { '2024-12-31': 90_000, '2025-12-31': 5_000 }],
])('is unknown from %s', (_, valuesByDate) => {
  expect(calculateYearDistance(toEntries(valuesByDate), 2025)).toBeNull();
});
