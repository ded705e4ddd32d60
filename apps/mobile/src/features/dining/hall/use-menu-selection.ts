import type { Menu } from '@campus-helper/core/content/schema';
import { appliesToDate } from '@campus-helper/core/hours/schedule';
import { listDates } from '@campus-helper/core/time/iso-date';
import { useMemo, useState } from 'react';
import { findCurrentMealLabel, listMealPeriods, MENU_DAY_COUNT } from '../food/meal-periods';
import { getServiceMinute, type HallState } from '../hours/hall-state';
import { useCampusClockValue } from '../hours/use-hall-states';
import type { SortOrder } from './menu-sections';

export interface MenuSelection {
  dates: string[];
  date: string;
  /** The menus of `date`, at every meal. */
  dayMenus: Menu[];
  mealLabels: string[];
  /** Null selects all the hall's items. */
  mealLabel: string | null;
  sortOrder: SortOrder;
  selectDate: (date: string) => void;
  selectMealLabel: (mealLabel: string | null) => void;
  selectSortOrder: (sortOrder: SortOrder) => void;
}

/** The date and the meal follow the clock until the user chooses one, and again once that choice no longer exists. */
export function useMenuSelection({ rules, status, today }: HallState, menus: Menu[]): MenuSelection {
  const [chosenDate, selectDate] = useState<string>();
  const [chosenLabel, selectMealLabel] = useState<string | null>();
  const [sortOrder, selectSortOrder] = useState<SortOrder>('category');

  const dates = [...new Set([status.serviceDate, ...listDates(today, MENU_DAY_COUNT)])];
  const date = dates.find((candidate) => candidate === chosenDate) ?? status.serviceDate;
  const dayMenus = useMemo(() => menus.filter(appliesToDate(date)), [menus, date]);
  const mealPeriods = useMemo(
    () =>
      listMealPeriods(
        dayMenus.map((menu) => menu.label),
        rules,
        date,
      ),
    [dayMenus, rules, date],
  );
  const mealLabels = mealPeriods.map((meal) => meal.label);
  const currentLabel = useCampusClockValue((clock) => findCurrentMealLabel(mealPeriods, getServiceMinute(date, clock)));
  const mealLabel = chosenLabel === null ? null : (mealLabels.find((label) => label === chosenLabel) ?? currentLabel);

  return { dates, date, dayMenus, mealLabels, mealLabel, sortOrder, selectDate, selectMealLabel, selectSortOrder };
}
