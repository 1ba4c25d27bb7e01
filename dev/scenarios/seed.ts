import {
  addCalendarDays,
  type CalendarDate,
  getMonthKey,
  getToday,
  toCalendarDate,
  toLocalDate,
} from '@lib/domain/calendarDate';
import { listPhotoIds, type RecordSet } from '@lib/domain/records/collections';
import {
  DEFAULT_DOCUMENTS,
  type Documents,
  type Settings,
  type Subscription,
  type Usage,
} from '@lib/domain/records/documents';
import type { BaseRecord } from '@lib/domain/records/fields';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { generateScheduleItems } from '@lib/domain/scheduleItems';
import type { Services } from '@lib/services/Services';
import { Database } from '@lib/storage/Database';

import { buildBaseRecord, buildOdometerReading, buildVehicle } from '../builders';
import { generateHistory } from './generateHistory';
import { mergeRecordSets } from './mergeRecordSets';
import { getSamplePhotoBytes } from './samplePhotos';
import { type ScenarioName, SCENARIOS } from './scenarios';

const DEFAULT_PRO_DAYS = 200;

/** What the phone holds at launch. With no field set, it is a fresh install. */
export interface Seed {
  /** The other fields add to the scenario, or override it. */
  scenario?: ScenarioName;
  /** The first is active. Defaults to `[buildVehicle()]` when only `records` is given. */
  vehicles?: Vehicle[];
  /** A vehicle with no readings or no schedule items gets a 50,000 mi reading or its template. */
  records?: Partial<RecordSet>;
  isPro?: boolean;
  /** Defaults to true in a scenario that has vehicles, and to false otherwise. */
  hasConsent?: boolean;
  settings?: Partial<Settings>;
  /** The month defaults to the current one. */
  usage?: Partial<Usage>;
  subscription?: Partial<Subscription>;
}

/** Returns what adding `vehicle` in the app creates, where `records` lacks it. */
function createMissingRecords(vehicle: Vehicle, records: RecordSet): Partial<RecordSet> {
  const fields = { vehicleId: vehicle.id, date: toCalendarDate(new Date(vehicle.createdAt)) };
  const isOwnRecord = (record: BaseRecord) => record.vehicleId === vehicle.id;
  return {
    odometerReadings: records.odometerReadings.some(isOwnRecord)
      ? []
      : [buildOdometerReading(fields)],
    scheduleItems: records.scheduleItems.some(isOwnRecord)
      ? []
      : generateScheduleItems(vehicle.powertrain, () => buildBaseRecord(fields)),
  };
}

function getProExpiryMs({ scenario = 'empty', isPro }: Seed, today: CalendarDate): number | null {
  if (isPro === false) return null;
  const dayCount = isPro ? DEFAULT_PRO_DAYS : SCENARIOS[scenario].proDaysLeft;
  return dayCount === null ? null : toLocalDate(addCalendarDays(today, dayCount)).getTime();
}

function createDocuments(seed: Seed, vehicles: Vehicle[], providerName: string): Documents {
  const today = getToday();
  const isScenarioUser = SCENARIOS[seed.scenario ?? 'empty'].profiles.length > 0;
  const scenarioUsage = isScenarioUser ? { diagnoses: 2, extractions: 1 } : {};
  return {
    settings: {
      ...DEFAULT_DOCUMENTS.settings,
      activeVehicleId: vehicles[0]?.id ?? null,
      hasAcceptedDisclaimer: vehicles.length > 0,
      aiConsentProvider: (seed.hasConsent ?? isScenarioUser) ? providerName : null,
      ...seed.settings,
    },
    usage: {
      ...DEFAULT_DOCUMENTS.usage,
      monthKey: getMonthKey(today),
      ...scenarioUsage,
      ...seed.usage,
    },
    subscription: {
      ...DEFAULT_DOCUMENTS.subscription,
      proExpiresAtMs: getProExpiryMs(seed, today),
      ...seed.subscription,
    },
  };
}

/** Replaces the stored data with `seed`, through the app's own storage layer. */
export async function writeSeed(
  {
    keyValueStore,
    mediaStore,
    aiClient,
  }: Pick<Services, 'keyValueStore' | 'mediaStore' | 'aiClient'>,
  seed: Seed,
): Promise<void> {
  const { profiles } = SCENARIOS[seed.scenario ?? 'empty'];
  const histories = profiles.map((profile) => generateHistory(profile, getToday()));
  const vehicles = [...(seed.vehicles ?? []), ...histories.map(({ vehicle }) => vehicle)];
  if (vehicles.length === 0 && seed.records) vehicles.push(buildVehicle());

  const givenRecords = mergeRecordSets([
    seed.records ?? {},
    ...histories.map(({ records }) => records),
  ]);
  const savedRecords = mergeRecordSets([
    givenRecords,
    ...vehicles.map((vehicle) => createMissingRecords(vehicle, givenRecords)),
  ]);

  await keyValueStore.multiRemove(await keyValueStore.getAllKeys());
  const database = new Database(keyValueStore);
  await database.open();
  const documents = createDocuments(seed, vehicles, aiClient.providerName);
  await database.write({ savedVehicles: vehicles, savedRecords, documents });
  for (const photoId of listPhotoIds(savedRecords)) {
    await mediaStore.writeBytes(photoId, getSamplePhotoBytes(photoId));
  }
}
