import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Badge } from '@components/ui/Badge';
import { IconTile } from '@components/ui/IconTile';
import { ProgressBar } from '@components/ui/ProgressBar';
import { Touchable } from '@components/ui/Touchable';
import { spacing } from '@constants/theme';
import type { ScheduleInput, ScheduleState } from '@lib/domain/schedule';
import { describeNextDue } from '@lib/format/scheduleText';

import { getItemIcon, getStatusAppearance } from './scheduleAppearance';

interface ScheduleRowProps {
  state: ScheduleState;
  input: ScheduleInput;
  /** Sits below the bar, outside the row's own touch target. */
  children?: ReactNode;
}

const ICON_TILE_WIDTH = 40;

export function ScheduleRow({ state, input, children }: ScheduleRowProps) {
  const { item, remainingShare } = state;
  const { badge, tone } = getStatusAppearance(state);
  return (
    <View>
      <Touchable onPress={() => router.push(`/schedule/${item.id}`)} style={styles.summary}>
        <IconTile icon={getItemIcon(item)} tone={tone} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
              {item.title}
            </AppText>
            <Badge {...badge} />
          </View>
          <AppText variant="detail" tone="supporting" style={styles.detail}>
            {describeNextDue(state, input)}
          </AppText>
          <ProgressBar fraction={1 - remainingShare} tone={tone} />
        </View>
      </Touchable>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  detail: { marginBottom: spacing.sm },
  footer: {
    marginTop: -spacing.xs,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg + ICON_TILE_WIDTH + spacing.md,
    paddingRight: spacing.lg,
  },
});
