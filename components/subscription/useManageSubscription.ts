import { useActionRunner } from '@components/ui/useActionRunner';
import { useServices } from '@context/RuntimeContext';

export function useManageSubscription(): () => void {
  const { billing } = useServices();
  const runAction = useActionRunner();
  return () => void runAction(billing.openManagementPage(), `Couldn't open ${billing.storeName}.`);
}
