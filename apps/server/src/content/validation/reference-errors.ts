import type { PartialContent } from './check-shape';
import { formatValue } from './problems';

const SECTIONS_WITH_IDS = [
  'halls',
  'hoursRules',
  'menuItems',
  'menus',
  'buildings',
  'contacts',
  'calendarEvents',
] as const;

/** Finds duplicate ids and dangling references. */
export function* findReferenceErrors(content: PartialContent): Generator<string> {
  for (const section of SECTIONS_WITH_IDS) {
    yield* findDuplicates(section, 'id', content[section]?.map((row) => row.id) ?? []);
  }
  // Handles are not case-sensitive on X.
  const handles = content.feedAccounts?.map((account) => account.handle?.toLowerCase());
  yield* findDuplicates('feedAccounts', 'handle', handles ?? []);

  yield* findDanglingHallIds(content);
  yield* findDanglingBuildingIds(content);
  yield* findDanglingItemIds(content);
}

function* findDuplicates(section: string, field: string, values: (string | undefined)[]): Generator<string> {
  const firstIndexByValue = new Map<string, number>();
  for (const [index, value] of values.entries()) {
    if (value === undefined) continue;
    const firstIndex = firstIndexByValue.get(value);
    if (firstIndex === undefined) firstIndexByValue.set(value, index);
    else yield `${section}[${index}].${field}: ${formatValue(value)} is also the ${field} of ${section}[${firstIndex}]`;
  }
}

function* findDanglingHallIds(content: PartialContent): Generator<string> {
  if (!content.halls) return;
  const hallIds = new Set(content.halls.map((hall) => hall.id));
  for (const section of ['hoursRules', 'menuItems', 'menus'] as const) {
    for (const [index, { hallId }] of (content[section] ?? []).entries()) {
      if (hallId && !hallIds.has(hallId)) yield `${section}[${index}].hallId: no hall has id ${formatValue(hallId)}`;
    }
  }
}

function* findDanglingBuildingIds({ halls = [], buildings }: PartialContent): Generator<string> {
  if (!buildings) return;
  const buildingIds = new Set(buildings.map((building) => building.id));
  for (const [index, { buildingId }] of halls.entries()) {
    if (buildingId && !buildingIds.has(buildingId)) {
      yield `halls[${index}].buildingId: no building has id ${formatValue(buildingId)}`;
    }
  }
}

function* findDanglingItemIds({ menus, menuItems }: PartialContent): Generator<string> {
  if (!menus || !menuItems) return;
  const itemsById = new Map(menuItems.map((item) => [item.id, item]));
  for (const [menuIndex, { hallId, itemIds = [] }] of menus.entries()) {
    for (const [index, itemId] of itemIds.entries()) {
      if (itemId === undefined) continue;
      const path = `menus[${menuIndex}].itemIds[${index}]`;
      const item = itemsById.get(itemId);
      if (!item) {
        yield `${path}: no menu item has id ${formatValue(itemId)}`;
      } else if (hallId && item.hallId && item.hallId !== hallId) {
        yield `${path}: ${formatValue(itemId)} belongs to hall ${formatValue(item.hallId)}, not ${formatValue(hallId)}`;
      }
    }
  }
}
