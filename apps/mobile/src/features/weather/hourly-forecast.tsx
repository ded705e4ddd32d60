import type { WeatherHour, WeatherSnapshot } from '@campus-helper/core/api/weather';
import { memo, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useMinuteMs } from '../../data/use-clock';
import { formatTime } from '../../format/dates';
import { joinSpokenParts } from '../../format/details';
import { listHourlyEntries } from './hourly-entries';
import { describePrecipitation, formatPercentage, formatTemperature, type TempUnit } from './measurements';
import type { SunEvent } from './sky';
import { SkyPanel, SkyText } from './sky-screen';
import { WeatherIcon } from './weather-icon';

/** A lower chance is left out, so that the hours that need an umbrella stand out. */
const MIN_SHOWN_PRECIP_PCT = 30;

const SUN_EVENT_LABELS = { sunrise: 'Sunrise', sunset: 'Sunset' };

interface ColumnProps extends PropsWithChildren {
  time: string;
  value: string;
  /** What a screen reader says after the time and the value. */
  details?: (string | null)[];
}

function Column({ time, value, details = [], children }: ColumnProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={joinSpokenParts([time, value, ...details])}
      className="min-w-[52px] items-center justify-between gap-1 px-1.5"
    >
      <SkyText variant="caption" weight="medium" color="secondary">
        {time}
      </SkyText>
      <View className="items-center">{children}</View>
      <SkyText variant="secondary" weight="semibold">
        {value}
      </SkyText>
    </View>
  );
}

const HourColumn = memo(function HourColumn({ time, hour, unit }: { time: string; hour: WeatherHour; unit: TempUnit }) {
  const { tempC, condition, iconCode, isDaylight, precipPct } = hour;
  return (
    <Column time={time} value={formatTemperature(tempC, unit)} details={[condition, describePrecipitation(precipPct)]}>
      <WeatherIcon name={iconCode} isDaylight={isDaylight} />
      {precipPct !== null && precipPct >= MIN_SHOWN_PRECIP_PCT && (
        <SkyText variant="caption" weight="semibold" color="precipitation">
          {formatPercentage(precipPct)}
        </SkyText>
      )}
    </Column>
  );
});

function SunEventColumn({ time, kind }: { time: string; kind: SunEvent['kind'] }) {
  return (
    <Column time={time} value={SUN_EVENT_LABELS[kind]}>
      <WeatherIcon name={kind} />
    </Column>
  );
}

interface HourlyForecastProps {
  snapshot: WeatherSnapshot;
  unit: TempUnit;
  timeZone: string;
}

export function HourlyForecast({ snapshot, unit, timeZone }: HourlyForecastProps) {
  const entries = listHourlyEntries(snapshot, useMinuteMs());
  if (entries.length === 0) return null;
  return (
    <SkyPanel>
      <ScrollView
        horizontal
        role="region"
        aria-label="Next 24 hours"
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="p-2"
      >
        {entries.map((entry) => {
          const key = `${entry.kind}/${entry.timeMs}`;
          const time = formatTime(entry.timeMs, timeZone);
          return entry.kind === 'hour' ? (
            <HourColumn key={key} time={entry.isNow ? 'Now' : time} hour={entry.hour} unit={unit} />
          ) : (
            <SunEventColumn key={key} time={time} kind={entry.kind} />
          );
        })}
      </ScrollView>
    </SkyPanel>
  );
}
