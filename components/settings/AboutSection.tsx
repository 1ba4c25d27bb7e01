import Constants from 'expo-constants';

import { Footnote } from '@components/ui/Footnote';

import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';

export function AboutSection() {
  return (
    <>
      <SettingsSection title="About">
        <LinkRow href="/settings/privacy" icon="shield-lock-outline" title="Privacy notice" />
        <LinkRow href="/settings/terms" icon="text-box-outline" title="Terms of use" />
        <LinkRow href="/settings/disclaimer" icon="information-outline" title="Disclaimer" />
      </SettingsSection>
      <Footnote>Milewright {Constants.expoConfig?.version}</Footnote>
    </>
  );
}
