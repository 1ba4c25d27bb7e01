import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { Linking, ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@components/ui/EmptyState';
import { LoadingState } from '@components/ui/LoadingState';
import { PAGE_INSET } from '@constants/theme';
import { useServices } from '@context/RuntimeContext';
import { useOnForeground } from '@hooks/useOnForeground';

import { CaptureReview } from './CaptureReview';
import { PhotoOverlay } from './PhotoOverlay';
import { Viewfinder } from './Viewfinder';

interface CameraOverlayProps {
  hint: string;
  onCapture: (uri: string) => void;
  onOpenLibrary: () => void;
  onClose: () => void;
}

export function CameraOverlay({ hint, onCapture, onOpenLibrary, onClose }: CameraOverlayProps) {
  const { photoSource } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  const [capturedUri, setCapturedUri] = useState<string | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const libraryAction = { label: 'Choose from library', onPress: onOpenLibrary };

  // The user may come back from the system settings with the permission granted.
  useOnForeground(() => void refreshPermission());

  function discardCapture() {
    if (capturedUri) photoSource.discardFile(capturedUri);
    setCapturedUri(null);
  }

  function renderProblem(canAskAgain: boolean) {
    if (isUnavailable) {
      return (
        <EmptyState
          icon="camera-off-outline"
          title="The camera isn't available"
          message="Another app may be using it. You can still choose a photo you already have."
          action={libraryAction}
        />
      );
    }
    return (
      <EmptyState
        icon="camera-off-outline"
        title="Camera access is off"
        message="Milewright uses the camera only when you photograph a concern or a receipt."
        action={
          canAskAgain
            ? { label: 'Allow camera', onPress: () => void requestPermission() }
            : { label: 'Open settings', onPress: () => void Linking.openSettings() }
        }
        secondaryAction={libraryAction}
      />
    );
  }

  function renderContent() {
    if (!permission) return <LoadingState label="Starting the camera" />;
    if (!permission.granted || isUnavailable) {
      return (
        <ScrollView contentContainerStyle={styles.problem}>
          {renderProblem(permission.canAskAgain)}
        </ScrollView>
      );
    }
    if (capturedUri) {
      return (
        <CaptureReview
          uri={capturedUri}
          onRetake={discardCapture}
          onAccept={() => onCapture(capturedUri)}
        />
      );
    }
    return (
      <Viewfinder
        hint={hint}
        onCapture={setCapturedUri}
        onOpenLibrary={onOpenLibrary}
        onFailure={() => setIsUnavailable(true)}
      />
    );
  }

  return (
    <PhotoOverlay
      label="Camera"
      onClose={() => {
        discardCapture();
        onClose();
      }}
    >
      {renderContent()}
    </PhotoOverlay>
  );
}

const styles = StyleSheet.create({ problem: { flexGrow: 1, padding: PAGE_INSET } });
