import {
  SCHEDULE_TEMPLATES,
  type ScheduleTemplate,
  STANDARD_ITEMS,
  type StandardCode,
} from '@constants/scheduleTemplates';
import type { Powertrain } from '@contracts/common';

import type { BaseRecord } from './records/fields';
import type { ScheduleItem } from './records/maintenance';

export type Interval = Pick<ScheduleItem, 'intervalDistance' | 'intervalMonths'>;

export function isStandardCode(code: string): code is StandardCode {
  return Object.hasOwn(STANDARD_ITEMS, code);
}

function getInterval({ miles, months }: ScheduleTemplate): Interval {
  return {
    intervalDistance: miles ? { value: miles, unit: 'mi' } : null,
    intervalMonths: months ?? null,
  };
}

/** Returns null for a custom item. */
export function findDefaultInterval(powertrain: Powertrain, code: string): Interval | null {
  const template = SCHEDULE_TEMPLATES[powertrain].find((candidate) => candidate.code === code);
  return template ? getInterval(template) : null;
}

export function generateScheduleItems(
  powertrain: Powertrain,
  createBaseRecord: () => BaseRecord,
): ScheduleItem[] {
  return SCHEDULE_TEMPLATES[powertrain].map((template) => ({
    ...createBaseRecord(),
    ...getInterval(template),
    code: template.code,
    title: STANDARD_ITEMS[template.code].title,
    isEnabled: true,
  }));
}
