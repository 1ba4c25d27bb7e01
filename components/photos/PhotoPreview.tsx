import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@constants/theme';

import { Photo } from './Photo';
import { PhotoButton } from './PhotoButton';

interface PhotoPreviewProps {
  uri: string;
  label: string;
  onRemove?: () => void;
}

/** A chosen photo at full width, where PhotoInput stood. */
export function PhotoPreview({ uri, label, onRemove }: PhotoPreviewProps) {
  return (
    <View>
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
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: radius.card },
  remove: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
