import type { AnnualSummaryRequest } from '@contracts/annualSummary';
import type { AiFailure } from '@lib/domain/aiFailure';
import { canGenerateSummary, findSummary } from '@lib/domain/annualSummary/summaryYears';
import {
  isYearEmpty,
  toAnnualTotals,
  type YearFigures,
} from '@lib/domain/annualSummary/yearFigures';
import { getToday } from '@lib/domain/calendarDate';
import type { AnnualSummary } from '@lib/domain/records/aiResults';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { describeVehicle } from '@lib/domain/vehicle';
import type { CallOptions, CallStep } from '@lib/services/functionCall';

import { requestAi } from './aiRequest';
import { commitChange } from './commitChange';
import { getRecords } from './dataState';
import { createBaseRecord } from './recordActions';
import type { AppRuntime } from './runtime';
import { reverifySubscription } from './subscriptionCheck';
import { serializeSummaryKey, type SummaryKey, type SummaryRequest } from './summaryStore';

function getRequest({ summaryStore }: AppRuntime, key: SummaryKey) {
  return summaryStore.getState()[serializeSummaryKey(key)];
}

function setRequest({ summaryStore }: AppRuntime, key: SummaryKey, request?: SummaryRequest) {
  summaryStore.setState({ [serializeSummaryKey(key)]: request });
}

/** The Pro claim is missing after a renewal or a new anonymous user id, until it is verified again. */
async function requestNarrative(
  runtime: AppRuntime,
  vehicleId: string,
  body: AnnualSummaryRequest,
  options: CallOptions,
) {
  const sendRequest = () =>
    requestAi(runtime, { vehicleId }, (aiClient) => aiClient.generateAnnualSummary(body, options));

  const result = await sendRequest();
  if (result.ok || result.failure !== 'proRequired') return result;
  return (await reverifySubscription(runtime)) === 'active' ? sendRequest() : result;
}

/** Replaces the summary of the same vehicle and year. */
function saveSummary(runtime: AppRuntime, summary: AnnualSummary): Promise<void> {
  return commitChange(runtime, (state) => {
    const previous = findSummary(getRecords(state, summary.vehicleId), summary.year);
    return {
      savedRecords: { annualSummaries: [summary] },
      removedRecords: { annualSummaries: previous ? [previous] : [] },
    };
  });
}

/** Returns null on success. */
async function requestAndSaveSummary(
  runtime: AppRuntime,
  vehicle: Vehicle,
  figures: YearFigures,
  options: CallOptions,
): Promise<AiFailure | null> {
  const { year } = figures;
  const totals = toAnnualTotals(figures);
  const body = { consent: true, year, vehicle: describeVehicle(vehicle), ...totals } as const;
  const result = await requestNarrative(runtime, vehicle.id, body, options);
  if (!result.ok) return result.failure;

  const baseRecord = createBaseRecord(runtime, vehicle.id, getToday());
  try {
    await saveSummary(runtime, { ...baseRecord, year, totals, narrative: result.value.narrative });
    return null;
  } catch {
    return 'notSaved';
  }
}

/** Reports its progress and any failure in the summary store. A failure changes no stored data. */
export async function generateSummary(
  runtime: AppRuntime,
  vehicle: Vehicle,
  figures: YearFigures,
): Promise<void> {
  const key = { vehicleId: vehicle.id, year: figures.year };
  const summary = findSummary(getRecords(runtime.dataStore.getState(), vehicle.id), figures.year);
  if (getRequest(runtime, key)?.status === 'running') return;
  if (isYearEmpty(figures) || !canGenerateSummary(summary, getToday())) return;

  const controller = new AbortController();
  const onStep = (step: CallStep) =>
    setRequest(runtime, key, { status: 'running', step, cancel: () => controller.abort() });
  onStep('connecting');
  const failure = await requestAndSaveSummary(runtime, vehicle, figures, {
    signal: controller.signal,
    onStep,
  });
  setRequest(runtime, key, failure ? { status: 'failed', failure } : undefined);
}

export function dismissSummaryFailure(runtime: AppRuntime, key: SummaryKey): void {
  if (getRequest(runtime, key)?.status === 'failed') setRequest(runtime, key, undefined);
}
