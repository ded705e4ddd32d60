import type { WeatherSnapshot } from '@campus-helper/core/api/weather';
import { View } from 'react-native';
import { useClockValue } from '../../data/use-clock';
import { joinSpokenParts } from '../../format/details';
import { formatPercentage, formatTemperature, formatWind, MISSING_VALUE, type TempUnit } from './measurements';
import { isDaylightAt } from './sky';
import { SkyPanel, SkyText } from './sky-screen';
import { WeatherIcon } from './weather-icon';

interface ConditionsProps {
  snapshot: WeatherSnapshot;
  unit: TempUnit;
}

export function CurrentConditions({ snapshot, unit }: ConditionsProps) {
  const isDaylight = useClockValue((nowMs) => isDaylightAt(snapshot, nowMs));
  const temperature = formatTemperature(snapshot.tempC, unit);
  return (
    <View
      accessible
      role="group"
      aria-label={joinSpokenParts([`Currently ${temperature}${unit}`, snapshot.condition])}
      className="-mt-2 px-1 pb-1"
    >
      <View className="flex-row flex-wrap items-center justify-between">
        <SkyText variant="hero">{temperature}</SkyText>
        <WeatherIcon name={snapshot.iconCode} isDaylight={isDaylight} size={88} strokeWidth={1.1} />
      </View>
      {snapshot.condition ? (
        <SkyText variant="title" weight="semibold" className="-mt-2">
          {snapshot.condition}
        </SkyText>
      ) : null}
    </View>
  );
}

function MeasurementTile({ label, value }: { label: string; value: string }) {
  return (
    <SkyPanel
      accessible
      role="group"
      aria-label={`${label} ${value === MISSING_VALUE ? 'not reported' : value}`}
      radius="button"
      className="grow px-3 py-2"
    >
      <SkyText variant="caption" color="secondary" className="min-w-16">
        {label}
      </SkyText>
      <SkyText variant="title" weight="semibold">
        {value}
      </SkyText>
    </SkyPanel>
  );
}

export function MeasurementTiles({ snapshot, unit }: ConditionsProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <MeasurementTile label="Feels like" value={formatTemperature(snapshot.feelsC, unit)} />
      <MeasurementTile label="Wind" value={formatWind(snapshot.windKph, unit)} />
      <MeasurementTile label="Humidity" value={formatPercentage(snapshot.humidity)} />
    </View>
  );
}
