import type { z } from 'zod';

import { Chip, ChipGroup } from '@components/ui/Chip';
import { Columns } from '@components/ui/Columns';
import { Footnote } from '@components/ui/Footnote';
import { FormScreen } from '@components/ui/form/FormScreen';
import { FormTextField } from '@components/ui/form/FormTextField';
import { Notice } from '@components/ui/Notice';
import { useRuntime } from '@context/RuntimeContext';
import { editDistance } from '@lib/domain/distance';
import type { ScheduleItem } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { findDefaultInterval } from '@lib/domain/scheduleItems';
import { describeInterval } from '@lib/format/scheduleText';
import { formatIntervalFields, scheduleItemFormSchema } from '@lib/forms/scheduleItemForm';
import { saveRecord } from '@stores/recordActions';
import { addCustomItem } from '@stores/scheduleActions';

/** Each is due once a year in most places. */
const SUGGESTED_TITLES = ['Registration', 'Inspection', 'Wiper blades'];

interface ScheduleItemFormProps {
  vehicle: Vehicle;
  /** Omit to add a custom item. */
  item?: ScheduleItem;
}

export function ScheduleItemForm({ vehicle, item }: ScheduleItemFormProps) {
  const runtime = useRuntime();
  const { unit } = vehicle;
  const defaultInterval = item && findDefaultInterval(vehicle.powertrain, item.code);

  function saveItem({ title, distance, months }: z.infer<typeof scheduleItemFormSchema>) {
    const intervalDistance =
      distance === null ? null : editDistance(item?.intervalDistance, distance, unit);
    const fields = { title, intervalDistance, intervalMonths: months };
    return item
      ? saveRecord(runtime, 'scheduleItems', { ...item, ...fields })
      : addCustomItem(runtime, vehicle.id, fields);
  }

  return (
    <FormScreen
      title={item ? 'Edit item' : 'Add an item'}
      initialValues={{ title: item?.title ?? '', ...formatIntervalFields(item, unit) }}
      schema={scheduleItemFormSchema}
      submitLabel="Save item"
      onSubmit={saveItem}
      successMessage="Schedule updated"
    >
      {({ values, setValues }) => (
        <>
          <FormTextField name="title" label="Name" />
          {!item && (
            <ChipGroup>
              {SUGGESTED_TITLES.map((title) => (
                <Chip
                  key={title}
                  label={title}
                  onPress={() =>
                    void setValues({ ...values, title, months: values.months || '12' })
                  }
                />
              ))}
            </ChipGroup>
          )}
          <Columns>
            <FormTextField name="distance" label="Distance" keypad="whole" suffix={unit} />
            <FormTextField name="months" label="Time" keypad="whole" suffix="months" isLast />
          </Columns>
          <Footnote icon="repeat">
            How often it is due. With both, whichever comes first counts.
          </Footnote>
          {defaultInterval && (
            <Notice
              title="General guidance"
              message={`${describeInterval(defaultInterval, unit)}. Your owner's manual comes first.`}
              action={{
                label: 'Use this interval',
                onPress: () =>
                  void setValues({ ...values, ...formatIntervalFields(defaultInterval, unit) }),
              }}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
