import sortBy from 'lodash/sortBy';
import mapValues from 'lodash/mapValues';

import { portableSettingsSchema } from '@lib/domain/records/documents';
import { ignoreProgress } from '@lib/progress';
import { readExportData } from '@stores/backupActions';
import type { PortableData } from '@stores/dataActions';
import { previewRestore, restoreBackup } from '@stores/restoreActions';
import type { AppRuntime } from '@stores/runtime';

import { openMemoryFile } from '../../dev/fakes/filePicker';
import type { FakeServices } from '../../dev/fakes/services';
import { launchRuntime } from './launchRuntime';

export async function restoreBytes(
  runtime: AppRuntime,
  bytes: Uint8Array,
  reportProgress = ignoreProgress,
) {
  const file = openMemoryFile({ name: 'backup', bytes });
  const preview = await previewRestore(runtime, file, ignoreProgress);
  await restoreBackup(runtime, preview.backup, reportProgress);
  return preview;
}

/** Sorts by id, since the order of records has no meaning. */
export function normalizeData({ settings, vehicles, records }: PortableData) {
  return {
    settings: portableSettingsSchema.parse(settings),
    vehicles: sortBy(vehicles, 'id'),
    records: mapValues(records, (rows) => sortBy(rows, 'id')),
  };
}

/** Launches the app and returns everything that a backup has to preserve. */
export async function readPortableState(services: FakeServices) {
  const data = await readExportData(await launchRuntime(services));
  return {
    ...normalizeData(data),
    unreadableValueCount: data.unreadableValueCount,
    photos: Object.fromEntries(services.mediaStore.files),
  };
}
