import type { ThemedTile } from '@campus-helper/core/api/map';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../api-error';
import { doBoxesIntersect } from '../map/plane-geometry';
import type { SerializedScene } from './map-scene';
import { getTileBox } from './map-style';
import type { TileRenderer } from './tile-renderer';
import type { RenderedTile } from './tile-worker';

const DEFAULT_LIMITS = { maxSizeBytes: 32 * 1024 * 1024, maxPendingCount: 1024 };

/** In points. A label reaches this far beyond the features at most. */
const LABEL_MARGIN = 128;

/**
 * Keeps the recently used tiles, and renders each missing tile once. A tile of an earlier map version is never
 * served, but the renderer reuses it when the update has not changed it.
 */
export class TileCache {
  private readonly entries: LRUCache<string, { mapVersion: string; renderedTile: RenderedTile }>;
  private readonly pendingTiles = new Map<string, Promise<Uint8Array>>();

  constructor(
    private readonly renderTile: TileRenderer['renderTile'],
    private readonly limits = DEFAULT_LIMITS,
  ) {
    this.entries = new LRUCache({
      maxSize: limits.maxSizeBytes,
      sizeCalculation: ({ renderedTile }) => renderedTile.png.byteLength,
    });
  }

  async getTile(scene: SerializedScene, tile: ThemedTile): Promise<Uint8Array> {
    const { mapVersion } = scene;
    const key = getKey(scene, tile);
    const entry = this.entries.get(key);
    if (entry?.mapVersion === mapVersion) return entry.renderedTile.png;

    return this.shareRender(`${mapVersion}/${key}`, async () => {
      const renderedTile = await this.renderTile({ scene, tile, previousTile: entry?.renderedTile });
      this.entries.set(key, { mapVersion, renderedTile });
      return renderedTile.png;
    });
  }

  private shareRender(versionedKey: string, startRender: () => Promise<Uint8Array>): Promise<Uint8Array> {
    const pendingTile = this.pendingTiles.get(versionedKey);
    if (pendingTile) return pendingTile;

    const { maxPendingCount } = this.limits;
    if (this.pendingTiles.size >= maxPendingCount) {
      throw new ApiError(503, 'tile_queue_full', `${maxPendingCount} tiles are waiting to be rendered; retry later.`);
    }
    const newTile = startRender().finally(() => this.pendingTiles.delete(versionedKey));
    this.pendingTiles.set(versionedKey, newTile);
    return newTile;
  }
}

/** All tiles beyond the extent are identical, so that panning across the world costs one render per theme. */
function getKey({ extent }: SerializedScene, tile: ThemedTile): string {
  const isBlank = !doBoxesIntersect(getTileBox(tile, LABEL_MARGIN), extent);
  return isBlank ? `${tile.theme}/blank` : `${tile.theme}/${tile.z}/${tile.x}/${tile.y}`;
}
