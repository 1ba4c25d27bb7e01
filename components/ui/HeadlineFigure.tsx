import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@constants/theme';

import { AppText } from './AppText';

interface HeadlineFigureProps {
  /** Text, or a control such as YearPicker. */
  label: ReactNode;
  value: string;
  unit?: string;
  detail?: string;
  /** Sits opposite the label. */
  action?: ReactNode;
  /** Sits opposite the value. */
  badge?: ReactNode;
}

export function HeadlineFigure({ label, value, unit, detail, action, badge }: HeadlineFigureProps) {
  return (
    <View style={styles.figure}>
      <View style={styles.row}>
        {typeof label === 'string' ? (
          <AppText variant="sectionLabel" tone="tertiary">
            {label}
          </AppText>
        ) : (
          label
        )}
        <View style={styles.slot}>{action}</View>
      </View>
      <View style={styles.row}>
        <View accessible style={styles.value}>
          <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit style={styles.number}>
            {value}
          </AppText>
          {unit ? <AppText variant="cardTitle">{unit}</AppText> : null}
        </View>
        {badge}
      </View>
      {detail ? (
        <AppText variant="detail" tone="supporting">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, maxWidth: '100%' },
  slot: { maxWidth: '100%' },
  number: { flexShrink: 1 },
});
