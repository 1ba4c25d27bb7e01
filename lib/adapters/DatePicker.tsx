import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import {
  Button,
  Keyboard,
  Modal,
  Platform,
  PlatformColor,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import { palettes, radius, spacing } from '@constants/theme';
import { toCalendarDate, toLocalDate } from '@lib/domain/calendarDate';
import { formatFullDate } from '@lib/format/formatDate';
import type { DatePickerProps } from '@lib/services/DatePicker';

interface IosCalendarProps {
  initialDate: Date;
  maximumDate: Date;
  onConfirm: (date: Date) => void;
  onClose: () => void;
}

/** iOS has no date dialog, and its compact control cannot show an empty value. */
function IosCalendar({ initialDate, maximumDate, onConfirm, onClose }: IosCalendarProps) {
  const [date, setDate] = useState(initialDate);
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.dialog,
            { backgroundColor: PlatformColor('secondarySystemGroupedBackground') },
          ]}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={date}
            maximumDate={maximumDate}
            onValueChange={(_event, chosenDate) => setDate(chosenDate)}
          />
          <View style={styles.buttons}>
            <Button title="Cancel" onPress={onClose} />
            <Button title="Done" onPress={() => onConfirm(date)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

/** An invisible control that covers the date field and opens the system's calendar. */
export function NativeDatePicker({ label, value, maximumDate, onChange }: DatePickerProps) {
  const [isIosCalendarOpen, setIsIosCalendarOpen] = useState(false);
  const initialDate = toLocalDate(value ?? maximumDate);
  const latestDate = toLocalDate(maximumDate);

  function confirmDate(date: Date) {
    setIsIosCalendarOpen(false);
    onChange(toCalendarDate(date));
  }

  function openCalendar() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setIsIosCalendarOpen(true);
      return;
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      maximumDate: latestDate,
      onValueChange: (_event, date) => confirmDate(date),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? formatFullDate(value) : 'No date chosen'}
        onPress={openCalendar}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
      {isIosCalendarOpen && (
        <IosCalendar
          initialDate={initialDate}
          maximumDate={latestDate}
          onConfirm={confirmDate}
          onClose={() => setIsIosCalendarOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.2, borderRadius: radius.field, backgroundColor: palettes.light.outline },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palettes.light.scrim,
  },
  dialog: { maxWidth: '100%', padding: spacing.sm, borderRadius: radius.sheet },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.sm },
});
