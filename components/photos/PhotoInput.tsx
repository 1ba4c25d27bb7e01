import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Columns } from '@components/ui/Columns';
import { IconTile } from '@components/ui/IconTile';
import { LoadingState } from '@components/ui/LoadingState';
import type { IconName } from '@constants/icons';
import { spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import type { PhotoChooser } from './usePhotoChooser';

interface PhotoInputProps {
  title: string;
  message: string;
  icon?: IconName;
  chooser: PhotoChooser;
}

export function PhotoInput({ title, message, icon = 'camera-outline', chooser }: PhotoInputProps) {
  const { outline } = usePalette();
  return (
    <Card style={[styles.card, { borderColor: outline }]}>
      {chooser.isPreparing ? (
        <LoadingState label="Preparing the photo" />
      ) : (
        <>
          <View style={styles.prompt}>
            <IconTile icon={icon} size="large" />
            <AppText role="heading" variant="cardTitle" align="center" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="detail" tone="supporting" align="center">
              {message}
            </AppText>
          </View>
          <Columns gap={spacing.sm}>
            <Button label="Camera" icon="camera" size="medium" onPress={chooser.takePhoto} />
            <Button
              label="Library"
              icon="image-outline"
              variant="tinted"
              size="medium"
              onPress={chooser.pickPhoto}
            />
          </Columns>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The card takes up spare height on a tall phone.
  card: { flexGrow: 1, gap: spacing.lg, minHeight: 222, borderStyle: 'dashed' },
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.sm,
  },
  title: { marginTop: spacing.sm },
});
