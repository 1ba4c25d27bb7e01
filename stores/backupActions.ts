import { getToday } from '@lib/domain/calendarDate';
import { COLLECTION_NAMES, EMPTY_RECORD_SET } from '@lib/domain/records/collections';
import { createFileName } from '@lib/format/fileName';
import { COMMIT_PROGRESS, type ProgressReporter } from '@lib/progress';
import type { ExportData } from '@lib/storage/backup/exportFormat';
import { type BackupZipResult, writeBackupZip } from '@lib/storage/backup/writeBackupZip';
import { writeExportJson } from '@lib/storage/backup/writeExportJson';

import { getRecords } from './dataState';
import { loadAllTrips } from './loadData';
import type { AppRuntime } from './runtime';
import { updateSettings } from './settingsActions';

/** Covers every year and every vehicle, read-only ones included. */
export async function readExportData(runtime: AppRuntime): Promise<ExportData> {
  const state = await loadAllTrips(runtime);
  const { settings, vehicles, unreadableNames } = state;
  let records = EMPTY_RECORD_SET;
  for (const name of COLLECTION_NAMES) {
    records = {
      ...records,
      [name]: vehicles.flatMap<object>(({ id }) => getRecords(state, id)[name]),
    };
  }
  return {
    exportedAt: new Date().toISOString(),
    unreadableValueCount: unreadableNames.length,
    settings,
    vehicles,
    records,
  };
}

export async function shareExport(
  runtime: AppRuntime,
  reportProgress: ProgressReporter,
): Promise<ExportData> {
  const data = await readExportData(runtime);
  const name = createFileName(['Milewright export', getToday()], 'json');
  await runtime.services.fileSharer.shareStream(
    { name, mimeType: 'application/json' },
    async (writeChunk) => {
      await writeExportJson(data, writeChunk, reportProgress);
      await reportProgress(COMMIT_PROGRESS);
    },
  );
  return data;
}

export interface BackupResult extends BackupZipResult {
  fileName: string;
  unreadableValueCount: number;
}

export async function shareBackup(
  runtime: AppRuntime,
  reportProgress: ProgressReporter,
): Promise<BackupResult> {
  const { fileSharer, mediaStore } = runtime.services;
  const data = await readExportData(runtime);
  const today = getToday();
  const fileName = createFileName(['Milewright backup', today], 'zip');

  const zipResult = await fileSharer.shareStream(
    { name: fileName, mimeType: 'application/zip' },
    async (writeChunk) => {
      const result = await writeBackupZip(data, mediaStore, writeChunk, reportProgress);
      await reportProgress(COMMIT_PROGRESS);
      return result;
    },
  );
  // The file has been shared, so a failure to store its date must not report the backup as failed.
  await Promise.allSettled([updateSettings(runtime, { lastBackupDate: today })]);
  return { ...zipResult, fileName, unreadableValueCount: data.unreadableValueCount };
}
