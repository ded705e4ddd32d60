import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildBuilding } from '../../../../test/builders/content';
import { buildFixtureGraph, buildWay, toCoordinates } from '../../../../test/builders/street-map';
import { GraphFormatError, writeColumns } from './column-file';
import { decodeGraph, encodeGraph, GRAPH_FORMAT_VERSION } from './graph-format';

const GRAPH = buildFixtureGraph({
  ways: [
    buildWay('-50,-20 100,10 200,30', { name: 'Allée “Érable” 🍁' }),
    buildWay('100,10 90,80', { highway: 'steps' }),
  ],
  buildings: [
    buildBuilding({ ...toCoordinates([90, 90]), entrances: [{ ...toCoordinates([90, 80]), stepFree: true }] }),
  ],
});
const BYTES = encodeGraph(GRAPH);

test('decodes what it encodes', () => {
  expect(decodeGraph(BYTES)).toEqual(GRAPH);
});

test('decodes bytes that start at an unaligned offset', () => {
  expect(decodeGraph(new Uint8Array([0, ...BYTES]).subarray(1))).toEqual(GRAPH);
});

test('rejects a page from a captive portal', () => {
  const bytes = new TextEncoder().encode('<html>Sign in to the network</html>');

  expect(() => decodeGraph(bytes)).toThrow('The data is not a sidewalk graph');
});

test('rejects another format version', () => {
  expect(() => decodeGraph(writeColumns(99, []))).toThrow(`version must be ${GRAPH_FORMAT_VERSION}; received 99`);
});

test('rejects a file that is truncated anywhere', () => {
  fc.assert(
    fc.property(fc.nat(BYTES.length - 1), (length) => {
      expect(() => decodeGraph(BYTES.subarray(0, length))).toThrow(GraphFormatError);
    }),
  );
});

test('rejects a file with any one bit flipped', () => {
  fc.assert(
    fc.property(fc.nat(BYTES.length - 1), fc.nat(7), (damagedIndex, bit) => {
      const bytes = BYTES.map((byte, index) => (index === damagedIndex ? byte ^ (1 << bit) : byte));

      expect(() => decodeGraph(bytes)).toThrow(GraphFormatError);
    }),
  );
});
