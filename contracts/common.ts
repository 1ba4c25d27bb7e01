import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
export const MAX_ODOMETER = 2_000_000;
export const MAX_AMOUNT_CENTS = 100_000_000;
export const MIN_MODEL_YEAR = 1950;
export const MAX_REQUEST_BYTES = 4 * 1024 * 1024;

export const POWERTRAINS = ['gas', 'diesel', 'hev', 'phev', 'bev', 'fcev'] as const;
export const powertrainSchema = z.enum(POWERTRAINS);
export type Powertrain = z.infer<typeof powertrainSchema>;

export const distanceUnitSchema = z.enum(['mi', 'km']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export const vehicleDescriptionSchema = z.strictObject({
  make: z.string().min(1).max(MAX_NAME_LENGTH),
  model: z.string().min(1).max(MAX_NAME_LENGTH),
  year: z.int().min(MIN_MODEL_YEAR).max(9999),
  powertrain: powertrainSchema,
});
export type VehicleDescription = z.infer<typeof vehicleDescriptionSchema>;

/** Base64 of a JPEG file. `/9j/` is the encoded start-of-image marker. */
export const jpegBase64Schema = z.string().startsWith('/9j/');
