import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { FieldFrame } from '@components/ui/FieldFrame';
import { KEYBOARD_TYPES, NEXT_FIELD_PROPS } from '@components/ui/form/FormTextField';
import { useFormField } from '@components/ui/form/useFormField';
import { IconButton } from '@components/ui/IconButton';
import { MIN_TOUCH_SIZE, radius, spacing, typography } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import type { ServiceCategory } from '@contracts/extractReceipt';
import { getLineItemCategory } from '@lib/forms/serviceForm';

import { CategoryButton } from './CategoryButton';

interface LineItemInputsProps {
  index: number;
  autoFocus: boolean;
  onRemove: () => void;
}

export function LineItemInputs({ index, autoFocus, onRemove }: LineItemInputsProps) {
  const { text, field, tones } = usePalette();
  const description = useFormField<string>(`lineItems.${index}.description`);
  const category = useFormField<ServiceCategory | null>(`lineItems.${index}.category`);
  const amount = useFormField<string>(`lineItems.${index}.amountCents`);
  const label = `Item ${index + 1}`;
  const invalidField = description.error ? description : amount;
  const inputProps = {
    ...NEXT_FIELD_PROPS,
    placeholderTextColor: text.tertiary,
    maxFontSizeMultiplier: 2,
  };

  return (
    <View style={[styles.frame, Boolean(invalidField.error) && styles.invalidFrame]}>
      <FieldFrame
        label={label}
        isLabelHidden
        error={invalidField.error}
        frameRef={invalidField.frameRef}
      >
        <View style={styles.row}>
          <View style={styles.descriptionColumn}>
            <TextInput
              {...inputProps}
              aria-label={`${label} description`}
              placeholder="Work or part"
              autoFocus={autoFocus}
              value={description.value}
              onChangeText={description.setValue}
              style={[styles.input, styles.description, { color: text.primary }]}
            />
            <CategoryButton
              label={`${label} category`}
              value={getLineItemCategory({
                category: category.value,
                description: description.value,
              })}
              onChange={category.setValue}
            />
          </View>
          <View
            style={[
              styles.amountBox,
              { backgroundColor: amount.error ? tones.danger.tint : field },
            ]}
          >
            <AppText tone="supporting">$</AppText>
            <TextInput
              {...inputProps}
              aria-label={`${label} amount`}
              keyboardType={KEYBOARD_TYPES.signedDecimal}
              value={amount.value}
              onChangeText={amount.setValue}
              style={[styles.input, styles.amount, { color: text.primary }]}
            />
          </View>
          <IconButton
            label={`Remove item ${index + 1}`}
            icon="close"
            size={20}
            tone="tertiary"
            onPress={onRemove}
          />
        </View>
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.lg },
  invalidFrame: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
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
    width: '32%',
    minWidth: 92,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
  },
  amount: { flex: 1, textAlign: 'right', fontWeight: '700', fontVariant: ['tabular-nums'] },
});
