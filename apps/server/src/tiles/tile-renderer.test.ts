import { expect, onTestFinished, test, vi } from 'vitest';
import { createTileRenderer } from './tile-renderer';

test('a worker that fails to load rejects the tile instead of leaving it queued', async () => {
  const renderer = createTileRenderer(Uint8Array.of(1, 2, 3), vi.fn());
  onTestFinished(renderer.close);

  await expect(renderer.renderTile({ theme: 'light', z: 15, x: 0, y: 0 })).rejects.toThrow('Unable to deserialize');
});
