import type { AnnualSummaryRequest } from '@contracts/annualSummary';
import type { DiagnoseRequest } from '@contracts/diagnose';
import type { ExtractReceiptRequest } from '@contracts/extractReceipt';

/** Each method returns the model's JSON answer unvalidated, or throws a `FunctionError`. */
export interface Model {
  diagnosePhoto: (request: DiagnoseRequest) => Promise<unknown>;
  extractReceipt: (request: ExtractReceiptRequest) => Promise<unknown>;
  generateAnnualSummary: (request: AnnualSummaryRequest) => Promise<unknown>;
}
