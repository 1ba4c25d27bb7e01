// Keyed by the request contracts: adding or removing a request field fails the type check until
// its disclosure is changed here too.
import capitalize from 'lodash/capitalize';

import type { AnnualSummaryRequest } from '@contracts/annualSummary';
import type { VehicleDescription } from '@contracts/common';
import type { DiagnoseRequest } from '@contracts/diagnose';
import type { ExtractReceiptRequest } from '@contracts/extractReceipt';

import type { IconName } from './icons';

/** The consent flag is in every request, so the page mentions it once. */
type FieldLabels<Request> = Record<Exclude<keyof Request, 'consent'>, string>;

const VEHICLE_LABELS: FieldLabels<VehicleDescription> = {
  make: 'Make',
  model: 'Model',
  year: 'Model year',
  powertrain: 'Powertrain',
};

const VEHICLE_LIST = capitalize(Object.values(VEHICLE_LABELS).join(', '));

const DIAGNOSIS_LABELS: FieldLabels<DiagnoseRequest> = {
  photo: 'The photo',
  note: 'Your note',
  ...VEHICLE_LABELS,
  odometer: 'Odometer reading',
  unit: 'Miles or kilometers',
};

const RECEIPT_LABELS: FieldLabels<ExtractReceiptRequest> = {
  photo: 'The photo, with everything printed on the receipt',
};

const SUMMARY_LABELS: FieldLabels<AnnualSummaryRequest> = {
  year: 'The year',
  totalMiles: 'Total miles',
  vehicle: VEHICLE_LIST,
  spendCentsByCategory: 'Spending per category',
  diagnosisCountByTheme: 'Number of diagnoses per theme',
  serviceCount: 'Number of services',
};

export interface SentFields {
  feature: string;
  icon: IconName;
  labels: string[];
}

export const SENT_FIELDS: SentFields[] = [
  { feature: 'Diagnosis', icon: 'car-brake-alert', labels: Object.values(DIAGNOSIS_LABELS) },
  { feature: 'Receipt scan', icon: 'receipt-text-outline', labels: Object.values(RECEIPT_LABELS) },
  { feature: 'Annual summary', icon: 'chart-box-outline', labels: Object.values(SUMMARY_LABELS) },
];
