import { router } from 'expo-router';

import { Badge } from '@components/ui/Badge';
import { ListRow } from '@components/ui/ListRow';
import { SEVERITY_BADGES, THEME_ICONS } from '@constants/diagnoses';
import type { DistanceUnit } from '@contracts/common';
import { useToday } from '@hooks/useClock';
import type { Diagnosis } from '@lib/domain/records/aiResults';
import { formatDiagnosisDetails } from '@lib/format/formatDiagnosis';

interface DiagnosisRowProps {
  diagnosis: Diagnosis;
  unit: DistanceUnit;
}

export function DiagnosisRow({ diagnosis, unit }: DiagnosisRowProps) {
  const today = useToday();
  const { label, tone } = SEVERITY_BADGES[diagnosis.severity];
  return (
    <ListRow
      icon={THEME_ICONS[diagnosis.themeTags[0] ?? 'other']}
      tone={tone}
      title={diagnosis.title}
      detail={formatDiagnosisDetails(diagnosis, unit, today)}
      trailing={<Badge label={label} tone={tone} />}
      onPress={() => router.push(`/diagnoses/${diagnosis.id}`)}
    />
  );
}
