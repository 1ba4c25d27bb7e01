import { ListRow } from '@components/ui/ListRow';
import { useRateOverrides } from '@hooks/useMileageRates';
import { getRateOnDate, listRatePeriods } from '@lib/domain/mileageRate';
import { formatPublishedRates, formatRate } from '@lib/format/formatTrip';
import { joinDetails } from '@lib/format/joinDetails';

import { useRateSheet } from './useRateSheet';

function describeRate(year: number, isOverridden: boolean): string | undefined {
  const publishedRates = formatPublishedRates(year);
  if (isOverridden) return joinDetails('Your rate', publishedRates && `IRS ${publishedRates}`);
  if (publishedRates === null) return 'Provisional';
  return listRatePeriods(year).length > 1 ? publishedRates : undefined;
}

export function RateYearRow({ year }: { year: number }) {
  const overrides = useRateOverrides();
  const openRateSheet = useRateSheet();
  return (
    <ListRow
      title={String(year)}
      detail={describeRate(year, year in overrides)}
      amount={formatRate(getRateOnDate(`${year}-12-31`, overrides).rateCentsPerMile)}
      onPress={() => openRateSheet(year)}
    />
  );
}
