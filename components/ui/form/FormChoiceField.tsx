import { ChipChoice } from '../ChipChoice';
import type { ChoiceOption } from '../choice';
import { FieldFrame, type FieldFrameProps } from '../FieldFrame';
import { SegmentedControl } from '../SegmentedControl';
import { TileChoice } from '../TileChoice';
import { useFormField } from './useFormField';

const CONTROLS = { segments: SegmentedControl, chips: ChipChoice, tiles: TileChoice };

interface FormChoiceFieldProps extends Pick<FieldFrameProps, 'label' | 'isLabelHidden' | 'hint'> {
  name: string;
  options: readonly ChoiceOption<string>[];
  variant?: keyof typeof CONTROLS;
}

export function FormChoiceField({
  name,
  options,
  variant = 'segments',
  ...frameProps
}: FormChoiceFieldProps) {
  const { value, error, frameRef, setValue } = useFormField<string>(name);
  const Control = CONTROLS[variant];
  return (
    <FieldFrame {...frameProps} error={error} frameRef={frameRef}>
      <Control label={frameProps.label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
