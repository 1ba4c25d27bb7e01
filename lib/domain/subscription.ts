import type { Offer } from '@lib/services/Billing';

import { hasPro, type PlanInput } from './plan';

/** Returns the percent saved against twelve monthly payments, rounded down, or null if none. */
export function calculateAnnualSavingsPercent(offers: readonly Offer[]): number | null {
  const annual = offers.find(({ planId }) => planId === 'annual');
  const monthly = offers.find(({ planId }) => planId === 'monthly');
  if (!annual || !monthly) return null;

  // Whole thousandths, because 1 - 0.8 is just under 0.2 in floating point.
  const annualCost = Math.round(annual.price * 1000);
  const twelveMonthCost = Math.round(monthly.price * 1000) * 12;
  const percent = Math.floor(((twelveMonthCost - annualCost) * 100) / twelveMonthCost);
  return percent > 0 ? percent : null;
}

/** The editable vehicle can be chosen once per lapse, and again if the chosen one is deleted. */
export function canChooseFreeVehicle({ subscription, vehicles }: PlanInput, nowMs: number) {
  const hasChosen = vehicles.some(({ id }) => id === subscription.chosenVehicleId);
  return !hasPro(subscription, nowMs) && vehicles.length > 1 && !hasChosen;
}
