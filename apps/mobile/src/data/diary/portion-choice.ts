import { z } from 'zod';
import type { Clock } from '../../adapters/clock';
import { formatIsoDate } from '../../format/dates';
import type { Portion } from './entry';
import { getCurrentMeal, MEALS } from './meals';

/** What the user has chosen of a portion. The rest follows the clock until the food is logged. */
export type PortionChoice = Partial<Portion>;

const routeParamsSchema = z.object({
  date: z.iso.date().optional().catch(undefined),
  meal: z.enum(MEALS).optional().catch(undefined),
});

/** Reads `date` and `meal` from a route's parameters, and ignores an invalid value. */
export function parsePortionParams(params: object): PortionChoice {
  return routeParamsSchema.parse(params);
}

export function resolvePortion(choice: PortionChoice, clock: Clock): Portion {
  const nowMs = clock.getTimeMs();
  return {
    servings: choice.servings ?? 1,
    meal: choice.meal ?? getCurrentMeal(nowMs, clock.getTimeZone()),
    date: choice.date ?? formatIsoDate(nowMs, clock.getTimeZone()),
  };
}

export function isSameChoice(first: PortionChoice, second: PortionChoice): boolean {
  return first.servings === second.servings && first.meal === second.meal && first.date === second.date;
}
