import type { WeatherIconCode } from '@campus-helper/core/api/weather';

const ICON_GROUPS: [WeatherIconCode, string[]][] = [
  ['clear', ['skc', 'few']],
  ['partly-cloudy', ['sct']],
  ['cloudy', ['bkn', 'ovc']],
  ['wind', ['wind_skc', 'wind_few', 'wind_sct', 'wind_bkn', 'wind_ovc']],
  ['rain', ['rain', 'rain_showers', 'rain_showers_hi']],
  ['thunderstorm', ['tsra', 'tsra_sct', 'tsra_hi', 'tornado', 'hurricane', 'tropical_storm']],
  ['snow', ['snow', 'blizzard']],
  ['sleet', ['sleet', 'fzra', 'rain_snow', 'rain_sleet', 'snow_sleet', 'rain_fzra', 'snow_fzra']],
  ['fog', ['fog']],
  ['haze', ['haze', 'smoke', 'dust']],
  ['hot', ['hot']],
  ['cold', ['cold']],
];

/** Reads the first condition of an icon URL such as "/icons/land/day/rain,40/sct?size=small". */
export function parseNwsIcon(iconUrl: string | null | undefined): WeatherIconCode {
  const name = iconUrl?.match(/\/(?:day|night)\/(\w+)/)?.[1] ?? '';
  return ICON_GROUPS.find(([, names]) => names.includes(name))?.[0] ?? 'unknown';
}
