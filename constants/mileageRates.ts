export interface RatePeriod {
  /** The first day, as `YYYY-MM-DD`. A period ends where the next begins, or with its year. */
  effectiveFrom: string;
  centsPerMile: number;
}

/** The IRS standard mileage rates for business use, oldest first. Each year has at least one row. */
export const MILEAGE_RATES: readonly [RatePeriod, ...RatePeriod[]] = [
  { effectiveFrom: '2011-01-01', centsPerMile: 51 },
  { effectiveFrom: '2011-07-01', centsPerMile: 55.5 },
  { effectiveFrom: '2012-01-01', centsPerMile: 55.5 },
  { effectiveFrom: '2013-01-01', centsPerMile: 56.5 },
  { effectiveFrom: '2014-01-01', centsPerMile: 56 },
  { effectiveFrom: '2015-01-01', centsPerMile: 57.5 },
  { effectiveFrom: '2016-01-01', centsPerMile: 54 },
  { effectiveFrom: '2017-01-01', centsPerMile: 53.5 },
  { effectiveFrom: '2018-01-01', centsPerMile: 54.5 },
  { effectiveFrom: '2019-01-01', centsPerMile: 58 },
  { effectiveFrom: '2020-01-01', centsPerMile: 57.5 },
  { effectiveFrom: '2021-01-01', centsPerMile: 56 },
  { effectiveFrom: '2022-01-01', centsPerMile: 58.5 },
  { effectiveFrom: '2022-07-01', centsPerMile: 62.5 },
  { effectiveFrom: '2023-01-01', centsPerMile: 65.5 },
  { effectiveFrom: '2024-01-01', centsPerMile: 67 },
  { effectiveFrom: '2025-01-01', centsPerMile: 70 },
  { effectiveFrom: '2026-01-01', centsPerMile: 72.5 },
  { effectiveFrom: '2026-07-01', centsPerMile: 76 },
];
