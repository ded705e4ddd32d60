import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { formatDate } from '../../../format/dates';
import { formatCount, formatInteger } from '../../../format/numbers';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { getProgressColor, type CalorieDay } from '../calorie-days';

const CHART_HEIGHT = 160;
/** Leaves room above the highest bar for its "≥" mark. */
const PLOT_HEIGHT = CHART_HEIGHT - 12;
/** A day that totals 0 kcal still has a bar, unlike a day with no entries. */
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_FRACTION = 0.64;
const GOAL_DASHES = [4, 3];

function Plot({ days, width }: { days: CalorieDay[]; width: number }) {
  const colors = useColors();
  const maxCalories = Math.max(...days.map(({ total, calorieGoal }) => Math.max(total?.amount ?? 0, calorieGoal)));
  const getY = (calories: number) => CHART_HEIGHT - Math.max(MIN_BAR_HEIGHT, (calories / maxCalories) * PLOT_HEIGHT);
  const dayWidth = width / days.length;
  const barWidth = dayWidth * BAR_WIDTH_FRACTION;
  const goalSteps = days.map((day, index) => `${index * dayWidth},${getY(day.calorieGoal)} h${dayWidth}`);

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Line x1={0} x2={width} y1={CHART_HEIGHT} y2={CHART_HEIGHT} stroke={colors.border} strokeWidth={2} />
      {days.map(({ date, total, calorieGoal }, index) => {
        if (!total) return null;
        const centerX = (index + 0.5) * dayWidth;
        const y = getY(total.amount);
        return (
          <G key={date} fill={colors[getProgressColor(total, calorieGoal)]}>
            <Rect
              x={centerX - barWidth / 2}
              y={y}
              width={barWidth}
              height={CHART_HEIGHT}
              rx={Math.min(6, barWidth / 2)}
              opacity={index === days.length - 1 ? 0.45 : 1}
            />
            {total.isLowerBound && (
              <Circle cx={centerX} cy={y - 6} r={Math.min(3, barWidth / 1.5)} fill={colors.text} />
            )}
          </G>
        );
      })}
      <Path d={`M${goalSteps.join(' L')}`} stroke={colors.text} strokeDasharray={GOAL_DASHES} fill="none" />
    </Svg>
  );
}

/** A week leaves room for every day's total. */
function WeekAxis({ days }: { days: CalorieDay[] }) {
  return (
    <View className="flex-row">
      {days.map(({ date, total }) => (
        <View key={date} className="flex-1 items-center">
          <Text variant="caption" color="textSecondary" isScaleLimited>
            {formatDate(date, 'EEE')}
          </Text>
          <Text variant="caption" weight="semibold" isScaleLimited numberOfLines={1} adjustsFontSizeToFit>
            {total ? formatInteger(total.amount) : '–'}
          </Text>
        </View>
      ))}
    </View>
  );
}

function DateAxis({ days }: { days: CalorieDay[] }) {
  const labelledIndexes = [0, Math.floor(days.length / 2), days.length - 1];
  return (
    <View className="flex-row justify-between">
      {days
        .filter((_, index) => labelledIndexes.includes(index))
        .map(({ date }) => (
          <Text key={date} variant="caption" color="textSecondary" isScaleLimited>
            {formatDate(date, 'MMM d')}
          </Text>
        ))}
    </View>
  );
}

function LegendItem({ label, swatchClassName }: { label: string; swatchClassName: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={swatchClassName} />
      <Text variant="caption" color="textSecondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** One bar a day, against the goal that applied on that day. The last day is today. */
export function CalorieChart({ days, calorieGoal }: { days: CalorieDay[]; calorieGoal: number }) {
  const [width, setWidth] = useState(0);
  const loggedDays = days.filter((day) => day.total);
  const aboveGoalCount = days.filter((day) => day.total && day.total.amount > day.calorieGoal).length;
  const description = `Calories by day. ${formatCount(loggedDays.length, 'day')} of ${days.length} logged, ${aboveGoalCount} above the goal. Each is listed below.`;
  return (
    <View accessible role="img" aria-label={description} className="gap-1.5">
      <View style={{ height: CHART_HEIGHT }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <Plot days={days} width={width} />}
      </View>
      {days.length === 7 ? <WeekAxis days={days} /> : <DateAxis days={days} />}
      <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-1.5">
        <LegendItem label={`Goal ${formatInteger(calorieGoal)}`} swatchClassName="h-px w-3 bg-text" />
        {aboveGoalCount > 0 && <LegendItem label="Above goal" swatchClassName="size-2.5 rounded-sm bg-amber" />}
        {loggedDays.some((day) => day.total?.isLowerBound) && (
          <LegendItem label="At least (≥)" swatchClassName="size-1.5 rounded-full bg-text" />
        )}
        {days.at(-1)?.total && (
          <LegendItem label="Today so far" swatchClassName="size-2.5 rounded-sm bg-accent opacity-45" />
        )}
      </View>
    </View>
  );
}
