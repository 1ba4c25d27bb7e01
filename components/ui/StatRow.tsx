import { StyleSheet, View } from 'react-native';

import { spacing } from '@constants/theme';

import { AppText } from './AppText';

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
  align?: 'left' | 'center';
}

export function StatRow({ stats, align = 'left' }: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="stat" align={align} numberOfLines={1}>
            {value}
          </AppText>
          <AppText variant="detail" tone="supporting" align={align}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stat: { flexGrow: 1, minWidth: '24%', maxWidth: '100%' },
});
