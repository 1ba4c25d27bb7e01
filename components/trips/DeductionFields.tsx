import { useFormikContext } from 'formik';
import { useMemo } from 'react';

import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SwitchRow } from '@components/ui/SwitchRow';
import type { DistanceUnit } from '@contracts/common';
import { applyRate } from '@lib/domain/mileageRate';
import type { Trip } from '@lib/domain/records/trip';
import { formatCents } from '@lib/format/formatNumber';
import { formatTripDistance, formatTripRate } from '@lib/format/formatTrip';
import { createTripDistanceSchema, type TripFormValues } from '@lib/forms/tripForm';

import { useDraftRate } from './useDraftRate';

interface DeductionFieldsProps {
  unit: DistanceUnit;
  /** The trip being edited, whose stored rate applies. */
  trip: Trip | undefined;
}

/** The live deduction, with the switches that decide whether there is one. */
export function DeductionFields({ unit, trip }: DeductionFieldsProps) {
  const { values, setFieldValue } = useFormikContext<TripFormValues>();
  const { isBusiness, isCommute } = values;
  const rate = useDraftRate(trip);
  const distanceSchema = useMemo(() => createTripDistanceSchema(unit), [unit]);
  const distance = distanceSchema.safeParse(values).data?.distance ?? 0;
  const { deductionCents } = applyRate({ distance, unit, isBusiness }, rate);

  return (
    <RowGroup>
      <ListRow
        icon="cash-multiple"
        tone={isBusiness ? 'success' : 'neutral'}
        title="Deduction"
        detail={isBusiness ? formatTripRate(rate) : 'Business trips only'}
        amount={formatCents(deductionCents)}
        subAmount={formatTripDistance({ distance, unit }, unit)}
      />
      <SwitchRow
        title="Business trip"
        value={isBusiness}
        onChange={(value) => void setFieldValue('isBusiness', value)}
      />
      {!isBusiness && (
        <SwitchRow
          title="Commute"
          detail="Between home and your regular workplace"
          value={isCommute}
          onChange={(value) => void setFieldValue('isCommute', value)}
        />
      )}
    </RowGroup>
  );
}
