import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

export function Card({ style, ...props }: ViewProps) {
  const { card, border } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: card, borderColor: border }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radius.card },
});
