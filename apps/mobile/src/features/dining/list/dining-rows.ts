import type { MenuItem } from '@campus-helper/core/content/schema';
import { filterItems, type DietFilter } from '../../../data/diet/diet-filter';
import {
  createUnlistedSection,
  flattenSections,
  type FoodSection,
  type HeadingListRow,
  type SectionRow,
} from '../../../data/food-sections';
import type { HallState } from '../hours/hall-state';
import type { SearchMatches } from './dining-search';
import type { FoodRanker, RankedFood } from './food-ranking';

/** More favorite foods would push the halls off the first screen. The Favorites chip shows them all. */
const MAX_FEATURED_FOOD_COUNT = 3;

export type HallScope = 'all' | 'open' | 'favorites';

export interface HallListRow {
  type: 'hall';
  key: string;
  hallState: HallState;
  /** The venue by which a search found the hall. */
  venueName?: string;
  isFirst: boolean;
  isLast: boolean;
}

export type DiningRow = HallListRow | SectionRow;

const HALLS_HEADING: HeadingListRow = { type: 'heading', key: 'heading:halls', title: 'Halls' };

function isHallOpen({ status }: HallState): boolean {
  return status.kind === 'open';
}

function createHallRows(hallStates: HallState[]): HallListRow[] {
  return hallStates.map((hallState, index) => ({
    type: 'hall',
    key: `hall:${hallState.hall.id}`,
    hallState,
    isFirst: index === 0,
    isLast: index === hallStates.length - 1,
  }));
}

function addHallsHeading(hallRows: HallListRow[]): DiningRow[] {
  return hallRows.length > 0 ? [HALLS_HEADING, ...hallRows] : [];
}

function createAvailabilitySections({ openItems, closedItems, otherItems }: RankedFood): FoodSection[] {
  return [
    { key: 'today', title: 'On today’s menu', items: [...openItems, ...closedItems] },
    { key: 'other', title: 'Not on today’s menu', items: otherItems },
  ];
}

function createFeaturedSection(items: MenuItem[]): FoodSection {
  const countSuffix = items.length > MAX_FEATURED_FOOD_COUNT ? ` (${MAX_FEATURED_FOOD_COUNT} of ${items.length})` : '';
  return {
    key: 'featured',
    title: `Favorites on today’s menu${countSuffix}`,
    items: items.slice(0, MAX_FEATURED_FOOD_COUNT),
  };
}

interface BrowseInput {
  scope: HallScope;
  hallStates: HallState[];
  favoriteHallIds: string[];
  favoriteFood: RankedFood;
}

/** Lists favorite halls first, then open ones, and otherwise keeps the order of `hallStates`. */
export function listBrowseRows({ scope, hallStates, favoriteHallIds, favoriteFood }: BrowseInput): DiningRow[] {
  const isFavorite = ({ hall }: HallState) => favoriteHallIds.includes(hall.id);
  const sortedHalls = [...hallStates].sort(
    (left, right) =>
      Number(isFavorite(right)) - Number(isFavorite(left)) || Number(isHallOpen(right)) - Number(isHallOpen(left)),
  );
  if (scope === 'favorites') {
    return [
      ...createHallRows(sortedHalls.filter(isFavorite)),
      ...flattenSections(createAvailabilitySections(favoriteFood)),
    ];
  }

  const { openItems, closedItems } = favoriteFood;
  const visibleHalls = scope === 'open' ? sortedHalls.filter(isHallOpen) : sortedHalls;
  const featuredItems = scope === 'open' ? openItems : [...openItems, ...closedItems];
  if (featuredItems.length === 0) return createHallRows(visibleHalls);
  return [...flattenSections([createFeaturedSection(featuredItems)]), ...addHallsHeading(createHallRows(visibleHalls))];
}

function createHallResultRows(hallStates: HallState[], { hallNames }: SearchMatches): HallListRow[] {
  const statesByHallId = new Map(hallStates.map((state) => [state.hall.id, state]));
  const hallIds = new Set(hallNames.map(({ hallId }) => hallId));
  return createHallRows([...hallIds].flatMap((hallId) => statesByHallId.get(hallId) ?? [])).map((row) => {
    const { hall } = row.hallState;
    const bestName = hallNames.find(({ hallId }) => hallId === hall.id)?.name;
    return bestName === hall.name ? row : { ...row, venueName: bestName };
  });
}

interface SearchInput {
  hallStates: HallState[];
  searchMatches: SearchMatches;
  filter: DietFilter;
  rankFood: FoodRanker;
}

export function listSearchRows(input: SearchInput): { rows: DiningRow[]; hiddenCount: number } {
  const { hallStates, searchMatches, filter, rankFood } = input;
  const { matches, unlistedItems, hiddenCount } = filterItems(searchMatches.items, filter);
  const { openItems, closedItems, otherItems } = rankFood(unlistedItems);
  const foodRows = flattenSections([
    ...createAvailabilitySections(rankFood(matches)),
    createUnlistedSection([...openItems, ...closedItems, ...otherItems]),
  ]);
  return { rows: [...addHallsHeading(createHallResultRows(hallStates, searchMatches)), ...foodRows], hiddenCount };
}
