import { createHash } from 'node:crypto';
import type { MapInfo, ThemedTile } from '@campus-helper/core/api/map';
import { decodeGraph } from '@campus-helper/core/routing/graph-format';
import { createRouter, type Router } from '@campus-helper/core/routing/router';
import type { FastifyBaseLogger } from 'fastify';
import { createStaticBody, type StaticBody } from '../static-body';
import { MAX_ZOOM, MIN_ZOOM, STYLE_FINGERPRINT, TILE_SIZE_PX } from '../tiles/map-style';
import { OfflineTiles } from '../tiles/offline-tiles';
import { TileCache } from '../tiles/tile-cache';
import { createTileRenderer } from '../tiles/tile-renderer';
import { createWorkerPool } from '../worker-pool';
import type { MapData, MapSource } from './map-build-worker';

const ATTRIBUTION = '© OpenStreetMap contributors';
const VERSION_LENGTH = 16;

/** Everything that the backend serves under one `mapVersion`. */
export interface CampusMap {
  mapVersion: string;
  router: Router;
  graphBody: StaticBody;
  footprintsBody: StaticBody;
  getInfo(): MapInfo;
  getTile(tile: ThemedTile): Promise<Uint8Array>;
  /** Starts rendering the offline download in the background, which fills the cache and makes its size exact. */
  prepareOfflineTiles(): void;
  close(): Promise<void>;
}

export async function buildCampusMap(source: MapSource, log: FastifyBaseLogger): Promise<CampusMap> {
  const { file, bounds, buildings } = source;
  const { graphBytes, footprintsJson, sceneBytes, extent } = await buildMapDataInWorker(source);
  const bodies = Promise.all([createStaticBody(graphBytes), createStaticBody(footprintsJson)]);
  // Routing on the decoded bytes gives the backend exactly the graph that phones download.
  const router = createRouter(decodeGraph(graphBytes));
  const [graphBody, footprintsBody] = await bodies;
  const contentJson = JSON.stringify({ bounds, buildings });
  const mapVersion = hashParts([file.bytes, contentJson, STYLE_FINGERPRINT, graphBytes, footprintsJson]);

  const logRenderError = (error: unknown) => log.error({ err: error }, 'Tile rendering failed');
  const renderer = createTileRenderer(sceneBytes, logRenderError);
  const tileCache = new TileCache(renderer.renderTile, extent);
  const offlineTiles = new OfflineTiles(bounds, (tile) => tileCache.getTile(tile));

  function getInfo(): MapInfo {
    const offline = offlineTiles.getSummary();
    return {
      mapVersion,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      tileSize: TILE_SIZE_PX,
      attribution: ATTRIBUTION,
      bounds,
      offline: { ...offline, sizeBytes: offline.sizeBytes + graphBytes.length + footprintsBody.identity.length },
    };
  }

  return {
    mapVersion,
    router,
    graphBody,
    footprintsBody,
    getInfo,
    getTile: (tile) => tileCache.getTile(tile),
    prepareOfflineTiles: () => void offlineTiles.renderRemainingTiles().catch(logRenderError),
    close() {
      offlineTiles.stopRendering();
      return renderer.close();
    },
  };
}

/** A worker keeps requests flowing during a rebuild, and its exit frees the memory of the parsed map file. */
async function buildMapDataInWorker(source: MapSource): Promise<MapData> {
  const pool = createWorkerPool<MapSource, MapData>(new URL('./map-build-worker.ts', import.meta.url), {
    resourceLimits: { maxYoungGenerationSizeMb: 24 },
  });
  try {
    return await pool.run(source);
  } finally {
    await pool.destroy();
  }
}

function hashParts(parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}
