import type { MapTheme } from '@campus-helper/core/api/map';
import { COLORS } from './map-style';

type Rgb = [number, number, number];

const MAX_PALETTE_LENGTH = 256;
/** An antialiased pixel reuses a palette entry that is this close in every channel. The eye cannot tell them apart. */
const MAX_CHANNEL_ERROR = 4;

/**
 * Reduces a tile's opaque RGBA pixels to a palette. The palette starts with the theme's colors, so flat areas are
 * exact and match the neighboring tiles; a general quantizer shifts them, and is several times slower.
 */
export function quantizeTile(pixels: Uint8Array | Uint8ClampedArray, theme: MapTheme) {
  const palette = Object.values(COLORS[theme]).map((hex) => splitChannels(Number.parseInt(hex.slice(1), 16)));
  const pixelView = new DataView(pixels.buffer, pixels.byteOffset, pixels.byteLength);
  const paletteIndexes = new Uint8Array(pixels.length / 4);
  const paletteIndexByColor = new Map<number, number>();

  let previousColor = -1;
  let paletteIndex = 0;
  for (let pixelIndex = 0; pixelIndex < paletteIndexes.length; pixelIndex++) {
    const color = pixelView.getUint32(pixelIndex * 4) >>> 8;
    // Most pixels repeat the previous one and need no lookup.
    if (color !== previousColor) {
      paletteIndex = paletteIndexByColor.get(color) ?? findOrAddEntry(palette, splitChannels(color));
      paletteIndexByColor.set(color, paletteIndex);
      previousColor = color;
    }
    paletteIndexes[pixelIndex] = paletteIndex;
  }
  return { palette, paletteIndexes };
}

/** Returns the index of the entry nearest to `color`, after adding `color` if none is near and there is room. */
function findOrAddEntry(palette: Rgb[], color: Rgb): number {
  let nearestIndex = 0;
  let nearestError = Infinity;
  palette.forEach((entry, index) => {
    const error = Math.max(Math.abs(entry[0] - color[0]), Math.abs(entry[1] - color[1]), Math.abs(entry[2] - color[2]));
    if (error < nearestError) {
      nearestIndex = index;
      nearestError = error;
    }
  });
  if (nearestError <= MAX_CHANNEL_ERROR || palette.length === MAX_PALETTE_LENGTH) return nearestIndex;
  return palette.push(color) - 1;
}

function splitChannels(color: number): Rgb {
  return [color >> 16, (color >> 8) & 0xff, color & 0xff];
}
