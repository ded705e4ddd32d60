import type { ThemedTile } from '@campus-helper/core/api/map';
import { Piscina } from 'piscina';
// On Linux, sharp must be loaded by the main thread before a worker loads it, or it is unloaded with that worker.
import 'sharp';
import type { MapScene } from './map-scene';

export interface TileRenderer {
  renderTile: (tile: ThemedTile) => Promise<Uint8Array>;
  /** Finishes the queued tiles, then releases the worker. */
  close: () => Promise<void>;
}

/** Renders tiles in order on one worker thread, which starts with the first tile and restarts after a crash. */
export function createTileRenderer(scene: MapScene, onError: (error: unknown) => void): TileRenderer {
  const pool = new Piscina<ThemedTile, Uint8Array>({
    filename: new URL('./tile-worker-entry.js', import.meta.url).href,
    workerData: scene,
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    // One tile is painted while the previous one is encoded.
    concurrentTasksPerWorker: 2,
    stricterFIFO: true,
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  pool.on('error', onError);
  return { renderTile: (tile) => pool.run(tile), close: () => pool.close() };
}
