import type { ReactNode } from 'react';

import { useOdometerConfirmation } from '@components/odometer/useOdometerConfirmation';
import { FormDateField } from '@components/ui/form/FormDateField';
import { FormScreen } from '@components/ui/form/FormScreen';
import { FormTextField } from '@components/ui/form/FormTextField';
import type { FormProps } from '@components/ui/form/useForm';
import { useToday } from '@hooks/useClock';
import type { CalendarDate } from '@lib/domain/calendarDate';
import { convertToWholeUnits } from '@lib/domain/distance';
import type { Trip } from '@lib/domain/records/trip';
import type { Vehicle } from '@lib/domain/records/vehicle';
import type { TripFields } from '@lib/domain/trip';
import { createTripFormSchema, type TripFormValues } from '@lib/forms/tripForm';

import { DeductionFields } from './DeductionFields';
import { DistanceFields } from './DistanceFields';
import { RateChangeNotice } from './RateChangeNotice';
import { TripTextField } from './TripTextField';

type SharedFormProps = Pick<
  FormProps<TripFormValues, TripFields, CalendarDate>,
  'initialValues' | 'onSaved' | 'deleteAction'
>;

interface TripFormProps extends SharedFormProps {
  title: string;
  vehicle: Vehicle;
  /** The trip being edited. It is edited in the unit that it was entered in, so nothing converts. */
  trip?: Trip;
  saveTrip: (fields: TripFields) => Promise<unknown>;
  /** Shown above the fields. */
  children?: ReactNode;
}

function getEndOdometer({ endOdometer, unit }: TripFields) {
  return endOdometer === null ? null : { value: endOdometer, unit };
}

/** Adds, edits and reviews trips. `onSaved` receives the trip's date. */
export function TripForm({ vehicle, trip, saveTrip, children, ...formProps }: TripFormProps) {
  const today = useToday();
  const confirmOdometer = useOdometerConfirmation(vehicle, 'trips');
  const unit = trip?.unit ?? vehicle.unit;

  async function confirmAndSave(fields: TripFields) {
    const endOdometer = getEndOdometer(fields);
    if (endOdometer) {
      const confirmedOdometer = await confirmOdometer({
        date: fields.date,
        value: convertToWholeUnits(endOdometer, vehicle.unit),
        previous: trip && { id: trip.id, date: trip.date, odometer: getEndOdometer(trip) },
      });
      if (!confirmedOdometer) return false;
    }
    await saveTrip(fields);
    return fields.date;
  }

  return (
    <FormScreen
      {...formProps}
      schema={createTripFormSchema(unit, today)}
      submitLabel="Save trip"
      successMessage="Trip saved"
      onSubmit={confirmAndSave}
    >
      {children}
      <DeductionFields unit={unit} trip={trip} />
      <DistanceFields unit={unit} />
      <FormDateField name="date" label="Date" />
      {trip && <RateChangeNotice trip={trip} />}
      <TripTextField name="purpose" label="Purpose" vehicleId={vehicle.id} />
      <TripTextField name="destination" label="Destination" vehicleId={vehicle.id} />
      <FormTextField
        name="parkingAndTolls"
        label="Parking and tolls"
        keypad="decimal"
        prefix="$"
        hint="Optional. On business trips they are deductible on top of the rate."
        isLast
      />
    </FormScreen>
  );
}
