import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@context/RuntimeContext';
import type { ExtractReceiptResponse } from '@contracts/extractReceipt';
import type { CallStep } from '@lib/services/functionCall';
import type { EncodedPhoto } from '@lib/services/PhotoSource';
import type { AiFailure } from '@lib/domain/aiFailure';
import { extractReceipt } from '@stores/serviceRecordActions';

export interface ScanOutcome {
  status: 'finished';
  extraction: ExtractReceiptResponse | null;
  failure: AiFailure | null;
}

type ScanState = { status: 'idle' } | { status: 'running'; step: CallStep } | ScanOutcome;

const IDLE: ScanState = { status: 'idle' };

/** Leaving the screen cancels the request, since its answer would have nowhere to go. */
export function useReceiptScan(vehicleId: string) {
  const runtime = useRuntime();
  const [state, setState] = useState<ScanState>(IDLE);
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function scanPhoto(photo: EncodedPhoto) {
    if (controller.current) return;
    controller.current = new AbortController();
    setState({ status: 'running', step: 'connecting' });
    const result = await extractReceipt(runtime, vehicleId, photo, {
      signal: controller.current.signal,
      onStep: (step) => setState({ status: 'running', step }),
    });
    controller.current = null;

    if (result.ok) setState({ status: 'finished', extraction: result.value, failure: null });
    else if (result.failure === 'cancelled') setState(IDLE);
    else setState({ status: 'finished', extraction: null, failure: result.failure });
  }

  return {
    state,
    start: (photo: EncodedPhoto) => void scanPhoto(photo),
    cancel: () => controller.current?.abort(),
    skip: () => setState({ status: 'finished', extraction: null, failure: null }),
    reset: () => setState(IDLE),
  };
}
