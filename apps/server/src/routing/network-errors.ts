import { isOpen, type Graph } from '@campus-helper/core/routing/graph';

/** Finds what makes a graph useless, such as a map file of another town. */
export function findNetworkErrors({ edges }: Graph): string[] {
  const hasPath = edges.some((edge) => isOpen(edge.type.traversals.walk));
  return hasPath ? [] : ['campus.bounds: the map has no path or street inside these bounds'];
}
