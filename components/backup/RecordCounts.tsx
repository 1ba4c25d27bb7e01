import upperFirst from 'lodash/upperFirst';

import { DetailRow } from '@components/ui/DetailRow';
import { RowGroup } from '@components/ui/RowGroup';
import { COLLECTION_NAMES, type RecordSet } from '@lib/domain/records/collections';
import { COLLECTION_LABELS } from '@lib/format/collectionLabels';
import { formatNumber } from '@lib/format/formatNumber';

interface RecordCountsProps {
  records: RecordSet;
  photoCount: number;
}

/** Largest first. Kinds without a record are left out. */
export function RecordCounts({ records, photoCount }: RecordCountsProps) {
  const counts = [
    ...COLLECTION_NAMES.map((name) => ({
      label: upperFirst(COLLECTION_LABELS[name].plural),
      count: records[name].length,
    })),
    { label: 'Photos', count: photoCount },
  ]
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);

  if (counts.length === 0) return null;
  return (
    <RowGroup>
      {counts.map(({ label, count }) => (
        <DetailRow key={label} label={label} value={formatNumber(count)} />
      ))}
    </RowGroup>
  );
}
