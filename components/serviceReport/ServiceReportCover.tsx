import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Columns } from '@components/ui/Columns';
import { IconTile } from '@components/ui/IconTile';
import { StatRow } from '@components/ui/StatRow';
import { spacing } from '@constants/theme';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import { getCurrentOdometer } from '@lib/domain/odometer';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getFullName } from '@lib/domain/vehicle';
import { listServiceFigures } from '@lib/format/serviceReportHtml';

interface ServiceReportCoverProps {
  vehicle: Vehicle;
  includesCosts: boolean;
}

const FIGURES_PER_ROW = 2;

/** Shows the heading and figures that the PDF opens with. */
export function ServiceReportCover({ vehicle, includesCosts }: ServiceReportCoverProps) {
  const { records, odometerEntries } = useVehicleStatus(vehicle);
  const currentOdometer = getCurrentOdometer(odometerEntries);
  const figures = listServiceFigures({ vehicle, records, currentOdometer, includesCosts });

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="file-document-outline" />
        <View style={styles.title}>
          <AppText variant="cardTitle">{getFullName(vehicle)}</AppText>
          <AppText variant="detail" tone="supporting">
            For a buyer or a warranty claim
          </AppText>
        </View>
      </View>
      {chunk(figures, FIGURES_PER_ROW).map((stats, index) => (
        <Columns key={index}>
          {stats.map((stat) => (
            <StatRow key={stat.label} stats={[stat]} />
          ))}
        </Columns>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
