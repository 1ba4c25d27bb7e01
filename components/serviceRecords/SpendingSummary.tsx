import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';

import { Card } from '@components/ui/Card';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { YearPicker } from '@components/ui/YearPicker';
import { getYear } from '@lib/domain/calendarDate';
import type { ServiceRecord } from '@lib/domain/records/maintenance';
import { calculateSpendingByCategory, sumTotalCents } from '@lib/domain/spending';
import { formatCents, formatCount } from '@lib/format/formatNumber';

import { SpendingChart } from './SpendingChart';

interface SpendingSummaryProps {
  /** Newest first. */
  records: readonly ServiceRecord[];
}

/** Opens on the latest year that has a record, so that January does not begin with $0.00. */
export function SpendingSummary({ records }: SpendingSummaryProps) {
  const [chosenYear, setChosenYear] = useState<number>();
  const years = useMemo(() => uniq(records.map((record) => getYear(record.date))), [records]);
  const year = years.find((candidate) => candidate === chosenYear) ?? years[0];
  const yearRecords = useMemo(
    () => records.filter((record) => getYear(record.date) === year),
    [records, year],
  );
  const spending = useMemo(() => calculateSpendingByCategory(yearRecords), [yearRecords]);
  if (year === undefined) return null;

  return (
    <Card>
      <HeadlineFigure
        label={<YearPicker year={year} years={years} onChange={setChosenYear} suffix="spending" />}
        value={formatCents(sumTotalCents(yearRecords))}
        detail={formatCount(yearRecords.length, 'service record')}
      />
      {spending.length > 0 && <SpendingChart spending={spending} />}
    </Card>
  );
}
