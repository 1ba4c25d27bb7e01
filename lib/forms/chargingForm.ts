import { z } from 'zod';

import { MAX_CHARGING_KWH } from '@constants/limits';
import type { CalendarDate } from '@lib/domain/calendarDate';
import {
  CHARGING_LOCATION_TYPES,
  type ChargingLocationType,
  type ChargingSession,
} from '@lib/domain/records/evLogs';
import { formatAmountInput, formatWholeNumberInput } from '@lib/format/formatNumber';

import {
  allowBlank,
  amountField,
  createDateField,
  createDecimalField,
  createWholeNumberField,
  requireField,
} from './fieldSchemas';

const percentField = allowBlank(createWholeNumberField(0, 100));

export function createChargingFormSchema(today: CalendarDate) {
  return z
    .object({
      date: createDateField(today),
      locationType: z.enum(CHARGING_LOCATION_TYPES),
      kwh: requireField(createDecimalField(MAX_CHARGING_KWH, 'kWh'), 'Enter the energy added.'),
      costCents: allowBlank(amountField),
      startPercent: percentField,
      endPercent: percentField,
    })
    .refine(
      ({ startPercent, endPercent }) =>
        startPercent === null || endPercent === null || endPercent >= startPercent,
      { path: ['endPercent'], error: "The end can't be below the start." },
    );
}

export type ChargingFormValues = z.input<ReturnType<typeof createChargingFormSchema>>;

export function createEmptyChargingValues(
  date: CalendarDate,
  locationType: ChargingLocationType = 'home',
): ChargingFormValues {
  return { date, locationType, kwh: '', costCents: '', startPercent: '', endPercent: '' };
}

export function toChargingFormValues(session: ChargingSession): ChargingFormValues {
  return {
    date: session.date,
    locationType: session.locationType,
    kwh: String(session.kwh),
    costCents: formatAmountInput(session.costCents),
    startPercent: formatWholeNumberInput(session.startPercent),
    endPercent: formatWholeNumberInput(session.endPercent),
  };
}
