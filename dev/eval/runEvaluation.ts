import { readFile } from 'node:fs/promises';

import type { ErrorCode } from '@contracts/errors';

import { diagnosePhoto } from '../../functions/src/endpoints/diagnose';
import { extractReceipt } from '../../functions/src/endpoints/extractReceipt';
import { FunctionError } from '../../functions/src/FunctionError';
import type { Model } from '../../functions/src/model/Model';
import {
  DIAGNOSIS_CASES,
  type DiagnosisCase,
  EXPECTED_RECEIPTS,
  type ExpectedReceipt,
} from './cases';
import { type Check, checkDiagnosis, checkReceipt } from './checks';

export interface CaseResult {
  name: string;
  latencyMs: number;
  checks: Check[];
}

function readPicture(picture: string): Promise<string> {
  return readFile(`dev/eval/pictures/${picture}.jpg`, 'base64');
}

async function measureCall<Value>(callModel: () => Promise<Value>) {
  const startMs = performance.now();
  const result = await callModel().catch((error: unknown): ErrorCode => {
    if (error instanceof FunctionError) return error.code;
    throw error;
  });
  return { result, latencyMs: Math.round(performance.now() - startMs) };
}

async function runReceiptCase(
  model: Model,
  picture: string,
  expected: ExpectedReceipt,
): Promise<CaseResult> {
  const photo = await readPicture(picture);
  const { result, latencyMs } = await measureCall(() =>
    extractReceipt(model, { consent: true, photo }),
  );
  return { name: picture, latencyMs, checks: checkReceipt(expected, result) };
}

async function runDiagnosisCase(model: Model, testCase: DiagnosisCase): Promise<CaseResult> {
  const { picture, vehicle, note = null } = testCase;
  const photo = await readPicture(picture);
  const { result, latencyMs } = await measureCall(() =>
    diagnosePhoto(model, { consent: true, photo, note, ...vehicle, odometer: 45_000, unit: 'mi' }),
  );
  const name = `${picture} (${vehicle.powertrain})`;
  return { name, latencyMs, checks: checkDiagnosis(testCase, result) };
}

/** Runs one case at a time, so that the requests do not affect each other's latency. */
export async function runEvaluation(model: Model): Promise<CaseResult[]> {
  const results: CaseResult[] = [];
  for (const [picture, expected] of Object.entries(EXPECTED_RECEIPTS)) {
    results.push(await runReceiptCase(model, picture, expected));
  }
  for (const testCase of DIAGNOSIS_CASES) {
    results.push(await runDiagnosisCase(model, testCase));
  }
  return results;
}
