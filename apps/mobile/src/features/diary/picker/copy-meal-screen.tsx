import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/adapters';
import { useLogFood } from '../../../components/use-log-food';
import { createEntry, getSourceItemId, type DiaryEntry } from '../../../data/diary/entry';
import { readEarlierEntries } from '../../../data/diary/history-repository';
import { MEAL_LABELS } from '../../../data/diary/meals';
import { resolvePortion, type PortionChoice } from '../../../data/diary/portion-choice';
import { useCurrentMeal, useDiaryQuery } from '../../../data/diary/use-diary';
import { useToday } from '../../../data/use-clock';
import { formatRelativeDate } from '../../../format/dates';
import { formatCount } from '../../../format/numbers';
import { Card, Divider } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { navigateBack, NavigationBar } from '../../../ui/headers';
import { Icon } from '../../../ui/icon';
import { Screen, useScrollProps } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { VirtualList } from '../../../ui/virtual-list';
import { DiaryPlaceholder } from '../diary-placeholder';
import { formatCalorieTotal, formatSource } from '../entry-text';
import { ItemAllergenFlag } from '../item-allergen-flag';
import { MEAL_ICONS } from '../meal-icons';
import { listEarlierMeals, type EarlierMeal } from './earlier-meals';
import { PickerTitle } from './picker-title';

function FoodLine({ entry }: { entry: DiaryEntry }) {
  return (
    <View>
      <Text variant="secondary" weight="medium">
        {entry.name}
        <Text variant="secondary" color="textSecondary">
          {` · ${formatSource(entry)}`}
          {entry.servings !== 1 && ` · ${formatCount(entry.servings, 'serving')}`}
        </Text>
      </Text>
      <ItemAllergenFlag itemId={getSourceItemId(entry)} />
    </View>
  );
}

function MealCard({ date, meal, entries, onCopy }: EarlierMeal & { onCopy: () => void }) {
  const dateText = formatRelativeDate(date, useToday());
  return (
    <Card className="mt-3">
      <Touchable
        role="button"
        aria-label={`${MEAL_LABELS[meal]}, ${dateText}, ${formatCalorieTotal(entries)}, Copy`}
        className="flex-row items-center gap-3 px-4 py-2.5"
        onPress={onCopy}
      >
        <Icon icon={MEAL_ICONS[meal]} color="textSecondary" />
        <View className="flex-1">
          <Text weight="semibold">{MEAL_LABELS[meal]}</Text>
          <Text variant="secondary" color="textSecondary">
            {dateText} · {formatCalorieTotal(entries)}
          </Text>
        </View>
        <View className="rounded-full bg-accentSurface px-3.5 py-2">
          <Text variant="secondary" weight="semibold" color="accent" isScaleLimited>
            Copy
          </Text>
        </View>
      </Touchable>
      <Divider />
      <View className="gap-1.5 px-4 py-3">
        {entries.map((entry) => (
          <FoodLine key={entry.id} entry={entry} />
        ))}
      </View>
    </Card>
  );
}

export function CopyMealScreen({ choice }: { choice: PortionChoice }) {
  const { clock } = useAdapters();
  const { logEntries } = useLogFood();
  const scrollProps = useScrollProps();
  const today = useToday();
  const currentMeal = useCurrentMeal();
  const { date = today, meal = currentMeal } = choice;
  const entriesQuery = useDiaryQuery(['earlier', date], (database) => readEarlierEntries(database, date));

  async function copyMeal(entries: DiaryEntry[]): Promise<void> {
    const portion = resolvePortion(choice, clock);
    // Distinct times keep the copies in order, also after one is deleted and restored.
    const copies = entries.map((entry, index) =>
      createEntry(entry, { ...portion, servings: entry.servings }, clock.getTimeMs() + index),
    );
    // Closes the picker too, so that the diary shows the result.
    if (await logEntries(copies, formatCount(copies.length, 'item'))) router.dismiss(2);
  }

  const emptyState = (
    <EmptyState
      icon={Copy}
      title="No earlier meals yet"
      message="Meals from earlier days show up here, ready to copy."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
  return (
    <Screen>
      <NavigationBar
        title={<PickerTitle title="Copy a meal" subtitle={`To ${meal} · ${formatRelativeDate(date, today)}`} />}
      />
      <VirtualList
        {...scrollProps}
        data={listEarlierMeals(entriesQuery.data ?? [], meal)}
        keyExtractor={(earlierMeal) => `${earlierMeal.date} ${earlierMeal.meal}`}
        ListEmptyComponent={entriesQuery.data ? emptyState : <DiaryPlaceholder query={entriesQuery} />}
        renderItem={({ item }) => <MealCard {...item} onCopy={() => void copyMeal(item.entries)} />}
      />
    </Screen>
  );
}
