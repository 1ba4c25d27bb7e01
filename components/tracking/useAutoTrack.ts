import { router } from 'expo-router';
import { useState } from 'react';

import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import { startTracking, stopTracking } from '@stores/trackingActions';

/** The two directions of the Auto-track switch. */
export function useAutoTrack(vehicleId: string) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { confirm } = useOverlays();
  const [isBusy, setIsBusy] = useState(false);

  async function confirmFirstUse(): Promise<boolean> {
    if ((await runtime.services.locationTracker.getAccess()) !== 'undetermined') return true;
    return confirm({
      title: 'Measure drives with GPS',
      message:
        'Milewright uses your precise location from when you start a drive until you stop it, also with the screen locked. The route stays on this phone and is deleted when you save or discard the trip.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
  }

  async function startDrive() {
    if (!(await confirmFirstUse())) return;
    const result = await startTracking(runtime, vehicleId);
    if (result === 'started') router.navigate('/tracking');
    else router.navigate({ pathname: '/trips/add', params: { locationProblem: result } });
  }

  async function stopDrive() {
    const stopResult = await stopTracking(runtime);
    router.navigate({ pathname: '/tracking', params: { stopResult } });
  }

  async function setTracking(isOn: boolean) {
    setIsBusy(true);
    if (isOn) await runAction(startDrive(), "Couldn't start tracking. Try again.");
    else await runAction(stopDrive(), "Couldn't stop tracking. Try again.");
    setIsBusy(false);
  }

  return { isBusy, setTracking };
}
