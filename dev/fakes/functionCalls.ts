import type { CallFailure, CallOptions, CallResult, CallStep } from '@lib/services/functionCall';

const CALL_STEPS: CallStep[] = ['connecting', 'sending', 'waiting'];

export interface CallControls {
  /** While set, every call ends with this failure. */
  failure: CallFailure | null;
  /** Suspends calls at `step` until they are cancelled or the returned function is called. */
  holdAt: (step: CallStep) => () => void;
}

/** The steps, cancellation and failures that all fake function clients have in common. */
export function createCallSimulator() {
  const holds = new Map<CallStep, Promise<void>>();

  function holdAt(step: CallStep): () => void {
    let resolveHold = () => {};
    holds.set(step, new Promise((resolve) => (resolveHold = resolve)));
    return () => {
      holds.delete(step);
      resolveHold();
    };
  }

  async function simulateCall<Value>(
    controls: CallControls,
    createValue: () => Value,
    { signal, onStep }: CallOptions = {},
  ): Promise<CallResult<Value>> {
    if (controls.failure === 'offline') return { ok: false, failure: 'offline' };

    const cancellation = new Promise((resolve) => signal?.addEventListener('abort', resolve));
    for (const step of CALL_STEPS) {
      if (signal?.aborted) break;
      onStep?.(step);
      await Promise.race([holds.get(step), cancellation]);
    }

    const failure = signal?.aborted ? 'cancelled' : controls.failure;
    return failure ? { ok: false, failure } : { ok: true, value: createValue() };
  }

  return { holdAt, simulateCall };
}
