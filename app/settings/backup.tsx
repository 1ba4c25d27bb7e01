import { router } from 'expo-router';

import { BackupContents } from '@components/backup/BackupContents';
import { BackupOutcomeNotices } from '@components/backup/BackupOutcomeNotices';
import { LastBackupFigure } from '@components/backup/LastBackupFigure';
import { useBackup } from '@components/backup/useBackup';
import { Button } from '@components/ui/Button';
import { Footnote } from '@components/ui/Footnote';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { SectionHeader } from '@components/ui/SectionHeader';
import { NoVehicleState } from '@components/vehicles/NoVehicleState';
import { useData } from '@hooks/useData';

export default function BackupRoute() {
  const { outcome, startBackup } = useBackup();
  const hasVehicles = useData((state) => state.vehicles.length > 0);
  if (!hasVehicles) {
    return (
      <StackScreen title="Back up">
        <NoVehicleState message="There is nothing to back up yet." />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title="Back up"
      footer={<Button label="Back up now" icon="tray-arrow-up" onPress={startBackup} />}
    >
      <LastBackupFigure />
      <BackupOutcomeNotices outcome={outcome} />

      <SectionHeader title="In one ZIP file" />
      <BackupContents />
      <Footnote icon="lock-open-outline">
        Keep the file off this phone, such as in your cloud drive. It has no password, so anyone who
        has it can read it.
      </Footnote>

      <SectionHeader title="On a new phone" />
      <RowGroup>
        <ListRow
          icon="tray-arrow-down"
          tone="neutral"
          title="Restore from a file"
          detail="Works on iPhone and Android"
          onPress={() => router.push('/settings/restore')}
        />
      </RowGroup>
    </StackScreen>
  );
}
