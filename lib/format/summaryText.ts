import { SERVICE_CATEGORY_LABELS } from '@constants/serviceCategories';
import { THEME_LABELS } from '@constants/themeLabels';
import type { ServiceOutlook } from '@lib/domain/annualSummary/expectedServices';
import type { YearFigures } from '@lib/domain/annualSummary/yearFigures';
import type { AnnualSummary } from '@lib/domain/records/aiResults';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getFullName } from '@lib/domain/vehicle';
import type { YearDistance } from '@lib/domain/yearDistance';

import { formatFullDate, formatMonthAndDay } from './formatDate';
import { formatCents, formatCount, formatDistance } from './formatNumber';

interface SummaryContent {
  vehicle: Vehicle;
  figures: YearFigures;
  outlook: ServiceOutlook | null;
  summary: AnnualSummary | undefined;
}

/** "Jan 1 to Dec 18, estimated". */
export function describeDistancePeriod({ startDate, endDate, isEstimated }: YearDistance): string {
  return `${formatMonthAndDay(startDate)} to ${formatMonthAndDay(endDate)}${isEstimated ? ', estimated' : ''}`;
}

/** "Once", "Twice" or "3 times". */
export function formatOccurrences(count: number): string {
  if (count === 1) return 'Once';
  return count === 2 ? 'Twice' : formatCount(count, 'time');
}

function formatList(heading: string, lines: readonly string[] = []): string | null {
  return lines.length === 0 ? null : [heading, ...lines.map((line) => `• ${line}`)].join('\n');
}

/** The summary as plain text, for the share sheet. */
export function formatSummaryText({ vehicle, figures, outlook, summary }: SummaryContent): string {
  const { year, unit, yearDistance, spending, spentCents, serviceCount, themeCounts } = figures;
  const totals = [
    yearDistance &&
      `${formatDistance(yearDistance.distance, unit)} (${describeDistancePeriod(yearDistance)})`,
    formatCount(serviceCount, 'service'),
    spentCents === null ? null : `${formatCents(spentCents)} spent`,
  ].filter((line) => line !== null);

  return [
    formatList(`${getFullName(vehicle)}: ${year} in review`, totals),
    summary && `${summary.narrative}\n(Written by AI on ${formatFullDate(summary.date)})`,
    formatList(
      'Spending',
      spending.map(
        ({ category, amountCents }) =>
          `${SERVICE_CATEGORY_LABELS[category]}: ${formatCents(amountCents)}`,
      ),
    ),
    formatList(
      'Diagnosis themes',
      themeCounts.map(
        ({ theme, diagnosisCount }) =>
          `${THEME_LABELS[theme]}: ${formatOccurrences(diagnosisCount).toLowerCase()}`,
      ),
    ),
    formatList(
      `Expected in ${year + 1}`,
      outlook?.services.map(
        ({ item, occurrenceCount }) =>
          `${item.title}: ${formatOccurrences(occurrenceCount).toLowerCase()}`,
      ),
    ),
  ]
    .filter(Boolean)
    .join('\n\n');
}
