import { createWorkerPool } from '../worker-pool';
import type { RenderedTile, TileTask } from './tile-worker';

export interface TileRenderer {
  renderTile: (task: TileTask) => Promise<RenderedTile>;
  /** Finishes the queued tiles, then releases the worker. */
  close: () => Promise<void>;
}

/** Renders tiles in order on one worker thread, which starts with the first tile and restarts after a crash. */
export function createTileRenderer(onError: (error: unknown) => void): TileRenderer {
  const pool = createWorkerPool<TileTask, RenderedTile>('tiles/tile-worker', {
    // Listing the installed fonts only costs memory; a character that Inter lacks still falls back to them.
    env: { ...process.env, DISABLE_SYSTEM_FONTS_LOAD: '1' },
    idleTimeout: Infinity,
    stricterFIFO: true,
    // The canvas frees native memory in finalizers, which do not run while a worker blocks in Atomics.wait.
    atomics: 'disabled',
  });
  pool.on('error', onError);
  return { renderTile: (task) => pool.run(task), close: () => pool.close() };
}
