import round from 'lodash/round';
import { z } from 'zod';

import { MAX_RATE_CENTS_PER_MILE, MAX_TRIP_DISTANCE } from '@constants/limits';
import type { DistanceUnit } from '@contracts/common';
import { type CalendarDate, getYear } from '@lib/domain/calendarDate';
import { FIRST_RATE_YEAR } from '@lib/domain/mileageRate';
import type { TripFields } from '@lib/domain/trip';
import {
  formatAmountInput,
  formatDistance,
  formatWholeNumberInput,
} from '@lib/format/formatNumber';

import {
  allowBlank,
  amountField,
  createDateField,
  createDecimalField,
  createTextField,
  odometerField,
  requireField,
} from './fieldSchemas';

export interface TripFormValues {
  date: string;
  entryMode: 'distance' | 'odometer';
  distance: string;
  startOdometer: string;
  endOdometer: string;
  purpose: string;
  destination: string;
  isBusiness: boolean;
  isCommute: boolean;
  parkingAndTolls: string;
}

export function createTripFormValues(trip: Partial<TripFields> & Pick<TripFields, 'date'>) {
  const { startOdometer = null, endOdometer = null } = trip;
  return {
    date: trip.date,
    entryMode: endOdometer === null ? 'distance' : 'odometer',
    distance: trip.distance?.toString() ?? '',
    startOdometer: formatWholeNumberInput(startOdometer),
    endOdometer: formatWholeNumberInput(endOdometer),
    purpose: trip.purpose ?? '',
    destination: trip.destination ?? '',
    isBusiness: trip.isBusiness ?? true,
    isCommute: trip.isCommute ?? false,
    parkingAndTolls: formatAmountInput(trip.parkingAndTollsCents ?? null),
  } satisfies TripFormValues;
}

/** Validates only the fields of the chosen entry mode. The live deduction needs nothing else. */
export function createTripDistanceSchema(unit: DistanceUnit) {
  const distanceField = createDecimalField(MAX_TRIP_DISTANCE, unit)
    // The tax report prints hundredths, and its figures must multiply out.
    .transform((distance) => round(distance, 2))
    .refine((distance) => distance > 0, 'Enter at least 0.01.');

  const odometerSchema = z
    .object({
      entryMode: z.literal('odometer'),
      startOdometer: requireField(odometerField, 'Enter the start reading.'),
      endOdometer: requireField(odometerField, 'Enter the end reading.'),
    })
    .superRefine(({ startOdometer, endOdometer }, context) => {
      if (context.issues.length > 0) return;
      const addIssue = (message: string) =>
        context.addIssue({ code: 'custom', path: ['endOdometer'], message });
      if (endOdometer <= startOdometer) addIssue('Must be more than the start.');
      if (endOdometer - startOdometer > MAX_TRIP_DISTANCE) {
        addIssue(`The limit is ${formatDistance(MAX_TRIP_DISTANCE, unit)} a trip.`);
      }
    });

  return z
    .discriminatedUnion('entryMode', [
      z.object({
        entryMode: z.literal('distance'),
        distance: requireField(distanceField, 'Enter the distance.'),
      }),
      odometerSchema,
    ])
    .transform((entry) => {
      if (entry.entryMode === 'distance') {
        return { unit, distance: entry.distance, startOdometer: null, endOdometer: null };
      }
      const { startOdometer, endOdometer } = entry;
      return { unit, distance: endOdometer - startOdometer, startOdometer, endOdometer };
    });
}

export function createTripFormSchema(
  unit: DistanceUnit,
  today: CalendarDate,
): z.ZodType<TripFields> {
  const detailsSchema = z
    .object({
      date: createDateField(today).refine(
        (date) => getYear(date) >= FIRST_RATE_YEAR,
        `Mileage rates go back to ${FIRST_RATE_YEAR}.`,
      ),
      purpose: allowBlank(createTextField()),
      destination: allowBlank(createTextField()),
      isBusiness: z.boolean(),
      isCommute: z.boolean(),
      parkingAndTolls: allowBlank(amountField),
    })
    .transform(({ parkingAndTolls, isCommute, ...details }) => ({
      ...details,
      isCommute: isCommute && !details.isBusiness,
      parkingAndTollsCents: parkingAndTolls,
    }));
  return z.intersection(createTripDistanceSchema(unit), detailsSchema);
}

export const rateFormSchema = z.object({
  rate: requireField(
    createDecimalField(MAX_RATE_CENTS_PER_MILE, 'cents')
      // The IRS also writes its rates in dollars, as 0.725.
      .refine((rate) => rate >= 1, 'Enter the rate in cents, like 72.5.')
      .refine((rate) => round(rate, 1) === rate, 'Use at most one decimal, like 72.5.'),
    'Enter the rate.',
  ),
});
