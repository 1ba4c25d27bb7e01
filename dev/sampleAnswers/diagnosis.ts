import type { DiagnoseRequest, DiagnoseResponse } from '@contracts/diagnose';
import { getFullName } from '@lib/domain/vehicle';
import { formatDistance } from '@lib/format/formatNumber';

import { SCRIPTS_BY_NOTE, SCRIPTS_BY_POWERTRAIN } from './diagnosisScripts';

export function createSampleDiagnosis(request: DiagnoseRequest): DiagnoseResponse {
  const script =
    SCRIPTS_BY_NOTE.find(({ pattern }) => pattern.test(request.note ?? ''))?.script ??
    SCRIPTS_BY_POWERTRAIN[request.powertrain];
  const odometer = formatDistance(request.odometer, request.unit);

  return {
    ...script,
    explanation: `${script.explanation} (Sample answer: no AI looked at the photo.)`,
    mechanicText: `My ${getFullName(request)} (${odometer}) ${script.mechanicText}`,
  };
}
