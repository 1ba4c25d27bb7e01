import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ProgressStepsProps {
  labels: readonly string[];
  currentIndex: number;
}

const MARKER_SIZE = 26;

export function ProgressSteps({ labels, currentIndex }: ProgressStepsProps) {
  const { tones, outline } = usePalette();
  useAnnouncement(labels[currentIndex] ?? null);
  return (
    <View role="status" style={styles.steps}>
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={styles.marker}>
            {index < currentIndex && <Icon name="check-circle" size={MARKER_SIZE} tone="success" />}
            {index === currentIndex && <ActivityIndicator aria-hidden color={tones.accent.text} />}
            {index > currentIndex && (
              <Icon name="circle-outline" size={MARKER_SIZE} color={outline} />
            )}
          </View>
          <AppText
            variant={index === currentIndex ? 'rowTitle' : 'input'}
            tone={index === currentIndex ? 'primary' : 'supporting'}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 14 },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: MARKER_SIZE, minHeight: MARKER_SIZE, justifyContent: 'center' },
  label: { flex: 1 },
});
