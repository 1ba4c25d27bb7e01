import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@constants/icons';
import { spacing, type Tone } from '@constants/theme';

import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.column}>
        <AppText role="heading" variant="cardTitle" align="center">
          {title}
        </AppText>
        <AppText tone="supporting" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.column}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="text" size="medium" />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  column: { gap: spacing.xs, width: '100%', maxWidth: 300 },
});
