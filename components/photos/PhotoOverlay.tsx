import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@components/ui/overlay/useAndroidBack';
import { palettes, spacing } from '@constants/theme';
import { DarkPaletteProvider } from '@context/AppearanceContext';

import { PhotoButton } from './PhotoButton';

interface PhotoOverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The full-screen frame of the camera and the photo viewer, dark in both appearances. */
export function PhotoOverlay({ label, onClose, children }: PhotoOverlayProps) {
  const insets = useSafeAreaInsets();
  useAndroidBack(onClose);
  return (
    <DarkPaletteProvider>
      <StatusBar style="light" />
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        {children}
        <View style={[styles.close, { top: insets.top + spacing.md }]}>
          <PhotoButton label="Close" icon="close" onPress={onClose} />
        </View>
      </View>
    </DarkPaletteProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden', backgroundColor: palettes.dark.page },
  close: { position: 'absolute', left: spacing.md },
});
