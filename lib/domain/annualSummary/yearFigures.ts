import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';

import type { AnnualTotals } from '@contracts/annualSummary';
import type { DistanceUnit } from '@contracts/common';
import { THEME_TAGS, type ThemeTag } from '@contracts/diagnose';

import { getYear } from '../calendarDate';
import { convertToWholeUnits } from '../distance';
import type { Diagnosis } from '../records/aiResults';
import type { BaseRecord } from '../records/fields';
import type { ScheduleInput } from '../schedule';
import { calculateSpendingByCategory, type CategorySpending, sumKnownCents } from '../spending';
import { calculateYearDistance, type YearDistance } from '../yearDistance';

export interface ThemeCount {
  theme: ThemeTag;
  diagnosisCount: number;
}

export interface YearFigures {
  year: number;
  unit: DistanceUnit;
  yearDistance: YearDistance | null;
  spending: CategorySpending[];
  /** Null when no service of the year has a known cost. */
  spentCents: number | null;
  serviceCount: number;
  diagnosisCount: number;
  /** The most frequent first. */
  themeCounts: ThemeCount[];
}

function countThemes(diagnoses: readonly Diagnosis[]): ThemeCount[] {
  const countsByTheme = countBy(diagnoses.flatMap(({ themeTags }) => uniq(themeTags)));
  const themeCounts = THEME_TAGS.map((theme) => ({
    theme,
    diagnosisCount: countsByTheme[theme] ?? 0,
  }));
  return orderBy(
    themeCounts.filter(({ diagnosisCount }) => diagnosisCount > 0),
    'diagnosisCount',
    'desc',
  );
}

export function calculateYearFigures(
  { vehicle, records, odometerEntries }: Omit<ScheduleInput, 'today'>,
  year: number,
): YearFigures {
  const isInYear = (record: BaseRecord) => getYear(record.date) === year;
  const serviceRecords = records.serviceRecords.filter(isInYear);
  const diagnoses = records.diagnoses.filter(isInYear);
  return {
    year,
    unit: vehicle.unit,
    yearDistance: calculateYearDistance(odometerEntries, year),
    spending: calculateSpendingByCategory(serviceRecords),
    spentCents: sumKnownCents(serviceRecords.map((record) => record.totalCents)),
    serviceCount: serviceRecords.length,
    diagnosisCount: diagnoses.length,
    themeCounts: countThemes(diagnoses),
  };
}

export function isYearEmpty({ yearDistance, serviceCount, diagnosisCount }: YearFigures): boolean {
  return !yearDistance && serviceCount === 0 && diagnosisCount === 0;
}

/** Returns the only figures that may leave the phone. */
export function toAnnualTotals(figures: YearFigures): AnnualTotals {
  const { yearDistance, unit, spending, themeCounts, serviceCount } = figures;
  return {
    totalMiles: yearDistance && convertToWholeUnits({ value: yearDistance.distance, unit }, 'mi'),
    spendCentsByCategory: Object.fromEntries(
      spending.map(({ category, amountCents }) => [category, amountCents]),
    ),
    diagnosisCountByTheme: Object.fromEntries(
      themeCounts.map(({ theme, diagnosisCount }) => [theme, diagnosisCount]),
    ),
    serviceCount,
  };
}
