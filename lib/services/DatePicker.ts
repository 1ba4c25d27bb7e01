import type { ComponentType } from 'react';

import type { CalendarDate } from '@lib/domain/calendarDate';

export interface DatePickerProps {
  label: string;
  value: CalendarDate | null;
  maximumDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export type DatePicker = ComponentType<DatePickerProps>;
