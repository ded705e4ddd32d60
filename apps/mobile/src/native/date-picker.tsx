import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../adapters/date-picker';
import { formatIsoDate } from '../format/dates';
import { Button } from '../ui/button';
import { ModalSheet } from '../ui/modal-sheet';
import { useColors, useColorSchemeName } from '../ui/theme';

function toPickerValue(date: string): Date {
  return DateTime.fromISO(date).set({ hour: 12 }).toJSDate();
}

function AndroidDatePicker({ date, onSelect, onDismiss }: DatePickerProps) {
  // The dialog reopens whenever its props change, so the element is created once.
  const [picker] = useState(() => (
    <DateTimePicker
      mode="date"
      value={toPickerValue(date)}
      onValueChange={(_event, value) => onSelect(formatIsoDate(value.getTime(), 'system'))}
      onDismiss={onDismiss}
    />
  ));
  return picker;
}

function IosDatePicker({ date, onSelect, onDismiss }: DatePickerProps) {
  // The inline calendar also reports a change when its month wheel turns, so a selection waits for the button.
  const [pendingDate, setPendingDate] = useState(date);
  return (
    <ModalSheet
      title="Choose a date"
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onSelect(pendingDate)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={toPickerValue(pendingDate)}
        accentColor={useColors().accent}
        themeVariant={useColorSchemeName()}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, value) => setPendingDate(formatIsoDate(value.getTime(), 'system'))}
      />
    </ModalSheet>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
