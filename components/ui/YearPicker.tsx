import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useOverlays } from './overlay/OverlayContext';
import { Touchable } from './Touchable';

interface YearPickerProps {
  year: number;
  years: readonly number[];
  onChange: (year: number) => void;
  /** Follows the year, as in "2026 deduction". */
  suffix?: string;
}

export function YearPicker({ year, years, onChange, suffix }: YearPickerProps) {
  const { choose } = useOverlays();
  const label = suffix ? `${year} ${suffix}` : String(year);

  async function chooseYear() {
    const chosenYear = await choose({
      title: 'Choose a year',
      options: years.map((value) => ({ value, label: String(value) })),
      selectedValue: year,
    });
    if (chosenYear !== null) onChange(chosenYear);
  }

  return (
    <Touchable
      aria-label={`${label}, change year`}
      onPress={() => void chooseYear()}
      style={styles.picker}
    >
      <AppText variant="sectionLabel" tone="accent">
        {label}
      </AppText>
      <Icon name="chevron-down" size={18} tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
  },
});
