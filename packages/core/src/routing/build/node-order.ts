import FlatQueue from 'flatqueue';
import type { Edge } from '../graph';

/**
 * Returns the nodes in the order in which the hierarchy contracts them. Any order gives correct routes. This one,
 * minimum degree, always takes the node with the fewest remaining neighbors, which adds few shortcuts.
 */
export function getContractionOrder(nodeCount: number, edges: Pick<Edge, 'fromNode' | 'toNode'>[]): number[] {
  const neighborSets = Array.from({ length: nodeCount }, (): Set<number> | null => new Set());
  for (const { fromNode, toNode } of edges) {
    if (fromNode === toNode) continue;
    neighborSets[fromNode]?.add(toNode);
    neighborSets[toNode]?.add(fromNode);
  }

  const queue = new FlatQueue<number>();
  neighborSets.forEach((neighbors, node) => queue.push(node, neighbors?.size ?? 0));

  const order: number[] = [];
  while (queue.length > 0) {
    const degree = queue.peekValue();
    const node = queue.pop() ?? 0;
    const neighbors = neighborSets[node];
    // The queue keeps the outdated entries of a node whose degree has changed.
    if (!neighbors || neighbors.size !== degree) continue;
    order.push(node);
    neighborSets[node] = null;
    for (const neighbor of neighbors) {
      const secondNeighbors = neighborSets[neighbor];
      if (!secondNeighbors) continue;
      secondNeighbors.delete(node);
      for (const other of neighbors) if (other !== neighbor) secondNeighbors.add(other);
      queue.push(neighbor, secondNeighbors.size);
    }
  }
  return order;
}
