import sharp from 'sharp';
import { TILE_SIZE_PX } from './map-style';

// Each image is encoded once, so sharp's cache and its extra threads would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

/** A lower effort shifts flat colors by a step, which differs from one tile to the next. */
const PALETTE_EFFORT = 4;

/** Encodes a tile's RGBA pixels as a palette PNG, which has half the size of a true-color one. */
export function encodePng(pixels: Uint8ClampedArray): Promise<Buffer> {
  return sharp(pixels, { raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 } })
    .removeAlpha()
    .png({ palette: true, effort: PALETTE_EFFORT, dither: 0 })
    .toBuffer();
}
