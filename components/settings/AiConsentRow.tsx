import { useActionRunner } from '@components/ui/useActionRunner';
import { SwitchRow } from '@components/ui/SwitchRow';
import { useRuntime } from '@context/RuntimeContext';
import { useHasAiConsent } from '@hooks/usePlan';
import { setAiConsent } from '@stores/settingsActions';

export function AiConsentRow() {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  return (
    <SwitchRow
      title="Allow AI features"
      detail={`Sends what you submit to ${runtime.services.aiClient.providerName}`}
      icon="creation-outline"
      value={useHasAiConsent()}
      onChange={(isGranted) => void runAction(setAiConsent(runtime, isGranted))}
    />
  );
}
