import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { IconButton } from '@components/ui/IconButton';
import { Touchable } from '@components/ui/Touchable';
import { PAGE_INSET, palettes, radius, spacing } from '@constants/theme';

interface ViewfinderProps {
  hint: string;
  onCapture: (uri: string) => void;
  onOpenLibrary: () => void;
  onFailure: () => void;
}

const { fill, text } = palettes.dark;

export function Viewfinder({ hint, onCapture, onOpenLibrary, onFailure }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function capturePhoto() {
    setIsReady(false);
    camera.current?.takePictureAsync().then(({ uri }) => onCapture(uri), onFailure);
  }

  return (
    <>
      <View style={styles.preview}>
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.panel}>
        <AppText variant="detail" tone="supporting" align="center">
          {hint}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            label="Library"
            icon="image-outline"
            tone="onFill"
            onPress={onOpenLibrary}
            style={styles.control}
          />
          <Touchable
            aria-label="Take photo"
            disabled={!isReady}
            onPress={capturePhoto}
            style={styles.shutterRing}
          >
            <View style={[styles.shutter, !isReady && styles.waiting]} />
          </Touchable>
          <IconButton
            label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            tone="onFill"
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={[styles.control, isTorchOn && styles.activeControl]}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet },
  panel: { gap: spacing.lg, padding: PAGE_INSET },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  control: { width: 52, height: 52, backgroundColor: fill.translucent },
  activeControl: { backgroundColor: fill.accent },
  shutterRing: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: text.onFill,
  },
  shutter: { flex: 1, borderRadius: radius.pill, backgroundColor: text.onFill },
  waiting: { opacity: 0.4 },
});
