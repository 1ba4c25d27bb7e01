import type { DiagnoseRequest, DiagnoseResponse } from '@contracts/diagnose';
import { getToday } from '@lib/domain/calendarDate';
import { getCurrentOdometer } from '@lib/domain/odometer';
import { incrementUsage } from '@lib/domain/plan';
import type { Diagnosis } from '@lib/domain/records/aiResults';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { describeVehicle, getShortName } from '@lib/domain/vehicle';
import type { EncodedPhoto } from '@lib/services/PhotoSource';

import { type AiResult, requestAi } from './aiRequest';
import { commitChangeWithPhoto, MissingVehicleError } from './commitChange';
import { getRecords } from './dataState';
import { INITIAL_DIAGNOSIS_STATE, type PendingDiagnosis } from './diagnosisStore';
import { createBaseRecord } from './recordActions';
import type { AppRuntime } from './runtime';
import { getVehicleStatus } from './vehicleStatus';

/** A diagnosis gets its `photoId` as it is stored. */
export type NewDiagnosis = Omit<Diagnosis, 'photoId'>;

export function setDiagnosisNote(runtime: AppRuntime, note: string): void {
  runtime.diagnosisStore.setState({ note });
}

export function setDiagnosisPhoto(runtime: AppRuntime, photo: EncodedPhoto | null): void {
  const replacedPhoto = runtime.diagnosisStore.getState().photo;
  runtime.diagnosisStore.setState({ photo, failure: null });
  if (replacedPhoto) runtime.services.photoSource.discardFile(replacedPhoto.uri);
}

export function cancelDiagnosis(runtime: AppRuntime): void {
  runtime.diagnosisStore.getState().pending?.controller.abort();
}

export function clearDiagnosisDraft(runtime: AppRuntime): void {
  cancelDiagnosis(runtime);
  setDiagnosisPhoto(runtime, null);
  runtime.diagnosisStore.setState(INITIAL_DIAGNOSIS_STATE);
}

function buildRequest(
  runtime: AppRuntime,
  vehicle: Vehicle,
  photo: EncodedPhoto,
  note: string,
): DiagnoseRequest {
  const records = getRecords(runtime.dataStore.getState(), vehicle.id);
  const { odometerEntries } = getVehicleStatus(vehicle, records, getToday());
  return {
    consent: true,
    photo: photo.base64,
    note: note.trim() || null,
    ...describeVehicle(vehicle),
    odometer: getCurrentOdometer(odometerEntries),
    unit: vehicle.unit,
  };
}

function buildDiagnosis(
  runtime: AppRuntime,
  vehicleId: string,
  request: DiagnoseRequest,
  answer: DiagnoseResponse,
): NewDiagnosis {
  return {
    ...createBaseRecord(runtime, vehicleId, getToday()),
    ...answer,
    note: request.note,
    odometerAtTime: { value: request.odometer, unit: request.unit },
  };
}

/** The record, its photo and the usage count are stored together or not at all. */
async function saveDiagnosis(
  runtime: AppRuntime,
  diagnosis: NewDiagnosis,
  photoUri: string,
): Promise<AiResult<NewDiagnosis>> {
  try {
    await commitChangeWithPhoto(
      runtime,
      photoUri,
      (photoId, { usage }) => ({
        savedRecords: { diagnoses: [{ ...diagnosis, photoId }] },
        documents: { usage: incrementUsage(usage, 'diagnoses', diagnosis.date) },
      }),
      // The vehicle was editable at submit; a lapse since then must not lose the answer.
      { allowsReadOnly: true },
    );
    return { ok: true, value: diagnosis };
  } catch (error) {
    return { ok: false, failure: error instanceof MissingVehicleError ? 'cancelled' : 'notSaved' };
  }
}

/**
 * Sends the draft and saves the answer to `vehicle`. Resolves to null when nothing was saved; the
 * draft then stays, and the store holds the failure.
 */
export async function submitDiagnosis(
  runtime: AppRuntime,
  vehicle: Vehicle,
): Promise<NewDiagnosis | null> {
  const { diagnosisStore } = runtime;
  const { photo, note, pending: earlierRequest } = diagnosisStore.getState();
  if (!photo || earlierRequest) return null;

  const request = buildRequest(runtime, vehicle, photo, note);
  const controller = new AbortController();
  const pending: PendingDiagnosis = {
    vehicleName: getShortName(vehicle),
    step: 'connecting',
    controller,
  };
  diagnosisStore.setState({ pending, failure: null });

  const answer = await requestAi(
    runtime,
    { vehicleId: vehicle.id, quotaName: 'diagnoses' },
    (aiClient) =>
      aiClient.diagnose(request, {
        signal: controller.signal,
        onStep: (step) => diagnosisStore.setState({ pending: { ...pending, step } }),
      }),
  );
  const result = answer.ok
    ? await saveDiagnosis(
        runtime,
        buildDiagnosis(runtime, vehicle.id, request, answer.value),
        photo.uri,
      )
    : answer;

  if (!result.ok) {
    diagnosisStore.setState({
      pending: null,
      failure: result.failure === 'cancelled' ? null : result.failure,
    });
    return null;
  }
  clearDiagnosisDraft(runtime);
  return result.value;
}
