import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  PAGE_INSET,
  palettes,
  radius,
  spacing,
} from '@constants/theme';

import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

export interface ToastRequest {
  message: string;
  isError?: boolean;
  action?: Action;
  /** Runs when the toast times out or is replaced, unless its action was pressed. */
  onExpire?: () => void;
}

interface ToastProps extends ToastRequest {
  /** At the top, a toast leaves an open sheet uncovered. */
  edge: 'top' | 'bottom';
  onActionPress: () => void;
}

// The bottom offset clears the tab bar and the floating button or footer above it.
const EDGE_OFFSETS = { top: spacing.md, bottom: 148 };
// A toast is dark in both appearances.
const { fill, tones } = palettes.dark;

export function Toast({ message, isError = false, action, edge, onActionPress }: ToastProps) {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.position, { [edge]: insets[edge] + EDGE_OFFSETS[edge] }]}
    >
      <View role="status" style={[styles.toast, !action && styles.untouchable]}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? tones.danger.text : tones.success.text}
        />
        <AppText variant="notice" tone="onFill" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={onActionPress} style={styles.action}>
            <AppText variant="action" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: PAGE_INSET,
    right: PAGE_INSET,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: fill.toast,
    boxShadow: FLOATING_SHADOW,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  actionLabel: { color: tones.accent.text },
});
