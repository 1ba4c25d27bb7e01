import upperFirst from 'lodash/upperFirst';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Badge } from '@components/ui/Badge';
import { Card } from '@components/ui/Card';
import { DetailRow } from '@components/ui/DetailRow';
import { IconTile } from '@components/ui/IconTile';
import { ProgressBar } from '@components/ui/ProgressBar';
import { RowGroup } from '@components/ui/RowGroup';
import { spacing } from '@constants/theme';
import type { ScheduleInput, ScheduleState } from '@lib/domain/schedule';
import { formatFullDate } from '@lib/format/formatDate';
import { formatDistance } from '@lib/format/formatNumber';
import { describeForecast, describeInterval, describeNextDue } from '@lib/format/scheduleText';

import { getItemIcon, getStatusAppearance } from './scheduleAppearance';

export function ScheduleItemSummary({
  state,
  input,
}: {
  state: ScheduleState;
  input: ScheduleInput;
}) {
  const { item, distanceLimit, timeLimit } = state;
  const { unit } = input.vehicle;
  const { badge, tone } = getStatusAppearance(state);
  const forecast = describeForecast(state, input);

  return (
    <>
      <Card>
        <View style={styles.header}>
          <IconTile icon={getItemIcon(item)} tone={item.isEnabled ? tone : 'neutral'} />
          {item.isEnabled ? <Badge {...badge} /> : <Badge label="Switched off" />}
        </View>
        <View>
          <AppText role="heading" variant="screenTitle">
            {item.title}
          </AppText>
          <AppText tone="supporting">
            {item.isEnabled ? describeNextDue(state, input) : describeInterval(item, unit)}
          </AppText>
        </View>
        {item.isEnabled && <ProgressBar fraction={1 - state.remainingShare} tone={tone} />}
      </Card>
      {item.isEnabled && (
        <RowGroup>
          <DetailRow label="Interval" value={describeInterval(item, unit)} />
          {distanceLimit && (
            <DetailRow label="Due at" value={formatDistance(distanceLimit.dueOdometer, unit)} />
          )}
          {forecast !== null && <DetailRow label="At your pace" value={upperFirst(forecast)} />}
          {timeLimit && <DetailRow label="Due by" value={formatFullDate(timeLimit.dueDate)} />}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
