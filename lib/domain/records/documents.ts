import { z } from 'zod';

import { distanceUnitSchema } from '@contracts/common';
import { verifySubscriptionRequestSchema } from '@contracts/verifySubscription';

import { calendarDateSchema, idSchema } from './fields';
import { rateSchema } from './trip';

/** The settings that follow the user to another phone. */
export const portableSettingsSchema = z.object({
  defaultUnit: distanceUnitSchema,
  appearance: z.enum(['system', 'light', 'dark']),
  rateOverridesByYear: z.record(z.string().regex(/^\d{4}$/), rateSchema),
  activeVehicleId: idSchema.nullable(),
});
export type PortableSettings = z.infer<typeof portableSettingsSchema>;

const settingsSchema = portableSettingsSchema.extend({
  hasAcceptedDisclaimer: z.boolean(),
  /** The provider that the user agreed to. Consent lapses when the configured one differs. */
  aiConsentProvider: z.string().nullable(),
  areRemindersEnabled: z.boolean(),
  lastBackupDate: calendarDateSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

const usageSchema = z.object({
  /** `YYYY-MM`, or null before the first AI call. */
  monthKey: z.string().nullable(),
  diagnoses: z.int().min(0),
  extractions: z.int().min(0),
});
export type Usage = z.infer<typeof usageSchema>;

/** A cache of the server's answer. It is never part of a backup. */
const subscriptionSchema = z.object({
  proExpiresAtMs: z.int().nullable(),
  /** The purchase behind `proExpiresAtMs`. The stores stop listing a refunded one. */
  confirmedPurchase: verifySubscriptionRequestSchema.nullable(),
  /** A purchase that the store completed and the server has not confirmed yet. */
  unconfirmedPurchase: verifySubscriptionRequestSchema.nullable(),
  /** The vehicle chosen to stay editable without Pro. Confirming Pro resets it. */
  chosenVehicleId: idSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The values that exist once per phone. */
export interface Documents {
  settings: Settings;
  usage: Usage;
  subscription: Subscription;
}
export type DocumentName = keyof Documents;

export const DOCUMENT_SCHEMAS: { [Name in DocumentName]: z.ZodType<Documents[Name]> } = {
  settings: settingsSchema,
  usage: usageSchema,
  subscription: subscriptionSchema,
};
export const DOCUMENT_NAMES = Object.keys(DOCUMENT_SCHEMAS) as DocumentName[];

export const DEFAULT_DOCUMENTS: Documents = {
  settings: {
    defaultUnit: 'mi',
    appearance: 'system',
    rateOverridesByYear: {},
    activeVehicleId: null,
    hasAcceptedDisclaimer: false,
    aiConsentProvider: null,
    areRemindersEnabled: false,
    lastBackupDate: null,
  },
  usage: { monthKey: null, diagnoses: 0, extractions: 0 },
  subscription: {
    proExpiresAtMs: null,
    confirmedPurchase: null,
    unconfirmedPurchase: null,
    chosenVehicleId: null,
  },
};
