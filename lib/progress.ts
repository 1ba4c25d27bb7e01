/** Yielding costs up to one frame on React Native, so the work between yields is longer. */
const YIELD_INTERVAL_MS = 60;

export interface Progress {
  /** A `commit` has no measurable progress and cannot be cancelled once it has begun. */
  step: 'records' | 'photos' | 'commit';
  completedCount: number;
  totalCount: number;
}

/** For work whose size is not known yet. */
export const INITIAL_PROGRESS: Progress = { step: 'records', completedCount: 0, totalCount: 1 };
export const COMMIT_PROGRESS: Progress = { step: 'commit', completedCount: 1, totalCount: 1 };

/** Called after each unit of work. It rejects to cancel the work. */
export type ProgressReporter = (progress: Progress) => Promise<void>;

export const ignoreProgress: ProgressReporter = () => Promise.resolve();

/**
 * File handles are synchronous, so a backup would hold the JavaScript thread until its end. The
 * returned reporter yields to the event loop, which lets the screen draw and receive "Cancel".
 */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (progress: Progress) => void,
): ProgressReporter {
  let nextYieldAtMs = 0;
  return async (progress) => {
    const isStepComplete = progress.completedCount === progress.totalCount;
    if (isStepComplete || Date.now() >= nextYieldAtMs) {
      onProgress(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      nextYieldAtMs = Date.now() + YIELD_INTERVAL_MS;
    }
    if (signal.aborted) throw new Error(`Aborted during step "${progress.step}"`);
  };
}
