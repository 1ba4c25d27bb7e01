import { router } from 'expo-router';

import { DiagnosisRow } from '@components/diagnoses/DiagnosisRow';
import { useRecords } from '@hooks/useData';
import { useSearch } from '@hooks/useSearch';
import { formatCount } from '@lib/format/formatNumber';
import { getDiagnosisSearchText } from '@lib/format/search';

import { RecordList } from './RecordList';
import { RecordSearchField } from './RecordSearchField';
import type { SegmentProps } from './SegmentProps';

export function DiagnosesSegment({ vehicle: { id, unit } }: SegmentProps) {
  const diagnoses = useRecords(id, 'diagnoses');
  const { query, setQuery, matches } = useSearch(diagnoses, getDiagnosisSearchText);
  return (
    <RecordList
      vehicleId={id}
      collection="diagnoses"
      noun="Diagnosis"
      matches={matches}
      header={
        <RecordSearchField label="Search diagnoses" initialQuery={query} onQueryChange={setQuery} />
      }
      renderRow={(diagnosis) => <DiagnosisRow diagnosis={diagnosis} unit={unit} />}
      formatMonthTotal={({ length }) => formatCount(length, 'diagnosis', 'diagnoses')}
      addAction={{ label: 'Diagnose a concern', onPress: () => router.navigate('/diagnose') }}
      empty={{
        icon: 'car-brake-alert',
        title: 'No diagnoses yet',
        message: 'Photograph a warning light, a leak or a worn part, and the answer is kept here.',
      }}
    />
  );
}
