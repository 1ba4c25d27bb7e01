import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import { POWERTRAIN_ICONS, POWERTRAIN_LABELS } from '@constants/powertrains';
import { toCalendarDate } from '@lib/domain/calendarDate';
import { getFullName } from '@lib/domain/vehicle';
import { formatFullDate } from '@lib/format/formatDate';
import { formatCount } from '@lib/format/formatNumber';
import { joinDetails } from '@lib/format/joinDetails';
import { countRecords } from '@lib/storage/backup/exportFormat';
import type { RestorePreview } from '@stores/restoreActions';

import { RecordCounts } from './RecordCounts';
import { RestoreWarnings } from './RestoreWarnings';

interface RestoreSummaryProps {
  preview: RestorePreview;
  replacesData: boolean;
}

const FILE_KINDS = {
  zip: { label: 'Backup', icon: 'folder-zip-outline' },
  json: { label: 'Export', icon: 'code-json' },
} as const;

export function RestoreSummary({ preview, replacesData }: RestoreSummaryProps) {
  const { exportedAt, vehicles, records } = preview.backup.data;
  const { label, icon } = FILE_KINDS[preview.backup.kind];
  const recordCount = countRecords(records);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={icon}
          title={`${label} from ${formatFullDate(toCalendarDate(new Date(exportedAt)))}`}
          detail={preview.fileName}
        />
      </RowGroup>
      <RestoreWarnings preview={preview} replacesData={replacesData} />

      <SectionHeader title={formatCount(vehicles.length, 'vehicle')} />
      {vehicles.length > 0 && (
        <RowGroup>
          {vehicles.map((vehicle) => (
            <ListRow
              key={vehicle.id}
              icon={POWERTRAIN_ICONS[vehicle.powertrain]}
              title={getFullName(vehicle)}
              detail={joinDetails(vehicle.nickname, POWERTRAIN_LABELS[vehicle.powertrain])}
            />
          ))}
        </RowGroup>
      )}
      {recordCount > 0 && <SectionHeader title={formatCount(recordCount, 'record')} />}
      <RecordCounts records={records} photoCount={preview.photoCount} />
    </>
  );
}
