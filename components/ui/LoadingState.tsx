import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';

interface LoadingStateProps {
  label: string;
}

export function LoadingState({ label }: LoadingStateProps) {
  const { tones } = usePalette();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={tones.accent.text} />
      <AppText tone="supporting" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxxl,
  },
});
