import { Switch } from 'react-native';

import { usePalette } from '@context/AppearanceContext';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { fill, outline, text } = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Unlike View, Switch does not translate `aria-*` props for the phone.
          accessible
          accessibilityLabel={rowProps.title}
          accessibilityState={{ checked: value }}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ false: outline, true: fill.accent }}
          ios_backgroundColor={outline}
          thumbColor={text.onFill}
        />
      }
    />
  );
}
