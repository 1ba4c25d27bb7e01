import type { CallFailure } from '@lib/services/functionCall';

/** Why an AI request gave no saved answer: a failed call, a refusal to send, or a failed write. */
export type AiFailure = CallFailure | 'consentOff' | 'quotaUsed' | 'readOnly' | 'notSaved';
