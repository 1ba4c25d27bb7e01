import type { ChoiceProps } from '@components/ui/choice';
import { ListRow } from '@components/ui/ListRow';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import type { IconName } from '@constants/icons';

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  icon: IconName;
  /** Shown in the sheet, above the options. */
  message?: string;
}

export function ChoiceRow<Value extends string>({
  label,
  icon,
  message,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const { choose } = useOverlays();

  async function chooseValue() {
    const chosenValue = await choose({ title: label, message, options, selectedValue: value });
    if (chosenValue !== null) onChange(chosenValue);
  }

  return (
    <ListRow
      icon={icon}
      title={label}
      detail={options.find((option) => option.value === value)?.label}
      onPress={() => void chooseValue()}
    />
  );
}
