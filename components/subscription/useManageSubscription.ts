import { useActionRunner } from '@components/ui/overlay/useActionRunner';
import { useServices } from '@context/ServicesContext';

export function useManageSubscription(): () => void {
  const { billing } = useServices();
  const runAction = useActionRunner();
  return () =>
    runAction(() => billing.openManagementPage(), {
      failureMessage: `Couldn't open ${billing.storeName}.`,
    });
}
