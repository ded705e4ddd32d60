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

/** One half of a search, which ascends from the sources or from the targets. It reuses its arrays between searches. */
function createAscent(hierarchy: Hierarchy, shortcutCosts: Float64Array, direction: number) {
  const { firstLinks, lowerNodes, upperNodes, parents } = hierarchy;
  const costs = new Float64Array(parents.length).fill(Infinity);
  const arrivalLinks = new Int32Array(parents.length);
  const isListed = new Uint8Array(parents.length);
  let nodes: number[] = [];

  /** Lists the terminals' nodes and their ancestors, each before its parent. */
  function listAncestors(terminals: Terminal[]): number[] {
    let ancestors: number[] = [];
    for (const terminal of terminals) {
      const branch: number[] = [];
      for (let node = terminal.node; node !== -1 && !isListed[node]; node = parents[node] ?? -1) {
        isListed[node] = 1;
        branch.push(node);
      }
      if (branch.length > 0) ancestors = branch.concat(ancestors);
    }
    return ancestors;
  }

  function relaxLinks(node: number): void {
    const nodeCost = costs[node] ?? Infinity;
    if (nodeCost === Infinity) return;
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

  /** Fills `costs`, and returns the visited nodes. */
  function ascendFrom(terminals: Terminal[]): number[] {
    for (const node of nodes) {
      costs[node] = Infinity;
      isListed[node] = 0;
    }
    nodes = listAncestors(terminals);
    for (const { node, cost } of terminals) {
      costs[node] = Math.min(cost, costs[node] ?? Infinity);
      arrivalLinks[node] = -1;
    }
    for (const node of nodes) relaxLinks(node);
    return nodes;
  }

  /** Returns the shortcuts from `topNode` down to the terminal from which the ascent reached it. */
  function traceBack<T extends Terminal>(topNode: number, terminals: T[]) {
    const shortcuts: number[] = [];
    let node = topNode;
    for (let link = arrivalLinks[node] ?? -1; link !== -1; link = arrivalLinks[node] ?? -1) {
      shortcuts.push(2 * link + direction);
      node = lowerNodes[link] ?? 0;
    }
    return {
      shortcuts,
      terminal: terminals.find((terminal) => terminal.node === node && terminal.cost === costs[node]),
    };
  }

  return { costs, ascendFrom, traceBack };
}

/** `arcCosts` is `Infinity` for a closed arc. */
export function createPathSearch(hierarchy: Hierarchy, edges: NodePair[], arcCosts: Float64Array): PathSearch {
  const shortcuts = computeShortcuts(hierarchy, edges, arcCosts);
  const forward = createAscent(hierarchy, shortcuts.costs, UPWARD);
  const backward = createAscent(hierarchy, shortcuts.costs, DOWNWARD);

  return (sources, targets) => {
    forward.ascendFrom(sources);
    let topNode = -1;
    let cost = Infinity;
    for (const node of backward.ascendFrom(targets)) {
      const costViaNode = (forward.costs[node] ?? Infinity) + (backward.costs[node] ?? Infinity);
      if (costViaNode < cost) {
        cost = costViaNode;
        topNode = node;
      }
    }
    if (topNode === -1) return null;

    const ascent = forward.traceBack(topNode, sources);
    const descent = backward.traceBack(topNode, targets);
    if (!ascent.terminal || !descent.terminal) return null;
    const arcs: number[] = [];
    for (const shortcut of ascent.shortcuts.reverse()) unpackShortcut(shortcuts, shortcut, arcs);
    for (const shortcut of descent.shortcuts) unpackShortcut(shortcuts, shortcut, arcs);
    return { source: ascent.terminal, target: descent.terminal, arcs, cost };
  };
}
