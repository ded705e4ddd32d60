import type { MenuItem } from '@campus-helper/core/content/schema';

export interface FoodSection {
  /** Unique within a list. */
  key: string;
  title: string;
  note?: string;
  items: MenuItem[];
}

export interface HeadingListRow {
  type: 'heading';
  key: string;
  title: string;
  note?: string;
}

export interface FoodListRow {
  type: 'food';
  key: string;
  item: MenuItem;
  isFirst: boolean;
  isLast: boolean;
}

export function createUnlistedSection(items: MenuItem[]): FoodSection {
  return {
    key: 'allergens-not-listed',
    title: 'Allergens not listed',
    note: 'These may contain what you avoid. Ask the staff.',
    items,
  };
}

/** Returns the rows of a virtualized list. An empty section has none. */
export function flattenSections(sections: FoodSection[]): (HeadingListRow | FoodListRow)[] {
  const rows: (HeadingListRow | FoodListRow)[] = [];
  for (const { key, title, note, items } of sections) {
    if (items.length > 0) rows.push({ type: 'heading', key: `heading:${key}`, title, note });
    items.forEach((item, index) => {
      rows.push({
        type: 'food',
        key: `food:${item.id}`,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      });
    });
  }
  return rows;
}
