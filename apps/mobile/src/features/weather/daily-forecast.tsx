import type { WeatherDay } from '@campus-helper/core/api/weather';
import { countDaysBetween } from '@campus-helper/core/time/iso-date';
import { LinearGradient } from 'expo-linear-gradient';
import { useWindowDimensions, View } from 'react-native';
import { formatDate } from '../../format/dates';
import { joinSpokenParts } from '../../format/details';
import { describePrecipitation, formatPercentage, formatTemperature, type TempUnit } from './measurements';
import { SKY_DIVIDER_COLOR, TEMPERATURE_TRACK_COLOR } from './sky-colors';
import { SkyPanel, SkyText } from './sky-screen';
import { getRangeFraction, getTemperatureColor, getTemperatureRange, type TemperatureRange } from './temperature-scale';
import { WeatherIcon } from './weather-icon';

const BAR_HEIGHT = 5;

/** A condition up to this length fits under the day's name, beside the numbers. A longer one takes the row's width. */
const MAX_SHORT_CONDITION_LENGTH = 14;
const MIN_WIDTH_FOR_SHORT_CONDITIONS = 375;

/** A cached forecast starts with yesterday after midnight. */
function formatDayName(date: string, today: string, weekdayPattern: 'EEE' | 'EEEE'): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === -1) return 'Yesterday';
  return dayOffset === 0 ? 'Today' : formatDate(date, weekdayPattern);
}

/** Draws the day's temperatures within the week's. A day with only a high or only a low is a dot. */
function TemperatureBar({ day, weekRange }: { day: WeatherDay; weekRange: TemperatureRange | null }) {
  const range = getTemperatureRange([day]);
  const trackStyle = { height: BAR_HEIGHT, backgroundColor: TEMPERATURE_TRACK_COLOR };
  if (!range || !weekRange) return <View className="flex-1 rounded-full" style={trackStyle} />;

  const start = getRangeFraction(range.minC, weekRange);
  const end = getRangeFraction(range.maxC, weekRange);
  return (
    <View className="flex-1 flex-row rounded-full" style={trackStyle}>
      <View style={{ flexGrow: start }} />
      <LinearGradient
        colors={[getTemperatureColor(range.minC), getTemperatureColor(range.maxC)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ flexGrow: end - start, width: BAR_HEIGHT, borderRadius: BAR_HEIGHT }}
      />
      <View style={{ flexGrow: 1 - end }} />
    </View>
  );
}

interface DayRowProps {
  day: WeatherDay;
  today: string;
  unit: TempUnit;
  weekRange: TemperatureRange | null;
  isConditionUnderName: boolean;
}

function DayRow({ day, today, unit, weekRange, isConditionUnderName }: DayRowProps) {
  const high = formatTemperature(day.highC, unit);
  const low = formatTemperature(day.lowC, unit);
  const sentence = [
    formatDayName(day.date, today, 'EEEE'),
    day.condition,
    day.highC !== null && `high ${high}`,
    day.lowC !== null && `low ${low}`,
    describePrecipitation(day.precipPct),
  ];
  const condition = day.condition ? (
    <SkyText variant="caption" color="secondary">
      {day.condition}
    </SkyText>
  ) : null;
  return (
    <View accessible role="group" aria-label={joinSpokenParts(sentence)} className="py-1 pr-3.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <View className="grow">
          <SkyText variant="secondary" weight="semibold">
            {formatDayName(day.date, today, 'EEE')}
          </SkyText>
          {isConditionUnderName && condition}
        </View>
        <View className="min-w-16 flex-row items-center gap-1.5">
          <WeatherIcon name={day.iconCode} size={20} />
          <SkyText variant="caption" weight="medium" color="precipitation" isScaleLimited>
            {formatPercentage(day.precipPct)}
          </SkyText>
        </View>
        <View className="w-[47%] flex-row items-center gap-1.5">
          <SkyText variant="secondary" color="secondary" isTabular isScaleLimited className="min-w-9 text-right">
            {low}
          </SkyText>
          <TemperatureBar day={day} weekRange={weekRange} />
          <SkyText variant="secondary" weight="semibold" isTabular isScaleLimited className="min-w-9 text-right">
            {high}
          </SkyText>
        </View>
      </View>
      {!isConditionUnderName && condition}
    </View>
  );
}

export function DailyForecast({ days, today, unit }: { days: WeatherDay[]; today: string; unit: TempUnit }) {
  const weekRange = getTemperatureRange(days);
  const { width, fontScale } = useWindowDimensions();
  const isConditionUnderName =
    width / fontScale >= MIN_WIDTH_FOR_SHORT_CONDITIONS &&
    days.every((day) => (day.condition?.length ?? 0) <= MAX_SHORT_CONDITION_LENGTH);
  return (
    <SkyPanel className="py-0.5 pl-3.5">
      {days.map((day, index) => (
        <View key={day.date} style={index > 0 && { borderTopWidth: 1, borderColor: SKY_DIVIDER_COLOR }}>
          <DayRow
            day={day}
            today={today}
            unit={unit}
            weekRange={weekRange}
            isConditionUnderName={isConditionUnderName}
          />
        </View>
      ))}
    </SkyPanel>
  );
}
