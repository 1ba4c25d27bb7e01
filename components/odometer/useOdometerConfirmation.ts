import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useRuntime } from '@context/RuntimeContext';
import { useToday } from '@hooks/useClock';
import type { CalendarDate } from '@lib/domain/calendarDate';
import { editDistance } from '@lib/domain/distance';
import type { OdometerSource } from '@lib/domain/odometer';
import { getCorrectionTime, type OdometerConflict } from '@lib/domain/odometerConflict';
import type { Odometer } from '@lib/domain/records/fields';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { formatDistance } from '@lib/format/formatNumber';
import { describeOdometerEntry } from '@lib/format/odometerText';
import { checkOdometer } from '@stores/odometerActions';

interface TypedOdometer {
  date: CalendarDate;
  /** In the vehicle's display unit. */
  value: number;
  /** The record being edited or replaced. */
  previous?: { id: string; date: CalendarDate; odometer: Odometer | null };
}

const CONFLICT_PHRASES: Record<OdometerConflict['kind'], string> = {
  belowPrevious: 'is lower',
  aboveNext: 'is higher, on an earlier date',
  implausibleIncrease: 'would mean more than 1,500 miles a day',
};

/**
 * Returns a function that checks a typed odometer against its neighbours and asks the user about
 * a conflict. It resolves to the odometer to store, or to false when the user goes back.
 */
export function useOdometerConfirmation(vehicle: Vehicle, source: OdometerSource) {
  const runtime = useRuntime();
  const today = useToday();
  const { confirm, choose } = useOverlays();
  const { unit } = vehicle;

  async function resolveConflict(conflict: OdometerConflict, { date, value }: TypedOdometer) {
    const valueText = formatDistance(value, unit);
    const entryText = describeOdometerEntry(conflict.entry, unit, today);
    const message = `${entryText} ${valueText} ${CONFLICT_PHRASES[conflict.kind]}.`;
    const cancelLabel = 'Go back';

    // Older trips are not always in memory, so a trip cannot carry a correction.
    if (conflict.kind !== 'belowPrevious' || source === 'trips') {
      const request = {
        title: 'Is that right?',
        message,
        confirmLabel: 'Yes, save it',
        cancelLabel,
      };
      return (await confirm(request)) ? 'keep' : null;
    }
    const title = 'Correct the odometer?';
    const confirmLabel = `Correct it to ${valueText}`;
    if (source === 'odometerReadings' || conflict.entry.date !== date) {
      return (await confirm({ title, message, confirmLabel, cancelLabel })) ? 'correct' : null;
    }
    return choose<'correct' | 'keep'>({
      title,
      message,
      options: [
        { value: 'correct', label: confirmLabel, icon: 'pencil-outline' },
        { value: 'keep', label: 'This was earlier today', icon: 'clock-outline' },
      ],
    });
  }

  return async (typed: TypedOdometer): Promise<Odometer | false> => {
    const { date, value, previous } = typed;
    const stored = previous?.odometer;
    const odometer = { ...stored, ...editDistance(stored, value, unit) };
    const isUntouched = odometer.value === stored?.value && odometer.unit === stored.unit;
    if (isUntouched && previous?.date === date) return odometer;

    const input = { source, date, value, replacedRecordId: previous?.id };
    const conflict = await checkOdometer(runtime, vehicle, input);
    if (!conflict) return odometer;
    const answer = await resolveConflict(conflict, typed);
    if (answer === 'correct')
      return { ...odometer, correctedAt: getCorrectionTime(conflict, Date.now()) };
    return answer === 'keep' && odometer;
  };
}
