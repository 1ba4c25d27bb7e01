import uniqueId from 'lodash/uniqueId';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { ToastRequest } from './Toast';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;

/** Shows one toast at a time. Each toast ends with exactly one of its action and `onExpire`. */
export function useCurrentToast() {
  const [toast, setToast] = useState<(ToastRequest & { id: string }) | null>(null);
  // State lags behind two calls in one tick, which would skip or repeat a callback.
  const pendingRequest = useRef<ToastRequest | null>(null);

  const replaceToast = useCallback((request: ToastRequest | null) => {
    const replacedRequest = pendingRequest.current;
    pendingRequest.current = request;
    setToast(request && { ...request, id: uniqueId('toast') });
    return replacedRequest;
  }, []);

  const showToast = useCallback(
    (request: ToastRequest) => replaceToast(request)?.onExpire?.(),
    [replaceToast],
  );

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => replaceToast(null)?.onExpire?.(), durationMs);
    return () => clearTimeout(timer);
  }, [toast, replaceToast]);

  return { toast, showToast, pressToastAction: () => replaceToast(null)?.action?.onPress() };
}
