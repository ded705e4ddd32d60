import { createBoxAround, getDistance, interpolatePoint, listEdges, type Point } from '../map/plane-geometry';
import type { Label, MeasureText, TextRun } from './label';
import { TEXT_STYLES } from './map-style';

const CANDIDATE_SPACING = 16;
/** A character takes the road's mean direction over this distance to each side, which rounds off corners. */
const SMOOTHING_DISTANCE = 7;
const MAX_CHARACTER_TURN_RADIANS = 0.14;
const MAX_TOTAL_TURN_RADIANS = 0.9;

const characterSegmenter = new Intl.Segmenter();

interface Character {
  text: string;
  /** From the start of the name to the center of the character. */
  offset: number;
}

/** Yields each legible placement of `name` along `road` whose center `isAllowed` accepts, from the middle outward. */
export function* listRoadLabels(
  name: string,
  road: Point[],
  measureText: MeasureText,
  isAllowed: (center: Point) => boolean,
): Generator<Label> {
  const nameWidth = measureText(name, 'road');
  const characters = measureCharacters(name, measureText);
  const { length, getPointAt } = measureLine(road);
  const maxShift = (length - nameWidth) / 2 - SMOOTHING_DISTANCE;

  function placeCharacters(centerDistance: number): TextRun[] {
    const isEastward = getPointAt(centerDistance - nameWidth / 2).x <= getPointAt(centerDistance + nameWidth / 2).x;
    const direction = isEastward ? 1 : -1;
    return characters.map(({ text, offset }) => {
      const distance = centerDistance + direction * (offset - nameWidth / 2);
      const before = getPointAt(distance - direction * SMOOTHING_DISTANCE);
      const after = getPointAt(distance + direction * SMOOTHING_DISTANCE);
      const position = interpolatePoint(before, after, 0.5);
      const angleRadians = Math.atan2(after.y - before.y, after.x - before.x);
      return { ...position, text, angleRadians, box: createBoxAround(position, TEXT_STYLES.road.lineHeight) };
    });
  }

  for (let shift = 0; shift <= maxShift; shift += CANDIDATE_SPACING) {
    for (const centerDistance of new Set([length / 2 + shift, length / 2 - shift])) {
      const center = getPointAt(centerDistance);
      if (!isAllowed(center)) continue;
      const runs = placeCharacters(centerDistance);
      if (isStraightEnough(runs)) yield { name, style: 'road', center, runs };
    }
  }
}

/** Measures prefixes rather than single characters, which preserves kerning. */
function measureCharacters(name: string, measureText: MeasureText): Character[] {
  return [...characterSegmenter.segment(name)].map(({ segment, index }) => ({
    text: segment,
    offset: measureText(name.slice(0, index) + segment, 'road') - measureText(segment, 'road') / 2,
  }));
}

function measureLine(points: Point[]) {
  let length = 0;
  const edges = listEdges(points).map(([from, to]) => {
    const startDistance = length;
    length += getDistance(from, to);
    return { from, to, startDistance, endDistance: length };
  });

  function getPointAt(distance: number): Point {
    const edge = edges.find(({ endDistance }) => endDistance > distance) ?? edges.at(-1);
    if (!edge) throw new Error(`points must have at least 2 items; received ${points.length}`);
    const fraction = (distance - edge.startDistance) / (edge.endDistance - edge.startDistance);
    return interpolatePoint(edge.from, edge.to, fraction);
  }

  return { length, getPointAt };
}

function isStraightEnough(runs: TextRun[]): boolean {
  const turns = runs.map((run, index) => Math.abs(run.angleRadians - (runs[index - 1] ?? run).angleRadians));
  const totalTurn = turns.reduce((sum, turn) => sum + turn, 0);
  return totalTurn <= MAX_TOTAL_TURN_RADIANS && turns.every((turn) => turn <= MAX_CHARACTER_TURN_RADIANS);
}
