import { BackupOutcomeNotices } from '@components/backup/BackupOutcomeNotices';
import { RecordCounts } from '@components/backup/RecordCounts';
import { useBackup } from '@components/backup/useBackup';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { LoadingState } from '@components/ui/LoadingState';
import { Sheet } from '@components/ui/overlay/Sheet';
import { useData } from '@hooks/useData';
import { useLoadedTripYears, useTripYears } from '@hooks/useTripYears';
import { listPhotoIds } from '@lib/domain/records/collections';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getFullName, getShortName } from '@lib/domain/vehicle';
import { getRecords } from '@stores/dataState';

interface VehicleRemovalSheetProps {
  vehicle: Vehicle;
  onAnswer: (isConfirmed: boolean) => void;
}

export function VehicleRemovalSheet({ vehicle, onAnswer }: VehicleRemovalSheetProps) {
  const { outcome, startBackup } = useBackup();
  const records = useData((state) => getRecords(state, vehicle.id));
  const areTripsLoaded = useLoadedTripYears(vehicle.id, useTripYears(vehicle.id));

  return (
    <Sheet
      title={`Delete ${getShortName(vehicle)}?`}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button label="Delete vehicle" variant="danger" onPress={() => onAnswer(true)} />
          <Button
            label="Back up first"
            icon="tray-arrow-up"
            variant="tinted"
            onPress={startBackup}
          />
        </>
      }
    >
      <BackupOutcomeNotices outcome={outcome} />
      <AppText tone="supporting">
        Your {getFullName(vehicle)} and everything below will be deleted from this phone. This
        can&apos;t be undone.
      </AppText>
      {areTripsLoaded ? (
        <RecordCounts records={records} photoCount={listPhotoIds(records).length} />
      ) : (
        <LoadingState label="Counting records" />
      )}
    </Sheet>
  );
}
