import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@components/ui/TextButton';
import { spacing } from '@constants/theme';

interface PaywallLinksProps {
  isRestoring: boolean;
  onRestore: () => void;
}

export function PaywallLinks({ isRestoring, onRestore }: PaywallLinksProps) {
  return (
    <View style={styles.links}>
      <TextButton label={isRestoring ? 'Restoring…' : 'Restore'} onPress={onRestore} />
      <TextButton label="Terms" onPress={() => router.push('/settings/terms')} />
      <TextButton label="Privacy" onPress={() => router.push('/settings/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xxl },
});
