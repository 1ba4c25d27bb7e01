import { useFormikContext } from 'formik';

import { Columns } from '@components/ui/Columns';
import { FormChoiceField } from '@components/ui/form/FormChoiceField';
import { FormTextField } from '@components/ui/form/FormTextField';
import type { DistanceUnit } from '@contracts/common';
import type { TripFormValues } from '@lib/forms/tripForm';

const ENTRY_MODES = [
  { value: 'distance', label: 'By distance' },
  { value: 'odometer', label: 'By odometer' },
];

export function DistanceFields({ unit }: { unit: DistanceUnit }) {
  const { entryMode } = useFormikContext<TripFormValues>().values;
  return (
    <>
      <FormChoiceField
        name="entryMode"
        label="How to enter the trip"
        isLabelHidden
        options={ENTRY_MODES}
      />
      {entryMode === 'distance' ? (
        <FormTextField name="distance" label="Distance" keypad="decimal" suffix={unit} />
      ) : (
        <Columns>
          <FormTextField name="startOdometer" label="Start odometer" keypad="whole" suffix={unit} />
          <FormTextField name="endOdometer" label="End odometer" keypad="whole" suffix={unit} />
        </Columns>
      )}
    </>
  );
}
