import type { Edge, Profile } from './graph';
import { appendLeg, createItinerary, getTraversal, MIN_END_LEG_M, type Itinerary } from './itinerary';
import type { Hierarchy } from './search/hierarchy';
import { createPathSearch, type Terminal } from './search/path-search';
import type { Snap } from './snapping';

/** The cost of a meter between an entrance and the network. Nothing is known about it, so it must be no shortcut. */
const GAP_COST_PER_M = 3;

/** An end of a snap's edge. */
interface SnapTerminal extends Terminal {
  snap: Snap;
  isForward: boolean;
}

/** Returns the cheapest itinerary from any of `starts` to any of `ends`. */
export type Planner = (starts: Snap[], ends: Snap[]) => Itinerary | null;

export function createPlanner(hierarchy: Hierarchy, edges: Edge[], profile: Profile): Planner {
  function getTravelCost(edge: Edge, isForward: boolean, lengthM: number): number {
    const traversal = getTraversal(edge, profile, isForward);
    return traversal ? traversal.costPerM * lengthM : Infinity;
  }

  /** A snap at the very end of a one-way edge is at that node, whichever way the edge leads. */
  function getEndLegCost(edge: Edge, isForward: boolean, lengthM: number): number {
    const cost = getTravelCost(edge, isForward, lengthM);
    return cost === Infinity && lengthM < MIN_END_LEG_M ? 0 : cost;
  }

  const arcCosts = new Float64Array(2 * edges.length);
  edges.forEach((edge, index) => {
    arcCosts[2 * index] = getTravelCost(edge, true, edge.lengthM);
    arcCosts[2 * index + 1] = getTravelCost(edge, false, edge.lengthM);
  });
  const findPath = createPathSearch(hierarchy, edges, arcCosts);

  function listTerminals(snaps: Snap[], isStart: boolean): SnapTerminal[] {
    const terminals: SnapTerminal[] = [];
    for (const snap of snaps) {
      const { edge, offsetM, gapM } = snap;
      const gapCost = gapM * GAP_COST_PER_M;
      const fromNodeCost = gapCost + getEndLegCost(edge, !isStart, offsetM);
      const toNodeCost = gapCost + getEndLegCost(edge, isStart, edge.lengthM - offsetM);
      terminals.push(
        { node: edge.fromNode, cost: fromNodeCost, snap, isForward: !isStart },
        { node: edge.toNode, cost: toNodeCost, snap, isForward: isStart },
      );
    }
    return terminals;
  }

  /** Returns an itinerary that stays on one edge, when one costs at most `maxCost`. */
  function planDirectly(starts: Snap[], ends: Snap[], maxCost: number): Itinerary | null {
    let cheapest: Itinerary | null = null;
    let cheapestCost = maxCost;
    for (const start of starts) {
      for (const end of ends) {
        if (start.edge !== end.edge) continue;
        const isForward = end.offsetM >= start.offsetM;
        const lengthM = Math.abs(end.offsetM - start.offsetM);
        const cost = (start.gapM + end.gapM) * GAP_COST_PER_M + getEndLegCost(start.edge, isForward, lengthM);
        if (cost > cheapestCost || cost === Infinity) continue;
        cheapestCost = cost;
        cheapest = createItinerary(start, end);
        appendLeg(cheapest, profile, start.edge, isForward, start, end);
      }
    }
    return cheapest;
  }

  return (starts, ends) => {
    const path = findPath(listTerminals(starts, true), listTerminals(ends, false));
    const directItinerary = planDirectly(starts, ends, path?.cost ?? Infinity);
    if (directItinerary || !path) return directItinerary;

    const { source, arcs, target } = path;
    const itinerary = createItinerary(source.snap, target.snap);
    appendLeg(itinerary, profile, source.snap.edge, source.isForward, source.snap);
    for (const arc of arcs) {
      const edge = edges[arc >> 1];
      if (edge) appendLeg(itinerary, profile, edge, arc % 2 === 0);
    }
    appendLeg(itinerary, profile, target.snap.edge, target.isForward, undefined, target.snap);
    return itinerary;
  };
}
