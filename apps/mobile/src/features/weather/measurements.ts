import type { Settings } from '../../data/settings/settings-repository';

export type TempUnit = Settings['tempUnit'];

const KPH_PER_MPH = 1.609344;

/** Stands for a value that the provider did not report. */
export const MISSING_VALUE = '–';

/** Returns "46°" or "−3°", and never "−0°". */
export function formatTemperature(tempC: number | null, unit: TempUnit): string {
  if (tempC === null) return MISSING_VALUE;
  const degrees = Math.round(unit === 'F' ? tempC * 1.8 + 32 : tempC);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}

/** The unit follows the temperature's, so that the screen's one switch converts everything on it. */
export function formatWind(windKph: number | null, unit: TempUnit): string {
  if (windKph === null) return MISSING_VALUE;
  const speed = Math.round(unit === 'F' ? windKph / KPH_PER_MPH : windKph);
  if (speed === 0) return 'Calm';
  return `${speed} ${unit === 'F' ? 'mph' : 'km/h'}`;
}

export function formatPercentage(percentage: number | null): string {
  return percentage === null ? MISSING_VALUE : `${percentage}%`;
}

export function describePrecipitation(precipPct: number | null): string | null {
  return precipPct === null ? null : `${precipPct}% chance of precipitation`;
}
