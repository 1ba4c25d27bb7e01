import { createStore } from 'zustand/vanilla';

import type { CallStep } from '@lib/services/functionCall';
import type { EncodedPhoto } from '@lib/services/PhotoSource';

import type { AiFailure } from '@lib/domain/aiFailure';

export interface PendingDiagnosis {
  /** The short name of the vehicle that was active at submit. */
  vehicleName: string;
  step: CallStep;
  controller: AbortController;
}

/** The draft and its request live outside the screen, so that both outlast a visit elsewhere. */
export interface DiagnosisState {
  photo: EncodedPhoto | null;
  note: string;
  pending: PendingDiagnosis | null;
  failure: AiFailure | null;
}

export const INITIAL_DIAGNOSIS_STATE: DiagnosisState = {
  photo: null,
  note: '',
  pending: null,
  failure: null,
};

export function createDiagnosisStore() {
  return createStore(() => INITIAL_DIAGNOSIS_STATE);
}
