import type { Model } from '../../functions/src/model/Model';
import type { DiagnosisAnswer } from '../../functions/src/prompts/diagnosisPrompt';
import type { ReceiptAnswer } from '../../functions/src/prompts/receiptPrompt';
import { createSampleDiagnosis } from '../sampleAnswers/diagnosis';
import { createSampleReceipt } from '../sampleAnswers/receipt';
import { createSampleSummary } from '../sampleAnswers/summary';

function convertToDollars(cents: number | null): number | null {
  return cents === null ? null : cents / 100;
}

function createReceiptAnswer(): ReceiptAnswer {
  const { lineItems, totalCents, ...fields } = createSampleReceipt();
  return {
    ...fields,
    isPhotoUsable: true,
    lineItems: lineItems.map(({ amountCents, ...item }) => ({
      ...item,
      amount: convertToDollars(amountCents),
    })),
    total: convertToDollars(totalCents),
  };
}

export function createFakeModel(): Model {
  return {
    diagnosePhoto: async (request): Promise<DiagnosisAnswer> => ({
      ...createSampleDiagnosis(request),
      isPhotoUsable: true,
    }),
    extractReceipt: async () => createReceiptAnswer(),
    generateAnnualSummary: async (request) => createSampleSummary(request),
  };
}
