import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@components/photos/Photo';
import { AppText } from '@components/ui/AppText';
import { Badge } from '@components/ui/Badge';
import { Card } from '@components/ui/Card';
import { SEVERITY_BADGES } from '@constants/diagnoses';
import { spacing } from '@constants/theme';
import { useToday } from '@hooks/useClock';
import type { Diagnosis } from '@lib/domain/records/aiResults';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getShortName } from '@lib/domain/vehicle';
import { formatDiagnosisDetails } from '@lib/format/formatDiagnosis';
import { joinDetails } from '@lib/format/joinDetails';

interface DiagnosisHeadlineProps {
  diagnosis: Diagnosis;
  vehicle: Vehicle;
}

export function DiagnosisHeadline({ diagnosis, vehicle }: DiagnosisHeadlineProps) {
  const today = useToday();
  return (
    <Card style={styles.card}>
      <StoredPhoto photoId={diagnosis.photoId} label="Your photo" style={styles.photo} />
      <View style={styles.text}>
        <Badge {...SEVERITY_BADGES[diagnosis.severity]} />
        <AppText role="heading" variant="screenTitle">
          {diagnosis.title}
        </AppText>
        <AppText variant="detail" tone="supporting">
          {joinDetails(
            getShortName(vehicle),
            formatDiagnosisDetails(diagnosis, vehicle.unit, today),
          )}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  photo: { width: '29%', aspectRatio: 1 },
  text: { flex: 1, gap: spacing.xs },
});
