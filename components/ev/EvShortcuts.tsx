import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Columns } from '@components/ui/Columns';
import { Icon } from '@components/ui/Icon';
import { Touchable } from '@components/ui/Touchable';
import type { IconName } from '@constants/icons';
import { spacing } from '@constants/theme';
import { useToday } from '@hooks/useClock';
import { useRecords } from '@hooks/useData';
import { getMonthKey } from '@lib/domain/calendarDate';
import { calculateMonthTotals } from '@lib/domain/charging';
import { calculateRangeTrend } from '@lib/domain/rangeTrend';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { formatDistance, formatNumber } from '@lib/format/formatNumber';

interface ShortcutProps {
  segment: 'charging' | 'range' | 'software';
  icon: IconName;
  label: string;
  /** Undefined while the log is empty. */
  value: string | undefined;
  /** Completes `value` for screen readers. */
  valueMeaning: string;
}

function Shortcut({ segment, icon, label, value, valueMeaning }: ShortcutProps) {
  return (
    <Touchable
      aria-label={`${label}, ${value ? `${value} ${valueMeaning}` : 'start logging'}`}
      onPress={() => router.navigate({ pathname: '/history', params: { segment } })}
    >
      <Card style={styles.card}>
        <Icon name={icon} tone="accent" />
        <AppText
          variant="amount"
          tone={value ? 'primary' : 'accent'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {value ?? 'Start'}
        </AppText>
        <AppText variant="detail" tone="supporting">
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

interface EvShortcutsProps {
  vehicle: Vehicle;
}

export function EvShortcuts({ vehicle: { id, unit } }: EvShortcutsProps) {
  const monthKey = getMonthKey(useToday());
  const sessions = useRecords(id, 'chargingSessions');
  const readings = useRecords(id, 'rangeReadings');
  const [latestUpdate] = useRecords(id, 'softwareUpdates');
  const { kwh } = useMemo(() => calculateMonthTotals(sessions, monthKey), [sessions, monthKey]);
  const trend = useMemo(() => calculateRangeTrend(readings, unit), [readings, unit]);

  return (
    <Columns gap={spacing.sm}>
      <Shortcut
        segment="charging"
        icon="ev-station"
        label="Charging"
        value={sessions.length > 0 ? `${formatNumber(kwh)} kWh` : undefined}
        valueMeaning="this month"
      />
      <Shortcut
        segment="range"
        icon="battery-high"
        label="Range"
        value={trend ? formatDistance(trend.end.fullRange, unit) : undefined}
        valueMeaning="at 100%"
      />
      <Shortcut
        segment="software"
        icon="update"
        label="Software"
        value={latestUpdate?.version}
        valueMeaning="installed"
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md, paddingLeft: spacing.md, paddingRight: spacing.xs },
  value: { marginTop: spacing.sm },
});
