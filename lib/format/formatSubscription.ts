import type { PlanId } from '@contracts/verifySubscription';
import type { Offer } from '@lib/services/Billing';

export const PLAN_LABELS: Record<PlanId, { name: string; billing: string; period: string }> = {
  annual: { name: 'Annual', billing: 'Billed once a year', period: 'a year' },
  monthly: { name: 'Monthly', billing: 'Billed every month', period: 'a month' },
};

/** "$29.99 a year". */
export function formatOffer({ planId, displayPrice }: Offer): string {
  return `${displayPrice} ${PLAN_LABELS[planId].period}`;
}
