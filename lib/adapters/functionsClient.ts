import axios, { isAxiosError } from 'axios';
import { getNetworkStateAsync } from 'expo-network';
import type { z } from 'zod';

import type { CallFailure, CallOptions, CallResult, CallStep } from '@lib/services/functionCall';

import { getCallFailure } from './callFailure';
import type { IdTokenProvider } from './idTokenProvider';

const DEFAULT_TIMEOUT_MS = 30_000;

interface FunctionsSettings {
  /** The URL that the function names are appended to. */
  baseUrl: string;
  getIdToken: IdTokenProvider;
  timeoutMs?: number;
}

interface FunctionRequest<Value> {
  name: string;
  body: object;
  responseSchema: z.ZodType<Value>;
}

export interface FunctionsClient {
  callFunction: <Value>(
    request: FunctionRequest<Value>,
    options?: CallOptions,
  ) => Promise<CallResult<Value>>;
  /** Makes the next call fetch a new ID token, which carries the server's current claims. */
  invalidateIdToken: () => void;
}

export function createFunctionsClient({
  baseUrl,
  getIdToken,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: FunctionsSettings): FunctionsClient {
  let isIdTokenStale = false;

  function invalidateIdToken(): void {
    isIdTokenStale = true;
  }

  async function postRequest<Value>(
    { name, body, responseSchema }: FunctionRequest<Value>,
    { signal, onStep }: Required<CallOptions>,
  ): Promise<CallResult<Value>> {
    onStep('connecting');
    const idToken = await getIdToken({ forceRefresh: isIdTokenStale });
    isIdTokenStale = false;

    onStep('sending');
    const response = await axios.post<unknown>(`${baseUrl}/${name}`, body, {
      headers: { Authorization: `Bearer ${idToken}` },
      signal,
      onUploadProgress: ({ loaded, total }) => loaded === total && onStep('waiting'),
    });
    return { ok: true, value: responseSchema.parse(response.data) };
  }

  async function sendRequest<Value>(
    request: FunctionRequest<Value>,
    options: Required<CallOptions>,
  ): Promise<CallResult<Value>> {
    const { isConnected } = await getNetworkStateAsync();
    if (isConnected === false) return { ok: false, failure: 'offline' };

    try {
      return await postRequest(request, options);
    } catch (error) {
      // The cached token can predate a purchase or belong to a deleted user. The server rejects
      // both before it does any work, so one retry is safe.
      const status = isAxiosError(error) ? error.status : undefined;
      if (status !== 401 && status !== 403) throw error;
      invalidateIdToken();
      return postRequest(request, options);
    }
  }

  function callFunction<Value>(
    request: FunctionRequest<Value>,
    { signal, onStep }: CallOptions = {},
  ): Promise<CallResult<Value>> {
    if (signal?.aborted) return Promise.resolve({ ok: false, failure: 'cancelled' });

    // Sign-in cannot be aborted, so the timer and the caller's signal settle the result directly.
    return new Promise((resolve) => {
      const controller = new AbortController();
      let currentStep: CallStep = 'connecting';

      function reportStep(step: CallStep): void {
        currentStep = step;
        if (!controller.signal.aborted) onStep?.(step);
      }

      function finishCall(result: CallResult<Value>): void {
        clearTimeout(timer);
        signal?.removeEventListener('abort', cancelCall);
        controller.abort();
        resolve(result);
      }

      const failCall = (failure: CallFailure) => finishCall({ ok: false, failure });
      const cancelCall = () => failCall('cancelled');

      // On Android, axios reports its own timeout as a network error, so this timer replaces it.
      // A sign-in that is too slow counts as a failed sign-in.
      const timer = setTimeout(
        () => failCall(currentStep === 'connecting' ? 'unreadable' : 'timeout'),
        timeoutMs,
      );
      signal?.addEventListener('abort', cancelCall);

      sendRequest(request, { signal: controller.signal, onStep: reportStep }).then(
        finishCall,
        (error: unknown) => failCall(getCallFailure(error)),
      );
    });
  }

  return { callFunction, invalidateIdToken };
}
