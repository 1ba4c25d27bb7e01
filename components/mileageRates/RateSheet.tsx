import { useState } from 'react';

import { AppText } from '@components/ui/AppText';
import { FormSheet } from '@components/ui/form/FormSheet';
import { FormTextField } from '@components/ui/form/FormTextField';
import { useRuntime } from '@context/RuntimeContext';
import { useRateOverrides } from '@hooks/useMileageRates';
import { formatPublishedRates } from '@lib/format/formatTrip';
import { rateFormSchema } from '@lib/forms/tripForm';
import { setRateOverride } from '@stores/mileageRateActions';

interface RateSheetProps {
  year: number;
  onClose: () => void;
}

export function RateSheet({ year, onClose }: RateSheetProps) {
  const runtime = useRuntime();
  const [initialRate] = useState(useRateOverrides()[year]);
  const publishedRates = formatPublishedRates(year);
  const removeAction = {
    label: 'Remove my rate',
    onPress: () => setRateOverride(runtime, year, null),
  };

  return (
    <FormSheet
      title={`Your rate for ${year}`}
      onClose={onClose}
      initialValues={{ rate: initialRate?.toString() ?? '' }}
      schema={rateFormSchema}
      submitLabel="Save rate"
      successMessage="Rate saved"
      onSubmit={({ rate }) => setRateOverride(runtime, year, rate)}
      deleteAction={initialRate === undefined ? undefined : removeAction}
    >
      <AppText tone="supporting">
        {publishedRates === null
          ? `Look up "standard mileage rates" on irs.gov and enter the ${year} business rate.`
          : `The IRS rate is ${publishedRates}.`}
      </AppText>
      <FormTextField
        name="rate"
        label="Cents per mile"
        keypad="decimal"
        suffix="¢"
        hint={`For new trips dated ${year}. Saved trips keep their rate.`}
        isEmphasized
        isLast
      />
    </FormSheet>
  );
}
