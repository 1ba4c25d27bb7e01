import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@constants/theme';

import { Photo } from './Photo';
import { PhotoButton } from './PhotoButton';

interface PhotoPreviewProps {
  uri: string;
  label: string;
  onRemove?: () => void;
}

/** A chosen photo. Like the PhotoInput that it replaces, it takes up the screen's spare height. */
export function PhotoPreview({ uri, label, onRemove }: PhotoPreviewProps) {
  return (
    <View style={styles.preview}>
      <Photo uri={uri} label={label} style={styles.photo} />
      {onRemove && (
        <View style={styles.remove}>
          <PhotoButton label="Remove photo" icon="close" onPress={onRemove} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: 152 },
  photo: { flex: 1, borderRadius: radius.card },
  remove: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
