import type { CollectionName } from '@lib/domain/records/collections';

export interface CountLabel {
  singular: string;
  plural: string;
}

export const COLLECTION_LABELS: Record<CollectionName | 'vehicles', CountLabel> = {
  vehicles: { singular: 'vehicle', plural: 'vehicles' },
  odometerReadings: { singular: 'odometer reading', plural: 'odometer readings' },
  scheduleItems: { singular: 'schedule item', plural: 'schedule items' },
  completions: { singular: 'item marked done', plural: 'items marked done' },
  serviceRecords: { singular: 'service record', plural: 'service records' },
  diagnoses: { singular: 'diagnosis', plural: 'diagnoses' },
  trips: { singular: 'trip', plural: 'trips' },
  chargingSessions: { singular: 'charging session', plural: 'charging sessions' },
  rangeReadings: { singular: 'range reading', plural: 'range readings' },
  softwareUpdates: { singular: 'software update', plural: 'software updates' },
  annualSummaries: { singular: 'annual summary', plural: 'annual summaries' },
};
