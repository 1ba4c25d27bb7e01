import { TextInput } from 'react-native';

import type { DatePickerProps } from '@lib/services/DatePicker';

/** Lets a screen test choose a date by typing it as `YYYY-MM-DD`. */
export function TextDatePicker({ label, value, onChange }: DatePickerProps) {
  return <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />;
}
