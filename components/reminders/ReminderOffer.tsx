import { Button } from '@components/ui/Button';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';

import { ReminderProblem } from './ReminderProblem';
import { useReminders } from './useReminders';

/** Offers reminders while they are off, and renders nothing once they work. */
export function ReminderOffer() {
  const { status, setEnabled } = useReminders();
  if (status !== 'off') return <ReminderProblem />;

  return (
    <RowGroup>
      <ListRow
        icon="bell-outline"
        title="Reminders"
        detail="Hear a week before each is due"
        trailing={
          <Button
            label="Turn on"
            aria-label="Turn on reminders"
            variant="tinted"
            size="small"
            onPress={() => void setEnabled(true)}
          />
        }
      />
    </RowGroup>
  );
}
