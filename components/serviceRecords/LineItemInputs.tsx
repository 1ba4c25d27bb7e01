import { memo, use } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { FieldFrame } from '@components/ui/FieldFrame';
import { KEYBOARD_TYPES, NEXT_FIELD_PROPS } from '@components/ui/form/FormTextField';
import { FieldRegistryContext } from '@components/ui/form/useFormField';
import { IconButton } from '@components/ui/IconButton';
import { MIN_TOUCH_SIZE, radius, spacing, typography } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import { getLineItemCategory, type LineItemValues } from '@lib/forms/serviceForm';

import { CategoryButton } from './CategoryButton';

interface LineItemInputsProps {
  index: number;
  item: LineItemValues;
  descriptionError: string | undefined;
  amountError: string | undefined;
  autoFocus: boolean;
  onChange: (index: number, changes: Partial<LineItemValues>) => void;
  onRemove: (index: number) => void;
}

const MIN_INPUT_WIDTH = 92;
const MAX_FONT_SCALE = 2;

/** Takes its values as props, not from the form's context, so that a keystroke renders one row. */
export const LineItemInputs = memo(function LineItemInputs({
  index,
  item,
  descriptionError,
  amountError,
  autoFocus,
  onChange,
  onRemove,
}: LineItemInputsProps) {
  const { text, field, tones } = usePalette();
  const registerField = use(FieldRegistryContext);
  // With large text the amount no longer fits beside the description, and wraps below it.
  const minWidth = MIN_INPUT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const label = `Item ${index + 1}`;
  const error = descriptionError ?? amountError;
  const inputProps = {
    ...NEXT_FIELD_PROPS,
    placeholderTextColor: text.tertiary,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };

  function registerFrame(view: View | null) {
    registerField(`lineItems.${index}.description`, view);
    registerField(`lineItems.${index}.amountCents`, view);
  }

  return (
    <View style={[styles.frame, error !== undefined && styles.invalidFrame]}>
      <FieldFrame label={label} isLabelHidden error={error} frameRef={registerFrame}>
        <View style={styles.row}>
          <View style={styles.inputs}>
            <View style={[styles.descriptionColumn, { minWidth }]}>
              <TextInput
                {...inputProps}
                aria-label={`${label} description`}
                accessibilityHint={descriptionError}
                placeholder="Work or part"
                autoFocus={autoFocus}
                value={item.description}
                onChangeText={(description) => onChange(index, { description })}
                style={[styles.input, styles.description, { color: text.primary }]}
              />
              <CategoryButton
                label={`${label} category`}
                value={getLineItemCategory(item)}
                onChange={(category) => onChange(index, { category })}
              />
            </View>
            <View
              style={[
                styles.amountBox,
                { minWidth, backgroundColor: amountError ? tones.danger.tint : field },
              ]}
            >
              <AppText tone="supporting">$</AppText>
              <TextInput
                {...inputProps}
                aria-label={`${label} amount`}
                accessibilityHint={amountError}
                keyboardType={KEYBOARD_TYPES.signedDecimal}
                value={item.amountCents}
                onChangeText={(amountCents) => onChange(index, { amountCents })}
                style={[styles.input, styles.amount, { color: text.primary }]}
              />
            </View>
          </View>
          <IconButton
            label={`Remove item ${index + 1}`}
            icon="close"
            size={20}
            tone="tertiary"
            onPress={() => onRemove(index)}
          />
        </View>
      </FieldFrame>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.lg },
  invalidFrame: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  inputs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  descriptionColumn: { flex: 1, marginRight: spacing.sm },
  input: {
    ...typography.input,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineWidth: 0,
  },
  description: { fontWeight: '500', marginTop: 2, marginBottom: -spacing.xl },
  amountBox: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '36%',
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
  },
  amount: { flex: 1, textAlign: 'right', fontWeight: '700', fontVariant: ['tabular-nums'] },
});
