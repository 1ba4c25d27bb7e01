import { createDiagnosisPrompt } from '../prompts/diagnosisPrompt';
import { createReceiptPrompt } from '../prompts/receiptPrompt';
import { createSummaryPrompt } from '../prompts/summaryPrompt';
import { type ChatSettings, requestJsonAnswer } from './chatCompletion';
import type { Model } from './Model';

export function createChatModel(settings: ChatSettings): Model {
  return {
    diagnosePhoto: (request) => requestJsonAnswer(settings, createDiagnosisPrompt(request)),
    extractReceipt: (request) => requestJsonAnswer(settings, createReceiptPrompt(request)),
    generateAnnualSummary: (request) => requestJsonAnswer(settings, createSummaryPrompt(request)),
  };
}
