import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useContentSection } from '../../data/content/use-content';
import { useSetting } from '../../data/settings/use-settings';
import { useClockValue } from '../../data/use-clock';
import type { Weather, WeatherDownload } from '../../data/weather/use-weather';
import { formatIsoDate, formatPastTime } from '../../format/dates';
import { useScrollProps } from '../../ui/screen';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { AgeNotice } from './age-notice';
import { CurrentConditions, MeasurementTiles } from './current-conditions';
import { DailyForecast } from './daily-forecast';
import { HourlyForecast } from './hourly-forecast';
import { getSkyName } from './sky';
import { SkyScreen, SkyText } from './sky-screen';
import { UnitToggle } from './unit-toggle';
import { WeatherAlerts } from './weather-alerts';

/** Times and dates are the campus's, wherever the device is. */
export function WeatherReport({ weather, download }: { weather: Weather; download: WeatherDownload }) {
  const { snapshot, updatedAtMs } = weather;
  const { clock } = useAdapters();
  const campus = useContentSection('overview')?.campus;
  const timeZone = campus?.timeZone ?? clock.getTimeZone();
  const today = useClockValue((nowMs) => formatIsoDate(nowMs, timeZone));
  const skyName = useClockValue((nowMs) => getSkyName(snapshot, nowMs));
  const unit = useSetting('tempUnit');
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <SkyScreen skyName={skyName}>
      <ScrollView ref={scrollRef} refreshControl={usePullToRefresh(download.refresh, 'onBrand')} {...useScrollProps()}>
        <View className="gap-2 pt-1">
          <View className="flex-row items-center gap-3 pl-1">
            <View className="flex-1">
              <SkyText variant="title" role="heading" isScaleLimited>
                {campus?.town ?? 'Weather'}
              </SkyText>
              <SkyText variant="caption" color="secondary">
                {snapshot.isSample && 'Sample · '}
                Observed {formatPastTime(Date.parse(snapshot.observedAt), today, timeZone)}
              </SkyText>
            </View>
            <UnitToggle unit={unit} />
          </View>
          <CurrentConditions snapshot={snapshot} unit={unit} />
          <AgeNotice updatedAtMs={updatedAtMs} download={download} />
          <WeatherAlerts alerts={snapshot.alerts} timeZone={timeZone} />
          <MeasurementTiles snapshot={snapshot} unit={unit} />
          <HourlyForecast snapshot={snapshot} unit={unit} timeZone={timeZone} />
          <DailyForecast days={snapshot.days} today={today} unit={unit} />
          <SkyText variant="caption" className="text-center">
            {snapshot.attribution}
          </SkyText>
        </View>
      </ScrollView>
    </SkyScreen>
  );
}
