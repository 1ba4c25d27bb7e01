import type { PlanId } from '@contracts/verifySubscription';
import { canChooseFreeVehicle } from '@lib/domain/subscription';
import { UserFacingError } from '@lib/errors';

import { commitChange, MissingVehicleError } from './commitChange';
import { findVehicle } from './dataState';
import type { AppRuntime } from './runtime';
import { type CheckOutcome, confirmPurchase } from './subscriptionCheck';

export type PurchaseOutcome =
  CheckOutcome | 'pending' | 'cancelled' | 'purchaseFailed' | 'restoreFailed';

export async function purchasePlan(runtime: AppRuntime, planId: PlanId): Promise<PurchaseOutcome> {
  const result = await runtime.services.billing.purchase(planId).catch(() => null);
  if (!result) return 'purchaseFailed';
  if (result.status === 'pending') runtime.purchaseStore.setState({ isPaymentPending: true });
  return result.status === 'purchased' ? confirmPurchase(runtime, result.purchase) : result.status;
}

export async function restorePurchase(runtime: AppRuntime): Promise<PurchaseOutcome> {
  try {
    const purchase = await runtime.services.billing.restore();
    return purchase ? await confirmPurchase(runtime, purchase) : 'inactive';
  } catch {
    return 'restoreFailed';
  }
}

/** Makes `vehicleId` the one vehicle that is editable without Pro, and the active one. */
export function chooseFreeVehicle(runtime: AppRuntime, vehicleId: string): Promise<void> {
  return commitChange(runtime, (state) => {
    if (!findVehicle(state, vehicleId)) throw new MissingVehicleError();
    if (!canChooseFreeVehicle(state, Date.now())) {
      throw new UserFacingError('You have already chosen which vehicle stays editable.');
    }
    return {
      documents: {
        subscription: { ...state.subscription, chosenVehicleId: vehicleId },
        settings: { ...state.settings, activeVehicleId: vehicleId },
      },
    };
  });
}
