import { deflateSync } from 'node:zlib';

/** A protocol buffer message: pairs of a field number and a varint or length-delimited value. */
type Fields = [fieldNumber: number, value: number | string | Uint8Array][];

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

function encodeMessage(...fields: Fields): Buffer {
  const encodedFields = fields.flatMap(([fieldNumber, value]) => {
    if (typeof value === 'number') return Buffer.from([fieldNumber * 8, ...encodeVarint(value)]);
    const bytes = Buffer.from(value);
    return [Buffer.from([fieldNumber * 8 + 2, ...encodeVarint(bytes.length)]), bytes];
  });
  return Buffer.concat(encodedFields);
}

/** Encodes packed, zigzag-encoded differences, which is how the format stores ids and coordinates. */
function encodeDeltas(values: number[]): Buffer {
  const deltas = values.map((value, index) => value - (values[index - 1] ?? 0));
  return Buffer.from(deltas.flatMap((delta) => encodeVarint(delta < 0 ? -2 * delta - 1 : 2 * delta)));
}

export function buildPbfBlock(type: 'OSMHeader' | 'OSMData', payload: Buffer): Buffer {
  const blob = encodeMessage([2, payload.length], [3, deflateSync(payload)]);
  const blobHeader = encodeMessage([1, type], [3, blob.length]);
  return Buffer.concat([Buffer.from([0, 0, 0, blobHeader.length]), blobHeader, blob]);
}

/** Builds the blocks of a PBF file with the nodes 1 (40.001, -78.001) and 2 (40.002, -78.002) and the footway 10. */
export function buildOsmPbf() {
  const stringTable = encodeMessage([1, ''], [1, 'highway'], [1, 'footway']);
  const buildDataBlock = (group: Buffer) => buildPbfBlock('OSMData', encodeMessage([1, stringTable], [2, group]));
  const denseNodes = encodeMessage(
    [1, encodeDeltas([1, 2])],
    [8, encodeDeltas([400_010_000, 400_020_000])],
    [9, encodeDeltas([-780_010_000, -780_020_000])],
  );
  const way = encodeMessage([1, 10], [2, Uint8Array.of(1)], [3, Uint8Array.of(2)], [8, encodeDeltas([1, 2])]);
  return {
    headerBlock: buildPbfBlock('OSMHeader', encodeMessage([4, 'OsmSchema-V0.6'], [4, 'DenseNodes'])),
    nodeBlock: buildDataBlock(encodeMessage([2, denseNodes])),
    wayBlock: buildDataBlock(encodeMessage([3, way])),
  };
}
