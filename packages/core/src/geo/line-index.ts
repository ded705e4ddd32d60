import Flatbush from 'flatbush';
import { METERS_PER_DEGREE_LAT, projectOntoLine, type LineProjection, type Plane, type Position } from './plane';

const INITIAL_RADIUS_M = 12;
const RADIUS_GROWTH_FACTOR = 3;

export interface LineMatch<Item> extends LineProjection {
  item: Item;
}

export interface LineIndex<Item> {
  /** Returns the nearest accepted line within `maxDistanceM`, which must be finite. */
  findNearest(position: Position, maxDistanceM: number, isAccepted?: (item: Item) => boolean): LineMatch<Item> | null;
}

/** Returns `[west, south, east, north]`, the order in which Flatbush takes a box. */
export function getBoundingBox(points: Position[]): [number, number, number, number] {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const point of points) {
    if (point[0] < south) south = point[0];
    if (point[0] > north) north = point[0];
    if (point[1] < west) west = point[1];
    if (point[1] > east) east = point[1];
  }
  return [west, south, east, north];
}

export function createLineIndex<Item extends { points: Position[] }>(plane: Plane, items: Item[]): LineIndex<Item> {
  // Flatbush rejects an empty index.
  if (items.length === 0) return { findNearest: () => null };

  const boxes = new Flatbush(items.length);
  for (const { points } of items) boxes.add(...getBoundingBox(points));
  boxes.finish();

  function findWithinRadius(position: Position, radiusM: number, isAccepted?: (item: Item) => boolean) {
    const [lat, lon] = position;
    const latRadius = radiusM / METERS_PER_DEGREE_LAT;
    const lonRadius = radiusM / plane.metersPerDegreeLon;
    let nearest: LineMatch<Item> | null = null;
    for (const index of boxes.search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius)) {
      const item = items[index];
      if (!item || (isAccepted && !isAccepted(item))) continue;
      const { segmentIndex, fraction, distanceM } = projectOntoLine(plane, item.points, position);
      if (distanceM <= radiusM && (!nearest || distanceM < nearest.distanceM)) {
        nearest = { item, segmentIndex, fraction, distanceM };
      }
    }
    return nearest;
  }

  return {
    findNearest(position, maxDistanceM, isAccepted) {
      for (let radiusM = INITIAL_RADIUS_M; ; radiusM *= RADIUS_GROWTH_FACTOR) {
        const nearest = findWithinRadius(position, Math.min(radiusM, maxDistanceM), isAccepted);
        if (nearest || radiusM >= maxDistanceM) return nearest;
      }
    },
  };
}
