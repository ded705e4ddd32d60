import { addDays } from '@campus-helper/core/time/iso-date';
import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { formatDate } from '../../../format/dates';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { getProgressColor, type CalorieDay } from '../calorie-days';
import { describeDayCalories } from '../entry-text';

const RING_SIZE = 38;
const RING_STROKE_WIDTH = 3;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_SHAPE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_STROKE_WIDTH,
  fill: 'none',
};

const SWIPE_DISTANCE = 24;
/** A drag that starts this close to the screen's left edge belongs to the back gesture. */
const BACK_GESTURE_WIDTH = 32;

function CalorieRing({ day: { total, calorieGoal } }: { day: CalorieDay }) {
  const colors = useColors();
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
      <Circle {...RING_SHAPE} stroke={colors.border} />
      {total && (
        <Circle
          {...RING_SHAPE}
          stroke={colors[getProgressColor(total, calorieGoal)]}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * Math.min(1, total.amount / calorieGoal), RING_LENGTH]}
        />
      )}
    </Svg>
  );
}

interface DayButtonProps {
  day: CalorieDay;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: string) => void;
}

const DayButton = memo(function DayButton({ day, isSelected, isToday, onSelect }: DayButtonProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(day.date, 'EEEE, MMMM d')}: ${describeDayCalories(day)}`}
      className="flex-1 items-center gap-1"
      onPress={() => onSelect(day.date)}
    >
      <Text
        variant="caption"
        isScaleLimited
        weight={isToday ? 'bold' : 'regular'}
        color={isToday ? 'accent' : 'textSecondary'}
      >
        {formatDate(day.date, 'ccccc')}
      </Text>
      <View
        className={`items-center justify-center rounded-full ${isSelected ? 'bg-text' : ''}`}
        style={{ width: RING_SIZE, height: RING_SIZE }}
      >
        {!isSelected && <CalorieRing day={day} />}
        <Text variant="secondary" weight="semibold" isScaleLimited color={isSelected ? 'background' : 'text'}>
          {formatDate(day.date, 'd')}
        </Text>
      </View>
    </Touchable>
  );
});

interface WeekStripProps {
  days: CalorieDay[];
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

/** A week's days, each with a ring for its calories. A swipe moves by one week. */
export function WeekStrip({ days, selectedDate, today, onSelect }: WeekStripProps) {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased) onSelect(addDays(selectedDate, translationX > 0 ? -7 : 7));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="radiogroup" aria-label="Day" collapsable={false} className="flex-row px-1.5 pb-3">
        {days.map((day) => (
          <DayButton
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            isToday={day.date === today}
            onSelect={onSelect}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
