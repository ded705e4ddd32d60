import { projectToWorld } from '@campus-helper/core/geo/tiles';
import type { OsmData, OsmRelation, OsmWay } from '@campus-helper/core/osm/osm-data';
import { getAreaKind, getLineKind, type AreaKind, type LineKind } from './feature-kinds';
import { assembleRings } from './join-lines';
import { getRingArea, isInsideRing, type Point } from './plane-geometry';

export interface AreaFeature {
  kind: AreaKind;
  name: string | undefined;
  outline: Point[];
  holes: Point[][];
  /** The area inside `outline`. */
  size: number;
}

export interface LineFeature {
  kind: LineKind;
  name: string | undefined;
  points: Point[];
}

/** What the map shows, in the world coordinates of `projectToWorld`. */
export interface MapFeatures {
  areas: AreaFeature[];
  lines: LineFeature[];
}

export function extractFeatures(osm: OsmData): MapFeatures {
  const waysById = new Map(osm.ways.map((way) => [way.id, way]));
  return {
    areas: [
      ...osm.ways.flatMap((way) => extractWayAreas(way, osm)),
      ...osm.relations.flatMap((relation) => extractMultipolygonAreas(relation, waysById, osm)),
    ],
    lines: osm.ways.flatMap((way) => extractLines(way, osm)),
  };
}

function extractLines(way: OsmWay, osm: OsmData): LineFeature[] {
  const kind = getLineKind(way.tags);
  return kind ? projectWay(way, osm).map((points) => ({ kind, name: way.tags.name, points })) : [];
}

function extractWayAreas(way: OsmWay, osm: OsmData): AreaFeature[] {
  const kind = getAreaKind(way.tags);
  // An open way is an area whose ids beyond the extract's edge were dropped, except a track, which can be a line.
  const isOpenTrack = kind === 'track' && way.nodeIds.at(0) !== way.nodeIds.at(-1);
  if (!kind || isOpenTrack) return [];
  return assembleRings([projectWay(way, osm).flat()]).map((outline) => createArea(kind, way.tags.name, outline, []));
}

function extractMultipolygonAreas(relation: OsmRelation, waysById: Map<number, OsmWay>, osm: OsmData): AreaFeature[] {
  const kind = relation.tags.type === 'multipolygon' ? getAreaKind(relation.tags) : undefined;
  if (!kind) return [];

  const outerLines: Point[][] = [];
  const innerLines: Point[][] = [];
  for (const { type, ref, role } of relation.members) {
    const way = type === 'way' ? waysById.get(ref) : undefined;
    if (way) (role === 'inner' ? innerLines : outerLines).push(...projectWay(way, osm));
  }
  const innerRings = assembleRings(innerLines);
  return assembleRings(outerLines).map((outline) => {
    const holes = innerRings.filter((ring) => isHoleOf(ring, outline));
    return createArea(kind, relation.tags.name, outline, holes);
  });
}

/** The size check keeps a lake from becoming the hole of an island whose shore it touches. */
function isHoleOf(ring: Point[], outline: Point[]): boolean {
  return ring.some((point) => isInsideRing(point, outline)) && getRingArea(ring) < getRingArea(outline);
}

function createArea(kind: AreaKind, name: string | undefined, outline: Point[], holes: Point[][]): AreaFeature {
  return { kind, name, outline, holes, size: getRingArea(outline) };
}

/** Returns the stretches of `way` between the nodes that the extract lacks. */
function projectWay(way: OsmWay, osm: OsmData): Point[][] {
  const stretches: Point[][] = [[]];
  for (const nodeId of way.nodeIds) {
    const node = osm.nodes.get(nodeId);
    if (node) stretches.at(-1)?.push(projectToWorld(node));
    else stretches.push([]);
  }
  return stretches.filter((points) => points.length >= 2);
}
