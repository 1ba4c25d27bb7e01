import { useRef } from 'react';
import { createStore } from 'zustand/vanilla';

import { playHaptic } from '@components/ui/haptics';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { getUserMessage } from '@lib/errors';
import { createProgressReporter, INITIAL_PROGRESS, type ProgressReporter } from '@lib/progress';

import { ProgressSheet, type TaskLabels } from './ProgressSheet';

export interface TaskDescription extends TaskLabels {
  /** Shown for a failure that has no message for users. */
  failureMessage: string;
}

export type TaskOutcome<Result> =
  | { status: 'done'; result: Result }
  | { status: 'cancelled' }
  | { status: 'failed'; message: string };

/** Returns a function that runs long work behind a sheet with its progress and "Cancel". */
export function useTaskRunner() {
  const { openSheet } = useOverlays();
  // A second tap can arrive before the sheet covers the button.
  const isRunning = useRef(false);

  return async function runTask<Result>(
    { failureMessage, ...labels }: TaskDescription,
    work: (reportProgress: ProgressReporter) => Promise<Result>,
  ): Promise<TaskOutcome<Result>> {
    if (isRunning.current) return { status: 'cancelled' };
    isRunning.current = true;

    const controller = new AbortController();
    const progressStore = createStore(() => INITIAL_PROGRESS);
    const closeSheet = openSheet(() => (
      <ProgressSheet
        {...labels}
        progressStore={progressStore}
        onCancel={() => controller.abort()}
      />
    ));
    try {
      const reportProgress = createProgressReporter(controller.signal, progressStore.setState);
      await reportProgress(INITIAL_PROGRESS);
      return { status: 'done', result: await work(reportProgress) };
    } catch (error) {
      if (controller.signal.aborted) return { status: 'cancelled' };
      playHaptic('error');
      return { status: 'failed', message: getUserMessage(error, failureMessage) };
    } finally {
      isRunning.current = false;
      closeSheet();
    }
  };
}
