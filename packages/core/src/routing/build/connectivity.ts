import { groupEdgesByNode } from '../adjacency';
import { isOpen, PROFILES, type Edge, type Profile, type WayType } from '../graph';

/** Returns, by node, the lowest node of its strongly connected component. */
function labelComponents(edgesByNode: Edge[][], profile: Profile): Int32Array {
  const components = new Int32Array(edgesByNode.length).fill(-1);
  const reachedFrom = new Int32Array(edgesByNode.length).fill(-1);

  /** Writes `root` into `labels` for each accepted node that it reaches or, with `isReversed`, that reaches it. */
  function spreadLabel(labels: Int32Array, root: number, isReversed: boolean, isAccepted: (node: number) => boolean) {
    labels[root] = root;
    const stack = [root];
    for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
      for (const { fromNode, toNode, type } of edgesByNode[node] ?? []) {
        const isAtStart = fromNode === node;
        const neighbor = isAtStart ? toNode : fromNode;
        if (labels[neighbor] === root || !isAccepted(neighbor)) continue;
        const { forward, backward } = type.traversals[profile];
        if (!(isAtStart === isReversed ? backward : forward)) continue;
        labels[neighbor] = root;
        stack.push(neighbor);
      }
    }
  }

  for (let root = 0; root < edgesByNode.length; root++) {
    if (components[root] !== -1) continue;
    spreadLabel(reachedFrom, root, false, (node) => components[node] === -1);
    spreadLabel(components, root, true, (node) => reachedFrom[node] === root);
  }
  return components;
}

/** Returns the component with the greatest length of edges. */
function findMainComponent(edges: Edge[], components: Int32Array): number {
  const lengthsM = new Float64Array(components.length);
  for (const { fromNode, toNode, lengthM } of edges) {
    const component = components[fromNode] ?? 0;
    if (component === components[toNode]) lengthsM[component] = (lengthsM[component] ?? 0) + lengthM;
  }
  return lengthsM.indexOf(lengthsM.reduce((maxM, lengthM) => Math.max(maxM, lengthM), 0));
}

/** For each profile, closes the edges outside its main network, so that no position snaps to an isolated path. */
export function closeDisconnectedEdges(nodeCount: number, edges: Edge[]): void {
  const edgesByNode = groupEdgesByNode(nodeCount, edges);
  for (const profile of PROFILES) {
    const openEdges = edges.filter((edge) => isOpen(edge.type.traversals[profile]));
    const components = labelComponents(edgesByNode, profile);
    const mainComponent = findMainComponent(openEdges, components);
    const closedTypes = new Map<WayType, WayType>();
    for (const edge of openEdges) {
      const { fromNode, toNode, type } = edge;
      if (components[fromNode] === mainComponent && components[toNode] === mainComponent) continue;
      edge.type = closedTypes.get(type) ?? {
        ...type,
        traversals: { ...type.traversals, [profile]: { forward: null, backward: null } },
      };
      closedTypes.set(type, edge.type);
    }
  }
}
