import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { useData } from '@hooks/useData';
import { getShortName } from '@lib/domain/vehicle';
import { formatCount } from '@lib/format/formatNumber';
import { listReferencedPhotoIds } from '@stores/dataState';

export function BackupContents() {
  const vehicles = useData((state) => state.vehicles);
  const photoCount = useData((state) => listReferencedPhotoIds(state).length);
  return (
    <RowGroup>
      <ListRow
        icon="car-outline"
        title={formatCount(vehicles.length, 'vehicle')}
        detail={vehicles.map(getShortName).join(', ')}
      />
      <ListRow icon="history" title="Every record, every year" detail="Services, trips and logs" />
      <ListRow
        icon="image-multiple-outline"
        title={formatCount(photoCount, 'photo')}
        detail="Receipts and diagnoses"
      />
    </RowGroup>
  );
}
