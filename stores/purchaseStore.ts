import { createStore } from 'zustand/vanilla';

export function createPurchaseStore() {
  return createStore(() => ({}));
}
