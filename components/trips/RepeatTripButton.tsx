import { useState } from 'react';

import { showMileageTab } from '@components/mileage/showMileageTab';
import { Button } from '@components/ui/Button';
import { playHaptic } from '@components/ui/haptics';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import type { Trip } from '@lib/domain/records/trip';
import { removeRecord } from '@stores/recordActions';
import { repeatTrip } from '@stores/tripActions';

export function RepeatTripButton({ trip }: { trip: Trip }) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { showToast } = useOverlays();
  const [isBusy, setIsBusy] = useState(false);

  async function repeatWithUndo() {
    const newTrip = await repeatTrip(runtime, trip);
    const undo = () => void runAction(removeRecord(runtime, 'trips', newTrip), "Couldn't undo.");
    playHaptic('success');
    showToast({ message: 'Trip added for today', action: { label: 'Undo', onPress: undo } });
    showMileageTab(newTrip.date);
  }

  async function submitRepeat() {
    setIsBusy(true);
    if (!(await runAction(repeatWithUndo()))) setIsBusy(false);
  }

  return (
    <Button
      label="Repeat today"
      icon="repeat"
      isBusy={isBusy}
      onPress={() => void submitRepeat()}
    />
  );
}
