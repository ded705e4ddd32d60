import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { FastifyBaseLogger } from 'fastify';
import type { ContentStore } from '../content/content-store';
import { pollFile, readFileSignature } from '../poll-file';
import { TileCache } from '../tiles/tile-cache';
import { createTileRenderer } from '../tiles/tile-renderer';
import { buildCampusMap, type CampusMap } from './campus-map';
import { MAP_FILE_NAMES, readMapFile, type MapFile } from './load-osm';
import type { MapSource } from './map-build-worker';

interface MapStatus {
  mapVersion: string;
  /** Why the files on disk are not the ones being served, or null. */
  rejection: string | null;
}

export interface MapStore {
  /** Returns the last map that was built successfully. Call it for each request. */
  getMap(): CampusMap;
  getStatus(): MapStatus;
  close(): Promise<void>;
}

/** Builds the map, and rebuilds it when the map file, the buildings or the bounds change. */
export async function openMapStore(
  campusDirectory: string,
  contentStore: Pick<ContentStore, 'getContent' | 'subscribe'>,
  log: FastifyBaseLogger,
): Promise<MapStore> {
  const watchedFiles = await Promise.all(
    MAP_FILE_NAMES.map(async (fileName) => {
      const path = join(campusDirectory, fileName);
      return { path, signature: await readFileSignature(path) };
    }),
  );
  const tileRenderer = createTileRenderer((error) => log.error({ err: error }, 'Tile worker failed'));
  const tileCache = new TileCache(tileRenderer.renderTile);
  let source = getSource(await readMapFile(campusDirectory));
  let map = await buildCampusMap(source, tileCache, log);
  let rejection: string | null = null;
  let pendingRefresh = Promise.resolve();
  let isClosed = false;
  log.info({ mapVersion: map.mapVersion }, 'Map loaded');

  function getSource(file: MapFile): MapSource {
    const { campus, buildings } = contentStore.getContent();
    return { file, bounds: campus.bounds, buildings };
  }

  async function rebuildIfChanged(file: MapFile): Promise<void> {
    const newSource = getSource(file);
    if (isClosed || isDeepStrictEqual(newSource, source)) return;
    const previousMap = map;
    map = await buildCampusMap(newSource, tileCache, log);
    source = newSource;
    log.info({ mapVersion: map.mapVersion }, 'Map loaded');
    previousMap.stopOfflineTiles();
  }

  async function refreshMap(): Promise<void> {
    try {
      await rebuildIfChanged(await readMapFile(campusDirectory));
      rejection = null;
    } catch (error) {
      rejection = error instanceof Error ? error.message : String(error);
      log.error({ rejection }, 'Map rejected; still serving the previous map file');
      // A new building must become routable even while the map file on disk is unusable.
      await rebuildIfChanged(source.file);
    }
  }

  function queueRefresh(): Promise<void> {
    pendingRefresh = pendingRefresh
      .then(refreshMap)
      .catch((error: unknown) => log.error({ err: error }, 'Map rebuild failed'));
    return pendingRefresh;
  }

  const stopFunctions = watchedFiles.map(({ path, signature }) => pollFile(path, signature, queueRefresh));
  contentStore.subscribe(() => void queueRefresh());
  // The content may have changed during the first build, before the subscription.
  if (!isDeepStrictEqual(getSource(source.file), source)) await queueRefresh();

  return {
    getMap: () => map,
    getStatus: () => ({ mapVersion: map.mapVersion, rejection }),
    async close() {
      isClosed = true;
      for (const stopPolling of stopFunctions) stopPolling();
      await pendingRefresh;
      map.stopOfflineTiles();
      await tileRenderer.close();
    },
  };
}
