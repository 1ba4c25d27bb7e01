import type { IconName } from '@constants/icons';
import { STANDARD_ITEMS } from '@constants/scheduleTemplates';
import type { Tone } from '@constants/theme';
import type { ScheduleItem } from '@lib/domain/records/maintenance';
import type { ScheduleState, ScheduleStatus } from '@lib/domain/schedule';
import { isStandardCode } from '@lib/domain/scheduleItems';

interface StatusAppearance {
  badge: { label: string; tone: Tone };
  /** The tone of the icon and the bar. */
  tone: Tone;
}

const STATUS_APPEARANCES: Record<ScheduleStatus | 'noRecord', StatusAppearance> = {
  overdue: { badge: { label: 'Overdue', tone: 'danger' }, tone: 'danger' },
  due: { badge: { label: 'Due', tone: 'warning' }, tone: 'warning' },
  dueSoon: { badge: { label: 'Due soon', tone: 'accent' }, tone: 'accent' },
  ok: { badge: { label: 'OK', tone: 'success' }, tone: 'neutral' },
  noRecord: { badge: { label: 'No record', tone: 'neutral' }, tone: 'neutral' },
};

export function getStatusAppearance({ status, hasNoRecord }: ScheduleState): StatusAppearance {
  return STATUS_APPEARANCES[hasNoRecord ? 'noRecord' : status];
}

export function getItemIcon({ code }: ScheduleItem): IconName {
  return isStandardCode(code) ? STANDARD_ITEMS[code].icon : 'wrench-outline';
}
