import { StyleSheet, View } from 'react-native';

import { spacing } from '@constants/theme';

import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
}

/** A label and its value, inside a RowGroup. A long value moves to a line of its own. */
export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText tone="supporting">{label}</AppText>
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  value: { flexShrink: 1 },
});
