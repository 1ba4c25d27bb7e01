import type { z } from 'zod';

import { annualSummarySchema, diagnosisSchema } from './aiResults';
import { chargingSessionSchema, rangeReadingSchema, softwareUpdateSchema } from './evLogs';
import {
  completionSchema,
  odometerReadingSchema,
  scheduleItemSchema,
  serviceRecordSchema,
} from './maintenance';
import { tripSchema } from './trip';

const schemas = {
  odometerReadings: odometerReadingSchema,
  scheduleItems: scheduleItemSchema,
  completions: completionSchema,
  serviceRecords: serviceRecordSchema,
  diagnoses: diagnosisSchema,
  trips: tripSchema,
  chargingSessions: chargingSessionSchema,
  rangeReadings: rangeReadingSchema,
  softwareUpdates: softwareUpdateSchema,
  annualSummaries: annualSummarySchema,
};

export type CollectionName = keyof typeof schemas;
type RecordTypes = { [Name in CollectionName]: z.infer<(typeof schemas)[Name]> };
export type RecordOf<Name extends CollectionName> = RecordTypes[Name];

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordOf<Name>> } = schemas;
export const COLLECTION_NAMES = Object.keys(schemas) as CollectionName[];

/** Records grouped by collection. In the data store, each array is sorted newest first. */
export type RecordSet = { [Name in CollectionName]: readonly RecordOf<Name>[] };

export const EMPTY_RECORD_SET: RecordSet = {
  odometerReadings: [],
  scheduleItems: [],
  completions: [],
  serviceRecords: [],
  diagnoses: [],
  trips: [],
  chargingSessions: [],
  rangeReadings: [],
  softwareUpdates: [],
  annualSummaries: [],
};

export function listPhotoIds({
  serviceRecords = [],
  diagnoses = [],
}: Partial<RecordSet>): string[] {
  return [...serviceRecords, ...diagnoses].flatMap((record) => record.photoId ?? []);
}
