import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function TileChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { card, border, tones } = usePalette();
  const flexBasis = options.length % 3 === 0 ? '30%' : '20%';
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'accent' : 'supporting';
        const colors = isSelected
          ? [
              styles.selected,
              { backgroundColor: tones.accent.tint, borderColor: tones.accent.mark },
            ]
          : { backgroundColor: card, borderColor: border };
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, { flexBasis }, colors]}
          >
            {option.icon && <Icon name={option.icon} size={24} tone={tone} />}
            <AppText variant="label" tone={tone} align="center" maxFontSizeMultiplier={1.4}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 72,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  selected: { borderWidth: 2, padding: spacing.xs - 1 },
});
