import { ListRow, type ListRowProps } from '@components/ui/ListRow';
import { FREE_MONTHLY_QUOTA } from '@constants/limits';
import { useToday } from '@hooks/useClock';
import { useData } from '@hooks/useData';
import { useRemainingQuota } from '@hooks/usePlan';
import { addCalendarMonths } from '@lib/domain/calendarDate';
import { getMonthlyUsage, type QuotaName } from '@lib/domain/plan';
import { formatMonthName, formatShortMonthName } from '@lib/format/formatDate';
import { formatNumber } from '@lib/format/formatNumber';

import { RestorePurchaseRow } from './RestorePurchaseRow';
import { SettingsSection } from './SettingsSection';

interface UsageRowProps extends Pick<ListRowProps, 'title' | 'icon'> {
  quotaName: QuotaName;
}

function UsageRow({ quotaName, ...rowProps }: UsageRowProps) {
  const today = useToday();
  const usedCount = useData((state) => getMonthlyUsage(state.usage, today)[quotaName]);
  const remainingCount = useRemainingQuota(quotaName);
  const usageText = `${formatNumber(usedCount)} used in ${formatMonthName(today)}`;

  if (remainingCount === null)
    return <ListRow {...rowProps} detail={usageText} amount="No limit" />;
  return (
    <ListRow
      {...rowProps}
      detail={`Resets ${formatShortMonthName(addCalendarMonths(today, 1))} 1`}
      amount={`${remainingCount} of ${FREE_MONTHLY_QUOTA}`}
      subAmount="left"
    />
  );
}

export function PlanSection() {
  return (
    <SettingsSection title="Your plan">
      <UsageRow quotaName="diagnoses" title="Diagnoses" icon="car-brake-alert" />
      <UsageRow quotaName="extractions" title="Receipt scans" icon="receipt-text-outline" />
      <RestorePurchaseRow />
    </SettingsSection>
  );
}
