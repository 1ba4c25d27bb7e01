import { Columns } from '@components/ui/Columns';
import { FormChoiceField } from '@components/ui/form/FormChoiceField';
import { FormTextField } from '@components/ui/form/FormTextField';
import { POWERTRAIN_ICONS, POWERTRAIN_LABELS } from '@constants/powertrains';
import { POWERTRAINS } from '@contracts/common';

const POWERTRAIN_OPTIONS = POWERTRAINS.map((value) => ({
  value,
  label: POWERTRAIN_LABELS[value],
  icon: POWERTRAIN_ICONS[value],
}));

const UNIT_OPTIONS = [
  { value: 'mi', label: 'mi' },
  { value: 'km', label: 'km' },
];

const PROPER_NOUN_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export function VehicleNameFields() {
  return (
    <>
      <Columns>
        <FormTextField name="make" label="Make" {...PROPER_NOUN_PROPS} />
        <FormTextField name="model" label="Model" {...PROPER_NOUN_PROPS} />
      </Columns>
      <Columns>
        <FormTextField name="year" label="Year" keypad="whole" />
        <FormTextField name="nickname" label="Nickname (optional)" {...PROPER_NOUN_PROPS} />
      </Columns>
    </>
  );
}

export function PowertrainField() {
  return (
    <FormChoiceField
      name="powertrain"
      label="Powertrain"
      variant="tiles"
      options={POWERTRAIN_OPTIONS}
    />
  );
}

export function UnitField({ hint }: { hint?: string }) {
  return <FormChoiceField name="unit" label="Unit" options={UNIT_OPTIONS} hint={hint} />;
}
