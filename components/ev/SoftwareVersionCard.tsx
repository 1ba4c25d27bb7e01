import { StyleSheet } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { spacing } from '@constants/theme';
import { useToday } from '@hooks/useClock';
import type { SoftwareUpdate } from '@lib/domain/records/evLogs';
import { formatAge, formatFullDate } from '@lib/format/formatDate';
import { joinDetails } from '@lib/format/joinDetails';

interface SoftwareVersionCardProps {
  label: string;
  update: SoftwareUpdate;
}

/** A version is free text, so unlike a HeadlineFigure it wraps. */
export function SoftwareVersionCard({
  label,
  update: { version, date },
}: SoftwareVersionCardProps) {
  const today = useToday();
  return (
    <Card style={styles.card}>
      <AppText variant="sectionLabel" tone="tertiary">
        {label}
      </AppText>
      <AppText variant="tabTitle" selectable>
        {version}
      </AppText>
      <AppText variant="detail" tone="supporting">
        {joinDetails(`Installed ${formatAge(date, today)}`, formatFullDate(date))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
