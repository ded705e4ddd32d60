import { z } from 'zod';
import { boundsSchema, latitudeSchema, longitudeSchema } from '../geo/coordinate-schemas';
import { listTiles, type TileCoordinates } from '../geo/tiles';

export const MAP_INFO_PATH = '/v1/map';
export const MAP_THEMES = ['light', 'dark'] as const;

const zoomSchema = z.int().min(0).max(24);

/** The response of `/v1/map`. */
export const mapInfoSchema = z.object({
  /** Changes whenever a tile, the graph or a footprint does. Safe in a URL and as a directory name. */
  mapVersion: z.string().regex(/^[\w-]+$/),
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
  /** The side of a tile's image in pixels. A tile is designed to be shown 256 points wide. */
  tileSize: z.int().positive(),
  attribution: z.string(),
  bounds: boundsSchema,
  offline: z.object({
    maxZoom: zoomSchema,
    /** The tiles of `listOfflineTiles`, the graph and the footprints together, as stored on the phone. */
    sizeBytes: z.int().nonnegative(),
    /** True for a short time after a map change, while the backend is still rendering the tiles. */
    isSizeEstimated: z.boolean(),
  }),
});

/** A closed ring of [lat, lon] pairs. */
const ringSchema = z.array(z.tuple([latitudeSchema, longitudeSchema]));

/** The response of `getFootprintsPath`, by building id. A building that the map file does not outline is absent. */
export const footprintsSchema = z.record(z.string(), z.object({ outline: ringSchema, holes: z.array(ringSchema) }));

export type MapInfo = z.infer<typeof mapInfoSchema>;
export type MapTheme = (typeof MAP_THEMES)[number];
export type Footprints = z.infer<typeof footprintsSchema>;
export type Footprint = Footprints[string];
export type ThemedTile = TileCoordinates & { theme: MapTheme };

/** Returns the tile path with the `{z}`, `{x}` and `{y}` placeholders that map views fill in. */
export function getTilePathTemplate(mapVersion: string, theme: MapTheme): string {
  return `${MAP_INFO_PATH}/${mapVersion}/tiles/${theme}/{z}/{x}/{y}.png`;
}

export function getTilePath(mapVersion: string, { theme, z, x, y }: ThemedTile): string {
  return getTilePathTemplate(mapVersion, theme).replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}

export function getGraphPath(mapVersion: string): string {
  return `${MAP_INFO_PATH}/${mapVersion}/graph`;
}

export function getFootprintsPath(mapVersion: string): string {
  return `${MAP_INFO_PATH}/${mapVersion}/footprints`;
}

/** Lists every tile of the offline download, in both themes. */
export function listOfflineTiles(
  mapInfo: Pick<MapInfo, 'bounds' | 'minZoom'> & { offline: { maxZoom: number } },
): ThemedTile[] {
  const tiles = listTiles(mapInfo.bounds, mapInfo.minZoom, mapInfo.offline.maxZoom);
  return tiles.flatMap((tile) => MAP_THEMES.map((theme) => ({ ...tile, theme })));
}
