import { z } from 'zod';

import { distanceUnitSchema, MIN_MODEL_YEAR, POWERTRAINS } from '@contracts/common';
import { type CalendarDate, getYear } from '@lib/domain/calendarDate';

import { allowBlank, createTextField, odometerField, requireField } from './fieldSchemas';

function createYearField(today: CalendarDate) {
  const maxYear = getYear(today) + 1;
  const message = `Enter ${MIN_MODEL_YEAR} to ${maxYear}.`;
  return z
    .string()
    .regex(/^\d{4}$/, message)
    .transform(Number)
    .pipe(z.number().min(MIN_MODEL_YEAR, message).max(maxYear, message));
}

export function createEditVehicleSchema(today: CalendarDate) {
  return z.object({
    make: requireField(createTextField(), 'Enter the make.'),
    model: requireField(createTextField(), 'Enter the model.'),
    year: requireField(createYearField(today), 'Enter the year.'),
    nickname: allowBlank(createTextField()),
    unit: distanceUnitSchema,
  });
}

export function createAddVehicleSchema(today: CalendarDate) {
  return createEditVehicleSchema(today).extend({
    powertrain: z.enum(POWERTRAINS, 'Choose what powers this vehicle.'),
    odometer: requireField(odometerField, 'Enter the odometer.'),
  });
}
