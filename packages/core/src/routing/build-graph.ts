import type { Building } from '../content/schema';
import type { Bounds } from '../geo/coordinates';
import { createPlane, getPoint, METERS_PER_DEGREE_LAT, toPosition, type Plane } from '../geo/plane';
import type { OsmData } from '../osm/osm-data';
import { closeDisconnectedEdges } from './build/connectivity';
import { buildEdges } from './build/edges';
import { listEntrances } from './build/entrances';
import { createLandmarkFinder } from './build/landmarks';
import { getContractionOrder } from './build/node-order';
import { createOutlineFinder, listOutlines } from './build/outlines';
import { nameSidewalks } from './build/sidewalk-names';
import type { Graph } from './graph';

/** The best route between two points on campus can leave the bounds by this much. */
const BOUNDS_MARGIN_M = 400;

function addMargin({ south, west, north, east }: Bounds, plane: Plane): Bounds {
  const latMargin = BOUNDS_MARGIN_M / METERS_PER_DEGREE_LAT;
  const lonMargin = BOUNDS_MARGIN_M / plane.metersPerDegreeLon;
  return { south: south - latMargin, west: west - lonMargin, north: north + latMargin, east: east + lonMargin };
}

export function buildGraph(osm: OsmData, { bounds, buildings }: { bounds: Bounds; buildings: Building[] }): Graph {
  const plane = createPlane((bounds.south + bounds.north) / 2);
  const { edges, nodePositions } = buildEdges(osm, addMargin(bounds, plane), plane);
  const nodeCount = nodePositions.length;
  closeDisconnectedEdges(nodeCount, edges);
  nameSidewalks(plane, edges);

  const order = getContractionOrder(nodeCount, edges);
  const ranks = new Int32Array(nodeCount);
  order.forEach((node, rank) => (ranks[node] = rank));
  for (const edge of edges) {
    edge.fromNode = ranks[edge.fromNode] ?? 0;
    edge.toNode = ranks[edge.toNode] ?? 0;
  }

  const outlines = listOutlines(osm);
  const findFootprint = createOutlineFinder(outlines.filter((outline) => outline.isBuilding));
  const directory = buildings.map((building) => {
    const position = toPosition(building);
    const footprint = findFootprint(position);
    return { id: building.id, name: building.name, position, footprint, entrances: listEntrances(building, footprint) };
  });
  const findLandmark = createLandmarkFinder(plane, outlines, directory);

  return {
    bounds,
    plane,
    nodeCount,
    landmarks: order.map((node) => findLandmark(getPoint(nodePositions, node))),
    edges,
    buildings: directory.map(({ id, name, position, entrances }) => ({ id, name, position, entrances })),
  };
}
