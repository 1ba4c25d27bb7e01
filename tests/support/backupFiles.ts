import { strFromU8 } from 'fflate';

import { EMPTY_RECORD_SET, type RecordSet } from '@lib/domain/records/collections';
import { DEFAULT_DOCUMENTS, portableSettingsSchema } from '@lib/domain/records/documents';
import { ignoreProgress } from '@lib/progress';
import type { ChunkWriter } from '@lib/services/FileSharer';
import type { ExportData } from '@lib/storage/backup/exportFormat';
import { openBackup } from '@lib/storage/backup/openBackup';
import { writeBackupZip } from '@lib/storage/backup/writeBackupZip';
import { writeExportJson } from '@lib/storage/backup/writeExportJson';

import { buildVehicle } from '../../dev/builders';
import { openMemoryFile } from '../../dev/fakes/filePicker';

export function buildExportData(
  records: Partial<RecordSet> = {},
  fields: Partial<ExportData> = {},
): ExportData {
  return {
    exportedAt: '2026-12-05T17:00:00.000Z',
    unreadableValueCount: 0,
    settings: portableSettingsSchema.parse(DEFAULT_DOCUMENTS.settings),
    vehicles: [buildVehicle()],
    records: { ...EMPTY_RECORD_SET, ...records },
    ...fields,
  };
}

async function collectBytes(writeContent: (writeChunk: ChunkWriter) => Promise<unknown>) {
  const chunks: Uint8Array[] = [];
  await writeContent((chunk) => chunks.push(chunk.slice()));
  return new Uint8Array(Buffer.concat(chunks));
}

export function createJsonBytes(data: ExportData) {
  return collectBytes((writeChunk) => writeExportJson(data, writeChunk, ignoreProgress));
}

/** Returns the export as a plain object, for a test to edit. */
export async function createJsonDocument(data: ExportData) {
  return JSON.parse(strFromU8(await createJsonBytes(data)));
}

export function createZipBytes(data: ExportData, photosById: Record<string, Uint8Array> = {}) {
  const mediaStore = { readBytes: async (id: string) => photosById[id] ?? null };
  return collectBytes((writeChunk) => writeBackupZip(data, mediaStore, writeChunk, ignoreProgress));
}

export function openBytes(bytes: Uint8Array) {
  return openBackup(openMemoryFile({ name: 'backup', bytes }), ignoreProgress);
}
