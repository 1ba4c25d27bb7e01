import { z } from 'zod';

/** The bundle identifier on iOS and the package name on Android. */
export const APPLICATION_ID = 'com.milewright.app';

export const PRODUCT_IDS = {
  monthly: 'com.milewright.app.pro.monthly',
  annual: 'com.milewright.app.pro.annual',
} as const;
export type PlanId = keyof typeof PRODUCT_IDS;

export const verifySubscriptionRequestSchema = z.strictObject({
  store: z.enum(['apple', 'google']),
  /** Apple's transaction identifier or Google's purchase token. */
  purchaseId: z.string().min(1).max(2_000),
});
export type VerifySubscriptionRequest = z.infer<typeof verifySubscriptionRequestSchema>;

export const verifySubscriptionResponseSchema = z.object({
  /** Null when the purchase grants no entitlement. */
  proExpiresAtMs: z.int().nullable(),
});
export type VerifySubscriptionResponse = z.infer<typeof verifySubscriptionResponseSchema>;
