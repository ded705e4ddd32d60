import type { ThemedTile } from '@campus-helper/core/api/map';
import { createWorkerPool } from '../worker-pool';

export interface TileRenderer {
  renderTile: (tile: ThemedTile) => Promise<Uint8Array>;
  /** Finishes the queued tiles, then releases the worker. */
  close: () => Promise<void>;
}

/** Renders tiles in order on one worker thread, which starts with the first tile and restarts after a crash. */
export function createTileRenderer(sceneBytes: Uint8Array, onError: (error: unknown) => void): TileRenderer {
  const pool = createWorkerPool<ThemedTile, Uint8Array>(new URL('./tile-worker.ts', import.meta.url), {
    workerData: sceneBytes,
    // Listing the installed fonts only costs memory; a character that Inter lacks still falls back to them.
    env: { ...process.env, DISABLE_SYSTEM_FONTS_LOAD: '1' },
    idleTimeout: Infinity,
    stricterFIFO: true,
    // The canvas frees native memory in finalizers, which do not run while a worker blocks in Atomics.wait.
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  pool.on('error', onError);
  return { renderTile: (tile) => pool.run(tile), close: () => pool.close() };
}
