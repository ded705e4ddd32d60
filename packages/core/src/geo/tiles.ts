import type { Bounds, Coordinates } from './coordinates';

/** Web Mercator ends at this latitude, where the world is square. */
const MAX_LATITUDE = 85.051_128_78;

/** Tile labels leave room for a dot of this many points at each building's position. */
export const MARKER_SIZE = 8;
/** Below this zoom the dots are too dense for labels to avoid them, so a map should hide them. */
export const MIN_MARKER_ZOOM = 16;

/** A tile of the standard z/x/y grid. */
export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** Projects to Web Mercator. `x` runs from 0 (west) to 1 (east), and `y` from 0 (north) to 1 (south). */
export function projectToWorld({ lat, lon }: Coordinates): { x: number; y: number } {
  const latitudeRadians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(latitudeRadians)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: { x: number; y: number }): Coordinates {
  return { lat: (Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lon: (x - 0.5) * 360 };
}

export function getTileAt(coordinates: Coordinates, z: number): TileCoordinates {
  const tilesPerSide = 2 ** z;
  const getIndex = (fraction: number) => Math.max(0, Math.min(tilesPerSide - 1, Math.floor(fraction * tilesPerSide)));
  const { x, y } = projectToWorld(coordinates);
  return { z, x: getIndex(x), y: getIndex(y) };
}

/** Lists the tiles that cover `bounds` at each zoom from `minZoom` through `maxZoom`, lowest zoom first. */
export function listTiles(bounds: Bounds, minZoom: number, maxZoom: number): TileCoordinates[] {
  const tiles: TileCoordinates[] = [];
  for (let z = minZoom; z <= maxZoom; z++) {
    const { northWest, southEast } = getCornerTiles(bounds, z);
    for (let x = northWest.x; x <= southEast.x; x++) {
      for (let y = northWest.y; y <= southEast.y; y++) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** Counts the tiles that cover `bounds` at zoom `z`, without listing them. */
export function countTiles(bounds: Bounds, z: number): number {
  const { northWest, southEast } = getCornerTiles(bounds, z);
  return (southEast.x - northWest.x + 1) * (southEast.y - northWest.y + 1);
}

function getCornerTiles({ south, west, north, east }: Bounds, z: number) {
  return { northWest: getTileAt({ lat: north, lon: west }, z), southEast: getTileAt({ lat: south, lon: east }, z) };
}
