import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

interface PurchaseState {
  /** Serializes checks, so that a late answer about an old purchase cannot undo a new one. */
  checkMutex: Mutex;
  /** When the server last gave a definite answer in this run of the app. */
  lastAnswer: { purchaseId: string; receivedAtMs: number } | null;
  /** The store is waiting for a payment or a parent's approval. */
  isPaymentPending: boolean;
}

export function createPurchaseStore() {
  return createStore<PurchaseState>(() => ({
    checkMutex: new Mutex(),
    lastAnswer: null,
    isPaymentPending: false,
  }));
}
