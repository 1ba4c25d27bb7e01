import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { spacing } from '@constants/theme';
import { LAMP_STYLES } from '@constants/warningLights/lampStyles';
import type { GuideEntry } from '@lib/domain/warningLightGuide';

import { Lamp } from './Lamp';

export function LightHeading({ light }: { light: GuideEntry }) {
  return (
    <Card style={styles.card}>
      <Lamp aria-hidden light={light} symbolSize={60} style={styles.lamp} />
      <View style={styles.text}>
        <AppText variant="sectionLabel" tone="tertiary">
          Usually {LAMP_STYLES[light.color].label.toLowerCase()}
        </AppText>
        <AppText role="heading" variant="cardTitle">
          {light.name}
        </AppText>
        <AppText variant="detail" tone="supporting">
          {light.shape}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  lamp: { width: 88, height: 88 },
  text: { flex: 1, gap: 2 },
});
