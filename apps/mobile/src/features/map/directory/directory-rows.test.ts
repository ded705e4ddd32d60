import { expect, test } from 'vitest';
import { buildBuilding } from '../../../../../../test/builders/content';
import { addRecentId, groupByCategory, listShortcutSections } from './directory-rows';

const BUILDINGS = [
  buildBuilding({ id: 'gym', name: 'Gym', category: 'Athletics' }),
  buildBuilding({ id: 'lab-10', name: 'Lab 10' }),
  buildBuilding({ id: 'lab-2', name: 'Lab 2' }),
];

function listIdsByTitle(sections: { title: string | null; buildings: { id: string }[] }[]) {
  return sections.map(({ title, buildings }) => [title, ...buildings.map(({ id }) => id)]);
}

test('lists the largest category first, with numbers in their natural order', () => {
  expect(listIdsByTitle(groupByCategory(BUILDINGS))).toEqual([
    ['Academic', 'lab-2', 'lab-10'],
    ['Athletics', 'gym'],
  ]);
});

test('a favorite is not repeated under Recent', () => {
  const sections = listShortcutSections(BUILDINGS, { favoriteIds: ['gym'], recentIds: ['gym', 'lab-2'] });

  expect(listIdsByTitle(sections)).toEqual([
    ['Favorites', 'gym'],
    ['Recent', 'lab-2'],
  ]);
});

test('a building that was removed from the content is left out', () => {
  const sections = listShortcutSections(BUILDINGS, { favoriteIds: ['removed'], recentIds: [] });

  expect(sections.flatMap(({ buildings }) => buildings)).toEqual([]);
});

test('a repeated building moves to the front of the recent ones', () => {
  expect(addRecentId(['a', 'b', 'c'], 'c')).toEqual(['c', 'a', 'b']);
});

test('keeps five recent buildings', () => {
  expect(addRecentId(['a', 'b', 'c', 'd', 'e'], 'f')).toEqual(['f', 'a', 'b', 'c', 'd']);
});
