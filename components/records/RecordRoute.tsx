import type { ReactNode } from 'react';

import { useRecord, useVehicleById } from '@hooks/useData';
import { useLastDefined } from '@hooks/useLastDefined';
import type { CollectionName, RecordOf } from '@lib/domain/records/collections';
import type { Vehicle } from '@lib/domain/records/vehicle';

import { MissingRecordScreen } from './MissingRecordScreen';

interface RecordRouteProps<Name extends CollectionName> {
  collection: Name;
  recordId: string | undefined;
  children: (record: RecordOf<Name>, vehicle: Vehicle) => ReactNode;
}

/** Resolves the id in a route to its record and that record's vehicle. */
export function RecordRoute<Name extends CollectionName>({
  collection,
  recordId,
  children,
}: RecordRouteProps<Name>) {
  const record = useLastDefined(useRecord(collection, recordId));
  const vehicle = useVehicleById(record?.vehicleId);
  return record && vehicle ? children(record, vehicle) : <MissingRecordScreen />;
}
