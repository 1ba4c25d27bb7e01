import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';

import { Columns } from '@components/ui/Columns';
import { FormDateField } from '@components/ui/form/FormDateField';
import { FormTextField } from '@components/ui/form/FormTextField';
import type { DistanceUnit } from '@contracts/common';

export interface CompletionValues {
  date: string;
  odometer: string;
}

interface CompletionFieldsProps {
  unit: DistanceUnit;
  /** True when the initial odometer is today's, which is wrong for any other date. */
  isOdometerSuggested: boolean;
}

export function CompletionFields({ unit, isOdometerSuggested }: CompletionFieldsProps) {
  const { values, initialValues, setFieldValue } = useFormikContext<CompletionValues>();
  const isAnotherDate = values.date !== initialValues.date;

  const clearSuggestedOdometer = useEffectEvent(() => {
    const isSuggestion = isOdometerSuggested && values.odometer === initialValues.odometer;
    if (isSuggestion) void setFieldValue('odometer', '');
  });
  useEffect(() => {
    if (isAnotherDate) clearSuggestedOdometer();
  }, [isAnotherDate]);

  return (
    <Columns>
      <FormDateField name="date" label="Done on" />
      <FormTextField
        name="odometer"
        label="Odometer"
        keypad="whole"
        suffix={unit}
        selectTextOnFocus
        isLast
      />
    </Columns>
  );
}
