import { groupEdgesByNode } from '../adjacency';
import { isOpen, PROFILES, type Edge, type Profile, type WayType } from '../graph';

/** Returns the nodes that `root` reaches or, with `isReversed`, the nodes that reach it. Skips `excluded` nodes. */
function listReachableNodes(
  edgesByNode: Edge[][],
  profile: Profile,
  root: number,
  { isReversed, excluded }: { isReversed: boolean; excluded: Uint8Array },
): Set<number> {
  // A Set's iterator also visits the items that are added during the iteration.
  const reached = new Set([root]);
  for (const node of reached) {
    for (const edge of edgesByNode[node] ?? []) {
      const { forward, backward } = edge.type.traversals[profile];
      const isAtStart = edge.fromNode === node;
      const neighbor = isAtStart ? edge.toNode : edge.fromNode;
      if ((isAtStart === isReversed ? backward : forward) && !excluded[neighbor]) reached.add(neighbor);
    }
  }
  return reached;
}

/** Returns the nodes of the strongly connected component that has the greatest length of open edges. */
function findMainComponent(edgesByNode: Edge[][], profile: Profile): Set<number> {
  const excluded = new Uint8Array(edgesByNode.length);
  let mainComponent = new Set<number>();
  let mainLengthM = 0;
  for (let root = 0; root < edgesByNode.length; root++) {
    if (excluded[root]) continue;
    const component = listReachableNodes(edgesByNode, profile, root, { isReversed: false, excluded });
    const ancestors = listReachableNodes(edgesByNode, profile, root, { isReversed: true, excluded });
    for (const node of component) if (!ancestors.has(node)) component.delete(node);

    let lengthM = 0;
    for (const node of component) {
      excluded[node] = 1;
      for (const edge of edgesByNode[node] ?? []) {
        const isInside = edge.fromNode === node && component.has(edge.toNode);
        if (isInside && isOpen(edge.type.traversals[profile])) lengthM += edge.lengthM;
      }
    }
    if (lengthM > mainLengthM) [mainComponent, mainLengthM] = [component, lengthM];
  }
  return mainComponent;
}

/** For each profile, closes the edges outside its main network, so that no position snaps to an isolated path. */
export function closeDisconnectedEdges(nodeCount: number, edges: Edge[]): void {
  const edgesByNode = groupEdgesByNode(nodeCount, edges);
  for (const profile of PROFILES) {
    const mainComponent = findMainComponent(edgesByNode, profile);
    const closedTypes = new Map<WayType, WayType>();
    for (const edge of edges) {
      const { type } = edge;
      const isConnected = mainComponent.has(edge.fromNode) && mainComponent.has(edge.toNode);
      if (isConnected || !isOpen(type.traversals[profile])) continue;
      edge.type = closedTypes.get(type) ?? {
        ...type,
        traversals: { ...type.traversals, [profile]: { forward: null, backward: null } },
      };
      closedTypes.set(type, edge.type);
    }
  }
}
