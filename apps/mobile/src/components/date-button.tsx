import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../adapters/adapters';
import { useToday } from '../data/use-clock';
import { formatRelativeDate } from '../format/dates';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface DateButtonProps {
  date: string;
  onChange: (date: string) => void;
  /** "field" sits among a form's controls, and "title" in a navigation bar. */
  variant: 'field' | 'title';
}

/** Shows a date, and opens the date picker. */
export function DateButton({ date, onChange, variant }: DateButtonProps) {
  const { DatePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = formatRelativeDate(date, useToday());
  const isField = variant === 'field';
  return (
    <>
      <Touchable
        role="button"
        aria-label={`Date: ${label}`}
        className={`min-h-11 flex-row items-center justify-center px-2 ${isField ? 'grow-[3] gap-2 rounded-field bg-fill' : 'gap-1'}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      >
        {isField && <Icon icon={Calendar} size={18} />}
        <Text weight="semibold" isScaleLimited={!isField}>
          {label}
        </Text>
        {!isField && <Icon icon={ChevronDown} color="textSecondary" size={16} />}
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          date={date}
          onDismiss={() => setIsPickerOpen(false)}
          onSelect={(selectedDate) => {
            setIsPickerOpen(false);
            onChange(selectedDate);
          }}
        />
      )}
    </>
  );
}
