import { createStore } from 'zustand/vanilla';

export function createSummaryStore() {
  return createStore(() => ({}));
}
