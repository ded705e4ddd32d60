import type { ThemedTile } from '@campus-helper/core/api/map';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../api-error';
import { doBoxesIntersect, type Box } from '../map/plane-geometry';
import { getTileBox } from './map-style';
import type { TileRenderer } from './tile-renderer';

const DEFAULT_LIMITS = { maxSizeBytes: 20 * 1024 * 1024, maxPendingCount: 1024 };

/** In points. A label reaches this far beyond the features at most. */
const LABEL_MARGIN = 128;

/** Keeps the recently used tiles of one map version, and renders each missing tile once. */
export class TileCache {
  private readonly tiles: LRUCache<string, Uint8Array>;
  private readonly pendingTiles = new Map<string, Promise<Uint8Array>>();

  /** `extent` encloses all features, in world coordinates. */
  constructor(
    private readonly renderTile: TileRenderer['renderTile'],
    private readonly extent: Box,
    private readonly limits = DEFAULT_LIMITS,
  ) {
    this.tiles = new LRUCache({ maxSize: limits.maxSizeBytes, sizeCalculation: (png) => png.byteLength });
  }

  async getTile(tile: ThemedTile): Promise<Uint8Array> {
    const key = this.getKey(tile);
    return this.tiles.get(key) ?? this.pendingTiles.get(key) ?? this.startRender(key, tile);
  }

  /** All tiles beyond the extent are identical, so that panning across the world costs one render per theme. */
  private getKey(tile: ThemedTile): string {
    const isBlank = !doBoxesIntersect(getTileBox(tile, LABEL_MARGIN), this.extent);
    return isBlank ? `${tile.theme}/blank` : `${tile.theme}/${tile.z}/${tile.x}/${tile.y}`;
  }

  private startRender(key: string, tile: ThemedTile): Promise<Uint8Array> {
    const { maxPendingCount } = this.limits;
    if (this.pendingTiles.size >= maxPendingCount) {
      throw new ApiError(503, 'tile_queue_full', `${maxPendingCount} tiles are waiting to be rendered; retry later.`);
    }
    const pendingTile = this.renderTile(tile)
      .then((png) => {
        this.tiles.set(key, png);
        return png;
      })
      .finally(() => this.pendingTiles.delete(key));
    this.pendingTiles.set(key, pendingTile);
    return pendingTile;
  }
}
