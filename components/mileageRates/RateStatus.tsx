import { Notice } from '@components/ui/Notice';
import { useRateOverrides } from '@hooks/useMileageRates';
import { getRateOnDate } from '@lib/domain/mileageRate';
import { formatRate } from '@lib/format/formatTrip';

import { RepricingOffer } from './RepricingOffer';
import { useRateSheet } from './useRateSheet';

/** Asks for the rate of `year` while it is unknown, and then offers to apply it. */
export function RateStatus({ year }: { year: number }) {
  const openRateSheet = useRateSheet();
  const rate = getRateOnDate(`${year}-12-31`, useRateOverrides());
  if (!rate.isRateProvisional) return <RepricingOffer year={year} />;
  return (
    <Notice
      tone="accent"
      message={`${formatRate(rate.rateCentsPerMile)} is provisional: this version of the app doesn't have the ${year} IRS rate.`}
      action={{ label: `Set the ${year} rate`, onPress: () => openRateSheet(year) }}
    />
  );
}
