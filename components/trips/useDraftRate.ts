import { useFormField } from '@components/ui/form/useFormField';
import { useRateOverrides } from '@hooks/useMileageRates';
import type { CalendarDate } from '@lib/domain/calendarDate';
import { getRateAfterEdit, getRateOnDate, type TripRate } from '@lib/domain/mileageRate';
import type { Trip } from '@lib/domain/records/trip';

/** The rate that the trip form would save now. `editedTrip` is undefined for a new trip. */
export function useDraftRate(editedTrip: Trip | undefined): TripRate {
  const date = useFormField<CalendarDate>('date').value;
  const overrides = useRateOverrides();
  return editedTrip
    ? getRateAfterEdit(editedTrip, date, overrides)
    : getRateOnDate(date, overrides);
}
