import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, View } from 'react-native';
import { MAX_SERVINGS, MIN_SERVINGS, SERVINGS_STEP } from '../data/diary/entry';
import { MEAL_LABELS, MEALS } from '../data/diary/meals';
import type { PortionChoice } from '../data/diary/portion-choice';
import { useCurrentMeal } from '../data/diary/use-diary';
import { useToday } from '../data/use-clock';
import { formatCount } from '../format/numbers';
import { playHaptic } from '../ui/haptics';
import { IconButton } from '../ui/icon-button';
import { SegmentedControl } from '../ui/segmented-control';
import { Text } from '../ui/text';
import { DateButton } from './date-button';

const MEAL_SEGMENTS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

function ServingsStepper({ servings, onChange }: { servings: number; onChange: (servings: number) => void }) {
  function stepServings(step: number): void {
    playHaptic('select');
    onChange(servings + step);
    AccessibilityInfo.announceForAccessibility(formatCount(servings + step, 'serving'));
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
      <Text weight="semibold" className="min-w-[96px] text-center">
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
        <DateButton variant="field" date={choice.date ?? today} onChange={(date) => onChange({ ...choice, date })} />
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
