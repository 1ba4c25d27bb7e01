import type { AnnualSummaryRequest } from '@contracts/annualSummary';
import type { DiagnoseRequest, DiagnoseResponse } from '@contracts/diagnose';
import type { ExtractReceiptRequest } from '@contracts/extractReceipt';

const VEHICLE = { make: 'Honda', model: 'Civic', year: 2017, powertrain: 'gas' } as const;
const JPEG_BASE64 = '/9j/4AAQSkZJRg==';

export const DIAGNOSE_REQUEST: DiagnoseRequest = {
  consent: true,
  photo: JPEG_BASE64,
  note: null,
  ...VEHICLE,
  odometer: 88_640,
  unit: 'mi',
};

export const DIAGNOSE_RESPONSE: DiagnoseResponse = {
  severity: 'soon',
  title: 'Low tire pressure',
  explanation: 'One tire is low.',
  mechanicText: 'Could you check my tires?',
  themeTags: ['tires'],
};

export const EXTRACT_RECEIPT_REQUEST: ExtractReceiptRequest = { consent: true, photo: JPEG_BASE64 };

export const ANNUAL_SUMMARY_REQUEST: AnnualSummaryRequest = {
  consent: true,
  year: 2026,
  vehicle: VEHICLE,
  totalMiles: 12_400,
  spendCentsByCategory: { oil: 13_300, brakes: 42_050 },
  diagnosisCountByTheme: { brakes: 2 },
  serviceCount: 3,
};
