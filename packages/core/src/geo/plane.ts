import type { Coordinates } from './coordinates';

// Geometry on a flat approximation of a campus. Distances use only operations that IEEE 754 defines exactly, so
// every JavaScript engine computes the same ones.

export const METERS_PER_DEGREE_LAT = 111_195;
export const MICRODEGREES_PER_DEGREE = 1_000_000;

export type Position = [lat: number, lon: number];

export interface Plane {
  metersPerDegreeLon: number;
}

export function createPlane(latitude: number): Plane {
  return { metersPerDegreeLon: Math.max(1, Math.round(METERS_PER_DEGREE_LAT * Math.cos((latitude * Math.PI) / 180))) };
}

function roundToMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE) / MICRODEGREES_PER_DEGREE;
}

/** Rounds to six decimals, which resolve 11 cm. */
export function toPosition({ lat, lon }: Coordinates): Position {
  return [roundToMicrodegrees(lat), roundToMicrodegrees(lon)];
}

export function getPlaneDistanceM(plane: Plane, from: Position, to: Position): number {
  const northM = (to[0] - from[0]) * METERS_PER_DEGREE_LAT;
  const eastM = (to[1] - from[1]) * plane.metersPerDegreeLon;
  return Math.sqrt(northM * northM + eastM * eastM);
}

/** Returns whole degrees clockwise from north, 0 to 359. Rounding hides the engines' differences in `Math.atan2`. */
export function getBearing(plane: Plane, from: Position, to: Position): number {
  const northM = (to[0] - from[0]) * METERS_PER_DEGREE_LAT;
  const eastM = (to[1] - from[1]) * plane.metersPerDegreeLon;
  return (Math.round((Math.atan2(eastM, northM) * 180) / Math.PI) + 360) % 360;
}

/** Returns the change of direction in degrees, -180 to 179; negative is to the left. */
export function getTurnAngle(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return toPosition({ lat: from[0] + (to[0] - from[0]) * fraction, lon: from[1] + (to[1] - from[1]) * fraction });
}

export function getLineLengthM(plane: Plane, line: Position[]): number {
  let lengthM = 0;
  for (let index = 1; index < line.length; index++) {
    lengthM += getPlaneDistanceM(plane, getPoint(line, index - 1), getPoint(line, index));
  }
  return lengthM;
}

export function getPoint(line: Position[], index: number): Position {
  const point = line[index];
  if (!point) throw new RangeError(`index must be less than ${line.length}; received ${index}`);
  return point;
}

/** Returns the position `offsetM` along `line`, or its last point when it is shorter. */
export function getPositionAlongLine(plane: Plane, line: Position[], offsetM: number): Position {
  let remainingM = offsetM;
  for (let index = 1; index < line.length; index++) {
    const from = getPoint(line, index - 1);
    const to = getPoint(line, index);
    const segmentM = getPlaneDistanceM(plane, from, to);
    if (remainingM < segmentM) return interpolatePosition(from, to, remainingM / segmentM);
    remainingM -= segmentM;
  }
  return getPoint(line, line.length - 1);
}

/** The point of a line that is nearest to a position. */
export interface LineProjection {
  /** The segment from `line[segmentIndex]` to `line[segmentIndex + 1]`. */
  segmentIndex: number;
  /** 0 at the segment's start, 1 at its end. */
  fraction: number;
  distanceM: number;
}

/** `line` needs at least two points. */
export function projectOntoLine(plane: Plane, line: Position[], position: Position): LineProjection {
  const nearest = { segmentIndex: 0, fraction: 0, distanceM: Infinity };
  for (let index = 0; index + 1 < line.length; index++) {
    const from = getPoint(line, index);
    const to = getPoint(line, index + 1);
    const segmentNorthM = (to[0] - from[0]) * METERS_PER_DEGREE_LAT;
    const segmentEastM = (to[1] - from[1]) * plane.metersPerDegreeLon;
    const northM = (position[0] - from[0]) * METERS_PER_DEGREE_LAT;
    const eastM = (position[1] - from[1]) * plane.metersPerDegreeLon;
    const squaredLength = segmentNorthM * segmentNorthM + segmentEastM * segmentEastM;
    const dotProduct = northM * segmentNorthM + eastM * segmentEastM;
    const fraction = dotProduct <= 0 ? 0 : dotProduct >= squaredLength ? 1 : dotProduct / squaredLength;
    const gapNorthM = northM - segmentNorthM * fraction;
    const gapEastM = eastM - segmentEastM * fraction;
    const distanceM = Math.sqrt(gapNorthM * gapNorthM + gapEastM * gapEastM);
    if (distanceM < nearest.distanceM) {
      nearest.segmentIndex = index;
      nearest.fraction = fraction;
      nearest.distanceM = distanceM;
    }
  }
  return nearest;
}

/** Applies the even-odd rule, which needs no order among the lines. */
export function isInsideLines([lat, lon]: Position, lines: Position[][]): boolean {
  let isInside = false;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const [fromLat, fromLon] = getPoint(line, index - 1);
      const [toLat, toLon] = getPoint(line, index);
      if (fromLat > lat === toLat > lat) continue;
      if (lon < fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon)) isInside = !isInside;
    }
  }
  return isInside;
}
