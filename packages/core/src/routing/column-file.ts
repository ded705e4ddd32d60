// A column file is little-endian 32-bit integers: a signature, the format version, a checksum of everything after
// it, then each column as its length and its values. Reading one copies nothing but the file itself.

const SIGNATURE = 0x52474843; // "CHGR"
const HEADER_LENGTH = 3;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export class GraphFormatError extends Error {
  override name = 'GraphFormatError';
}

/** FNV-1a over words. It detects damage, not tampering. */
function computeChecksum(words: Int32Array): number {
  let checksum = FNV_OFFSET_BASIS | 0;
  for (let index = HEADER_LENGTH; index < words.length; index++) {
    checksum = Math.imul(checksum ^ (words[index] ?? 0), FNV_PRIME);
  }
  return checksum;
}

export function writeColumns(version: number, columns: number[][]): Uint8Array {
  const words = new Int32Array(columns.reduce((length, column) => length + 1 + column.length, HEADER_LENGTH));
  let offset = HEADER_LENGTH;
  for (const column of columns) {
    words[offset] = column.length;
    words.set(column, offset + 1);
    offset += 1 + column.length;
  }
  words.set([SIGNATURE, version, computeChecksum(words)]);
  return new Uint8Array(words.buffer);
}

/** @throws GraphFormatError when `bytes` is foreign, damaged or of another version. */
export function readColumns(expectedVersion: number, bytes: Uint8Array): Int32Array[] {
  // The copy aligns the words: `bytes` can start anywhere in its buffer.
  const wordCount = Math.floor(bytes.length / Int32Array.BYTES_PER_ELEMENT);
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
  const [signature, version, checksum] = words;
  if (wordCount < HEADER_LENGTH || signature !== SIGNATURE) {
    throw new GraphFormatError(`The data is not a sidewalk graph: its ${bytes.length} bytes lack the header`);
  }
  if (version !== expectedVersion) {
    throw new GraphFormatError(`The graph's format version must be ${expectedVersion}; received ${version}`);
  }
  if (checksum !== computeChecksum(words)) {
    throw new GraphFormatError(`The graph is damaged or truncated: its ${bytes.length} bytes fail the checksum`);
  }

  const columns: Int32Array[] = [];
  for (let offset = HEADER_LENGTH; offset < wordCount;) {
    const end = offset + 1 + (words[offset] ?? 0);
    columns.push(words.subarray(offset + 1, end));
    offset = end;
  }
  return columns;
}
