import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';

export function ReminderKinds() {
  return (
    <>
      <SectionHeader title="What you get" />
      <RowGroup>
        <ListRow
          icon="calendar-clock-outline"
          tone="neutral"
          title="Service dates"
          detail="A week before each is due, and again when it passes"
        />
        <ListRow
          icon="speedometer"
          tone="neutral"
          title="Services due by distance"
          detail="Timed by your driving, after two weeks of odometer readings"
        />
        <ListRow
          icon="update"
          tone="neutral"
          title="Software check"
          detail="Every month, for vehicles that plug in"
        />
        <ListRow
          icon="briefcase-outline"
          tone="neutral"
          title="January 1 odometer"
          detail="For your tax report, if you log business trips"
        />
      </RowGroup>
    </>
  );
}
