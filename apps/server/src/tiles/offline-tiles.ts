import { listOfflineTiles, type MapInfo, type ThemedTile } from '@campus-helper/core/api/map';
import type { Bounds } from '@campus-helper/core/geo/coordinates';
import { countTiles } from '@campus-helper/core/geo/tiles';
import { MIN_ZOOM } from './map-style';

const OFFLINE_MAX_ZOOM = 17;
/** About 6 by 6 km at zoom 17. Larger bounds get a lower zoom limit, which keeps a download under about 35 MB. */
const MAX_TILE_COUNT_PER_ZOOM = 600;
const TYPICAL_TILE_BYTES = 20_000;

/** The tiles of the offline download. Their size is known only once they are rendered. */
export class OfflineTiles {
  private readonly maxZoom: number;
  private readonly unmeasuredTiles: Set<ThemedTile>;
  private measuredBytes = 0;
  private isRendering = false;
  private isStopped = false;

  constructor(
    bounds: Bounds,
    private readonly getTile: (tile: ThemedTile) => Promise<Uint8Array>,
  ) {
    let maxZoom = OFFLINE_MAX_ZOOM;
    while (countTiles(bounds, maxZoom) > MAX_TILE_COUNT_PER_ZOOM) maxZoom -= 1;
    this.maxZoom = maxZoom;
    this.unmeasuredTiles = new Set(listOfflineTiles({ bounds, minZoom: MIN_ZOOM, offline: { maxZoom } }));
  }

  getSummary(): MapInfo['offline'] {
    return {
      maxZoom: this.maxZoom,
      sizeBytes: this.measuredBytes + this.unmeasuredTiles.size * TYPICAL_TILE_BYTES,
      isSizeEstimated: this.unmeasuredTiles.size > 0,
    };
  }

  /**
   * Renders and measures the remaining tiles one at a time, so that a requested tile waits for at most one of them.
   * It does nothing while an earlier call is running, and resumes after a failed one.
   */
  async renderRemainingTiles(): Promise<void> {
    if (this.isRendering) return;
    this.isRendering = true;
    try {
      for (const tile of this.unmeasuredTiles) {
        if (this.isStopped) return;
        const png = await this.getTile(tile);
        this.measuredBytes += png.byteLength;
        this.unmeasuredTiles.delete(tile);
      }
    } finally {
      this.isRendering = false;
    }
  }

  stopRendering(): void {
    this.isStopped = true;
  }
}
