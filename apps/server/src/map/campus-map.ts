import type { MapInfo, ThemedTile } from '@campus-helper/core/api/map';
import { decodeGraph } from '@campus-helper/core/routing/graph-format';
import { createRouter, type Router } from '@campus-helper/core/routing/router';
import type { FastifyBaseLogger } from 'fastify';
import { createStaticBody, type StaticBody } from '../static-body';
import { MAX_ZOOM, MIN_ZOOM, TILE_SIZE_PX } from '../tiles/map-style';
import { OfflineTiles } from '../tiles/offline-tiles';
import type { TileCache } from '../tiles/tile-cache';
import { createWorkerPool } from '../worker-pool';
import type { MapData, MapSource } from './map-build-worker';

const ATTRIBUTION = '© OpenStreetMap contributors';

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
  stopOfflineTiles(): void;
}

export async function buildCampusMap(
  source: MapSource,
  tileCache: TileCache,
  log: FastifyBaseLogger,
): Promise<CampusMap> {
  const { bounds } = source;
  const { graphBytes, footprintsJson, scene } = await buildMapDataInWorker(source);
  const { mapVersion } = scene;
  const bodies = Promise.all([createStaticBody(graphBytes), createStaticBody(footprintsJson)]);
  // Routing on the decoded bytes gives the backend exactly the graph that phones download.
  const router = createRouter(decodeGraph(graphBytes));
  const [graphBody, footprintsBody] = await bodies;

  const getTile = (tile: ThemedTile) => tileCache.getTile(scene, tile);
  const offlineTiles = new OfflineTiles(bounds, getTile);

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
    getTile,
    prepareOfflineTiles() {
      offlineTiles.renderRemainingTiles().catch((error: unknown) => log.error({ err: error }, 'Offline tiles failed'));
    },
    stopOfflineTiles: () => offlineTiles.stopRendering(),
  };
}

/** A worker keeps requests flowing during a rebuild, and its exit frees the memory of the parsed map file. */
async function buildMapDataInWorker(source: MapSource): Promise<MapData> {
  const pool = createWorkerPool<MapSource, MapData>('map/map-build-worker');
  try {
    return await pool.run(source);
  } finally {
    await pool.destroy();
  }
}
