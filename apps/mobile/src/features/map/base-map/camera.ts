import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { projectToWorld, unprojectFromWorld } from '@campus-helper/core/geo/tiles';
import { WORLD_SIZE_AT_ZOOM_0, type MapCamera } from '../../../adapters/map-view';

/** Free space in points around the focus. The top has room for a pin. */
const MARGINS = { side: 24, top: 50, bottom: 10 };

/** A focus that misses a zoom level by at most this much is shown with that level's tiles, slightly smaller. */
const MAX_ZOOM_SHORTFALL = 0.4;

export const ZOOM_RANGE = { min: 13, max: 19 };

/** What the map should show: all of `points`, at a zoom of at most `maxZoom`. */
export interface MapFocus {
  points: Coordinates[];
  maxZoom: number;
}

/** Returns the closest view of `focus` in an area of `size`, preferring a whole zoom, where tiles are sharpest. */
export function fitCamera({ points, maxZoom }: MapFocus, size: { width: number; height: number }): MapCamera {
  const worldPoints = points.map(projectToWorld);
  const [xs, ys] = [worldPoints.map(({ x }) => x), worldPoints.map(({ y }) => y)];
  const [west, east, north, south] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];

  const maxWorldSize = Math.min(
    Math.max(1, size.width - 2 * MARGINS.side) / (east - west),
    Math.max(1, size.height - MARGINS.top - MARGINS.bottom) / (south - north),
  );
  const fittingZoom = Math.min(maxZoom, Math.log2(maxWorldSize / WORLD_SIZE_AT_ZOOM_0));
  const isNearNextLevel = Math.ceil(fittingZoom) - fittingZoom <= MAX_ZOOM_SHORTFALL;
  const zoom = Math.max(ZOOM_RANGE.min, isNearNextLevel ? fittingZoom : Math.floor(fittingZoom));

  const marginOffset = (MARGINS.top - MARGINS.bottom) / 2 / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
  return { center: unprojectFromWorld({ x: (west + east) / 2, y: (north + south) / 2 - marginOffset }), zoom };
}
