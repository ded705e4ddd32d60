import type { Hierarchy, NodePair } from './hierarchy';
import { computeShortcuts, DOWNWARD, unpackShortcut, UPWARD } from './shortcuts';

/** A node at which a path may start or end, with the cost of getting to or from that node. */
export interface Terminal {
  node: number;
  cost: number;
}

export interface Path<T extends Terminal> {
  source: T;
  target: T;
  /** `2 * edge` is forward and `2 * edge + 1` is backward. */
  arcs: number[];
  /** Includes the costs of both terminals. */
  cost: number;
}

/** Returns the cheapest path from any source to any target. */
export type PathSearch = <T extends Terminal>(sources: T[], targets: T[]) => Path<T> | null;

/** One half of a search, which ascends from the sources or from the targets. Searches reuse its arrays. */
interface Ascent extends Hierarchy {
  shortcutCosts: Float64Array;
  /** The direction in which the path travels the links that this half ascends. */
  direction: number;
  /** The terminals' nodes and their ancestors, each before its parent. No other node is reachable upward. */
  nodes: number[];
  isListed: Uint8Array;
  costs: Float64Array;
  /** By node: the link that reached it, or -1 for a terminal. */
  arrivalLinks: Int32Array;
}

function createAscent(hierarchy: Hierarchy, shortcutCosts: Float64Array, direction: number): Ascent {
  const nodeCount = hierarchy.parents.length;
  return {
    ...hierarchy,
    shortcutCosts,
    direction,
    nodes: [],
    isListed: new Uint8Array(nodeCount),
    costs: new Float64Array(nodeCount).fill(Infinity),
    arrivalLinks: new Int32Array(nodeCount),
  };
}

function restartAscent(ascent: Ascent, terminals: Terminal[]): void {
  const { parents, isListed, costs, arrivalLinks } = ascent;
  for (const node of ascent.nodes) {
    costs[node] = Infinity;
    isListed[node] = 0;
  }
  ascent.nodes = [];

  for (const terminal of terminals) {
    costs[terminal.node] = Math.min(terminal.cost, costs[terminal.node] ?? Infinity);
    arrivalLinks[terminal.node] = -1;
    const branch: number[] = [];
    for (let node = terminal.node; node !== -1 && !isListed[node]; node = parents[node] ?? -1) {
      isListed[node] = 1;
      branch.push(node);
    }
    ascent.nodes = branch.concat(ascent.nodes);
  }
}

/** Does nothing when the cost of `node` is `maxCost` or more. */
function relaxLinks(ascent: Ascent, node: number, maxCost: number): void {
  const { firstLinks, upperNodes, shortcutCosts, direction, costs, arrivalLinks } = ascent;
  const nodeCost = costs[node] ?? Infinity;
  if (nodeCost >= maxCost) return;
  const endLink = firstLinks[node + 1] ?? 0;
  for (let link = firstLinks[node] ?? 0; link < endLink; link++) {
    const upperNode = upperNodes[link] ?? 0;
    const cost = nodeCost + (shortcutCosts[2 * link + direction] ?? Infinity);
    if (cost < (costs[upperNode] ?? 0)) {
      costs[upperNode] = cost;
      arrivalLinks[upperNode] = link;
    }
  }
}

/** Returns the shortcuts from `topNode` down to the terminal from which the ascent reached it. */
function traceBack<T extends Terminal>(ascent: Ascent, topNode: number, terminals: T[]) {
  const { lowerNodes, direction, costs, arrivalLinks } = ascent;
  const shortcuts: number[] = [];
  let node = topNode;
  for (let link = arrivalLinks[node] ?? -1; link !== -1; link = arrivalLinks[node] ?? -1) {
    shortcuts.push(2 * link + direction);
    node = lowerNodes[link] ?? 0;
  }
  return { shortcuts, terminal: terminals.find((terminal) => terminal.node === node && terminal.cost === costs[node]) };
}

/** `arcCosts` is `Infinity` for a closed arc. */
export function createPathSearch(hierarchy: Hierarchy, edges: NodePair[], arcCosts: Float64Array): PathSearch {
  const shortcuts = computeShortcuts(hierarchy, edges, arcCosts);
  const forward = createAscent(hierarchy, shortcuts.costs, UPWARD);
  const backward = createAscent(hierarchy, shortcuts.costs, DOWNWARD);

  return (sources, targets) => {
    restartAscent(forward, sources);
    for (const node of forward.nodes) relaxLinks(forward, node, Infinity);

    restartAscent(backward, targets);
    let topNode = -1;
    let cost = Infinity;
    for (const node of backward.nodes) {
      const costViaNode = (forward.costs[node] ?? Infinity) + (backward.costs[node] ?? Infinity);
      if (costViaNode < cost) {
        cost = costViaNode;
        topNode = node;
      }
      relaxLinks(backward, node, cost);
    }
    if (topNode === -1) return null;

    const firstHalf = traceBack(forward, topNode, sources);
    const secondHalf = traceBack(backward, topNode, targets);
    if (!firstHalf.terminal || !secondHalf.terminal) return null;
    const arcs: number[] = [];
    for (const shortcut of firstHalf.shortcuts.reverse()) unpackShortcut(shortcuts, shortcut, arcs);
    for (const shortcut of secondHalf.shortcuts) unpackShortcut(shortcuts, shortcut, arcs);
    return { source: firstHalf.terminal, target: secondHalf.terminal, arcs, cost };
  };
}
