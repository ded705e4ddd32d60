import { addDays, getWeekday, listDates } from '@campus-helper/core/time/iso-date';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { View } from 'react-native';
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
  const weekDates = listDates(weekStart, 7);
  const weekQuery = useDiaryPeriod(weekStart, addDays(weekStart, 6));

  function selectDate(newDate: string): void {
    playHaptic('select');
    setChosenDate(newDate === today ? undefined : newDate);
  }

  return (
    <Screen>
      <NavigationBar
        title={<DateButton variant="title" date={date} onChange={selectDate} />}
        trailing={<IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />}
      />
      <WeekStrip
        days={listCalorieDays(weekDates, weekQuery.data ?? NO_DATA)}
        selectedDate={date}
        today={today}
        onSelect={selectDate}
      />
      <ScrollBody key={date}>
        {!weekDates.includes(today) && (
          <View className="-my-1 items-center">
            <Chip role="button" label="Back to today" onPress={() => setChosenDate(undefined)} />
          </View>
        )}
        {weekQuery.data ? (
          <DayContent week={weekQuery.data} date={date} isToday={date === today} />
        ) : (
          <DiaryPlaceholder query={weekQuery} />
        )}
      </ScrollBody>
    </Screen>
  );
}
