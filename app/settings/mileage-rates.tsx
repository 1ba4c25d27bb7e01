import range from 'lodash/range';

import { RateStatus } from '@components/mileageRates/RateStatus';
import { RateYearRow } from '@components/mileageRates/RateYearRow';
import { Card } from '@components/ui/Card';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { RowGroup } from '@components/ui/RowGroup';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { SectionHeader } from '@components/ui/SectionHeader';
import { useToday } from '@hooks/useClock';
import { useRateOverrides } from '@hooks/useMileageRates';
import { getYear } from '@lib/domain/calendarDate';
import { FIRST_RATE_YEAR, getRateOnDate } from '@lib/domain/mileageRate';
import { formatRate } from '@lib/format/formatTrip';

export default function MileageRatesRoute() {
  const today = useToday();
  const currentYear = getYear(today);
  const { rateCentsPerMile } = getRateOnDate(today, useRateOverrides());
  return (
    <StackScreen title="Mileage rates">
      <Card>
        <HeadlineFigure
          label="Today's rate"
          value={formatRate(rateCentsPerMile)}
          unit="a mile"
          detail="A saved trip keeps the rate of its date."
        />
      </Card>
      <RateStatus year={currentYear} />
      <RateStatus year={currentYear - 1} />
      <SectionHeader title="By tax year" detail="Tap a year to set your own" />
      <RowGroup>
        {range(currentYear, FIRST_RATE_YEAR - 1).map((year) => (
          <RateYearRow key={year} year={year} />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
