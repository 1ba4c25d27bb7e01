import { router } from 'expo-router';
import { z } from 'zod';

import { useOdometerConfirmation } from '@components/odometer/useOdometerConfirmation';
import { useRecordRemoval } from '@components/records/useRecordRemoval';
import { FormSheet } from '@components/ui/form/FormSheet';
import { ListRow } from '@components/ui/ListRow';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { RowGroup } from '@components/ui/RowGroup';
import { useRuntime } from '@context/RuntimeContext';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import { getCurrentOdometer } from '@lib/domain/odometer';
import type { Completion, ScheduleItem } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { formatDistanceInput, formatWholeNumberInput } from '@lib/format/formatNumber';
import { allowBlank, createDateField, odometerField } from '@lib/forms/fieldSchemas';
import { createBaseRecord, saveRecord } from '@stores/recordActions';

import { CompletionFields, type CompletionValues } from './CompletionFields';
import { ServiceRecordLink } from './ServiceRecordLink';

export interface CompletionOptions {
  /** The completion to edit. */
  completion?: Completion;
  /** Starts blank, for work that was done before today. */
  isInThePast?: boolean;
}

interface CompletionSheetProps extends CompletionOptions {
  vehicle: Vehicle;
  item: ScheduleItem;
  onClose: () => void;
}

function openCostForm(completion: Completion): void {
  router.push(`/service-records/add?completionId=${completion.id}`);
}

export function CompletionSheet({
  vehicle,
  item,
  completion,
  isInThePast,
  onClose,
}: CompletionSheetProps) {
  const runtime = useRuntime();
  const { showToast } = useOverlays();
  const { odometerEntries, today } = useVehicleStatus(vehicle);
  const confirmOdometer = useOdometerConfirmation(vehicle, 'completions');
  const removeCompletion = useRecordRemoval('completions', 'Entry');

  function getInitialValues(): CompletionValues {
    if (completion) {
      return {
        date: completion.date,
        odometer: formatDistanceInput(completion.odometer, vehicle.unit),
      };
    }
    if (isInThePast) return { date: '', odometer: '' };
    return { date: today, odometer: formatWholeNumberInput(getCurrentOdometer(odometerEntries)) };
  }

  async function saveCompletion({
    date,
    odometer: value,
  }: {
    date: string;
    odometer: number | null;
  }) {
    const odometer =
      value === null ? null : await confirmOdometer({ date, value, previous: completion });
    if (odometer === false) return false;
    const baseRecord = completion ?? createBaseRecord(runtime, vehicle.id, date);
    const saved = { ...baseRecord, code: item.code, date, odometer };
    await saveRecord(runtime, 'completions', saved);
    return saved;
  }

  return (
    <FormSheet
      title={item.title}
      onClose={onClose}
      initialValues={getInitialValues()}
      schema={z.object({ date: createDateField(today), odometer: allowBlank(odometerField) })}
      submitLabel={completion ? 'Save changes' : 'Save as done'}
      onSubmit={saveCompletion}
      onSaved={(saved) =>
        showToast({
          message: 'Marked done',
          action: { label: 'Log the cost', onPress: () => openCostForm(saved) },
        })
      }
      deleteAction={
        completion && { label: 'Delete entry', onPress: () => removeCompletion(completion) }
      }
    >
      <CompletionFields unit={vehicle.unit} isOdometerSuggested={!completion} />
      {completion ? (
        <RowGroup>
          <ListRow
            icon="receipt-text-plus-outline"
            title="Log the cost"
            detail="Turns this into a service record"
            onPress={() => {
              onClose();
              openCostForm(completion);
            }}
          />
        </RowGroup>
      ) : (
        <ServiceRecordLink item={item} onLinked={onClose} />
      )}
    </FormSheet>
  );
}
