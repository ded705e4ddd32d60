import type { Route, RouteErrorCode, RouteOutcome, RouteRequest } from '../api/route';
import { isInsideBounds, type Coordinates } from '../geo/coordinates';
import { toPosition } from '../geo/plane';
import { groupEdgesByNode } from './adjacency';
import type { Graph, GraphBuilding, Profile } from './graph';
import type { Itinerary } from './itinerary';
import { createPlanner, type Planner } from './planner';
import { listRoughStretches } from './rough-stretches';
import { buildHierarchy } from './search/hierarchy';
import { getStraightLine, type RouteLine } from './short-routes';
import { createSnapper, type Snap } from './snapping';
import { listSteps } from './turn-list/steps';

export type ItineraryOutcome = { kind: 'found'; itinerary: Itinerary } | { kind: 'failed'; code: RouteErrorCode };

export interface Router {
  /** The result shares its positions with the graph; do not modify them. */
  findRoute(request: RouteRequest): RouteOutcome;
  /** The path search alone, with the edges in place of a turn list. */
  findItinerary(request: RouteRequest): ItineraryOutcome;
}

/** What a profile needs. It is computed on first use, because a phone rarely uses all profiles. */
interface ProfileState {
  planItinerary: Planner;
  snapsByBuilding: Map<GraphBuilding, Snap[]>;
}

function getProfile({ mode, avoidStairs }: RouteRequest): Profile {
  if (mode === 'walk') return avoidStairs ? 'walk-step-free' : 'walk';
  return avoidStairs ? 'bike-step-free' : 'bike';
}

/** Without any leg, the route would be the straight line from the foot of the stairs to their top. */
function isOnlyAcrossSteps({ legs, start, end }: Itinerary): boolean {
  return legs.length === 0 && start.mayHaveSteps !== end.mayHaveSteps;
}

export function createRouter(graph: Graph): Router {
  const hierarchy = buildHierarchy(graph.nodeCount, graph.edges);
  const edgesByNode = groupEdgesByNode(graph.nodeCount, graph.edges);
  const snapper = createSnapper(graph);
  const buildingsById = new Map<string | undefined, GraphBuilding>(
    graph.buildings.map((building) => [building.id, building]),
  );
  const profileStates: Partial<Record<Profile, ProfileState>> = {};

  function getProfileState(profile: Profile): ProfileState {
    return (profileStates[profile] ??= {
      planItinerary: createPlanner(hierarchy, graph.edges, profile),
      snapsByBuilding: new Map(),
    });
  }

  /** Returns `null` for a position off campus. */
  function listSnaps(coordinates: Coordinates, buildingId: string | undefined, profile: Profile): Snap[] | null {
    const building = buildingsById.get(buildingId);
    if (!building) {
      return isInsideBounds(coordinates, graph.bounds) ? snapper.snapPosition(toPosition(coordinates), profile) : null;
    }
    const { snapsByBuilding } = getProfileState(profile);
    const snaps = snapsByBuilding.get(building) ?? snapper.snapBuilding(building, profile);
    snapsByBuilding.set(building, snaps);
    return snaps;
  }

  function findItinerary(request: RouteRequest): ItineraryOutcome {
    const profile = getProfile(request);
    const starts = listSnaps(request.from, request.fromBuildingId, profile);
    if (!starts) return { kind: 'failed', code: 'start_off_campus' };
    const ends = listSnaps(request.to, request.toBuildingId, profile);
    if (!ends) return { kind: 'failed', code: 'destination_off_campus' };
    const itinerary = getProfileState(profile).planItinerary(starts, ends);
    return itinerary && !isOnlyAcrossSteps(itinerary)
      ? { kind: 'found', itinerary }
      : { kind: 'failed', code: 'no_route' };
  }

  function getRouteLine(itinerary: Itinerary, { fromBuildingId, toBuildingId }: RouteRequest): RouteLine {
    const { start, end, legs, geometry, distanceM, durationS } = itinerary;
    if (legs.length === 0) return getStraightLine(graph.plane, start.requested, end.requested);
    const steps = listSteps(graph, edgesByNode, itinerary, {
      start: buildingsById.get(fromBuildingId)?.name,
      destination: buildingsById.get(toBuildingId)?.name,
    });
    return { distanceM: Math.round(distanceM), durationS: Math.round(durationS), geometry, steps };
  }

  function findRoute(request: RouteRequest): RouteOutcome {
    const outcome = findItinerary(request);
    if (outcome.kind === 'failed') return outcome;
    const { itinerary } = outcome;
    const { distanceM, durationS, geometry, steps } = getRouteLine(itinerary, request);
    const roughStretches = request.avoidStairs ? listRoughStretches(itinerary.legs, graph.landmarks) : [];
    const route: Route = { mode: request.mode, distanceM, durationS, geometry, steps, roughStretches };
    if (request.fromBuildingId) route.fromEntrance = itinerary.start.access;
    if (request.toBuildingId) route.toEntrance = itinerary.end.access;
    return { kind: 'found', route };
  }

  return { findRoute, findItinerary };
}
