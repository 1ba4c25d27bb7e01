import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import { useIsPro } from '@hooks/usePlan';
import { deleteAllData } from '@stores/dataActions';

const DELETION_MESSAGE =
  "Every vehicle, record and photo will be deleted from this phone. This can't be undone, so back up first if you may need them. This month's AI usage is kept.";

/** Returns the handler of "Delete all data", which asks for confirmation first. */
export function useDataDeletion(): () => Promise<void> {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { confirm, showToast } = useOverlays();
  const isPro = useIsPro();

  return async function requestDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message: isPro ? `${DELETION_MESSAGE} Your subscription isn't canceled.` : DELETION_MESSAGE,
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const isDeleted = await runAction(
      deleteAllData(runtime),
      "Couldn't delete your data. Try again.",
    );
    if (isDeleted) showToast({ message: 'All data deleted' });
  };
}
