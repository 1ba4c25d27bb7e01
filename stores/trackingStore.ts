import { createStore } from 'zustand/vanilla';

export function createTrackingStore() {
  return createStore(() => ({}));
}
