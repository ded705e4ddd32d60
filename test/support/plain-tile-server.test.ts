import { getTilePath } from '@campus-helper/core/api/map';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { startPlainTileServer } from './plain-tile-server';

test('answers a tile path with a plain PNG', async () => {
  const server = await startPlainTileServer();
  onTestFinished(server.stop);

  const response = await fetch(server.url + getTilePath('any', { theme: 'light', z: 15, x: 1, y: 2 }));

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ format: 'png', width: 512 });
});
