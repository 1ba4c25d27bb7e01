import { RecordDetailScreen } from '@components/records/RecordDetailScreen';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import type { SoftwareUpdate } from '@lib/domain/records/evLogs';

import { SoftwareVersionCard } from './SoftwareVersionCard';

interface SoftwareUpdateScreenProps {
  update: SoftwareUpdate;
}

export function SoftwareUpdateScreen({ update }: SoftwareUpdateScreenProps) {
  return (
    <RecordDetailScreen
      noun="Software update"
      collection="softwareUpdates"
      record={update}
      editHref={`/software/${update.id}/edit`}
    >
      <SoftwareVersionCard label="Version" update={update} />
      {update.notes !== null && (
        <Card>
          <AppText role="heading" variant="sectionLabel" tone="tertiary">
            Notes
          </AppText>
          <AppText selectable>{update.notes}</AppText>
        </Card>
      )}
    </RecordDetailScreen>
  );
}
