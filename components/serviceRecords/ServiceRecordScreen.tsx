import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@components/photos/Photo';
import { RecordDetailScreen } from '@components/records/RecordDetailScreen';
import { Badge } from '@components/ui/Badge';
import { Card } from '@components/ui/Card';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { SectionHeader } from '@components/ui/SectionHeader';
import { radius, spacing } from '@constants/theme';
import type { DistanceUnit } from '@contracts/common';
import { useScheduleTitles } from '@hooks/useScheduleTitles';
import type { ServiceRecord } from '@lib/domain/records/maintenance';
import { listCompletedTitles } from '@lib/domain/serviceRecord';
import { formatFullDate } from '@lib/format/formatDate';
import { formatCents, formatStoredDistance } from '@lib/format/formatNumber';
import { joinDetails } from '@lib/format/joinDetails';

import { LineItemList } from './LineItemList';

interface ServiceRecordScreenProps {
  record: ServiceRecord;
  unit: DistanceUnit;
}

export function ServiceRecordScreen({ record, unit }: ServiceRecordScreenProps) {
  const { id, shop, date, odometer, lineItems, totalCents, photoId, source } = record;
  const completedTitles = listCompletedTitles(record, useScheduleTitles(record.vehicleId));
  const odometerText = odometer && formatStoredDistance(odometer, unit);

  return (
    <RecordDetailScreen
      noun="Service record"
      collection="serviceRecords"
      record={record}
      editHref={`/service-records/${id}/edit`}
    >
      <Card>
        <HeadlineFigure
          label={shop ?? 'Total'}
          value={totalCents === null ? 'No total' : formatCents(totalCents)}
          detail={joinDetails(formatFullDate(date), odometerText)}
          badge={source === 'extracted' && <Badge label="Scanned" tone="accent" icon="line-scan" />}
        />
        {completedTitles.length > 0 && (
          <View style={styles.badges}>
            {completedTitles.map((title, index) => (
              <Badge key={index} label={title} tone="success" icon="check" />
            ))}
          </View>
        )}
      </Card>
      {lineItems.length > 0 && (
        <>
          <SectionHeader title="Line items" />
          <LineItemList record={record} />
        </>
      )}
      {photoId !== null && (
        <>
          <SectionHeader title="Receipt" />
          <StoredPhoto photoId={photoId} label="Receipt photo" style={styles.photo} />
        </>
      )}
    </RecordDetailScreen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: radius.card },
});
