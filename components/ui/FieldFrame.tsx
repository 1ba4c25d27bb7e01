import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  /** The control keeps `label` as its accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Sits opposite the label. */
  counter?: string;
  frameRef?: Ref<View>;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  frameRef,
  children,
}: FieldFrameProps) {
  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="label" tone="supporting" style={styles.label}>
            {label}
          </AppText>
          {counter ? (
            <AppText variant="detail" tone="supporting">
              {counter}
            </AppText>
          ) : null}
        </View>
      )}
      {children}
      {error ? (
        <AppText role="alert" variant="label" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" tone="supporting">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  isInvalid: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldBox({ isInvalid, isFocused = false, children }: FieldBoxProps) {
  const { card, outline, tones } = usePalette();
  const validColor = isFocused ? tones.accent.text : outline;
  const borderColor = isInvalid ? tones.danger.text : validColor;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: card, borderColor },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 5 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
