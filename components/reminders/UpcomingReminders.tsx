import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import type { CalendarDate } from '@lib/domain/calendarDate';
import type { Reminder } from '@lib/domain/reminders/reminder';
import { formatShortMonthName } from '@lib/format/formatDate';

import { useOpenReminderTarget } from './useOpenReminderTarget';

const PREVIEW_COUNT = 5;

function DateTile({ date }: { date: CalendarDate }) {
  const { tones } = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: tones.accent.tint }]}>
      <AppText variant="badge" tone="accent">
        {formatShortMonthName(date)}
      </AppText>
      <AppText variant="amount" tone="accent">
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

export function UpcomingReminders({ reminders }: { reminders: readonly Reminder[] }) {
  const openTarget = useOpenReminderTarget();
  const detail =
    reminders.length > PREVIEW_COUNT ? `Next ${PREVIEW_COUNT} of ${reminders.length}` : undefined;
  return (
    <>
      <SectionHeader title="Coming up" detail={detail} />
      <RowGroup>
        {reminders.slice(0, PREVIEW_COUNT).map(({ date, title, body, target }) => (
          <ListRow
            key={date}
            leading={<DateTile date={date} />}
            title={title}
            detail={body}
            trailing={null}
            onPress={() => void openTarget(target)}
          />
        ))}
        {reminders.length === 0 && (
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title="Nothing planned yet"
            detail="Reminders appear once a service has a date ahead."
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', minWidth: 44, padding: spacing.xs, borderRadius: radius.tile },
});
