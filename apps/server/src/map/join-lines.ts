import { getDistance, type Point } from './plane-geometry';

/** Joins lines that share an end point into longer lines. */
export function joinTouchingLines(lines: Point[][]): Point[][] {
  return joinLines(lines, 0);
}

/**
 * Assembles the member ways of a multipolygon into closed rings, whatever their order and direction.
 * Where the edge of the extract removed a part of a ring, a straight line bridges the gap.
 */
export function assembleRings(lines: Point[][]): Point[][] {
  return joinLines(lines, Infinity)
    .map((line) => (getEndGap(line) > 0 ? [...line, ...line.slice(0, 1)] : line))
    .filter((ring) => ring.length >= 4);
}

/** Extends each line by the line with the nearest end, until its own two ends are nearer than that. */
function joinLines(lines: Point[][], maxGap: number): Point[][] {
  const remainingLines = new Set(lines.filter((line) => line.length >= 2));
  const joinedLines: Point[][] = [];
  for (let line of remainingLines) {
    remainingLines.delete(line);
    while (getEndGap(line) > 0) {
      const join = findNearestJoin(line, remainingLines);
      if (!join || join.gap > maxGap || join.gap >= getEndGap(line)) break;
      remainingLines.delete(join.otherLine);
      const head = join.endIndex === -1 ? line : line.toReversed();
      const tail = join.otherEndIndex === 0 ? join.otherLine : join.otherLine.toReversed();
      line = head.concat(join.gap === 0 ? tail.slice(1) : tail);
    }
    joinedLines.push(line);
  }
  return joinedLines;
}

const END_INDEXES = [-1, 0];

function findNearestJoin(line: Point[], otherLines: Iterable<Point[]>) {
  let nearestJoin: { gap: number; endIndex: number; otherLine: Point[]; otherEndIndex: number } | undefined;
  for (const otherLine of otherLines) {
    for (const endIndex of END_INDEXES) {
      for (const otherEndIndex of END_INDEXES) {
        const gap = getGap(line.at(endIndex), otherLine.at(otherEndIndex));
        if (!nearestJoin || gap < nearestJoin.gap) nearestJoin = { gap, endIndex, otherLine, otherEndIndex };
      }
    }
  }
  return nearestJoin;
}

function getEndGap(line: Point[]): number {
  return getGap(line.at(0), line.at(-1));
}

function getGap(from: Point | undefined, to: Point | undefined): number {
  return from && to ? getDistance(from, to) : Infinity;
}
