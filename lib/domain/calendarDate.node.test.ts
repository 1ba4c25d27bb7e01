import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';

import { addCalendarMonths } from './calendarDate';

/** Jest cannot change the time zone of its own process, so `expression` runs in another. */
function evaluateInTimeZone(timeZone, expression) {
  const contents = `
    import * as dates from './calendarDate';
    import { formatFullDate } from '../format/formatDate';
    process.stdout.write(String(${expression}));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
  });
  const options = { input: outputFiles[0].text, env: { TZ: timeZone }, encoding: 'utf8' };
  return execFileSync(process.execPath, [], options);
}

const CHICAGO_EVENING = "dates.toCalendarDate(new Date('2026-12-31T21:30:00-06:00'))";

it('dates an evening in Chicago by the local day', () => {
  expect(evaluateInTimeZone('America/Chicago', CHICAGO_EVENING)).toBe('2026-12-31');
});

it('counts an evening in Chicago toward the local month', () => {
  const expression = `dates.getMonthKey(${CHICAGO_EVENING})`;
  expect(evaluateInTimeZone('America/Chicago', expression)).toBe('2026-12');
});

it.each(['Asia/Tokyo', 'Pacific/Honolulu'])('keeps a stored date when opened in %s', (timeZone) => {
  const expression = "formatFullDate(dates.toCalendarDate(dates.toLocalDate('2026-12-31')))";
  expect(evaluateInTimeZone(timeZone, expression)).toBe('Dec 31, 2026');
});

it('counts whole days across a daylight saving change', () => {
  const expression = "dates.countDaysBetween('2026-03-07', '2026-03-09')";
  expect(evaluateInTimeZone('America/Chicago', expression)).toBe('2');
});

it('ends a month interval on the last day of a shorter month', () => {
  expect(addCalendarMonths('2026-08-31', 6)).toBe('2027-02-28');
});
