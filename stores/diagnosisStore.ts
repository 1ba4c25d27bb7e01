import { createStore } from 'zustand/vanilla';

export function createDiagnosisStore() {
  return createStore(() => ({}));
}
