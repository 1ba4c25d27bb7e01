export type CallFailure =
  | 'offline'
  | 'timeout'
  | 'cancelled'
  /** An invalid answer, a refusal or a failed sign-in. */
  | 'unreadable'
  | 'unusablePhoto'
  | 'busy'
  | 'proRequired';

export type CallResult<Value> = { ok: true; value: Value } | { ok: false; failure: CallFailure };

export type CallStep = 'connecting' | 'sending' | 'waiting';

export interface CallOptions {
  signal?: AbortSignal;
  onStep?: (step: CallStep) => void;
}

/** A call to a Cloud Function. It reports a failure in its result and never rejects. */
export type FunctionCall<Request, Response> = (
  request: Request,
  options?: CallOptions,
) => Promise<CallResult<Response>>;
