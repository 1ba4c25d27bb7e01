import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import type { CollectionName, RecordOf } from '@lib/domain/records/collections';
import { removeRecord } from '@stores/recordActions';

/** Returns a function that deletes a record, offers Undo, and resolves to whether it deleted. */
export function useRecordRemoval<Name extends CollectionName>(collection: Name, noun: string) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { showToast } = useOverlays();

  async function removeWithUndo(record: RecordOf<Name>) {
    const { undo, finalize } = await removeRecord(runtime, collection, record);
    showToast({
      message: `${noun} deleted`,
      action: { label: 'Undo', onPress: () => void runAction(undo(), "Couldn't undo.") },
      onExpire: () => void finalize(),
    });
  }

  return (record: RecordOf<Name>) =>
    runAction(removeWithUndo(record), "Couldn't delete. Try again.");
}
