import { z } from 'zod';

import { useRecordRemoval } from '@components/records/useRecordRemoval';
import { FormDateField } from '@components/ui/form/FormDateField';
import { FormSheet } from '@components/ui/form/FormSheet';
import { FormTextField } from '@components/ui/form/FormTextField';
import { useRuntime } from '@context/RuntimeContext';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import type { OdometerReading } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { formatDistanceInput } from '@lib/format/formatNumber';
import { describeOdometerEntry } from '@lib/format/odometerText';
import { createDateField, odometerField, requireField } from '@lib/forms/fieldSchemas';
import { createBaseRecord, saveRecord } from '@stores/recordActions';

import { useOdometerConfirmation } from './useOdometerConfirmation';

interface OdometerSheetProps {
  vehicle: Vehicle;
  /** Omit to add a reading. */
  reading?: OdometerReading;
  onClose: () => void;
}

export function OdometerSheet({ vehicle, reading, onClose }: OdometerSheetProps) {
  const runtime = useRuntime();
  const { odometerEntries, records, today } = useVehicleStatus(vehicle);
  const confirmOdometer = useOdometerConfirmation(vehicle, 'odometerReadings');
  const removeReading = useRecordRemoval('odometerReadings', 'Reading');
  const [latestEntry] = odometerEntries;
  // The schedule needs a starting point.
  const isRemovable = reading && records.odometerReadings.length > 1;

  async function saveReading({ date, value }: { date: string; value: number }) {
    const odometer = await confirmOdometer({ date, value, previous: reading });
    if (!odometer) return false;
    const baseRecord = reading ?? createBaseRecord(runtime, vehicle.id, date);
    return saveRecord(runtime, 'odometerReadings', { ...baseRecord, date, odometer });
  }

  return (
    <FormSheet
      title={reading ? 'Edit reading' : 'Update odometer'}
      onClose={onClose}
      initialValues={{
        date: reading?.date ?? today,
        value: formatDistanceInput(reading?.odometer, vehicle.unit),
      }}
      schema={z.object({
        value: requireField(odometerField, 'Enter the odometer.'),
        date: createDateField(today),
      })}
      submitLabel="Save reading"
      onSubmit={saveReading}
      successMessage="Odometer updated"
      deleteAction={
        isRemovable ? { label: 'Delete reading', onPress: () => removeReading(reading) } : undefined
      }
    >
      <FormTextField
        name="value"
        label="Odometer"
        keypad="whole"
        suffix={vehicle.unit}
        hint={
          reading || !latestEntry
            ? undefined
            : describeOdometerEntry(latestEntry, vehicle.unit, today)
        }
        autoFocus={!reading}
        isEmphasized
        isLast
      />
      <FormDateField name="date" />
    </FormSheet>
  );
}
