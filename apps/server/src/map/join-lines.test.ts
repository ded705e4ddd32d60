import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePoints } from '../../../../test/builders/street-map';
import { assembleRings, joinTouchingLines } from './join-lines';
import { getRingArea, listEdges, type Point } from './plane-geometry';

function parseLines(...texts: string[]): Point[][] {
  return texts.map((text) => parsePoints(text).map(([x, y]) => ({ x, y })));
}

test('joins lines that share an end and leaves the others apart', () => {
  const lines = parseLines('0,0 1,0', '5,0 6,0', '2,0 1,0');

  expect(joinTouchingLines(lines)).toEqual(parseLines('0,0 1,0 2,0', '5,0 6,0'));
});

test('assembles the same rings from edges in any order and direction', () => {
  const edges = parseLines('0,0 4,0 4,4 2,4 2,2 0,2 0,0', '5,0 6,0 6,1 5,1 5,0').flatMap(listEdges);
  const shuffledEdges = fc.shuffledSubarray(edges, { minLength: edges.length });

  fc.assert(
    fc.property(shuffledEdges, fc.infiniteStream(fc.boolean()), (lines, reversals) => {
      const rings = assembleRings(lines.map((line) => (reversals.next().value ? line.toReversed() : line)));

      expect(new Set(rings.map(getRingArea))).toEqual(new Set([12, 1]));
    }),
  );
});

test('bridges the gaps of a ring that the extract cuts twice', () => {
  const lines = parseLines('0,0 10,0', '0,2 10,2');

  expect(assembleRings(lines).map(getRingArea)).toEqual([20]);
});

test('drops a line that encloses nothing', () => {
  expect(assembleRings(parseLines('0,0 10,0'))).toEqual([]);
});
