import { ListRow } from '@components/ui/ListRow';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { RowGroup } from '@components/ui/RowGroup';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import { useRecords } from '@hooks/useData';
import type { ScheduleItem } from '@lib/domain/records/maintenance';
import { formatFullDate } from '@lib/format/formatDate';
import { joinDetails } from '@lib/format/joinDetails';
import { linkServiceRecord } from '@stores/scheduleActions';

const MAX_OPTION_COUNT = 20;

/** Offers the recent service records as the occasion on which `item` was done. */
export function ServiceRecordLink({
  item,
  onLinked,
}: {
  item: ScheduleItem;
  onLinked: () => void;
}) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { choose, showToast } = useOverlays();
  const records = useRecords(item.vehicleId, 'serviceRecords')
    .filter(({ scheduleCodes }) => !scheduleCodes.includes(item.code))
    .slice(0, MAX_OPTION_COUNT);
  if (records.length === 0) return null;

  async function chooseAndLink() {
    const recordId = await choose({
      title: 'Which service was it?',
      options: records.map(({ id, date, shop, lineItems }) => ({
        value: id,
        label: joinDetails(formatFullDate(date), shop),
        detail: lineItems.map(({ description }) => description).join(', '),
      })),
    });
    const record = records.find(({ id }) => id === recordId);
    if (!record || !(await runAction(linkServiceRecord(runtime, item, record)))) return;
    onLinked();
    showToast({ message: 'Marked done' });
  }

  return (
    <RowGroup>
      <ListRow
        icon="link-variant"
        title="Link a service record"
        detail="Uses its date and odometer"
        onPress={() => void chooseAndLink()}
      />
    </RowGroup>
  );
}
