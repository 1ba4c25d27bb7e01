import { type TaskDescription, useTaskRunner } from '@components/tasks/useTaskRunner';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useRuntime } from '@context/RuntimeContext';
import { shareExport } from '@stores/backupActions';

import { describeUnreadableValues } from './describeUnreadableValues';

const EXPORT_TASK: TaskDescription = {
  title: 'Exporting',
  stepLabels: { records: 'Writing records', commit: 'Choose where to save it' },
  failureMessage: "Couldn't create the export. Check your phone's free space and try again.",
};

/** Returns the handler of "Export all data", which shares the records as JSON without photos. */
export function useDataExport(): () => Promise<void> {
  const runtime = useRuntime();
  const runTask = useTaskRunner();
  const { showToast } = useOverlays();

  return async function exportAllData() {
    const outcome = await runTask(EXPORT_TASK, (report) => shareExport(runtime, report));
    if (outcome.status === 'failed') showToast({ message: outcome.message, isError: true });
    if (outcome.status !== 'done') return;

    const { unreadableValueCount } = outcome.result;
    showToast(
      unreadableValueCount > 0
        ? { message: describeUnreadableValues(unreadableValueCount), isError: true }
        : { message: 'Export created' },
    );
  };
}
