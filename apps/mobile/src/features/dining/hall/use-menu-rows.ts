import { useMemo } from 'react';
import type { HallFood } from '../../../data/content/content-repository';
import { useDietFilter } from '../../../data/diet/use-diet-filter';
import { useFoodIndex } from '../../../data/search/use-food-search';
import { flattenSections } from '../../../data/food-sections';
import { formatInlineDayName } from '../hours/hours-text';
import { listMenuSections, listResultSections, selectMenuItems } from './menu-sections';
import type { MenuSelection } from './use-menu-selection';

interface MenuRowsInput {
  food: HallFood;
  selection: MenuSelection;
  today: string;
  /** Null while the search field is closed. */
  query: string | null;
}

/** Returns the selected menu, or the results for `query` among all the hall's items. */
export function useMenuRows({ food, selection, today, query }: MenuRowsInput) {
  const { date, dayMenus, mealLabel, sortOrder } = selection;
  const filter = useDietFilter();
  const index = useFoodIndex(query === null ? null : food.items);
  const scheduledItemIds = useMemo(() => new Set(food.scheduledItemIds), [food]);

  const menuSections = useMemo(() => {
    const mealMenus = dayMenus.filter((menu) => menu.label === mealLabel);
    return listMenuSections(selectMenuItems(food.items, mealMenus, scheduledItemIds), filter, sortOrder);
  }, [food, dayMenus, mealLabel, scheduledItemIds, filter, sortOrder]);

  const resultSections = useMemo(() => {
    if (!query || !index) return null;
    const dayName = formatInlineDayName(date, today);
    const dayMenu =
      dayMenus.length > 0 ? { dayName, items: selectMenuItems(food.items, dayMenus, scheduledItemIds) } : null;
    return listResultSections(index.findMatches(query), filter, dayMenu);
  }, [query, index, date, today, food, dayMenus, scheduledItemIds, filter]);

  const { sections, hiddenCount } = resultSections ?? menuSections;
  return { rows: useMemo(() => flattenSections(sections), [sections]), hiddenCount };
}
