import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_INSET, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

export interface ScreenContentProps {
  /** False for content that scrolls itself or fills the screen; it then gets no page inset. */
  isScrollable?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

interface ScreenProps extends ScreenContentProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** A native header already covers the top inset. */
  hasNativeHeader?: boolean;
  /** The height of the tab bar below the screen, which covers the bottom inset. */
  tabBarHeight?: number;
}

/** Owns the safe area, scrolling and the keyboard. Routes use TabScreen or StackScreen. */
export function Screen({
  isScrollable = true,
  header,
  footer,
  scrollRef,
  hasNativeHeader = false,
  tabBarHeight = 0,
  children,
}: ScreenProps) {
  const { page, card, border } = usePalette();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = tabBarHeight > 0;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View
      style={[styles.fill, { backgroundColor: page, paddingTop: hasNativeHeader ? 0 : insets.top }]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: contentInset + spacing.xl }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { marginBottom: contentInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
            style={[
              styles.footer,
              { paddingBottom: bottomInset + spacing.md },
              { backgroundColor: isAboveTabBar ? page : card, borderColor: border },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: PAGE_INSET, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: PAGE_INSET,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
