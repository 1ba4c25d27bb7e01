import { ListRow } from '@components/ui/ListRow';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { RowGroup } from '@components/ui/RowGroup';
import { goBack } from '@components/ui/screen/goBack';
import { SwitchRow } from '@components/ui/SwitchRow';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import { useIsReadOnly } from '@hooks/usePlan';
import type { ScheduleItem } from '@lib/domain/records/maintenance';
import { isStandardCode } from '@lib/domain/scheduleItems';
import { saveRecord } from '@stores/recordActions';
import { removeCustomItem } from '@stores/scheduleActions';

export function ScheduleItemOptions({ item }: { item: ScheduleItem }) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { confirm } = useOverlays();

  async function confirmAndRemove() {
    const isConfirmed = await confirm({
      title: `Delete ${item.title}?`,
      message: 'The times you marked it done go with it. Service records are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(removeCustomItem(runtime, item), "Couldn't delete.")))
      goBack();
  }

  return (
    <RowGroup>
      <SwitchRow
        title="Keep track of this"
        detail="Switch it off if it doesn't apply to your vehicle"
        value={item.isEnabled}
        isDisabled={useIsReadOnly(item.vehicleId)}
        onChange={(isEnabled) =>
          void runAction(saveRecord(runtime, 'scheduleItems', { ...item, isEnabled }))
        }
      />
      {!isStandardCode(item.code) && (
        <ListRow isDestructive title="Delete item" onPress={() => void confirmAndRemove()} />
      )}
    </RowGroup>
  );
}
