import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Columns } from '@components/ui/Columns';
import { PAGE_INSET, spacing } from '@constants/theme';

interface CaptureReviewProps {
  uri: string;
  onRetake: () => void;
  onAccept: () => void;
}

export function CaptureReview({ uri, onRetake, onAccept }: CaptureReviewProps) {
  return (
    <>
      <Image
        accessible
        accessibilityLabel="The photo you took"
        source={{ uri }}
        contentFit="contain"
        cachePolicy="none"
        style={styles.photo}
      />
      <View style={styles.panel}>
        <AppText variant="detail" tone="supporting" align="center">
          Is it sharp and bright enough to read?
        </AppText>
        <Columns>
          <Button label="Retake" variant="tinted" onPress={onRetake} />
          <Button label="Use photo" onPress={onAccept} />
        </Columns>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  panel: { gap: spacing.lg, padding: PAGE_INSET },
});
