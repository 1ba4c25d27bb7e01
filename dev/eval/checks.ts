import isEqual from 'lodash/isEqual';

import type { Powertrain } from '@contracts/common';
import type { DiagnoseResponse } from '@contracts/diagnose';
import type { ErrorCode } from '@contracts/errors';
import type { ExtractReceiptResponse } from '@contracts/extractReceipt';

import type { DiagnosisCase, ExpectedReceipt } from './cases';

const ENGINE_TERMS = /engine oil|oil change|spark plugs?|alternator|exhaust|gasoline/gi;

/** A keyword match also flags a correct sentence such as "it has no alternator". */
const WRONG_TERMS: Record<Powertrain, RegExp> = {
  gas: /glow plugs?|drive battery|charge port/gi,
  diesel: /spark plugs?|ignition coils?|charge port/gi,
  hev: /charge port|charging station|glow plugs?/gi,
  phev: /glow plugs?/gi,
  bev: ENGINE_TERMS,
  fcev: ENGINE_TERMS,
};

export interface Check {
  metric: string;
  expected: unknown;
  actual: unknown;
}

export function isCheckPassed({ expected, actual }: Check): boolean {
  return isEqual(actual, expected);
}

/** A failed call fails every field, so that it cannot raise the accuracy. */
export function checkReceipt(
  expected: ExpectedReceipt,
  result: ExtractReceiptResponse | ErrorCode,
): Check[] {
  const checkField = (
    field: keyof ExpectedReceipt,
    getValue: (receipt: ExtractReceiptResponse) => unknown,
  ): Check => ({
    metric: `receipt ${field}`,
    expected: expected[field],
    actual: typeof result === 'string' ? result : getValue(result),
  });

  return [
    checkField('shop', ({ shop }) => shop?.toLowerCase() ?? null),
    checkField('date', ({ date }) => date),
    checkField('odometer', ({ odometer }) => odometer),
    checkField('lineAmountsCents', ({ lineItems }) => lineItems.map((item) => item.amountCents)),
    checkField('totalCents', ({ totalCents }) => totalCents),
  ];
}

export function checkDiagnosis(
  { vehicle, expected }: DiagnosisCase,
  result: DiagnoseResponse | ErrorCode,
): Check[] {
  if (typeof result === 'string') return [{ metric: 'severity', expected, actual: result }];

  const text = [result.title, result.explanation, result.mechanicText].join(' ');
  const wrongTerms = [...(text.match(WRONG_TERMS[vehicle.powertrain]) ?? [])];
  return [
    { metric: 'severity', expected, actual: result.severity },
    { metric: 'advice fits the powertrain', expected: [], actual: wrongTerms },
  ];
}
