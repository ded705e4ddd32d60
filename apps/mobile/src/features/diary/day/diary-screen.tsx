import { addDays, getWeekday, listDates } from '@campus-helper/core/time/iso-date';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useCallback, useMemo, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { DateButton } from '../../../components/date-button';
import type { DiaryData } from '../../../data/diary/diary-data';
import { findGoal } from '../../../data/diary/goal-repository';
import { MEALS, type Meal } from '../../../data/diary/meals';
import { useDiaryPeriod } from '../../../data/diary/use-diary';
import { useToday } from '../../../data/use-clock';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { playHaptic } from '../../../ui/haptics';
import { NavigationBar } from '../../../ui/headers';
import { IconButton } from '../../../ui/icon-button';
import { Screen, ScrollBody } from '../../../ui/screen';
import { listCalorieDays } from '../calorie-days';
import { DiaryPlaceholder } from '../diary-placeholder';
import { DaySummary } from './day-summary';
import { EmptyDay } from './empty-day';
import { MealSection } from './meal-section';
import { WeekStrip } from './week-strip';

const NO_DATA: DiaryData = { entries: [], goals: [] };

function DayContent({ week, date, isToday }: { week: DiaryData; date: string; isToday: boolean }) {
  const entries = week.entries.filter((entry) => entry.date === date);
  // Today is passed on as no date, so that the next screen also follows the clock past midnight.
  const dateParams = isToday ? {} : { date };
  const openPicker = (meal: Meal) => router.navigate({ pathname: '/add-food', params: { ...dateParams, meal } });
  const openCustomFood = () => router.navigate({ pathname: '/custom-food', params: dateParams });

  if (entries.length === 0) {
    return <EmptyDay isToday={isToday} onAddToMeal={openPicker} onAddCustomFood={openCustomFood} />;
  }
  return (
    <>
      <DaySummary entries={entries} goal={findGoal(week.goals, date)} />
      <View className="-mt-2">
        {MEALS.map((meal) => (
          <MealSection
            key={meal}
            meal={meal}
            entries={entries.filter((entry) => entry.meal === meal)}
            onAdd={() => openPicker(meal)}
          />
        ))}
      </View>
      <Button label="Add custom food" icon={SquarePen} variant="secondary" onPress={openCustomFood} />
    </>
  );
}

export function DiaryScreen({ initialDate }: { initialDate?: string }) {
  const today = useToday();
  /** While undefined, the screen shows today, also after midnight. */
  const [chosenDate, setChosenDate] = useState(initialDate);
  const date = chosenDate ?? today;
  const weekStart = addDays(date, -getWeekday(date));
  const weekQuery = useDiaryPeriod(weekStart, addDays(weekStart, 6));
  const week = weekQuery.data;
  const days = useMemo(() => listCalorieDays(listDates(weekStart, 7), week ?? NO_DATA), [weekStart, week]);
  const scrollView = useRef<ScrollView>(null);

  const selectDate = useCallback(
    (newDate: string) => {
      playHaptic('select');
      setChosenDate(newDate === today ? undefined : newDate);
      scrollView.current?.scrollTo({ y: 0, animated: false });
    },
    [today],
  );

  return (
    <Screen>
      <NavigationBar
        title={<DateButton variant="title" date={date} onChange={selectDate} />}
        trailing={<IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />}
      />
      <WeekStrip days={days} selectedDate={date} today={today} onSelect={selectDate} />
      <ScrollBody ref={scrollView}>
        {!days.some((day) => day.date === today) && (
          <View className="-my-1 items-center">
            <Chip role="button" label="Back to today" onPress={() => selectDate(today)} />
          </View>
        )}
        {week ? (
          <DayContent week={week} date={date} isToday={date === today} />
        ) : (
          <DiaryPlaceholder query={weekQuery} />
        )}
      </ScrollBody>
    </Screen>
  );
}
