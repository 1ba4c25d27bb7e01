import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Photo, StoredPhoto } from '@components/photos/Photo';
import { usePhotoChooser } from '@components/photos/usePhotoChooser';
import { AppText } from '@components/ui/AppText';
import { useFormField } from '@components/ui/form/useFormField';
import { Icon } from '@components/ui/Icon';
import { TextButton } from '@components/ui/TextButton';
import { Touchable } from '@components/ui/Touchable';
import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import { useTemporaryPhoto } from '@hooks/useTemporaryPhoto';
import type { FormPhoto } from '@lib/forms/serviceForm';

interface ReceiptPhotoFieldProps {
  /** The field that stands beside the photo. */
  children: ReactNode;
}

export function ReceiptPhotoField({ children }: ReceiptPhotoFieldProps) {
  const { card, outline, tones } = usePalette();
  const { value: photo, setValue } = useFormField<FormPhoto | null>('photo');
  const [, setTemporaryPhoto] = useTemporaryPhoto();
  const chooser = usePhotoChooser('receipt', (encodedPhoto) => {
    setTemporaryPhoto(encodedPhoto);
    setValue({ uri: encodedPhoto.uri });
  });
  const frameProps = { label: 'Receipt photo', style: styles.tile };

  return (
    <View style={styles.row}>
      {photo === null && (
        <Touchable
          aria-label="Add a receipt photo"
          disabled={chooser.isPreparing}
          onPress={chooser.chooseSource}
          style={[styles.tile, styles.emptyTile, { backgroundColor: card, borderColor: outline }]}
        >
          {chooser.isPreparing ? (
            <ActivityIndicator aria-hidden color={tones.accent.text} />
          ) : (
            <Icon name="camera-plus-outline" size={22} tone="accent" />
          )}
          <AppText variant="badge" tone="accent" maxFontSizeMultiplier={1.3}>
            Photo
          </AppText>
        </Touchable>
      )}
      {photo && 'uri' in photo && <Photo uri={photo.uri} {...frameProps} />}
      {photo && 'id' in photo && <StoredPhoto photoId={photo.id} {...frameProps} />}
      <View style={styles.field}>
        {children}
        {photo && (
          <View style={styles.removeButton}>
            <TextButton label="Remove photo" variant="label" onPress={() => setValue(null)} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
  tile: { width: 60, height: 71 },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.tile,
  },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
