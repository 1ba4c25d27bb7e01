import type { AnnualSummaryRequest, AnnualSummaryResponse } from '@contracts/annualSummary';
import type { DiagnoseRequest, DiagnoseResponse } from '@contracts/diagnose';
import type { ExtractReceiptRequest, ExtractReceiptResponse } from '@contracts/extractReceipt';
import type { AiClient } from '@lib/services/AiClient';

import { createSampleDiagnosis } from '../sampleAnswers/diagnosis';
import { createSampleReceipt } from '../sampleAnswers/receipt';
import { createSampleSummary } from '../sampleAnswers/summary';
import { type CallControls, createCallSimulator } from './functionCalls';

export interface FakeAiClient extends AiClient, CallControls {
  /** Every request, failed ones included. */
  requests: {
    diagnose: DiagnoseRequest[];
    extractReceipt: ExtractReceiptRequest[];
    annualSummary: AnnualSummaryRequest[];
  };
  /** Queues of answers. A call that finds its queue empty returns a sample answer. */
  nextAnswers: {
    diagnose: DiagnoseResponse[];
    extractReceipt: ExtractReceiptResponse[];
    annualSummary: AnnualSummaryResponse[];
  };
}

export function createFakeAiClient(): FakeAiClient {
  const { holdAt, simulateCall } = createCallSimulator();

  const client: FakeAiClient = {
    providerName: 'Sample AI',
    failure: null,
    holdAt,
    requests: { diagnose: [], extractReceipt: [], annualSummary: [] },
    nextAnswers: { diagnose: [], extractReceipt: [], annualSummary: [] },

    diagnose(request, options) {
      client.requests.diagnose.push(request);
      const getAnswer = () => client.nextAnswers.diagnose.shift() ?? createSampleDiagnosis(request);
      return simulateCall(client, getAnswer, options);
    },

    extractReceipt(request, options) {
      client.requests.extractReceipt.push(request);
      const getAnswer = () => client.nextAnswers.extractReceipt.shift() ?? createSampleReceipt();
      return simulateCall(client, getAnswer, options);
    },

    generateAnnualSummary(request, options) {
      client.requests.annualSummary.push(request);
      const getAnswer = () =>
        client.nextAnswers.annualSummary.shift() ?? createSampleSummary(request);
      return simulateCall(client, getAnswer, options);
    },
  };
  return client;
}
