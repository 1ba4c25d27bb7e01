import { ReminderKinds } from '@components/reminders/ReminderKinds';
import { ReminderProblem } from '@components/reminders/ReminderProblem';
import { UpcomingReminders } from '@components/reminders/UpcomingReminders';
import { useReminders } from '@components/reminders/useReminders';
import { Footnote } from '@components/ui/Footnote';
import { RowGroup } from '@components/ui/RowGroup';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { SwitchRow } from '@components/ui/SwitchRow';

export default function RemindersRoute() {
  const { status, scheduledReminders, setEnabled } = useReminders();
  return (
    <StackScreen title="Reminders">
      <RowGroup>
        <SwitchRow
          icon="bell-outline"
          title="Remind me"
          detail="For every vehicle"
          value={status !== 'off'}
          onChange={(value) => void setEnabled(value)}
        />
      </RowGroup>
      <ReminderProblem />
      {status === 'on' && scheduledReminders && (
        <UpcomingReminders reminders={scheduledReminders} />
      )}
      <ReminderKinds />
      <Footnote icon="lock-outline">
        Reminders come around 9 AM, once a day at most. They need no signal and send nothing.
      </Footnote>
    </StackScreen>
  );
}
