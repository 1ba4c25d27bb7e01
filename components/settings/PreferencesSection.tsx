import type { ChoiceOption } from '@components/ui/choice';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import { useData } from '@hooks/useData';
import { useHasAiConsent } from '@hooks/usePlan';
import type { Settings } from '@lib/domain/records/documents';
import { updateSettings } from '@stores/settingsActions';

import { ChoiceRow } from './ChoiceRow';
import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';

const UNIT_OPTIONS: ChoiceOption<Settings['defaultUnit']>[] = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
];

const APPEARANCE_OPTIONS: ChoiceOption<Settings['appearance']>[] = [
  { value: 'system', label: 'Match phone', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function PreferencesSection() {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const settings = useData((state) => state.settings);
  const hasAiConsent = useHasAiConsent();
  const saveSettings = (fields: Partial<Settings>) =>
    void runAction(updateSettings(runtime, fields));

  return (
    <SettingsSection title="Preferences">
      <LinkRow
        href="/settings/ai-access"
        icon="creation-outline"
        title="AI access"
        detail={`${hasAiConsent ? 'On' : 'Off'} · See what is sent`}
      />
      <ChoiceRow
        label="Units"
        icon="ruler"
        message="For vehicles you add from now on. To change one you already have, edit it under Vehicles."
        options={UNIT_OPTIONS}
        value={settings.defaultUnit}
        onChange={(defaultUnit) => saveSettings({ defaultUnit })}
      />
      <ChoiceRow
        label="Appearance"
        icon="circle-half-full"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => saveSettings({ appearance })}
      />
    </SettingsSection>
  );
}
