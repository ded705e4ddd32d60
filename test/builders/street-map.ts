import type { RouteRequest } from '@campus-helper/core/api/route';
import type { Building } from '@campus-helper/core/content/schema';
import type { Bounds, Coordinates } from '@campus-helper/core/geo/coordinates';
import { METERS_PER_DEGREE_LAT, type Position } from '@campus-helper/core/geo/plane';
import type { OsmData, OsmNode, OsmTags } from '@campus-helper/core/osm/osm-data';
import { buildGraph } from '@campus-helper/core/routing/build-graph';
import { decodeGraph, encodeGraph } from '@campus-helper/core/routing/graph-format';
import { createRouter } from '@campus-helper/core/routing/router';

/** Meters east and north of 0°, 0°, where a degree has the same length in both directions. */
export type Meters = [east: number, north: number];

export interface WayFixture {
  tags: OsmTags;
  /** Ways that list the same point share a node. */
  points: Meters[];
}

export interface MapFixture {
  ways: WayFixture[];
  taggedNodes?: { point: Meters; tags: OsmTags }[];
  buildings?: Building[];
}

export const FIXTURE_BOUNDS: Bounds = { south: -0.01, west: -0.01, north: 0.01, east: 0.01 };

export function toCoordinates([eastM, northM]: Meters): Coordinates {
  return { lat: northM / METERS_PER_DEGREE_LAT, lon: eastM / METERS_PER_DEGREE_LAT };
}

/** Rounds to whole meters. Adding 0 turns -0 into 0. */
export function toMeters([lat, lon]: Position): Meters {
  return [Math.round(lon * METERS_PER_DEGREE_LAT) + 0, Math.round(lat * METERS_PER_DEGREE_LAT) + 0];
}

/** `pointsText` lists points in meters: "0,0 100,0". */
export function parsePoints(pointsText: string): Meters[] {
  return pointsText.split(' ').map((pointText) => {
    const [eastM = 0, northM = 0] = pointText.split(',').map(Number);
    return [eastM, northM];
  });
}

/** Builds a footway, unless `tags` says otherwise. */
export function buildWay(pointsText: string, tags: OsmTags = {}): WayFixture {
  return { tags: { highway: 'footway', ...tags }, points: parsePoints(pointsText) };
}

export function buildFootprint(pointsText: string, tags: OsmTags = {}): WayFixture {
  const points = parsePoints(pointsText);
  return { tags: { building: 'yes', ...tags }, points: [...points, ...points.slice(0, 1)] };
}

export function buildOsm({ ways, taggedNodes = [] }: MapFixture): OsmData {
  const nodesByPoint = new Map<string, OsmNode>();
  function getNode(point: Meters): OsmNode {
    const node = nodesByPoint.get(point.join()) ?? { id: nodesByPoint.size + 1, ...toCoordinates(point) };
    nodesByPoint.set(point.join(), node);
    return node;
  }

  for (const { point, tags } of taggedNodes) getNode(point).tags = tags;
  const osmWays = ways.map(({ tags, points }, id) => ({ id, tags, nodeIds: points.map((point) => getNode(point).id) }));
  return { nodes: new Map([...nodesByPoint.values()].map((node) => [node.id, node])), ways: osmWays, relations: [] };
}

export function buildFixtureGraph(map: MapFixture) {
  return buildGraph(buildOsm(map), { bounds: FIXTURE_BOUNDS, buildings: map.buildings ?? [] });
}

export type RequestOptions = Partial<Omit<RouteRequest, 'from' | 'to'>>;

export function buildRouteRequest(from: Meters, to: Meters, options: RequestOptions = {}): RouteRequest {
  return { from: toCoordinates(from), to: toCoordinates(to), mode: 'walk', avoidStairs: false, ...options };
}

/** Routes on the encoded and decoded graph, as the backend and the phone do. */
export function findFixtureOutcome(map: MapFixture, from: Meters, to: Meters, options?: RequestOptions) {
  return createRouter(decodeGraph(encodeGraph(buildFixtureGraph(map)))).findRoute(buildRouteRequest(from, to, options));
}

/** Adds `line`, the geometry as "0,0 100,0", and `texts`, the turn list. Throws when there is no route. */
export function findFixtureRoute(map: MapFixture, from: Meters, to: Meters, options?: RequestOptions) {
  const outcome = findFixtureOutcome(map, from, to, options);
  if (outcome.kind === 'failed') throw new Error(`Expected a route; received ${outcome.code}`);
  const { route } = outcome;
  return { ...route, line: route.geometry.map(toMeters).join(' '), texts: route.steps.map((step) => step.text) };
}
