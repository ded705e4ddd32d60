import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { DiaryEntry } from '../../../data/diary/entry';
import { MEAL_LABELS, type Meal } from '../../../data/diary/meals';
import { RowCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { formatCalorieTotal } from '../entry-text';
import { MEAL_ICONS } from '../meal-icons';
import { EntryRow } from './entry-row';

interface MealSectionProps {
  meal: Meal;
  entries: DiaryEntry[];
  onAdd: () => void;
}

export function MealSection({ meal, entries, onAdd }: MealSectionProps) {
  const hasEntries = entries.length > 0;
  return (
    <View testID={`meal-${meal}`}>
      <View className="flex-row items-center gap-2 pl-1">
        <Icon icon={MEAL_ICONS[meal]} color="textSecondary" size={18} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" weight="semibold">
            {MEAL_LABELS[meal]}
          </Text>
          {hasEntries && (
            <Text variant="secondary" color="textSecondary">
              {formatCalorieTotal(entries)}
            </Text>
          )}
        </View>
        <IconButton
          icon={Plus}
          label={`Add to ${meal}`}
          variant="plain"
          color="accent"
          className="-ml-2"
          onPress={onAdd}
        />
      </View>
      {hasEntries && (
        <RowCard className="mb-1">
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </RowCard>
      )}
    </View>
  );
}
