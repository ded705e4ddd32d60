import { formatDecimal, formatInteger } from './numbers';

const METERS_PER_FOOT = 0.3048;

const UNIT_SYSTEMS = {
  imperial: { smallName: 'ft', smallUnitM: METERS_PER_FOOT, largeName: 'mi', largeUnitM: 5280 * METERS_PER_FOOT },
  metric: { smallName: 'm', smallUnitM: 1, largeName: 'km', largeUnitM: 1000 },
};

export type Units = keyof typeof UNIT_SYSTEMS;

/** Returns "450 ft" or "140 m", and miles or kilometers from 1,000 of those. */
export function formatStepDistance(distanceM: number, units: Units): string {
  const { smallName, smallUnitM, largeName, largeUnitM } = UNIT_SYSTEMS[units];
  const amount = distanceM / smallUnitM;
  const increment = amount < 50 ? 5 : 10;
  const roundedAmount = Math.max(distanceM > 0 ? increment : 0, Math.round(amount / increment) * increment);
  if (roundedAmount < 1000) return `${formatInteger(roundedAmount)} ${smallName}`;
  return `${formatDecimal(distanceM / largeUnitM)} ${largeName}`;
}

/** Returns "0.4 mi" or "0.6 km", and feet or meters below a tenth of those. */
export function formatRouteDistance(distanceM: number, units: Units): string {
  const { largeName, largeUnitM } = UNIT_SYSTEMS[units];
  const amount = distanceM / largeUnitM;
  return amount < 0.1 ? formatStepDistance(distanceM, units) : `${formatDecimal(amount)} ${largeName}`;
}

/** Returns "8 min" or "1 h 5 min", and never less than a minute. */
export function formatTravelTime(durationS: number): string {
  const minutes = Math.max(1, Math.round(durationS / 60));
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 === 0 ? '' : ` ${minutes % 60} min`}`;
}
