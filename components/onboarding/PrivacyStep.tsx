import { type Href, router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AiConsentRow } from '@components/settings/AiConsentRow';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { IconButton } from '@components/ui/IconButton';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { Screen } from '@components/ui/screen/Screen';
import { useActionRunner } from '@components/ui/useActionRunner';
import { spacing } from '@constants/theme';
import { useRuntime } from '@context/RuntimeContext';
import { updateSettings } from '@stores/settingsActions';

export function PrivacyStep({ onBack }: { onBack: () => void }) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { providerName } = runtime.services.aiClient;

  async function finishOnboarding(nextHref: Href) {
    const isSaved = await runAction(updateSettings(runtime, { hasAcceptedDisclaimer: true }));
    if (isSaved) router.navigate(nextHref);
  }

  return (
    <Screen
      header={
        <IconButton
          label="Back"
          icon="chevron-left"
          size={30}
          tone="accent"
          onPress={onBack}
          style={styles.back}
        />
      }
      footer={
        <>
          <Button label="Add your vehicle" onPress={() => void finishOnboarding('/vehicles/add')} />
          <Button
            label="Restore a backup"
            variant="text"
            size="small"
            onPress={() => void finishOnboarding('/settings/restore')}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="tabTitle">
          Your records stay on this phone
        </AppText>
        <AppText tone="supporting">
          There is no account. Vehicles, photos, receipts and trips are stored only here.
        </AppText>
      </View>
      <RowGroup>
        <AiConsentRow />
        <AppText tone="supporting" style={styles.disclosure}>
          When you ask for an answer, your photo, your note and the vehicle&apos;s make, model,
          year, powertrain and mileage go to {providerName}. Everything else works with this off,
          and you can change it in Settings.
        </AppText>
      </RowGroup>
      <RowGroup>
        <ListRow title="What is sent" onPress={() => router.push('/settings/ai-access')} />
        <ListRow title="Privacy notice" onPress={() => router.push('/settings/privacy')} />
        <ListRow title="Terms of use" onPress={() => router.push('/settings/terms')} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: spacing.xs },
  introduction: { gap: spacing.sm, paddingBottom: spacing.sm },
  disclosure: { padding: spacing.lg },
});
