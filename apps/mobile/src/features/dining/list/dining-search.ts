import type { Hall, HoursRule, MenuItem } from '@campus-helper/core/content/schema';
import type { TextIndex } from '../../../data/search/text-index';
import { isMealLabel } from '../food/meal-periods';

/** A name by which a hall is found: its own, or that of a venue inside it. */
export interface HallName {
  hallId: string;
  name: string;
}

export interface SearchMatches {
  hallNames: HallName[];
  items: MenuItem[];
}

export function listHallNames(halls: Hall[], hoursRules: HoursRule[]): HallName[] {
  const venuesByKey = new Map<string, HallName>();
  for (const { hallId, label, closedNote } of hoursRules) {
    if (label && !closedNote && !isMealLabel(label)) venuesByKey.set(`${hallId}/${label}`, { hallId, name: label });
  }
  return [...halls.map(({ id, name }) => ({ hallId: id, name })), ...venuesByKey.values()];
}

/** Assumes a typo only when neither index has a match: "grape" is food, not a misspelled Grace Hall. */
export function searchDining(
  query: string,
  hallIndex: TextIndex<HallName> | null,
  foodIndex: TextIndex<MenuItem> | null,
): SearchMatches {
  const findMatches = (allowsTypos: boolean) => ({
    hallNames: hallIndex?.findMatches(query, { allowsTypos }) ?? [],
    items: foodIndex?.findMatches(query, { allowsTypos }) ?? [],
  });
  const matches = findMatches(false);
  return matches.hallNames.length + matches.items.length > 0 ? matches : findMatches(true);
}
