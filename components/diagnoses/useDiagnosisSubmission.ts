import { router, useNavigation } from 'expo-router';
import { Keyboard } from 'react-native';

import { type HapticFeedback, playHaptic } from '@components/ui/haptics';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useRuntime } from '@context/RuntimeContext';
import type { Severity } from '@contracts/diagnose';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { submitDiagnosis } from '@stores/diagnosisActions';

const SEVERITY_FEEDBACK: Record<Severity, HapticFeedback> = {
  urgent: 'error',
  soon: 'warning',
  informational: 'success',
};

/** Opens the result, unless the user has gone elsewhere meanwhile; a toast then offers it. */
export function useDiagnosisSubmission(vehicle: Vehicle): () => void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { showToast } = useOverlays();

  async function submitDraft() {
    Keyboard.dismiss();
    const diagnosis = await submitDiagnosis(runtime, vehicle);
    if (!diagnosis) {
      if (!navigation.isFocused() && runtime.diagnosisStore.getState().failure) {
        const action = { label: 'View', onPress: () => router.navigate('/diagnose') };
        showToast({ message: "Your diagnosis didn't finish", isError: true, action });
      }
      return;
    }

    playHaptic(SEVERITY_FEEDBACK[diagnosis.severity]);
    const openResult = () => router.push(`/diagnoses/${diagnosis.id}`);
    if (navigation.isFocused()) openResult();
    else
      showToast({
        message: 'Your diagnosis is ready',
        action: { label: 'View', onPress: openResult },
      });
  }

  return () => void submitDraft();
}
