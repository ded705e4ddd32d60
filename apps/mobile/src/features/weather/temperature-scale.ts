import type { WeatherDay } from '@campus-helper/core/api/weather';

export interface TemperatureRange {
  minC: number;
  maxC: number;
}

const COLOR_BANDS = [
  { belowC: -8, color: '#B9C4FF' },
  { belowC: 2, color: '#93D9FF' },
  { belowC: 8, color: '#9FE8DC' },
  { belowC: 16, color: '#C9EFA3' },
  { belowC: 23, color: '#FFE27A' },
  { belowC: 30, color: '#FFB95E' },
];
const HOTTEST_COLOR = '#FF9470';

export function getTemperatureColor(tempC: number): string {
  return COLOR_BANDS.find((band) => tempC < band.belowC)?.color ?? HOTTEST_COLOR;
}

/** Returns the extremes of the reported highs and lows, or null when there is none. */
export function getTemperatureRange(days: WeatherDay[]): TemperatureRange | null {
  const temperatures = days.flatMap((day) => [day.lowC, day.highC]).filter((tempC) => tempC !== null);
  return temperatures.length === 0 ? null : { minC: Math.min(...temperatures), maxC: Math.max(...temperatures) };
}

/** Returns 0 at the minimum of `range` and 1 at its maximum. */
export function getRangeFraction(tempC: number, { minC, maxC }: TemperatureRange): number {
  return maxC === minC ? 0.5 : (tempC - minC) / (maxC - minC);
}
