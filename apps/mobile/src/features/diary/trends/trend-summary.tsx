import { View } from 'react-native';
import type { Goal } from '../../../data/diary/goal-repository';
import { formatTotal } from '../../../data/diary/totals';
import { formatCount } from '../../../format/numbers';
import { Card } from '../../../ui/card';
import { SectionLabel } from '../../../ui/headers';
import { Text } from '../../../ui/text';
import { describeTotal, formatMinorNutrients } from '../entry-text';
import { MacronutrientColumns } from '../macronutrient-columns';
import { CalorieChart } from './calorie-chart';
import type { Trend } from './trend';

function CalorieAverage({ trend: { averagedDayCount, getAverage } }: { trend: Trend }) {
  const average = getAverage('calories');
  if (!average) {
    return (
      <View>
        <Text variant="title">No average yet</Text>
        <Text variant="secondary" color="textSecondary">
          {averagedDayCount === 0 ? 'Today counts once it’s over.' : 'These foods don’t list their calories.'}
        </Text>
      </View>
    );
  }
  const basisText = `Average of ${formatCount(averagedDayCount, 'logged day')}, not counting today`;
  return (
    <View accessible role="group" aria-label={`${describeTotal(average)} kcal a day. ${basisText}`}>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="display">{formatTotal(average)}</Text>
        <Text color="textSecondary">kcal a day</Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {basisText}
      </Text>
    </View>
  );
}

export function TrendSummary({ trend, goal }: { trend: Trend; goal: Goal }) {
  return (
    <View>
      <Card className="gap-3 p-4">
        <CalorieAverage trend={trend} />
        <CalorieChart days={trend.days} calorieGoal={goal.calories} />
      </Card>
      {trend.averagedDayCount > 0 && (
        <>
          <SectionLabel title="Daily average" />
          <Card className="gap-3 p-4">
            <MacronutrientColumns getTotal={trend.getAverage} goal={goal} />
            <View className="border-t border-border pt-3">
              <Text variant="caption" color="textSecondary">
                {formatMinorNutrients(trend.getAverage)}
              </Text>
            </View>
          </Card>
        </>
      )}
      <SectionLabel title="Day by day" />
    </View>
  );
}
