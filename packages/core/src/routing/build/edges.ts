import { isInsideBounds, type Bounds } from '../../geo/coordinates';
import {
  getBearing,
  getLineLengthM,
  getPlaneDistanceM,
  getPoint,
  getPositionAlongLine,
  interpolatePosition,
  toPosition,
  type Plane,
  type Position,
} from '../../geo/plane';
import type { OsmData, OsmWay } from '../../osm/osm-data';
import type { Edge, WayType } from '../graph';
import { getWayType } from './profiles';
import { applyBarrier, getBarrierTraits, getWayTraits, type BarrierTraits, type WayTraits } from './way-traits';

/** A person judges the direction of a path by about this much of it. */
const BEARING_DISTANCE_M = 10;
/** A barrier restricts this much of each way that touches it, so that a route can still lead up to it. */
const BARRIER_EXTENT_M = 1;

/** A point of a way. It becomes a node of the graph when it has more than one use. */
interface Vertex {
  position: Position;
  barrier: BarrierTraits | null;
  useCount: number;
  node?: number;
}

/** Consecutive vertices of one way. */
interface Run {
  vertices: Vertex[];
  traits: WayTraits;
  name: string | null;
}

/** Splits each routable way where its nodes are missing from the extract or are outside `area`. */
function listRuns(osm: OsmData, area: Bounds): Run[] {
  const verticesById = new Map<number, Vertex>();

  function findVertex(id: number): Vertex | undefined {
    const node = osm.nodes.get(id);
    if (node && !verticesById.has(id) && isInsideBounds(node, area)) {
      const barrier = node.tags ? getBarrierTraits(node.tags) : null;
      verticesById.set(id, { position: toPosition(node), barrier, useCount: 0 });
    }
    return verticesById.get(id);
  }

  function splitWay({ nodeIds, tags }: OsmWay): Run[] {
    const traits = tags.highway ? getWayTraits(tags) : null;
    if (!traits) return [];
    const vertexLists: Vertex[][] = [[]];
    for (const [index, id] of nodeIds.entries()) {
      const vertex = findVertex(id);
      if (!vertex) vertexLists.push([]);
      else if (id !== nodeIds[index - 1]) vertexLists.at(-1)?.push(vertex);
    }
    const name = tags.name?.trim() || null;
    return vertexLists.filter((vertices) => vertices.length > 1).map((vertices) => ({ vertices, traits, name }));
  }

  return osm.ways.flatMap(splitWay);
}

/** Adds a node on each side of every barrier, so that a short edge of its own carries the restriction. */
function isolateBarriers(plane: Plane, vertices: Vertex[]): Vertex[] {
  function createNeighbor(barrier: Vertex, neighbor: Vertex | undefined): Vertex[] {
    if (!neighbor) return [];
    const fraction = Math.min(1 / 3, BARRIER_EXTENT_M / getPlaneDistanceM(plane, barrier.position, neighbor.position));
    return [
      { position: interpolatePosition(barrier.position, neighbor.position, fraction), barrier: null, useCount: 1 },
    ];
  }

  return vertices.flatMap((vertex, index) =>
    vertex.barrier
      ? [...createNeighbor(vertex, vertices[index - 1]), vertex, ...createNeighbor(vertex, vertices[index + 1])]
      : vertex,
  );
}

function getDepartureBearing(plane: Plane, points: Position[]): number {
  return getBearing(plane, getPoint(points, 0), getPositionAlongLine(plane, points, BEARING_DISTANCE_M));
}

/** Returns the edges of all routable ways inside `area`, and the position of each node. */
export function buildEdges(osm: OsmData, area: Bounds, plane: Plane): { edges: Edge[]; nodePositions: Position[] } {
  const runs = listRuns(osm, area);
  for (const run of runs) {
    if (run.vertices.some((vertex) => vertex.barrier)) run.vertices = isolateBarriers(plane, run.vertices);
    for (const [index, vertex] of run.vertices.entries()) {
      const isEnd = index === 0 || index === run.vertices.length - 1;
      vertex.useCount += isEnd || vertex.barrier ? 2 : 1;
    }
  }

  const nodePositions: Position[] = [];
  const getNode = (vertex: Vertex) => (vertex.node ??= nodePositions.push(vertex.position) - 1);

  const typesByTraits = new Map<string, WayType>();
  function getSharedType(traits: WayTraits): WayType {
    const key = Object.values(traits).join();
    const type = typesByTraits.get(key) ?? getWayType(traits);
    typesByTraits.set(key, type);
    return type;
  }

  const edges: Edge[] = [];
  for (const { vertices, traits, name } of runs) {
    const wayType = getSharedType(traits);
    let start: Vertex | undefined;
    let points: Position[] = [];
    for (const vertex of vertices) {
      points.push(vertex.position);
      if (vertex.useCount < 2) continue;
      if (start) {
        const barrier = start.barrier ?? vertex.barrier;
        edges.push({
          fromNode: getNode(start),
          toNode: getNode(vertex),
          points,
          lengthM: getLineLengthM(plane, points),
          fromBearing: getDepartureBearing(plane, points),
          toBearing: getDepartureBearing(plane, [...points].reverse()),
          type: barrier ? getSharedType(applyBarrier(traits, barrier)) : wayType,
          name,
        });
      }
      start = vertex;
      points = [vertex.position];
    }
  }
  return { edges, nodePositions };
}
