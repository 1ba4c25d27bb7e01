import upperFirst from 'lodash/upperFirst';

import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { useToday } from '@hooks/useClock';
import { useVehicleById } from '@hooks/useData';
import { getShortName } from '@lib/domain/vehicle';
import { COLLECTION_LABELS } from '@lib/format/collectionLabels';
import { formatMonth } from '@lib/format/formatDate';
import { formatNumber } from '@lib/format/formatNumber';
import { joinDetails } from '@lib/format/joinDetails';
import { isVehicleValueName, parsePageName } from '@lib/storage/valueNames';

const MAX_ROW_COUNT = 4;

function UnreadableValueRow({ name }: { name: string }) {
  const page = parsePageName(name);
  const vehicle = useVehicleById(page?.vehicleId);
  const today = useToday();
  const otherTitle = isVehicleValueName(name) ? 'A vehicle and its records' : 'App settings';
  return (
    <ListRow
      icon="file-alert-outline"
      tone="warning"
      title={page ? upperFirst(COLLECTION_LABELS[page.collection].plural) : otherTitle}
      detail={joinDetails(
        vehicle && getShortName(vehicle),
        page && formatMonth(page.monthKey, today),
      )}
    />
  );
}

export function UnreadableValueList({ names }: { names: readonly string[] }) {
  const hiddenCount = names.length - MAX_ROW_COUNT;
  return (
    <RowGroup>
      {[...names]
        .sort()
        .slice(0, MAX_ROW_COUNT)
        .map((name) => (
          <UnreadableValueRow key={name} name={name} />
        ))}
      {hiddenCount > 0 && <ListRow title={`And ${formatNumber(hiddenCount)} more`} />}
    </RowGroup>
  );
}
