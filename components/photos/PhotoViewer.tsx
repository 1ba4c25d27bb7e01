import { Image } from 'expo-image';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { PhotoOverlay } from './PhotoOverlay';

interface PhotoViewerProps {
  uri: string;
  label: string;
  onClose: () => void;
}

const MAX_ZOOM = 6;

export function PhotoViewer({ uri, label, onClose }: PhotoViewerProps) {
  const { width, height } = useSafeAreaFrame();
  return (
    <PhotoOverlay label={label} onClose={onClose}>
      <ResumableZoom maxScale={MAX_ZOOM}>
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={false}
          style={{ width, height }}
        />
      </ResumableZoom>
    </PhotoOverlay>
  );
}
