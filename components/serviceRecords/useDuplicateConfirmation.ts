import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useRecords } from '@hooks/useData';
import { useScheduleTitles } from '@hooks/useScheduleTitles';
import type { ServiceRecord } from '@lib/domain/records/maintenance';
import { type DateAndTotal, findDuplicateRecord, getServiceTitle } from '@lib/domain/serviceRecord';
import { formatFullDate } from '@lib/format/formatDate';

/**
 * Returns a function that resolves to whether to go on saving. It asks at save time, because a
 * scanned receipt is often saved without scrolling to its total.
 */
export function useDuplicateConfirmation(vehicleId: string, editedRecord?: ServiceRecord) {
  const { confirm } = useOverlays();
  const records = useRecords(vehicleId, 'serviceRecords');
  const titles = useScheduleTitles(vehicleId);

  return async (candidate: DateAndTotal): Promise<boolean> => {
    const duplicate = findDuplicateRecord(records, candidate, editedRecord);
    if (!duplicate) return true;
    return confirm({
      title: 'Already in your history?',
      message: `“${getServiceTitle(duplicate, titles)}” on ${formatFullDate(duplicate.date)} has the same total.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Go back',
    });
  };
}
