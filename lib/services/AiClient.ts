import type { AnnualSummaryRequest, AnnualSummaryResponse } from '@contracts/annualSummary';
import type { DiagnoseRequest, DiagnoseResponse } from '@contracts/diagnose';
import type { ExtractReceiptRequest, ExtractReceiptResponse } from '@contracts/extractReceipt';

import type { FunctionCall } from './functionCall';

export interface AiClient {
  /** The company that receives the requests, as named to the user. */
  providerName: string;
  diagnose: FunctionCall<DiagnoseRequest, DiagnoseResponse>;
  extractReceipt: FunctionCall<ExtractReceiptRequest, ExtractReceiptResponse>;
  generateAnnualSummary: FunctionCall<AnnualSummaryRequest, AnnualSummaryResponse>;
}
