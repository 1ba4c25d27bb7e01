import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useActionRunner } from '@components/ui/overlay/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import type { CollectionName, RecordOf } from '@lib/domain/records/collections';
import { removeRecord } from '@stores/recordActions';

/** Returns a function that deletes a record, offers Undo, and resolves to whether it deleted. */
export function useRecordRemoval<Name extends CollectionName>(collection: Name, noun: string) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { showToast } = useOverlays();

  return async (record: RecordOf<Name>): Promise<boolean> => {
    try {
      const { undo, finalize } = await removeRecord(runtime, collection, record);
      showToast({
        message: `${noun} deleted`,
        action: {
          label: 'Undo',
          onPress: () => runAction(undo, { failureMessage: "Couldn't undo." }),
        },
        onExpire: () => void finalize(),
      });
      return true;
    } catch {
      showToast({ isError: true, message: "Couldn't delete. Try again." });
      return false;
    }
  };
}
