import { addDays, listDates } from '@campus-helper/core/time/iso-date';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { View } from 'react-native';
import type { DiaryData } from '../../../data/diary/diary-data';
import { findGoal } from '../../../data/diary/goal-repository';
import { formatTotal } from '../../../data/diary/totals';
import { useDiaryPeriod } from '../../../data/diary/use-diary';
import { useToday } from '../../../data/use-clock';
import { formatRelativeDate } from '../../../format/dates';
import { formatInteger } from '../../../format/numbers';
import { CardSegment } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { NavigationBar } from '../../../ui/headers';
import { Screen, ScrollBody, useScrollProps } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { VirtualList } from '../../../ui/virtual-list';
import type { CalorieDay } from '../calorie-days';
import { DiaryPlaceholder } from '../diary-placeholder';
import { describeDayCalories } from '../entry-text';
import { computeTrend } from './trend';
import { TrendSummary } from './trend-summary';

const MAX_DAY_COUNT = 90;
const PERIOD_SEGMENTS = [7, 30, MAX_DAY_COUNT].map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

function DayRow({ day, today }: { day: CalorieDay; today: string }) {
  const dateText = formatRelativeDate(day.date, today);
  return (
    <Touchable
      role="button"
      aria-label={`${dateText}: ${describeDayCalories(day)}`}
      className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-3"
      onPress={() => router.navigate({ pathname: '/diary', params: { date: day.date } })}
    >
      <Text weight="medium">{dateText}</Text>
      <Text variant="secondary" color="textSecondary" isTabular>
        <Text weight="semibold" isTabular>
          {day.total && formatTotal(day.total)}
        </Text>
        {` of ${formatInteger(day.calorieGoal)} kcal`}
      </Text>
    </Touchable>
  );
}

function TrendList({ data, dayCount, today }: { data: DiaryData; dayCount: number; today: string }) {
  const scrollProps = useScrollProps();
  const trend = computeTrend(listDates(addDays(today, 1 - dayCount), dayCount), data);
  const loggedDays = trend.days.filter((day) => day.total).reverse();
  if (loggedDays.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon={ChartColumn}
          title="No days to show yet"
          message={`Entries from the last ${dayCount} days show up here, with your averages.`}
          action={{ label: 'Back to diary', onPress: () => router.dismissTo('/diary') }}
        />
      </ScrollBody>
    );
  }
  return (
    <VirtualList
      {...scrollProps}
      data={loggedDays}
      keyExtractor={(day) => day.date}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<TrendSummary trend={trend} goal={findGoal(data.goals, today)} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === loggedDays.length - 1}>
          <DayRow day={item} today={today} />
        </CardSegment>
      )}
    />
  );
}

export function TrendsScreen() {
  const today = useToday();
  const [dayCount, setDayCount] = useState(7);
  // One read serves all three periods, so switching between them never shows a gap.
  const periodQuery = useDiaryPeriod(addDays(today, 1 - MAX_DAY_COUNT), today);
  return (
    <Screen>
      <NavigationBar title="Trends" />
      <View className="px-4 pb-3">
        <SegmentedControl label="Period" segments={PERIOD_SEGMENTS} value={dayCount} onChange={setDayCount} />
      </View>
      {periodQuery.data ? (
        <TrendList data={periodQuery.data} dayCount={dayCount} today={today} />
      ) : (
        <ScrollBody>
          <DiaryPlaceholder query={periodQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
}
