import { StyleSheet } from 'react-native';

import { useServices } from '@context/RuntimeContext';
import { getToday } from '@lib/domain/calendarDate';
import { formatFullDate } from '@lib/format/formatDate';

import { AppText } from '../AppText';
import { FieldBox, FieldFrame } from '../FieldFrame';
import { Icon } from '../Icon';
import { useFormField } from './useFormField';

interface FormDateFieldProps {
  /** The value is `YYYY-MM-DD`, or an empty string while no date is chosen. */
  name: string;
  label?: string;
  hint?: string;
}

export function FormDateField({ name, label = 'Date', hint }: FormDateFieldProps) {
  const { DatePicker } = useServices();
  const { value, error, frameRef, setValue } = useFormField<string>(name);
  return (
    <FieldFrame {...{ label, hint, error, frameRef }}>
      <FieldBox isInvalid={Boolean(error)}>
        <AppText variant="input" tone={value ? 'primary' : 'tertiary'} style={styles.date}>
          {value ? formatFullDate(value) : 'Choose'}
        </AppText>
        <Icon name="calendar-blank-outline" tone="tertiary" />
        <DatePicker
          label={label}
          value={value || null}
          maximumDate={getToday()}
          onChange={setValue}
        />
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });
