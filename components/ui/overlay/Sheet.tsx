import type { ReactNode, Ref } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_INSET, radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useAnnouncement } from '../useAnnouncement';
import { useAndroidBack } from './useAndroidBack';

interface SheetProps {
  title: string;
  /** Called for the close button, the scrim, a downward drag and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

// Reanimated skips these animations under Reduce Motion.
const ANIMATION_MS = 220;
const DISMISS_DISTANCE = 80;

export function Sheet({ title, onClose, footer, scrollRef, children }: SheetProps) {
  const { card, border, scrim } = usePalette();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.value }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    });
  useAndroidBack(onClose);
  useAnnouncement(title);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.layer, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(ANIMATION_MS)}
        exiting={FadeOut.duration(ANIMATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      >
        <Pressable tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(ANIMATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_MS)}
        style={styles.shrinkable}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: card,
              borderColor: border,
              paddingBottom: insets.bottom + spacing.lg,
            },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: border }]} />
              <View style={styles.header}>
                <AppText role="heading" variant="screenTitle" style={styles.title}>
                  {title}
                </AppText>
                <IconButton label="Close" icon="close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end' },
  shrinkable: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: PAGE_INSET,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: CARD_GAP, paddingHorizontal: PAGE_INSET, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: PAGE_INSET, paddingTop: spacing.lg },
});
