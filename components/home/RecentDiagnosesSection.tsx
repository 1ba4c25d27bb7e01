import { router } from 'expo-router';

import { DiagnosisRow } from '@components/diagnoses/DiagnosisRow';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import { useRecords } from '@hooks/useData';
import type { Vehicle } from '@lib/domain/records/vehicle';

const ROW_COUNT = 3;

const SEE_ALL_ACTION = {
  label: 'See all',
  onPress: () => router.navigate('/history?segment=diagnoses'),
};

export function RecentDiagnosesSection({ vehicle }: { vehicle: Vehicle }) {
  const diagnoses = useRecords(vehicle.id, 'diagnoses').slice(0, ROW_COUNT);
  const isEmpty = diagnoses.length === 0;
  return (
    <>
      <SectionHeader title="Recent diagnoses" action={isEmpty ? undefined : SEE_ALL_ACTION} />
      <RowGroup>
        {diagnoses.map((diagnosis) => (
          <DiagnosisRow key={diagnosis.id} diagnosis={diagnosis} unit={vehicle.unit} />
        ))}
        {isEmpty && (
          <ListRow
            icon="camera-outline"
            title="Something worrying you?"
            detail="Photograph it to learn how urgent it is"
            onPress={() => router.navigate('/diagnose')}
          />
        )}
      </RowGroup>
    </>
  );
}
