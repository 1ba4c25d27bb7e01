import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

// More segments than this share the width by the length of their labels, to fit at 320 pt.
const MAX_EQUAL_SEGMENT_COUNT = 3;
const NARROW_PHONE_WIDTH = 360;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { card, border, fill } = usePalette();
  const hasEqualWidths = options.length <= MAX_EQUAL_SEGMENT_COUNT;
  const isCrowded = useWindowDimensions().width < NARROW_PHONE_WIDTH && !hasEqualWidths;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: card, borderColor: border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasEqualWidths && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: fill.accent }]}>
              <AppText
                variant="label"
                tone={isSelected ? 'onFill' : 'supporting'}
                align="center"
                style={isCrowded && styles.crowdedLabel}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE + 2, paddingVertical: spacing.xs },
  crowdedLabel: { fontSize: 11 },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.tile - 3,
  },
});
