import type { CSSProperties } from 'react';

import type { DatePickerProps } from '@lib/services/DatePicker';

/** Covers the date field, which draws itself, with the browser's invisible date input. */
export function BrowserDatePicker({ label, value, maximumDate, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      max={maximumDate}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      onChange={({ currentTarget }) => {
        if (currentTarget.value) onChange(currentTarget.value);
      }}
      style={COVER_STYLE}
    />
  );
}

const COVER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};
