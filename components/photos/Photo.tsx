import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { Touchable } from '@components/ui/Touchable';
import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import { usePhotoUri } from '@hooks/usePhotoUri';

import { PhotoViewer } from './PhotoViewer';

interface PhotoFrameProps {
  /** Names the photo for screen readers, as in "Receipt photo". */
  label: string;
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
}

interface PhotoProps extends PhotoFrameProps {
  /** Undefined while loading, and null when the file is missing. */
  uri: string | null | undefined;
}

/** A cropped photo that opens full screen when tapped. */
export function Photo({ uri, label, style }: PhotoProps) {
  const { field, border } = usePalette();
  const { openSheet } = useOverlays();
  const [unreadableUri, setUnreadableUri] = useState<string>();
  const frameStyle = [styles.frame, { backgroundColor: field, borderColor: border }, style];

  if (uri === undefined) return <View style={frameStyle} />;
  if (uri === null || uri === unreadableUri) {
    return (
      <View style={frameStyle}>
        <Icon name="image-off-outline" size={24} />
        <AppText variant="caption" tone="supporting" align="center" maxFontSizeMultiplier={1.2}>
          Photo missing
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, enlarge`}
      onPress={() => openSheet((close) => <PhotoViewer uri={uri} label={label} onClose={close} />)}
      style={frameStyle}
    >
      {/* A disk cache would keep a copy of a deleted photo. */}
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="memory"
        onError={() => setUnreadableUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

interface StoredPhotoProps extends PhotoFrameProps {
  photoId: string;
}

export function StoredPhoto({ photoId, ...props }: StoredPhotoProps) {
  return <Photo uri={usePhotoUri(photoId)} {...props} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
});
