import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Badge } from '@components/ui/Badge';
import { Card } from '@components/ui/Card';
import { SEVERITY_BADGES } from '@constants/diagnoses';
import { radius, spacing } from '@constants/theme';
import type { LightAdvice } from '@constants/warningLights/warningLight';
import { usePalette } from '@context/AppearanceContext';
import type { LightPattern } from '@lib/domain/warningLightGuide';

interface AdviceCardProps {
  pattern: LightPattern;
  advice: LightAdvice;
}

const PATTERN_TITLES: Record<LightPattern, string> = {
  steady: 'If it stays on',
  flashing: 'If it flashes',
  either: 'On or flashing',
};

export function AdviceCard({ pattern, advice }: AdviceCardProps) {
  const { field } = usePalette();
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          {PATTERN_TITLES[pattern]}
        </AppText>
        <Badge {...SEVERITY_BADGES[advice.severity]} />
      </View>
      <AppText>{advice.meaning}</AppText>
      <AppText variant="sectionLabel" tone="tertiary">
        What to do now
      </AppText>
      {advice.steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.stepNumber, { backgroundColor: field }]}>
            <AppText variant="badge" tone="supporting" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radius.pill,
  },
  stepText: { flex: 1 },
});
