import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildHierarchy, type NodePair } from './hierarchy';
import { createPathSearch, type Terminal } from './path-search';

const NODE_COUNT = 25;

const nodeArbitrary = fc.nat(NODE_COUNT - 1);
const costArbitrary = fc.oneof({ weight: 4, arbitrary: fc.nat(100) }, fc.constant(Infinity));
const terminalsArbitrary = fc.array(fc.record({ node: nodeArbitrary, cost: costArbitrary }), { maxLength: 4 });
/** Includes loops, parallel edges, one-way edges, costs of 0 and unreachable nodes. */
const edgesArbitrary = fc.array(
  fc.record({ fromNode: nodeArbitrary, toNode: nodeArbitrary, costs: fc.tuple(costArbitrary, costArbitrary) }),
  { maxLength: 70, size: 'max' },
);
/** One search answers all the queries, so state that leaks from one to the next fails the test. */
const queriesArbitrary = fc.array(fc.tuple(terminalsArbitrary, terminalsArbitrary), { minLength: 5 });

type WeightedEdge = NodePair & { costs: [number, number] };

function listArcs(edges: WeightedEdge[]) {
  return edges.flatMap(({ fromNode, toNode, costs }) => [
    { fromNode, toNode, cost: costs[0] },
    { fromNode: toNode, toNode: fromNode, cost: costs[1] },
  ]);
}

function createSearch(edges: WeightedEdge[]) {
  const arcCosts = new Float64Array(edges.flatMap((edge) => edge.costs));
  return createPathSearch(buildHierarchy(NODE_COUNT, edges), edges, arcCosts);
}

function findDijkstraCost(edges: WeightedEdge[], sources: Terminal[], targets: Terminal[]): number {
  const arcs = listArcs(edges);
  const settledCosts = new Map<number, number>();
  const queue = [...sources];
  for (;;) {
    const next = queue.sort((left, right) => right.cost - left.cost || 0).pop();
    if (!next) break;
    if (settledCosts.has(next.node)) continue;
    settledCosts.set(next.node, next.cost);
    for (const arc of arcs)
      if (arc.fromNode === next.node) queue.push({ node: arc.toNode, cost: next.cost + arc.cost });
  }
  return Math.min(...targets.map(({ node, cost }) => (settledCosts.get(node) ?? Infinity) + cost));
}

test('finds the same cost as plain Dijkstra on random graphs', () => {
  fc.assert(
    fc.property(edgesArbitrary, queriesArbitrary, (edges, queries) => {
      const findPath = createSearch(edges);

      for (const [sources, targets] of queries) {
        expect(findPath(sources, targets)?.cost ?? Infinity).toBe(findDijkstraCost(edges, sources, targets));
      }
    }),
    { numRuns: 300 },
  );
});

test('returns arcs that lead from the source to the target at the reported cost', () => {
  fc.assert(
    fc.property(edgesArbitrary, queriesArbitrary, (edges, queries) => {
      const findPath = createSearch(edges);
      const allArcs = listArcs(edges);

      for (const path of queries.flatMap(([sources, targets]) => findPath(sources, targets) ?? [])) {
        const arcs = path.arcs.flatMap((arc) => allArcs[arc] ?? []);
        const departureNodes = [...arcs.map((arc) => arc.fromNode), path.target.node];
        expect(departureNodes).toEqual([path.source.node, ...arcs.map((arc) => arc.toNode)]);
        expect(arcs.reduce((cost, arc) => cost + arc.cost, path.source.cost + path.target.cost)).toBe(path.cost);
      }
    }),
  );
});
