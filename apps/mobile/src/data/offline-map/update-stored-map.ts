import { listOfflineTiles, type MapInfo, type ThemedTile } from '@campus-helper/core/api/map';
import type { OfflineMapFiles } from '../../adapters/offline-map-files';
import type { MapService } from '../../adapters/services';
import { commitStoredMap, deleteMapsExcept, getTileFile, readStoredMap } from './stored-map';

const PARALLEL_REQUEST_COUNT = 4;

export interface MapUpdate {
  files: OfflineMapFiles;
  mapService: MapService;
  mapInfo: MapInfo;
  signal: AbortSignal;
  /** Receives a whole number from 0 to 99 after each tile. */
  onProgress: (percent: number) => void;
}

function throwIfAborted({ signal, mapInfo }: MapUpdate): void {
  if (signal.aborted) throw new Error(`The download of mapVersion ${mapInfo.mapVersion} was aborted`);
}

/** Skips a tile that an interrupted download has already stored. */
async function downloadTile(update: MapUpdate, tile: ThemedTile): Promise<void> {
  const { files, mapService, mapInfo } = update;
  const path = getTileFile(mapInfo.mapVersion, tile);
  if (await files.hasFile(path)) return;
  const bytes = await mapService.fetchTile(mapInfo.mapVersion, tile);
  throwIfAborted(update);
  await files.writeFile(path, bytes);
}

async function downloadTiles(update: MapUpdate): Promise<void> {
  const queue = listOfflineTiles(update.mapInfo);
  const tileCount = queue.length;
  let storedCount = 0;
  const errors: unknown[] = [];

  async function drainQueue(): Promise<void> {
    for (let tile = queue.shift(); tile && errors.length === 0; tile = queue.shift()) {
      await downloadTile(update, tile);
      update.onProgress(Math.floor((99 * ++storedCount) / tileCount));
    }
  }

  // A failure is reported once every request has ended, so that none of them writes a tile afterward.
  await Promise.all(
    Array.from({ length: PARALLEL_REQUEST_COUNT }, () => drainQueue().catch((error: unknown) => errors.push(error))),
  );
  if (errors.length > 0) throw errors[0];
}

/** Downloads `mapInfo`'s version unless it is stored. The previous version is deleted only after that has succeeded. */
export async function updateStoredMap(update: MapUpdate): Promise<void> {
  const { files, mapService, mapInfo } = update;
  const { mapVersion } = mapInfo;
  const storedVersion = (await readStoredMap(files))?.mapVersion;
  await deleteMapsExcept(files, [storedVersion, mapVersion]);
  if (storedVersion === mapVersion) return;

  await downloadTiles(update);
  // The backend refuses these two for an outdated version, so a map that changed meanwhile is not committed.
  const [graph, footprints] = await Promise.all([
    mapService.fetchGraph(mapVersion),
    mapService.fetchFootprints(mapVersion),
  ]);
  throwIfAborted(update);
  await commitStoredMap(files, { mapInfo, graph, footprints });
  await deleteMapsExcept(files, [mapVersion]);
}
