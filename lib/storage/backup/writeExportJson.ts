import chunk from 'lodash/chunk';

import { COLLECTION_NAMES } from '@lib/domain/records/collections';
import { portableSettingsSchema } from '@lib/domain/records/documents';
import type { ProgressReporter } from '@lib/progress';
import type { ChunkWriter } from '@lib/services/FileSharer';

import {
  countRecords,
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type ExportData,
  RECORD_BATCH_SIZE,
} from './exportFormat';
import { assertJsonSize } from './limits';

function serializeRows(rows: readonly object[]): string {
  return rows.map((row) => `\n    ${JSON.stringify(row)}`).join(',');
}

function serializeHeader(data: ExportData): string {
  const fields = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: data.exportedAt,
    unreadableValueCount: data.unreadableValueCount,
    // Parsing drops the settings that must stay on this phone, such as AI consent.
    settings: portableSettingsSchema.parse(data.settings),
  };
  return Object.entries(fields)
    .map(([name, value]) => `\n  "${name}": ${JSON.stringify(value)}`)
    .join(',');
}

/** Writes one record per line, in batches, and returns the number of bytes written. */
export async function writeExportJson(
  data: ExportData,
  writeChunk: ChunkWriter,
  reportProgress: ProgressReporter,
): Promise<number> {
  const encoder = new TextEncoder();
  let byteCount = 0;
  function writeText(text: string): void {
    const bytes = encoder.encode(text);
    byteCount += bytes.length;
    assertJsonSize(byteCount);
    writeChunk(bytes);
  }

  const totalCount = countRecords(data.records);
  let completedCount = 0;

  writeText(`{${serializeHeader(data)},\n  "vehicles": [${serializeRows(data.vehicles)}\n  ]`);
  for (const name of COLLECTION_NAMES) {
    writeText(`,\n  "${name}": [`);
    let separator = '';
    for (const batch of chunk<object>(data.records[name], RECORD_BATCH_SIZE)) {
      writeText(separator + serializeRows(batch));
      separator = ',';
      completedCount += batch.length;
      await reportProgress({ step: 'records', completedCount, totalCount });
    }
    writeText('\n  ]');
  }
  writeText('\n}\n');
  return byteCount;
}
