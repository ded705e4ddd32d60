import { getLineLengthM, MICRODEGREES_PER_DEGREE, type Position } from '../geo/plane';
import { GraphFormatError, readColumns, writeColumns } from './column-file';
import type { Edge, Graph, WayType } from './graph';

/** Raise it whenever the columns or the types in `graph.ts` change. */
export const GRAPH_FORMAT_VERSION = 1;

const COLUMN_NAMES = [
  'metadata',
  'landmarks',
  'fromNodeDeltas',
  'toNodes',
  'fromBearings',
  'toBearings',
  'types',
  'names',
  'pointCounts',
  'latDeltas',
  'lonDeltas',
] as const;

/** Engines limit the number of a call's arguments. */
const TEXT_CHUNK_LENGTH = 4096;

type Columns<Column> = Record<(typeof COLUMN_NAMES)[number], Column>;

/** Stored as JSON. The columns `landmarks`, `names` and `types` hold indexes into its tables. */
interface Metadata extends Pick<Graph, 'bounds' | 'plane' | 'buildings'> {
  names: (string | null)[];
  types: WayType[];
}

function createTable<Value>() {
  const indexes = new Map<Value, number>();
  return {
    getIndex(value: Value): number {
      const index = indexes.get(value) ?? indexes.size;
      indexes.set(value, index);
      return index;
    },
    listValues: () => [...indexes.keys()],
  };
}

/** Returns each coordinate's difference from the one before, in microdegrees. Small numbers compress well. */
function encodeDeltas(degreeList: number[]): number[] {
  const values = degreeList.map((degrees) => Math.round(degrees * MICRODEGREES_PER_DEGREE));
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeText(text: string): number[] {
  return text.split('').map((codeUnit) => codeUnit.charCodeAt(0));
}

function decodeText(codeUnits: Int32Array): string {
  let text = '';
  for (let start = 0; start < codeUnits.length; start += TEXT_CHUNK_LENGTH) {
    text += String.fromCharCode(...codeUnits.subarray(start, start + TEXT_CHUNK_LENGTH));
  }
  return text;
}

export function encodeGraph({ bounds, plane, buildings, landmarks, edges }: Graph): Uint8Array {
  const names = createTable<string | null>();
  const types = createTable<WayType>();
  const points = edges.flatMap((edge) => edge.points);
  const graphColumns = {
    landmarks: landmarks.map((landmark) => names.getIndex(landmark)),
    // Within a way, an edge starts where the one before it ends, so most of these are 0.
    fromNodeDeltas: edges.map((edge, index) => edge.fromNode - (edges[index - 1]?.toNode ?? 0)),
    toNodes: edges.map((edge) => edge.toNode),
    fromBearings: edges.map((edge) => edge.fromBearing),
    toBearings: edges.map((edge) => edge.toBearing),
    types: edges.map((edge) => types.getIndex(edge.type)),
    names: edges.map((edge) => names.getIndex(edge.name)),
    pointCounts: edges.map((edge) => edge.points.length),
    latDeltas: encodeDeltas(points.map(([lat]) => lat)),
    lonDeltas: encodeDeltas(points.map(([, lon]) => lon)),
  };
  const metadata: Metadata = { bounds, plane, buildings, names: names.listValues(), types: types.listValues() };
  const columns: Columns<number[]> = { ...graphColumns, metadata: encodeText(JSON.stringify(metadata)) };
  return writeColumns(
    GRAPH_FORMAT_VERSION,
    COLUMN_NAMES.map((name) => columns[name]),
  );
}

function decodePoints({ latDeltas, lonDeltas }: Columns<Int32Array>): Position[] {
  const points: Position[] = [];
  let lat = 0;
  let lon = 0;
  for (let index = 0; index < latDeltas.length; index++) {
    lat += latDeltas[index] ?? 0;
    lon += lonDeltas[index] ?? 0;
    points.push([lat / MICRODEGREES_PER_DEGREE, lon / MICRODEGREES_PER_DEGREE]);
  }
  return points;
}

function decodeEdges(columns: Columns<Int32Array>, { plane, names, types }: Metadata): Edge[] {
  const allPoints = decodePoints(columns);
  let pointOffset = 0;
  return Array.from(columns.pointCounts, (pointCount, index) => {
    const points = allPoints.slice(pointOffset, pointOffset + pointCount);
    pointOffset += pointCount;
    const type = types[columns.types[index] ?? -1];
    if (!type) throw new GraphFormatError(`The graph is damaged: edge ${index} has no way type`);
    return {
      fromNode: (columns.toNodes[index - 1] ?? 0) + (columns.fromNodeDeltas[index] ?? 0),
      toNode: columns.toNodes[index] ?? 0,
      points,
      lengthM: getLineLengthM(plane, points),
      fromBearing: columns.fromBearings[index] ?? 0,
      toBearing: columns.toBearings[index] ?? 0,
      type,
      name: names[columns.names[index] ?? -1] ?? null,
    };
  });
}

/** @throws GraphFormatError when `bytes` is foreign, damaged or of another version. */
export function decodeGraph(bytes: Uint8Array): Graph {
  const columnList = readColumns(GRAPH_FORMAT_VERSION, bytes);
  if (columnList.length !== COLUMN_NAMES.length) {
    throw new GraphFormatError(`The graph must have ${COLUMN_NAMES.length} columns; received ${columnList.length}`);
  }
  // The version and the checksum have established that `encodeGraph` wrote these values.
  const columns = Object.fromEntries(
    COLUMN_NAMES.map((name, index) => [name, columnList[index]]),
  ) as Columns<Int32Array>;
  const metadata = JSON.parse(decodeText(columns.metadata)) as Metadata;
  return {
    bounds: metadata.bounds,
    plane: metadata.plane,
    nodeCount: columns.landmarks.length,
    landmarks: Array.from(columns.landmarks, (nameIndex) => metadata.names[nameIndex] ?? null),
    edges: decodeEdges(columns, metadata),
    buildings: metadata.buildings,
  };
}
