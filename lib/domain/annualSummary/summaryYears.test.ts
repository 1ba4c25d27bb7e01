import { buildAnnualSummary, buildDiagnosis, buildServiceRecord } from '../../../dev/builders';
import { EMPTY_RECORD_SET } from '../records/collections';
import { chooseDefaultYear, listSummaryYears } from './summaryYears';

describe('listSummaryYears', () => {
  it('lists the years with records and skips those without', () => {
    const records = {
      ...EMPTY_RECORD_SET,
      serviceRecords: [buildServiceRecord({ date: '2021-05-01' })],
      diagnoses: [buildDiagnosis({ date: '2026-05-01' })],
    };
    expect(listSummaryYears(records, [2026, 2024])).toEqual([2026, 2024, 2021]);
  });

  it('lists the year that a summary is about, not the year it was written in', () => {
    const records = {
      ...EMPTY_RECORD_SET,
      annualSummaries: [buildAnnualSummary({ year: 2019, date: '2026-01-05' })],
    };
    expect(listSummaryYears(records, [])).toEqual([2019]);
  });
});

describe('chooseDefaultYear', () => {
  it('chooses the previous year in January', () => {
    expect(chooseDefaultYear([2027, 2026], '2027-01-31')).toBe(2026);
  });

  it('chooses the newest year from February on', () => {
    expect(chooseDefaultYear([2027, 2026], '2027-02-01')).toBe(2027);
  });

  it('chooses the current year when there are no records', () => {
    expect(chooseDefaultYear([], '2027-01-31')).toBe(2027);
  });
});
