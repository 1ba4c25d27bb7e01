import get from 'lodash/get';
import truncate from 'lodash/truncate';
import upperFirst from 'lodash/upperFirst';
import { z } from 'zod';

import {
  COLLECTION_NAMES,
  type CollectionName,
  EMPTY_RECORD_SET,
  RECORD_SCHEMAS,
  type RecordOf,
} from '@lib/domain/records/collections';
import { portableSettingsSchema } from '@lib/domain/records/documents';
import { timestampSchema } from '@lib/domain/records/fields';
import { vehicleSchema } from '@lib/domain/records/vehicle';
import { UserFacingError } from '@lib/errors';
import { COLLECTION_LABELS } from '@lib/format/collectionLabels';
import { formatNumber } from '@lib/format/formatNumber';
import type { ProgressReporter } from '@lib/progress';

import { countRecords, EXPORT_VERSION, type ExportData, RECORD_BATCH_SIZE } from './exportFormat';

type ListName = CollectionName | 'vehicles';

const headerSchema = z.object({
  version: z.literal(EXPORT_VERSION),
  exportedAt: timestampSchema,
  unreadableValueCount: z.int().min(0),
  settings: portableSettingsSchema,
});

const listsSchema = z.looseRecord(z.enum(['vehicles', ...COLLECTION_NAMES]), z.array(z.unknown()));

const EXAMPLES_BY_FORMAT: Record<string, string> = {
  date: '2026-12-31',
  datetime: '2026-12-31T18:00:00.000Z',
};

function describeFault(input: unknown, { issues: [issue] }: z.ZodError): string {
  if (!issue?.path.length) {
    return issue?.code === 'custom' ? `is invalid. ${issue.message}.` : "isn't a record.";
  }
  const field = issue.path.join('.');
  const value: unknown = get(input, issue.path);
  if (value === undefined) return `has no "${field}".`;
  const example = issue.code === 'invalid_format' && EXAMPLES_BY_FORMAT[issue.format];
  const hint = example ? `. Write it like ${example}.` : '';
  return `has an invalid "${field}": ${truncate(JSON.stringify(value))}${hint}`;
}

/** `describeSubject` is a function because formatting a label for every valid row is slow. */
function parseValue<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  describeSubject: () => string,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  throw new UserFacingError(`${describeSubject()} ${describeFault(input, result.error)}`);
}

/** "Trip 12". */
function describeRow(name: ListName, index: number): string {
  return `${upperFirst(COLLECTION_LABELS[name].singular)} ${formatNumber(index + 1)}`;
}

export async function validateExport(
  document: object,
  reportProgress: ProgressReporter,
): Promise<ExportData> {
  const describeFile = () => 'This file';
  const { exportedAt, unreadableValueCount, settings } = parseValue(
    headerSchema,
    document,
    describeFile,
  );
  const lists = parseValue(listsSchema, document, describeFile);

  const ids = new Set<string>();
  function parseRow<Row extends { id: string }>(
    name: ListName,
    schema: z.ZodType<Row>,
    index: number,
  ) {
    const row = parseValue(schema, lists[name][index], () => describeRow(name, index));
    if (ids.has(row.id)) {
      throw new UserFacingError(`${describeRow(name, index)} has a duplicate id: "${row.id}"`);
    }
    ids.add(row.id);
    return row;
  }

  const vehicles = lists.vehicles.map((_, index) => parseRow('vehicles', vehicleSchema, index));
  const vehicleIds = new Set(vehicles.map((vehicle) => vehicle.id));
  const totalCount = countRecords(lists);
  let completedCount = 0;

  async function parseCollection<Name extends CollectionName>(name: Name) {
    const rows: RecordOf<Name>[] = [];
    for (const index of lists[name].keys()) {
      const row = parseRow<RecordOf<Name>>(name, RECORD_SCHEMAS[name], index);
      if (!vehicleIds.has(row.vehicleId)) {
        throw new UserFacingError(
          `${describeRow(name, index)} belongs to a vehicle that isn't in this file.`,
        );
      }
      rows.push(row);
      completedCount += 1;
      if (completedCount % RECORD_BATCH_SIZE === 0) {
        await reportProgress({ step: 'records', completedCount, totalCount });
      }
    }
    return rows;
  }

  let records = EMPTY_RECORD_SET;
  for (const name of COLLECTION_NAMES) {
    records = { ...records, [name]: await parseCollection(name) };
  }
  return { exportedAt, unreadableValueCount, settings, vehicles, records };
}
