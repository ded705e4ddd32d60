import type { MenuItem } from '@campus-helper/core/content/schema';

export interface FoodSection<Item = MenuItem> {
  /** Unique within a list. */
  key: string;
  /** Without one, the section has no heading. */
  title?: string;
  note?: string;
  items: Item[];
}

export interface HeadingListRow {
  type: 'heading';
  key: string;
  title: string;
  note?: string;
}

interface FoodListRow<Item = MenuItem> {
  type: 'food';
  key: string;
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

export type SectionRow<Item = MenuItem> = HeadingListRow | FoodListRow<Item>;

export function createUnlistedSection(items: MenuItem[]): FoodSection {
  return {
    key: 'allergens-not-listed',
    title: 'Allergens not listed',
    note: 'These may contain what you avoid. Ask the staff.',
    items,
  };
}

/** Returns the rows of a virtualized list. An empty section has none. */
export function flattenSections<Item extends { id: string }>(sections: FoodSection<Item>[]): SectionRow<Item>[] {
  const rows: SectionRow<Item>[] = [];
  for (const { key, title, note, items } of sections) {
    if (title !== undefined && items.length > 0) rows.push({ type: 'heading', key: `heading:${key}`, title, note });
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
