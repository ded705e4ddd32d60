import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo } from 'react';
import { View } from 'react-native';
import { formatTotal } from '../../../data/diary/totals';
import { useDayCalories } from '../../../data/diary/use-diary';
import { useToday } from '../../../data/use-clock';
import { formatInteger } from '../../../format/numbers';
import { Icon } from '../../../ui/icon';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';

export const DiaryButton = memo(function DiaryButton() {
  const calories = useDayCalories(useToday());
  const totalText = calories && formatTotal(calories.total);
  const goalText = calories && `of ${formatInteger(calories.calorieGoal)} kcal`;
  return (
    <Touchable
      role="button"
      aria-label={calories ? `My diary, ${totalText} ${goalText}` : 'My diary'}
      className="min-h-14 flex-row items-center gap-3 rounded-card bg-brand px-4 py-3"
      onPress={() => router.navigate('/diary')}
    >
      <Icon icon={NotebookPen} color="onBrand" size={22} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold" color="onBrand">
            My diary
          </Text>
          {calories && (
            <Text variant="secondary" color="onBrand" className="shrink">
              <Text variant="secondary" weight="bold" color="onBrand">
                {totalText}
              </Text>{' '}
              {goalText}
            </Text>
          )}
        </View>
        {calories && (
          <View aria-hidden>
            <ProgressBar
              label="Calories"
              fraction={calories.total.amount / calories.calorieGoal}
              color={calories.total.amount > calories.calorieGoal ? 'amber' : 'onBrand'}
              trackColor="brandTrack"
              height={5}
            />
          </View>
        )}
      </View>
      <Icon icon={ChevronRight} color="onBrand" size={18} />
    </Touchable>
  );
});
