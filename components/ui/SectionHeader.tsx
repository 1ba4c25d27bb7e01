import { StyleSheet, View } from 'react-native';

import { spacing } from '@constants/theme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionLabel" tone="tertiary">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="detail" tone="supporting">
          {detail}
        </AppText>
      ) : null}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    // A label belongs to the card below it, so it sits closer to that than to the card above.
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
