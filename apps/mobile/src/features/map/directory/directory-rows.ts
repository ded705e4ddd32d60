import type { Building } from '@campus-helper/core/content/schema';

const MAX_RECENT_BUILDING_COUNT = 5;

const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

export interface DirectorySection {
  /** Null for search results, which have no heading. */
  title: string | null;
  buildings: Building[];
}

export type DirectoryRow =
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'building'; key: string; building: Building; isFirst: boolean; isLast: boolean };

export function listBuildingNames({ name, abbrev, aliases }: Building): string[] {
  return [name, ...(abbrev ? [abbrev] : []), ...(aliases ?? [])];
}

/** Returns one section per category, the largest first, each in alphabetical order. */
export function groupByCategory(buildings: Building[]): { title: string; buildings: Building[] }[] {
  const sortedBuildings = [...buildings].sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
  return [...new Set(buildings.map(({ category }) => category))]
    .map((title) => ({ title, buildings: sortedBuildings.filter(({ category }) => category === title) }))
    .sort((first, second) => second.buildings.length - first.buildings.length);
}

/** Leaves out a building that the content no longer has, and a recent one that is also a favorite. */
export function listShortcutSections(
  buildings: Building[],
  { favoriteIds, recentIds }: { favoriteIds: string[]; recentIds: string[] },
): DirectorySection[] {
  const findBuildings = (ids: string[]) => ids.flatMap((id) => buildings.find((building) => building.id === id) ?? []);
  return [
    { title: 'Favorites', buildings: findBuildings(favoriteIds) },
    { title: 'Recent', buildings: findBuildings(recentIds.filter((id) => !favoriteIds.includes(id))) },
  ];
}

export function addRecentId(recentIds: string[], buildingId: string): string[] {
  return [buildingId, ...recentIds.filter((id) => id !== buildingId)].slice(0, MAX_RECENT_BUILDING_COUNT);
}

/** Flattens the sections that have buildings into the rows of a virtualized list. */
export function buildDirectoryRows(sections: DirectorySection[]): DirectoryRow[] {
  return sections.flatMap(({ title, buildings }, sectionIndex) => {
    const rows = buildings.map((building, index): DirectoryRow => {
      const key = `${sectionIndex}/${building.id}`;
      return { kind: 'building', key, building, isFirst: index === 0, isLast: index === buildings.length - 1 };
    });
    return title !== null && rows.length > 0 ? [{ kind: 'heading', key: `${sectionIndex}`, title }, ...rows] : rows;
  });
}
