import type { EntranceAccess } from '../api/route';
import type { Bounds } from '../geo/coordinates';
import type { Plane, Position } from '../geo/plane';

export const PROFILES = ['walk', 'walk-step-free', 'bike', 'bike-step-free'] as const;

export type Profile = (typeof PROFILES)[number];

export type WayKind =
  'path' | 'sidewalk' | 'crossing' | 'cycleway' | 'stairs' | 'service-road' | 'street' | 'main-road';

export type Surface = 'paved' | 'unpaved' | 'rough';

/** How a profile travels along a way in one direction. */
export interface Traversal {
  /** At least 1; the router minimizes the sum of this times the length. */
  costPerM: number;
  speedMPerS: number;
  /** The traveler pushes or carries a bike. */
  isDismounted: boolean;
}

/** `null` is closed. Forward is from an edge's `fromNode` to its `toNode`. */
export interface Traversals {
  forward: Traversal | null;
  backward: Traversal | null;
}

/** What many edges share. The graph carries the costs, so an installed app follows a newer backend's preferences. */
export interface WayType {
  kind: WayKind;
  surface: Surface;
  structure: 'bridge' | 'tunnel' | null;
  /** Of stairs, in the forward direction. */
  incline: 'up' | 'down' | null;
  traversals: Record<Profile, Traversals>;
}

/** The part of a way between two nodes, which are junctions, dead ends or changes of way. */
export interface Edge {
  fromNode: number;
  toNode: number;
  /** Includes the positions of both nodes. */
  points: Position[];
  lengthM: number;
  /** The direction in which the edge leaves `fromNode`. */
  fromBearing: number;
  /** The direction in which the edge leaves `toNode`. */
  toBearing: number;
  type: WayType;
  /** The way's name. A sidewalk has the name of its street. */
  name: string | null;
}

export interface Entrance {
  position: Position;
  access: EntranceAccess;
}

export interface GraphBuilding {
  id: string;
  name: string;
  position: Position;
  /** Empty when neither the content nor the map has one. */
  entrances: Entrance[];
}

/** Everything that the router needs. The edges open to a profile form one strongly connected network. */
export interface Graph {
  bounds: Bounds;
  plane: Plane;
  /** Nodes are numbered in contraction order; see `search/hierarchy.ts`. */
  nodeCount: number;
  /** By node: the name of the nearest building or named area. */
  landmarks: (string | null)[];
  edges: Edge[];
  buildings: GraphBuilding[];
}

export function isRoadway(kind: WayKind): boolean {
  return kind === 'service-road' || kind === 'street' || kind === 'main-road';
}

export function isOpen({ forward, backward }: Traversals): boolean {
  return forward !== null || backward !== null;
}
