import { annualSummaryResponseSchema } from '@contracts/annualSummary';
import { diagnoseResponseSchema } from '@contracts/diagnose';
import { extractReceiptResponseSchema } from '@contracts/extractReceipt';
import type { AiClient } from '@lib/services/AiClient';

import type { FunctionsClient } from './functionsClient';

export function createAiClient({ callFunction }: FunctionsClient, providerName: string): AiClient {
  return {
    providerName,
    diagnose: (body, options) =>
      callFunction({ name: 'diagnose', body, responseSchema: diagnoseResponseSchema }, options),
    extractReceipt: (body, options) =>
      callFunction(
        { name: 'extractReceipt', body, responseSchema: extractReceiptResponseSchema },
        options,
      ),
    generateAnnualSummary: (body, options) =>
      callFunction(
        { name: 'annualSummary', body, responseSchema: annualSummaryResponseSchema },
        options,
      ),
  };
}
