import { formatForecast } from './formatForecast';

it.each([
  ['2026-12-27', 'around Dec 27'],
  ['2027-01-21', 'around Jan 21'],
  ['2029-03-05', 'around Mar 2029'],
  ['2026-12-18', 'likely due by now'],
  ['2026-11-30', 'likely due by now'],
])('formats %s on 2026-12-18 as "%s"', (date, expectedText) => {
  expect(formatForecast(date, '2026-12-18')).toBe(expectedText);
});
