import type { Edge } from '../graph';

// The search uses a customizable contraction hierarchy (Dibbelt, Strasser and Wagner, 2014). Contracting a node
// links all its higher-numbered neighbors with each other. Afterwards every shortest path has an equivalent that
// first only ascends and then only descends, and a search from either end visits a few dozen nodes.

/** The links that contraction leaves, which are the same for every profile. A link leads to a higher node. */
export interface Hierarchy {
  /** The links of `node` are those from `firstLinks[node]` up to `firstLinks[node + 1]`, by ascending upper node. */
  firstLinks: Int32Array;
  lowerNodes: Int32Array;
  upperNodes: Int32Array;
  /** By node: its lowest upper neighbor, or -1. All its upper neighbors are ancestors in this elimination tree. */
  parents: Int32Array;
}

export type NodePair = Pick<Edge, 'fromNode' | 'toNode'>;

export function buildHierarchy(nodeCount: number, edges: NodePair[]): Hierarchy {
  const upperNeighborLists = Array.from({ length: nodeCount }, (): number[] => []);
  for (const { fromNode, toNode } of edges) {
    if (fromNode < toNode) upperNeighborLists[fromNode]?.push(toNode);
    if (toNode < fromNode) upperNeighborLists[toNode]?.push(fromNode);
  }

  const firstLinks = new Int32Array(nodeCount + 1);
  const parents = new Int32Array(nodeCount);
  const lowerNodes: number[] = [];
  const upperNodes: number[] = [];
  upperNeighborLists.forEach((neighborsWithRepeats, node) => {
    const neighbors = new Int32Array(neighborsWithRepeats).sort();
    const parent = neighbors[0] ?? -1;
    parents[node] = parent;
    for (let index = 0; index < neighbors.length; index++) {
      const neighbor = neighbors[index] ?? 0;
      if (index > 0 && neighbor === neighbors[index - 1]) continue;
      lowerNodes.push(node);
      upperNodes.push(neighbor);
      // Linking the parent suffices: its own contraction links the remaining neighbors with each other.
      if (neighbor !== parent) upperNeighborLists[parent]?.push(neighbor);
    }
    firstLinks[node + 1] = upperNodes.length;
  });
  return { firstLinks, lowerNodes: new Int32Array(lowerNodes), upperNodes: new Int32Array(upperNodes), parents };
}
