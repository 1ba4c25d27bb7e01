import { useStore } from 'zustand';

import { useRuntime } from '@context/RuntimeContext';
import type { DiagnosisState } from '@stores/diagnosisStore';

export function useDiagnosisState<Value>(selector: (state: DiagnosisState) => Value): Value {
  return useStore(useRuntime().diagnosisStore, selector);
}
