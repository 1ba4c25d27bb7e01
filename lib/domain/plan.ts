// What the free and the Pro plan allow. Every screen and action asks here.
import { millisecondsInDay } from 'date-fns/constants';

import { FREE_MONTHLY_QUOTA } from '@constants/limits';

import { type CalendarDate, getMonthKey } from './calendarDate';
import type { Subscription, Usage } from './records/documents';
import type { Vehicle } from './records/vehicle';

/** A renewal cannot be confirmed offline, so the last confirmed status outlasts its expiry. */
const OFFLINE_GRACE_MS = 7 * millisecondsInDay;

export type QuotaName = 'diagnoses' | 'extractions';

export interface PlanInput {
  subscription: Subscription;
  /** Oldest first. */
  vehicles: readonly Vehicle[];
}

export function hasPro({ proExpiresAtMs }: Subscription, nowMs: number): boolean {
  return proExpiresAtMs !== null && nowMs <= proExpiresAtMs + OFFLINE_GRACE_MS;
}

export function canAddVehicle({ subscription, vehicles }: PlanInput, nowMs: number): boolean {
  return vehicles.length === 0 || hasPro(subscription, nowMs);
}

/** The one vehicle that is editable without Pro: the chosen one, or else the oldest. */
export function getFreeVehicle({ subscription, vehicles }: PlanInput): Vehicle | undefined {
  return vehicles.find(({ id }) => id === subscription.chosenVehicleId) ?? vehicles[0];
}

export function isVehicleReadOnly(input: PlanInput, vehicleId: string, nowMs: number): boolean {
  return !hasPro(input.subscription, nowMs) && getFreeVehicle(input)?.id !== vehicleId;
}

/** Returns the counts of the month of `today`, which are zero until its first call. */
export function getMonthlyUsage(usage: Usage, today: CalendarDate): Usage {
  const monthKey = getMonthKey(today);
  return usage.monthKey === monthKey ? usage : { monthKey, diagnoses: 0, extractions: 0 };
}

export function incrementUsage(usage: Usage, name: QuotaName, today: CalendarDate): Usage {
  const monthlyUsage = getMonthlyUsage(usage, today);
  return { ...monthlyUsage, [name]: monthlyUsage[name] + 1 };
}

/** The calls left on the free plan. Pro has no quota. */
export function getRemainingQuota(usage: Usage, name: QuotaName, today: CalendarDate): number {
  return Math.max(0, FREE_MONTHLY_QUOTA - getMonthlyUsage(usage, today)[name]);
}
