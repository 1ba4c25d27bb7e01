import { type TaskDescription, useTaskRunner } from '@components/tasks/useTaskRunner';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useRuntime } from '@context/RuntimeContext';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { formatCount } from '@lib/format/formatNumber';
import { type ServiceReportOptions, shareServiceReport } from '@stores/serviceReportActions';

const REPORT_TASK: TaskDescription = {
  title: 'Creating the PDF',
  stepLabels: { photos: 'Adding receipts', commit: 'Laying out pages' },
  failureMessage: "Couldn't create the PDF. Check your phone's free space and try again.",
};

export function useServiceReport(vehicle: Vehicle) {
  const runtime = useRuntime();
  const runTask = useTaskRunner();
  const { showToast } = useOverlays();

  return async function shareReport(options: ServiceReportOptions) {
    const outcome = await runTask(REPORT_TASK, (report) =>
      shareServiceReport(runtime, vehicle, options, report),
    );
    if (outcome.status === 'failed') showToast({ message: outcome.message, isError: true });
    if (outcome.status === 'done' && outcome.result.missingReceiptCount > 0) {
      const photos = formatCount(outcome.result.missingReceiptCount, 'receipt photo');
      showToast({
        message: `The PDF leaves out ${photos} that couldn't be opened.`,
        isError: true,
      });
    }
  };
}
