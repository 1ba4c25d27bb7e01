import { Notice } from '@components/ui/Notice';
import { SCHEDULE_TEMPLATES } from '@constants/scheduleTemplates';
import { type Powertrain, powertrainSchema } from '@contracts/common';

const SCHEDULE_SUMMARIES: Record<Powertrain, string> = {
  gas: 'from oil changes to spark plugs',
  diesel: 'with a fuel filter and no spark plugs',
  hev: 'with a longer oil interval',
  phev: 'for the engine and the battery, timed for less engine running',
  bev: 'for tires, batteries and software, with no oil changes',
  fcev: 'with a hydrogen system inspection and no oil changes',
};

/** `choice` is the form's value, which is empty until a powertrain is chosen. */
export function SchedulePreviewNotice({ choice }: { choice: string }) {
  const powertrain = powertrainSchema.safeParse(choice).data;
  if (!powertrain) return null;
  const itemCount = SCHEDULE_TEMPLATES[powertrain].length;
  return (
    <Notice
      tone="accent"
      icon="calendar-check-outline"
      message={`Your schedule will have ${itemCount} items, ${SCHEDULE_SUMMARIES[powertrain]}.`}
    />
  );
}
