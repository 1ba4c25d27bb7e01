import { router } from 'expo-router';

import { ListRow } from '@components/ui/ListRow';
import { SERVICE_CATEGORY_ICONS } from '@constants/serviceCategories';
import type { DistanceUnit } from '@contracts/common';
import type { ServiceRecord } from '@lib/domain/records/maintenance';
import { getMainCategory, getServiceTitle, type ScheduleTitles } from '@lib/domain/serviceRecord';
import { formatMonthAndDay } from '@lib/format/formatDate';
import { formatCents, formatStoredDistance } from '@lib/format/formatNumber';
import { joinDetails } from '@lib/format/joinDetails';

interface ServiceRecordRowProps {
  record: ServiceRecord;
  scheduleTitles: ScheduleTitles;
  unit: DistanceUnit;
}

export function ServiceRecordRow({ record, scheduleTitles, unit }: ServiceRecordRowProps) {
  const { id, date, shop, odometer, totalCents } = record;
  return (
    <ListRow
      icon={SERVICE_CATEGORY_ICONS[getMainCategory(record)]}
      title={getServiceTitle(record, scheduleTitles)}
      detail={joinDetails(formatMonthAndDay(date), shop)}
      amount={totalCents === null ? undefined : formatCents(totalCents)}
      subAmount={odometer ? formatStoredDistance(odometer, unit) : undefined}
      onPress={() => router.push(`/service-records/${id}`)}
    />
  );
}
