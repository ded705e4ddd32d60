import Calendar from 'lucide-react-native/icons/calendar';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useAdapters } from '../adapters/adapters';
import { MAX_SERVINGS, MIN_SERVINGS, SERVINGS_STEP } from '../data/diary/entry';
import { MEAL_LABELS, MEALS } from '../data/diary/meals';
import type { PortionChoice } from '../data/diary/portion-choice';
import { useCurrentMeal } from '../data/diary/use-diary';
import { useToday } from '../data/use-clock';
import { formatRelativeDate } from '../format/dates';
import { formatCount } from '../format/numbers';
import { playHaptic } from '../ui/haptics';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { SegmentedControl } from '../ui/segmented-control';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const MEAL_SEGMENTS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

function ServingsStepper({ servings, onChange }: { servings: number; onChange: (servings: number) => void }) {
  function stepServings(step: number): void {
    playHaptic('select');
    onChange(servings + step);
  }

  return (
    <View className="grow flex-row items-center justify-between rounded-field bg-fill">
      <IconButton
        icon={Minus}
        label="Fewer servings"
        variant="plain"
        color="text"
        disabled={servings <= MIN_SERVINGS}
        onPress={() => stepServings(-SERVINGS_STEP)}
      />
      <Text weight="semibold" aria-live="polite" className="min-w-[96px] text-center">
        {formatCount(servings, 'serving')}
      </Text>
      <IconButton
        icon={Plus}
        label="More servings"
        variant="plain"
        color="text"
        disabled={servings >= MAX_SERVINGS}
        onPress={() => stepServings(SERVINGS_STEP)}
      />
    </View>
  );
}

function DateButton({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const { DatePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = formatRelativeDate(date, useToday());
  return (
    <>
      <Touchable
        role="button"
        aria-label={`Date: ${label}`}
        className="min-h-11 grow-[3] flex-row items-center justify-center gap-2 rounded-field bg-fill px-2"
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      >
        <Icon icon={Calendar} size={18} />
        <Text weight="semibold">{label}</Text>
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

interface EntryControlsProps {
  /** An absent field shows its default: one serving, the current meal, today. */
  choice: PortionChoice;
  onChange: (choice: PortionChoice) => void;
}

/** The servings, date and meal of a diary entry. */
export function EntryControls({ choice, onChange }: EntryControlsProps) {
  const today = useToday();
  const currentMeal = useCurrentMeal();
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap gap-2">
        <ServingsStepper servings={choice.servings ?? 1} onChange={(servings) => onChange({ ...choice, servings })} />
        <DateButton date={choice.date ?? today} onChange={(date) => onChange({ ...choice, date })} />
      </View>
      <SegmentedControl
        label="Meal"
        segments={MEAL_SEGMENTS}
        value={choice.meal ?? currentMeal}
        onChange={(meal) => onChange({ ...choice, meal })}
      />
    </View>
  );
}
