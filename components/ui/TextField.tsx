import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { spacing, typography } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';
import { FieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps
  extends
    Omit<FieldFrameProps, 'children' | 'counter'>,
    Omit<TextInputProps, 'children' | 'onFocus' | 'onBlur' | 'style'> {
  value: string;
  prefix?: string;
  suffix?: string;
  /** Shows a counter. Longer text is not cut, so that a paste loses nothing; the caller rejects it. */
  characterLimit?: number;
  isEmphasized?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  frameRef,
  prefix,
  suffix,
  characterLimit,
  isEmphasized = false,
  ...inputProps
}: TextFieldProps) {
  const { text } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit ? `${inputProps.value.length}/${characterLimit}` : undefined;
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, counter, frameRef }}>
      <FieldBox isInvalid={Boolean(error)} isFocused={isFocused}>
        {prefix ? (
          <AppText variant="input" tone="supporting">
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={text.tertiary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isEmphasized && styles.emphasized,
            inputProps.multiline && styles.multiline,
            { color: text.primary },
          ]}
        />
        {suffix ? (
          <AppText variant="detail" tone="supporting">
            {suffix}
          </AppText>
        ) : null}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    outlineWidth: 0,
  },
  emphasized: {
    fontSize: typography.stat.fontSize,
    fontWeight: typography.stat.fontWeight,
    paddingVertical: spacing.sm,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
