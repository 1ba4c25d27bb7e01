import { useFormikContext } from 'formik';

import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { RowGroup } from '@components/ui/RowGroup';
import type { DistanceUnit } from '@contracts/common';
import { useRateOverrides } from '@hooks/useMileageRates';
import { applyRate, getRateAfterEdit, getRateOnDate } from '@lib/domain/mileageRate';
import type { Trip } from '@lib/domain/records/trip';
import { formatCents } from '@lib/format/formatNumber';
import { formatRate, formatTripDistance, formatTripRate } from '@lib/format/formatTrip';
import { createTripDistanceSchema, type TripFormValues } from '@lib/format/tripForm';

interface DeductionPreviewProps {
  unit: DistanceUnit;
  /** The trip being edited, whose stored rate applies. */
  trip: Trip | undefined;
}

export function DeductionPreview({ unit, trip }: DeductionPreviewProps) {
  const { values } = useFormikContext<TripFormValues>();
  const overrides = useRateOverrides();
  const { date, isBusiness } = values;
  const rate = trip ? getRateAfterEdit(trip, date, overrides) : getRateOnDate(date, overrides);
  const distance = createTripDistanceSchema(unit).safeParse(values).data?.distance ?? 0;
  const { deductionCents } = applyRate({ distance, unit, isBusiness }, rate);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="cash-multiple"
          tone={isBusiness ? 'success' : 'neutral'}
          title="Deduction"
          detail={isBusiness ? formatTripRate(rate) : 'Business trips only'}
          amount={formatCents(deductionCents)}
          subAmount={formatTripDistance({ distance, unit }, unit)}
        />
      </RowGroup>
      {trip && isBusiness && rate.rateCentsPerMile !== trip.rateCentsPerMile && (
        <Notice
          isAlert
          tone="accent"
          message={`This date changes the rate from ${formatRate(trip.rateCentsPerMile)} to ${formatRate(rate.rateCentsPerMile)} a mile.`}
        />
      )}
    </>
  );
}
