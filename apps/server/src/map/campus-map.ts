import { createHash } from 'node:crypto';
import type { MapInfo, ThemedTile } from '@campus-helper/core/api/map';
import type { Building } from '@campus-helper/core/content/schema';
import type { Bounds } from '@campus-helper/core/geo/coordinates';
import { buildGraph } from '@campus-helper/core/routing/build-graph';
import { decodeGraph, encodeGraph } from '@campus-helper/core/routing/graph-format';
import { createRouter, type Router } from '@campus-helper/core/routing/router';
import type { FastifyBaseLogger } from 'fastify';
import { createStaticBody, type StaticBody } from '../static-body';
import { createScene, getSceneExtent } from '../tiles/map-scene';
import { MAX_ZOOM, MIN_ZOOM, STYLE_FINGERPRINT, TILE_SIZE_PX } from '../tiles/map-style';
import { OfflineTiles } from '../tiles/offline-tiles';
import { TileCache } from '../tiles/tile-cache';
import { createTileRenderer } from '../tiles/tile-renderer';
import { formatFootprints, matchFootprints } from './footprints';
import { parseMapFile, type MapFile } from './load-osm';
import { extractFeatures } from './map-features';

const ATTRIBUTION = '© OpenStreetMap contributors';
const VERSION_LENGTH = 16;

/** The parts of the content file that a map depends on. */
export interface MapContent {
  bounds: Bounds;
  buildings: Building[];
}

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

export async function buildCampusMap(file: MapFile, content: MapContent, log: FastifyBaseLogger): Promise<CampusMap> {
  const osm = await parseMapFile(file);
  const graphBytes = encodeGraph(buildGraph(osm, content));
  // Routing on the decoded bytes gives the backend exactly the graph that phones download.
  const router = createRouter(decodeGraph(graphBytes));

  const features = extractFeatures(osm);
  const footprintsById = matchFootprints(content.buildings, features.areas);
  const footprintsJson = JSON.stringify(formatFootprints(footprintsById));
  const [graphBody, footprintsBody] = await Promise.all([
    createStaticBody(graphBytes),
    createStaticBody(footprintsJson),
  ]);
  const mapVersion = hashParts([file.bytes, JSON.stringify(content), STYLE_FINGERPRINT, graphBytes, footprintsJson]);

  const logRenderError = (error: unknown) => log.error({ err: error }, 'Tile rendering failed');
  const scene = createScene(features, content.buildings, footprintsById);
  const renderer = createTileRenderer(scene, logRenderError);
  const tileCache = new TileCache(renderer.renderTile, getSceneExtent(scene));
  const offlineTiles = new OfflineTiles(content.bounds, (tile) => tileCache.getTile(tile));

  function getInfo(): MapInfo {
    const offline = offlineTiles.getSummary();
    return {
      mapVersion,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      tileSize: TILE_SIZE_PX,
      attribution: ATTRIBUTION,
      bounds: content.bounds,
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

function hashParts(parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}
