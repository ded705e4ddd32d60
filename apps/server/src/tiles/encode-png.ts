import { crc32, deflateSync } from 'node:zlib';
import type { MapTheme } from '@campus-helper/core/api/map';
import { TILE_SIZE_PX } from './map-style';
import { quantizeTile } from './quantize-tile';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** 8 bits per pixel, indexed color, and the default compression, filter and interlace methods. */
const IMAGE_FORMAT = Uint8Array.of(8, 3, 0, 0, 0);
const COMPRESSION_LEVEL = 4;

/**
 * Encodes a tile's opaque RGBA pixels as a palette PNG. The libraries that accept a given palette compress in
 * JavaScript, which takes longer than painting the tile.
 */
export function encodePng(pixels: Uint8Array | Uint8ClampedArray, theme: MapTheme): Uint8Array {
  const { palette, paletteIndexes } = quantizeTile(pixels, theme);
  // Each scanline starts with its filter type, and 0 is none.
  const scanlines = new Uint8Array(TILE_SIZE_PX * (TILE_SIZE_PX + 1));
  for (let y = 0; y < TILE_SIZE_PX; y++) {
    scanlines.set(paletteIndexes.subarray(y * TILE_SIZE_PX, (y + 1) * TILE_SIZE_PX), y * (TILE_SIZE_PX + 1) + 1);
  }
  const png = Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(TILE_SIZE_PX), encodeUint32(TILE_SIZE_PX), IMAGE_FORMAT])),
    encodeChunk('PLTE', Buffer.from(palette.flat())),
    encodeChunk('IDAT', deflateSync(scanlines, { level: COMPRESSION_LEVEL })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
  // A small Buffer is a view of a shared pool, which a cache must not keep alive.
  return new Uint8Array(png);
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const typeAndData = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), typeAndData, encodeUint32(crc32(typeAndData))]);
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
