import Check from 'lucide-react-native/icons/check';
import { useDeferredValue, useMemo, useState } from 'react';
import type { PortionChoice } from '../../../data/diary/portion-choice';
import { useCurrentMeal, useDiaryPeriod } from '../../../data/diary/use-diary';
import { useFoodHistory } from '../../../data/diary/use-food-history';
import { useToday } from '../../../data/use-clock';
import { formatRelativeDate } from '../../../format/dates';
import { formatCount } from '../../../format/numbers';
import { navigateBack, NavigationBar } from '../../../ui/headers';
import { IconButton } from '../../../ui/icon-button';
import { Screen, ScrollBody } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { DiaryPlaceholder } from '../diary-placeholder';
import { formatCalorieTotal } from '../entry-text';
import { PickerList } from './picker-list';
import { PickerTitle } from './picker-title';

/** Stays open after a food is logged, because a meal usually has several. */
export function FoodPickerScreen({ choice }: { choice: PortionChoice }) {
  const today = useToday();
  const currentMeal = useCurrentMeal();
  const { date = today, meal = currentMeal } = choice;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const historyQuery = useFoodHistory(meal);
  const dayEntries = useDiaryPeriod(date, date).data?.entries;
  const mealEntries = useMemo(() => dayEntries?.filter((entry) => entry.meal === meal) ?? [], [dayEntries, meal]);

  const hasEntries = mealEntries.length > 0;
  const mealSummary = hasEntries ? [formatCount(mealEntries.length, 'item'), formatCalorieTotal(mealEntries)] : [];
  const subtitle = [formatRelativeDate(date, today), ...mealSummary].join(' · ');

  return (
    <Screen>
      <NavigationBar
        title={<PickerTitle title={`Add to ${meal}`} subtitle={subtitle} />}
        trailing={hasEntries && <IconButton icon={Check} label="Done" color="accent" onPress={navigateBack} />}
      />
      <SearchField placeholder="Search food" value={query} onChangeText={setQuery} className="mx-4 mb-2 mt-1" />
      {historyQuery.data ? (
        <PickerList
          history={historyQuery.data}
          query={deferredQuery}
          date={choice.date}
          meal={meal}
          mealEntries={mealEntries}
        />
      ) : (
        <ScrollBody>
          <DiaryPlaceholder query={historyQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
}
