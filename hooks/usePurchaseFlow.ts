import { useRef, useState } from 'react';

import { useRuntime } from '@context/RuntimeContext';
import type { PlanId } from '@contracts/verifySubscription';
import { type PurchaseOutcome, purchasePlan, restorePurchase } from '@stores/subscriptionActions';
import { reverifySubscription } from '@stores/subscriptionCheck';

type PurchaseTask = 'purchase' | 'restore' | 'recheck';

export interface PurchaseFlow {
  runningTask: PurchaseTask | null;
  purchase: (planId: PlanId) => void;
  restore: () => void;
  recheck: () => void;
}

/** Runs one store task at a time, so that a double tap opens one payment sheet. */
export function usePurchaseFlow(onOutcome: (outcome: PurchaseOutcome) => void): PurchaseFlow {
  const runtime = useRuntime();
  const [runningTask, setRunningTask] = useState<PurchaseTask | null>(null);
  const isRunning = useRef(false);

  async function runTask(task: PurchaseTask, action: () => Promise<PurchaseOutcome>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningTask(task);
    const outcome = await action();
    isRunning.current = false;
    setRunningTask(null);
    onOutcome(outcome);
  }

  return {
    runningTask,
    purchase: (planId) => void runTask('purchase', () => purchasePlan(runtime, planId)),
    restore: () => void runTask('restore', () => restorePurchase(runtime)),
    recheck: () => void runTask('recheck', () => reverifySubscription(runtime)),
  };
}
