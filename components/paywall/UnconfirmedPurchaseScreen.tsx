import { describeProblem } from '@components/subscription/describeProblem';
import { UNCONFIRMED_PURCHASE_TEXT } from '@components/subscription/PendingPurchaseNotice';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { useServices } from '@context/RuntimeContext';
import { usePurchaseFlow } from '@hooks/usePurchaseFlow';

/** Replaces the offer, so that a user who has paid is not asked to pay again. */
export function UnconfirmedPurchaseScreen() {
  const { storeName } = useServices().billing;
  const { showToast } = useOverlays();
  const { runningTask, recheck } = usePurchaseFlow((outcome) => {
    const problem = describeProblem(outcome, storeName);
    if (problem) showToast({ message: problem, isError: true });
  });

  return (
    <StackScreen title="" backButton="close">
      <EmptyState icon="clock-outline" {...UNCONFIRMED_PURCHASE_TEXT}>
        <Button label="Check again" isBusy={runningTask !== null} onPress={recheck} />
      </EmptyState>
    </StackScreen>
  );
}
