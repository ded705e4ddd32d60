import { needsReview } from '@campus-helper/core/nutrition/nutrients';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { LogButton } from '../../../components/log-button';
import { useLogFood } from '../../../components/use-log-food';
import { useContentSection } from '../../../data/content/use-content';
import {
  createItemSnapshot,
  getFoodKey,
  getSourceItemId,
  type DiaryEntry,
  type FoodSnapshot,
} from '../../../data/diary/entry';
import type { PortionChoice } from '../../../data/diary/portion-choice';
import { joinDetails } from '../../../format/details';
import { formatDecimal, formatInteger } from '../../../format/numbers';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { formatSource } from '../entry-text';
import { ItemAllergenFlag } from '../item-allergen-flag';
import type { PickerFood } from './picker-rows';

function useFoodSnapshot(food: PickerFood): FoodSnapshot {
  const halls = useContentSection('overview')?.halls;
  if (food.kind === 'entry') return food.entry;
  return createItemSnapshot(food.item, halls?.find(({ id }) => id === food.item.hallId)?.name ?? null);
}

function formatDetails(snapshot: FoodSnapshot): string {
  const caloriesText = snapshot.calories === null ? 'Calories not listed' : `${formatInteger(snapshot.calories)} kcal`;
  return joinDetails([formatSource(snapshot), caloriesText, snapshot.servingText]);
}

function ServingsBadge({ servings }: { servings: number }) {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute -right-1 -top-0.5 min-w-5 rounded-full bg-accent px-1 py-0.5"
    >
      <Text variant="caption" weight="bold" color="onAccent" isScaleLimited className="text-center">
        {formatDecimal(servings)}
      </Text>
    </View>
  );
}

interface PickerFoodRowProps extends Pick<PortionChoice, 'date' | 'meal'> {
  food: PickerFood;
  /** What the meal contains so far. */
  mealEntries: DiaryEntry[];
}

/** The plus logs one serving. The rest of the row opens the food, where the servings can be chosen. */
export const PickerFoodRow = memo(function PickerFoodRow({ food, date, meal, mealEntries }: PickerFoodRowProps) {
  const { logFood } = useLogFood();
  const snapshot = useFoodSnapshot(food);
  const loggedServings = mealEntries
    .filter((entry) => getFoodKey(entry) === getFoodKey(snapshot))
    .reduce((sum, entry) => sum + entry.servings, 0);

  function openFood(): void {
    router.navigate(
      food.kind === 'item'
        ? { pathname: '/items/[itemId]', params: { itemId: food.item.id, date, meal } }
        : { pathname: '/custom-food', params: { copyEntryId: food.entry.id, date, meal } },
    );
  }

  return (
    <View className="flex-row items-center pr-2.5">
      <Touchable role="button" className="flex-1 py-2.5 pl-4 pr-2" onPress={openFood}>
        <Text weight="medium">{snapshot.name}</Text>
        <Text variant="secondary" color="textSecondary">
          {formatDetails(snapshot)}
        </Text>
        <ItemAllergenFlag itemId={getSourceItemId(snapshot)} />
      </Touchable>
      <View>
        <LogButton
          foodName={snapshot.name}
          hallName={snapshot.hallName}
          onPress={
            food.kind === 'item' && needsReview(food.item) ? openFood : () => void logFood(snapshot, { date, meal })
          }
        />
        {loggedServings > 0 && <ServingsBadge servings={loggedServings} />}
      </View>
    </View>
  );
});
