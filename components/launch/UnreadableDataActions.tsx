import { ListRow } from '@components/ui/ListRow';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { RowGroup } from '@components/ui/RowGroup';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import {
  discardUnreadableValues,
  exportUnreadableValues,
  retryUnreadableValues,
} from '@stores/unreadableDataActions';

export function UnreadableDataActions() {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { confirm } = useOverlays();

  async function confirmAndDiscard() {
    const isConfirmed = await confirm({
      title: "Delete what won't open?",
      message: "This can't be undone. Export it first if you may want to recover it.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(discardUnreadableValues(runtime), "Couldn't delete.");
  }

  return (
    <RowGroup>
      <ListRow
        icon="refresh"
        title="Try again"
        onPress={() => void runAction(retryUnreadableValues(runtime))}
      />
      <ListRow
        icon="export-variant"
        title="Export the raw data"
        detail="A text file that may still show what was saved"
        onPress={() => void runAction(exportUnreadableValues(runtime), "Couldn't export.")}
      />
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title="Delete these parts"
        onPress={() => void confirmAndDiscard()}
      />
    </RowGroup>
  );
}
