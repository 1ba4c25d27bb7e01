import { router } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { ServiceRecordRow } from '@components/serviceRecords/ServiceRecordRow';
import { SpendingSummary } from '@components/serviceRecords/SpendingSummary';
import { type Action, Button } from '@components/ui/Button';
import { spacing } from '@constants/theme';
import { useRecords } from '@hooks/useData';
import { useIsReadOnly } from '@hooks/usePlan';
import { useScheduleTitles } from '@hooks/useScheduleTitles';
import { useSearch } from '@hooks/useSearch';
import type { ServiceRecord } from '@lib/domain/records/maintenance';
import { sumKnownCents } from '@lib/domain/spending';
import { formatCents } from '@lib/format/formatNumber';
import { getServiceSearchText } from '@lib/format/search';

import { RecordList } from './RecordList';
import { RecordSearchField } from './RecordSearchField';
import type { SegmentProps } from './SegmentProps';

const SCAN_ACTION: Action = {
  label: 'Scan a receipt',
  icon: 'line-scan',
  onPress: () => router.push('/service-records/scan'),
};

function formatMonthTotal(records: ServiceRecord[]): string {
  const totalCents = sumKnownCents(records.map((record) => record.totalCents));
  return totalCents === null ? '' : formatCents(totalCents);
}

export function ServiceSegment({ vehicle: { id, unit } }: SegmentProps) {
  const records = useRecords(id, 'serviceRecords');
  const titles = useScheduleTitles(id);
  const isReadOnly = useIsReadOnly(id);
  const getText = useCallback(
    (record: ServiceRecord) => getServiceSearchText(record, titles),
    [titles],
  );
  const { query, setQuery, matches } = useSearch(records, getText);

  return (
    <RecordList
      vehicleId={id}
      collection="serviceRecords"
      noun="Service record"
      matches={matches}
      header={
        <>
          <View style={styles.toolbar}>
            <View style={styles.search}>
              <RecordSearchField
                label="Search records"
                initialQuery={query}
                onQueryChange={setQuery}
              />
            </View>
            {!isReadOnly && (
              <Button
                {...SCAN_ACTION}
                label="Scan"
                aria-label={SCAN_ACTION.label}
                variant="tinted"
                size="medium"
              />
            )}
          </View>
          {!matches && <SpendingSummary records={records} />}
        </>
      }
      renderRow={(record) => (
        <ServiceRecordRow record={record} scheduleTitles={titles} unit={unit} />
      )}
      formatMonthTotal={formatMonthTotal}
      addAction={{
        label: 'Add a service record',
        onPress: () => router.push('/service-records/add'),
      }}
      empty={{
        icon: 'receipt-text-outline',
        title: 'No service records yet',
        message: 'Photograph a receipt, and the work and its cost are filled in for you.',
        preferredAction: SCAN_ACTION,
      }}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
});
