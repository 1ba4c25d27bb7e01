import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { Footnote } from '@components/ui/Footnote';
import { RowGroup } from '@components/ui/RowGroup';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { SectionHeader } from '@components/ui/SectionHeader';
import { SwitchRow } from '@components/ui/SwitchRow';
import { useRecords } from '@hooks/useData';
import { useIsReadOnly } from '@hooks/usePlan';
import { listPhotoIds } from '@lib/domain/records/collections';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { formatCount } from '@lib/format/formatNumber';
import { MAX_REPORT_RECEIPT_COUNT } from '@stores/serviceReportActions';

import { ServiceReportCover } from './ServiceReportCover';
import { useServiceReport } from './useServiceReport';

export const SERVICE_REPORT_TITLE = 'Service report';

interface ServiceReportScreenProps {
  vehicle: Vehicle;
}

function describeReceipts(receiptCount: number): string {
  if (receiptCount === 0) return 'No service has a photo';
  if (receiptCount <= MAX_REPORT_RECEIPT_COUNT) return `Adds ${formatCount(receiptCount, 'page')}`;
  return `Adds the latest ${MAX_REPORT_RECEIPT_COUNT} of ${formatCount(receiptCount, 'photo')}`;
}

export function ServiceReportScreen({ vehicle }: ServiceReportScreenProps) {
  const serviceRecords = useRecords(vehicle.id, 'serviceRecords');
  const completions = useRecords(vehicle.id, 'completions');
  const isReadOnly = useIsReadOnly(vehicle.id);
  const shareReport = useServiceReport(vehicle);
  const [includesCosts, setIncludesCosts] = useState(true);
  const [includesReceipts, setIncludesReceipts] = useState(false);
  const receiptCount = listPhotoIds({ serviceRecords }).length;

  if (serviceRecords.length + completions.length === 0) {
    const addAction = {
      label: 'Add a service',
      onPress: () => router.push('/service-records/add'),
    };
    return (
      <StackScreen title={SERVICE_REPORT_TITLE}>
        <EmptyState
          icon="file-document-outline"
          title="No services yet"
          message="Each service you log goes into a PDF for a buyer or a warranty claim."
          action={isReadOnly ? undefined : addAction}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={SERVICE_REPORT_TITLE}
      footer={
        <Button
          label="Share PDF"
          icon="export-variant"
          onPress={() => void shareReport({ includesCosts, includesReceipts })}
        />
      }
    >
      <ServiceReportCover vehicle={vehicle} includesCosts={includesCosts} />
      <SectionHeader title="Also include" />
      <RowGroup>
        <SwitchRow
          icon="currency-usd"
          title="Costs"
          detail="Each item and total"
          value={includesCosts}
          onChange={setIncludesCosts}
        />
        <SwitchRow
          icon="receipt-text-outline"
          title="Receipt photos"
          detail={describeReceipts(receiptCount)}
          value={includesReceipts}
          onChange={setIncludesReceipts}
          isDisabled={receiptCount === 0}
        />
      </RowGroup>
      <Footnote icon="eye-outline">
        Trips, diagnoses and the nickname are left out. Receipts may show prices, your name or your
        address.
      </Footnote>
    </StackScreen>
  );
}
