import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@constants/theme';

import { AppText } from '../AppText';
import { type Action, Button } from '../Button';
import { IconButton } from '../IconButton';
import { goBack } from './goBack';
import { Screen, type ScreenContentProps } from './Screen';

const BACK_BUTTONS = {
  back: { label: 'Back', icon: 'chevron-left' },
  close: { label: 'Close', icon: 'close' },
  minimize: { label: 'Minimize', icon: 'chevron-down' },
} as const;

export interface StackHeaderProps {
  title: string;
  backButton?: keyof typeof BACK_BUTTONS;
  /** Shows as its icon if it has one, otherwise as its label. */
  headerAction?: Action;
  /** Content other than an action, such as a badge. */
  headerTrailing?: ReactNode;
}

function HeaderButton({ icon, ...action }: Action) {
  if (icon) return <IconButton {...action} icon={icon} tone="accent" />;
  return <Button {...action} variant="text" size="small" />;
}

export function StackScreen({
  title,
  backButton = 'back',
  headerAction,
  headerTrailing,
  ...screenProps
}: StackHeaderProps & ScreenContentProps) {
  const trailing = headerAction ? <HeaderButton {...headerAction} /> : headerTrailing;
  return (
    <>
      <Stack.Screen
        options={{
          title,
          headerLeft: () => (
            <IconButton {...BACK_BUTTONS[backButton]} size={30} tone="accent" onPress={goBack} />
          ),
          headerTitle: () =>
            title ? (
              <AppText role="heading" variant="screenTitle" numberOfLines={1}>
                {title}
              </AppText>
            ) : null,
          headerRight: trailing ? () => <View style={styles.trailing}>{trailing}</View> : undefined,
        }}
      />
      <Screen {...screenProps} hasNativeHeader />
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
});
