import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../apps/mobile/src/adapters/date-picker';

/** A test selects a date by typing "YYYY-MM-DD" into the field labelled "Date picker". */
export function FakeDatePicker({ date, onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date picker" value={date} onChangeText={onSelect} />;
}
