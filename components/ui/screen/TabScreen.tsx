import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, PAGE_INSET, spacing } from '@constants/theme';

import { AppText } from '../AppText';
import { Screen, type ScreenContentProps } from './Screen';

export interface TabScreenProps extends ScreenContentProps {
  title: string;
  /** Sits opposite the title. */
  trailing?: ReactNode;
  /** Pinned below the title. */
  banner?: ReactNode;
}

export function TabScreen({ title, trailing, banner, ...screenProps }: TabScreenProps) {
  return (
    <Screen
      {...screenProps}
      tabBarHeight={useBottomTabBarHeight()}
      header={
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="tabTitle">
              {title}
            </AppText>
            <View style={styles.trailing}>{trailing}</View>
          </View>
          {banner}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: PAGE_INSET, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    minHeight: MIN_TOUCH_SIZE,
  },
  trailing: { flexShrink: 1 },
});
