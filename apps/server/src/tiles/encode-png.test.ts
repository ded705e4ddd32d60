import { convertIndexedToRgb, decode } from 'fast-png';
import { expect, test } from 'vitest';
import { encodePng } from './encode-png';

/** Repeats `colors` across a tile, and returns them as they come back from the PNG. */
function roundTripColors(colors: number[][]): number[][] {
  const pattern = Buffer.from(colors.flatMap((color) => [...color, 255]));
  const png = encodePng(Buffer.alloc(512 * 512 * 4, pattern), 'light');
  const channels = convertIndexedToRgb(decode(png, { checkCrc: true }));
  return colors.map((_color, index) => [...channels.subarray(index * 3, index * 3 + 3)]);
}

test("a theme's color stays exact after a pixel of nearly the same color", () => {
  const land = [0xf1, 0xee, 0xe8];

  expect(roundTripColors([[0xf2, 0xef, 0xe9], land])[1]).toEqual(land);
});

test('a color far from the palette is added to it', () => {
  expect(roundTripColors([[200, 10, 10]])).toEqual([[200, 10, 10]]);
});

test('a color that no longer fits the palette gets the nearest entry', () => {
  const distinctColors = Array.from({ length: 256 }, (_, index) => [(index % 16) * 16, (index >> 4) * 16, 0]);

  expect(roundTripColors([...distinctColors, [0, 0, 7]]).at(-1)).toEqual([0, 0, 0]);
});
