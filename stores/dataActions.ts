// Actions on all of the stored data at once.
import type { RecordSet } from '@lib/domain/records/collections';
import { DEFAULT_DOCUMENTS, type PortableSettings } from '@lib/domain/records/documents';
import type { Vehicle } from '@lib/domain/records/vehicle';

import { commitChange } from './commitChange';
import { clearDiagnosisDraft } from './diagnosisActions';
import { loadData } from './loadData';
import { removeOrphanedPhotos } from './photoFiles';
import type { AppRuntime } from './runtime';
import { discardUnreadableValues } from './unreadableDataActions';

export interface PortableData {
  settings: PortableSettings;
  vehicles: readonly Vehicle[];
  /** The records of all vehicles. */
  records: RecordSet;
}

/** Loads the data, then finishes any deletion of photos that was interrupted. */
export async function launchApp(runtime: AppRuntime): Promise<void> {
  await loadData(runtime);
  // The system resets a damaged store. Restoring an export can then still reclaim the photos.
  if (!runtime.database.isEmpty()) await removeOrphanedPhotos(runtime);
}

/** The photos that `data` references must be stored first. Consent, usage and Pro stay as they are. */
export async function replaceAllData(runtime: AppRuntime, data: PortableData): Promise<void> {
  await commitChange(
    runtime,
    ({ settings }) => ({
      removesAllVehicles: true,
      savedVehicles: data.vehicles,
      savedRecords: data.records,
      documents: { settings: { ...settings, ...data.settings } },
    }),
    { allowsReadOnly: true },
  );
  clearDiagnosisDraft(runtime);
  await removeOrphanedPhotos(runtime);
}

/** Keeps the usage counter, so that it cannot reset the quota, and the Pro status. */
export async function deleteAllData(runtime: AppRuntime): Promise<void> {
  await commitChange(runtime, ({ subscription }) => ({
    removesAllVehicles: true,
    documents: {
      settings: DEFAULT_DOCUMENTS.settings,
      subscription: { ...subscription, chosenVehicleId: null },
    },
  }));
  clearDiagnosisDraft(runtime);
  await discardUnreadableValues(runtime);
  await runtime.services.fileSharer.removeTemporaryFiles();
}
