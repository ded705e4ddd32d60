import type { EntranceAccess } from '../api/route';
import { createLineIndex } from '../geo/line-index';
import { getLineLengthM, getPlaneDistanceM, getPoint, interpolatePosition, type Position } from '../geo/plane';
import { isOpen, type Edge, type Entrance, type Graph, type GraphBuilding, type Profile } from './graph';

/** Farther than this from every path, a route would not help. */
const MAX_GAP_M = 1000;
/** When the nearest path has steps, a step-free one may be this much farther away; beyond that there is no route. */
const MAX_STEP_FREE_EXTRA_GAP_M = 30;
/** A gap counts as free of steps only when a step-free path comes about as close as any other path. */
const MAX_STEPLESS_EXTRA_GAP_M = 5;
/** A route to a building ends this close to its marker whenever an entrance allows it. */
export const MAX_BUILDING_DISTANCE_M = 75;
/** Entrances farther than this from the marker belong to another wing, so the marker itself is a candidate too. */
const MAX_ENTRANCE_DISTANCE_M = 120;

const PROFILES_WITH_STAIRS: Partial<Record<Profile, Profile>> = { 'walk-step-free': 'walk', 'bike-step-free': 'bike' };

/** The point of a profile's network at which a route starts or ends. */
export interface Snap {
  edge: Edge;
  /** `position` lies between `edge.points[segmentIndex]` and the next point. */
  segmentIndex: number;
  position: Position;
  /** Along the edge, from its `fromNode`. */
  offsetM: number;
  /** The requested position or the entrance. */
  requested: Position;
  /** From `requested` to `position`. */
  gapM: number;
  /** For a step-free profile: a path with steps comes closer, so those steps may lie in the gap. */
  mayHaveSteps: boolean;
  access: EntranceAccess;
}

export interface Snapper {
  /** Returns one candidate, or none when the network does not come near. */
  snapPosition(position: Position, profile: Profile): Snap[];
  /** Returns one candidate for each entrance that suits the profile. */
  snapBuilding(building: GraphBuilding, profile: Profile): Snap[];
}

/** Returns the preferred snaps, or all when none is. */
function preferSnaps(snaps: Snap[], isPreferred: (snap: Snap) => boolean): Snap[] {
  return snaps.some(isPreferred) ? snaps.filter(isPreferred) : snaps;
}

export function createSnapper({ plane, edges }: Graph): Snapper {
  const edgeIndex = createLineIndex(plane, edges);

  function findNearestEdge(position: Position, profile: Profile) {
    return edgeIndex.findNearest(position, MAX_GAP_M, (edge) => isOpen(edge.type.traversals[profile]));
  }

  function snapEntrance({ position: requested, access }: Entrance, profile: Profile): Snap[] {
    const match = findNearestEdge(requested, profile);
    if (!match) return [];
    const { item: edge, segmentIndex, fraction, distanceM: gapM } = match;

    const profileWithStairs = PROFILES_WITH_STAIRS[profile];
    const extraGapM = profileWithStairs ? gapM - (findNearestEdge(requested, profileWithStairs)?.distanceM ?? gapM) : 0;
    if (extraGapM > MAX_STEP_FREE_EXTRA_GAP_M) return [];

    const segmentStart = getPoint(edge.points, segmentIndex);
    const position = interpolatePosition(segmentStart, getPoint(edge.points, segmentIndex + 1), fraction);
    const segmentOffsetM = getLineLengthM(plane, edge.points.slice(0, segmentIndex + 1));
    const offsetM = Math.min(edge.lengthM, segmentOffsetM + getPlaneDistanceM(plane, segmentStart, position));
    const mayHaveSteps = extraGapM > MAX_STEPLESS_EXTRA_GAP_M;
    const reportedAccess = mayHaveSteps && access === 'step-free' ? 'unknown' : access;
    return [{ edge, segmentIndex, position, offsetM, requested, gapM, mayHaveSteps, access: reportedAccess }];
  }

  const snapPosition = (position: Position, profile: Profile) => snapEntrance({ position, access: 'unknown' }, profile);

  function snapBuilding({ position, entrances }: GraphBuilding, profile: Profile): Snap[] {
    const snaps = entrances.flatMap((entrance) => snapEntrance(entrance, profile));
    const hasOwnEntrance = entrances.some(
      (entrance) => getPlaneDistanceM(plane, entrance.position, position) <= MAX_ENTRANCE_DISTANCE_M,
    );
    if (!hasOwnEntrance) snaps.push(...snapPosition(position, profile));

    const isNearby = (snap: Snap) => getPlaneDistanceM(plane, snap.position, position) <= MAX_BUILDING_DISTANCE_M;
    if (!PROFILES_WITH_STAIRS[profile]) return preferSnaps(snaps, isNearby);
    const withoutSteps = preferSnaps(snaps, (snap) => snap.access !== 'steps');
    return preferSnaps(
      preferSnaps(withoutSteps, (snap) => snap.access === 'step-free'),
      isNearby,
    );
  }

  return { snapPosition, snapBuilding };
}
