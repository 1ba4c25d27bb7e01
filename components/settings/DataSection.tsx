import { useDataExport } from '@components/backup/useDataExport';
import { ListRow } from '@components/ui/ListRow';
import { useToday } from '@hooks/useClock';
import { useData } from '@hooks/useData';
import { formatDate } from '@lib/format/formatDate';

import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';
import { useDataDeletion } from './useDataDeletion';

export function DataSection() {
  const today = useToday();
  const lastBackupDate = useData((state) => state.settings.lastBackupDate);
  const exportAllData = useDataExport();
  const requestDeletion = useDataDeletion();

  return (
    <SettingsSection title="Your data">
      <LinkRow
        href="/settings/backup"
        icon="tray-arrow-up"
        title="Back up"
        detail={
          lastBackupDate ? `Last backup ${formatDate(lastBackupDate, today)}` : 'No backup yet'
        }
      />
      <LinkRow
        href="/settings/restore"
        icon="tray-arrow-down"
        title="Restore from backup"
        detail="Replaces your current data"
      />
      <ListRow
        icon="code-json"
        title="Export all data"
        detail="A JSON file, without photos"
        trailing={null}
        onPress={() => void exportAllData()}
      />
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title="Delete all data"
        onPress={() => void requestDeletion()}
      />
    </SettingsSection>
  );
}
