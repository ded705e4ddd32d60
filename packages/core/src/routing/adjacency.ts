import type { Edge } from './graph';

/** Returns, by node, the edges that touch it. */
export function groupEdgesByNode(nodeCount: number, edges: Edge[]): Edge[][] {
  const edgesByNode = Array.from({ length: nodeCount }, (): Edge[] => []);
  for (const edge of edges) {
    edgesByNode[edge.fromNode]?.push(edge);
    if (edge.toNode !== edge.fromNode) edgesByNode[edge.toNode]?.push(edge);
  }
  return edgesByNode;
}
