import { createStore } from 'zustand/vanilla';

import type { AiFailure } from '@lib/domain/aiFailure';
import type { CallStep } from '@lib/services/functionCall';

export type SummaryRequest =
  | { status: 'running'; step: CallStep; cancel: () => void }
  | { status: 'failed'; failure: AiFailure };

export interface SummaryKey {
  vehicleId: string;
  year: number;
}

/** Requests live outside the screen, so that an answer is saved after the user has left it. */
export type SummaryState = Partial<Record<string, SummaryRequest>>;

export function serializeSummaryKey({ vehicleId, year }: SummaryKey): string {
  return `${vehicleId}/${year}`;
}

export function createSummaryStore() {
  return createStore<SummaryState>(() => ({}));
}
