import { useLocalSearchParams } from 'expo-router';

import { DiagnosisHeadline } from '@components/diagnoses/DiagnosisHeadline';
import { MechanicMessage } from '@components/diagnoses/MechanicMessage';
import { UrgentBanner } from '@components/diagnoses/UrgentBanner';
import { RecordDetailScreen } from '@components/records/RecordDetailScreen';
import { RecordRoute } from '@components/records/RecordRoute';
import { Notice } from '@components/ui/Notice';
import { TextCard } from '@components/ui/TextCard';

export default function DiagnosisRoute() {
  const { diagnosisId } = useLocalSearchParams<{ diagnosisId: string }>();
  return (
    <RecordRoute collection="diagnoses" recordId={diagnosisId}>
      {(diagnosis, vehicle) => (
        <RecordDetailScreen
          noun="Diagnosis"
          collection="diagnoses"
          record={diagnosis}
          editHref={`/diagnoses/${diagnosis.id}/edit`}
        >
          {diagnosis.severity === 'urgent' && <UrgentBanner />}
          <DiagnosisHeadline diagnosis={diagnosis} vehicle={vehicle} />
          <Notice message="An aid to understanding, not a substitute for a licensed mechanic." />
          <TextCard title="What it means" text={diagnosis.explanation} />
          <MechanicMessage text={diagnosis.mechanicText} />
          {diagnosis.note ? <TextCard title="Your note" text={diagnosis.note} /> : null}
        </RecordDetailScreen>
      )}
    </RecordRoute>
  );
}
