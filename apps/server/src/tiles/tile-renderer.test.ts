import { expect, onTestFinished, test, vi } from 'vitest';
import { buildSerializedScene } from '../../../../test/builders/map-scene';
import { createTileRenderer } from './tile-renderer';

test('a failure in the worker rejects the tile instead of leaving it queued', async () => {
  const renderer = createTileRenderer(vi.fn());
  onTestFinished(renderer.close);
  const scene = { ...buildSerializedScene(), bytes: Uint8Array.of(1, 2, 3) };

  const rendering = renderer.renderTile({ scene, tile: { theme: 'light', z: 15, x: 0, y: 0 } });

  await expect(rendering).rejects.toThrow('Unable to deserialize');
});
