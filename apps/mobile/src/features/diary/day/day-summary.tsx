import { router } from 'expo-router';
import { View } from 'react-native';
import type { DiaryEntry } from '../../../data/diary/entry';
import type { Goal } from '../../../data/diary/goal-repository';
import { formatTotal, sumNutrient } from '../../../data/diary/totals';
import { formatInteger } from '../../../format/numbers';
import { Card } from '../../../ui/card';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { getProgressColor } from '../calorie-days';
import { describeTotal, formatMinorNutrients } from '../entry-text';
import { MacronutrientColumns } from '../macronutrient-columns';

export function DaySummary({ entries, goal }: { entries: DiaryEntry[]; goal: Goal }) {
  const calories = sumNutrient(entries, 'calories');
  const goalText = `of ${formatInteger(goal.calories)} kcal`;
  const percentText = `${formatInteger((calories.amount * 100) / goal.calories)}%`;
  const barColor = getProgressColor(calories, goal.calories);
  return (
    <Card className="gap-3 px-4 pt-4">
      <View
        accessible
        role="group"
        aria-label={`${describeTotal(calories)} ${goalText}, ${percentText}`}
        className="flex-row flex-wrap items-baseline gap-x-1.5"
      >
        <Text variant="display">{formatTotal(calories)}</Text>
        <Text color="textSecondary" className="grow">
          {goalText}
        </Text>
        <Text weight="semibold" color={barColor === 'amber' ? 'warning' : 'accent'}>
          {percentText}
        </Text>
      </View>
      <ProgressBar fraction={calories.amount / goal.calories} label="Calorie goal" color={barColor} />
      <MacronutrientColumns getTotal={(key) => sumNutrient(entries, key)} goal={goal} />
      <View className="flex-row items-center border-t border-border">
        <Text variant="caption" color="textSecondary" className="flex-1 py-2">
          {formatMinorNutrients((key) => sumNutrient(entries, key))}
        </Text>
        <Touchable
          role="button"
          className="-mr-4 min-h-11 justify-center pl-2 pr-4"
          onPress={() => router.navigate('/trends')}
        >
          <Text variant="secondary" weight="semibold" color="accent">
            Trends
          </Text>
        </Touchable>
      </View>
    </Card>
  );
}
