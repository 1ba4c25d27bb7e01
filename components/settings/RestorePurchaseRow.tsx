import { describeProblem } from '@components/subscription/describeProblem';
import { ListRow } from '@components/ui/ListRow';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useServices } from '@context/RuntimeContext';
import { usePurchaseFlow } from '@hooks/usePurchaseFlow';

export function RestorePurchaseRow() {
  const { storeName } = useServices().billing;
  const { showToast } = useOverlays();
  const { runningTask, restore } = usePurchaseFlow((outcome) => {
    const problem = describeProblem(outcome, storeName);
    showToast(problem ? { message: problem, isError: true } : { message: 'Pro restored' });
  });
  return (
    <ListRow
      icon="restore"
      title="Restore purchase"
      detail={runningTask ? 'Restoring…' : 'If you already subscribed'}
      trailing={null}
      onPress={restore}
    />
  );
}
