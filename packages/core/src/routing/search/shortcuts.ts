import type { Hierarchy, NodePair } from './hierarchy';

// An arc is one direction of an edge: `2 * edge` is forward and `2 * edge + 1` is backward.
// A shortcut is one direction of a link: `2 * link + UPWARD` or `2 * link + DOWNWARD`.
export const UPWARD = 0;
export const DOWNWARD = 1;

/** One profile's cheapest way along each shortcut, which is either one arc or two other shortcuts. */
export interface Shortcuts {
  costs: Float64Array;
  /** The arc, or the first of the two shortcuts. */
  firstParts: Int32Array;
  /** The second of the two shortcuts, or -1 when the first part is an arc. */
  secondParts: Int32Array;
}

function addArcs({ firstLinks, upperNodes }: Hierarchy, edges: NodePair[], arcCosts: Float64Array): Shortcuts {
  const costs = new Float64Array(2 * upperNodes.length).fill(Infinity);
  const firstParts = new Int32Array(costs.length);

  function addArc(arc: number, shortcut: number): void {
    const cost = arcCosts[arc] ?? Infinity;
    if (cost >= (costs[shortcut] ?? 0)) return;
    costs[shortcut] = cost;
    firstParts[shortcut] = arc;
  }

  edges.forEach(({ fromNode, toNode }, edgeIndex) => {
    if (fromNode === toNode) return;
    const link = upperNodes.indexOf(Math.max(fromNode, toNode), firstLinks[Math.min(fromNode, toNode)]);
    addArc(2 * edgeIndex, 2 * link + (fromNode < toNode ? UPWARD : DOWNWARD));
    addArc(2 * edgeIndex + 1, 2 * link + (fromNode < toNode ? DOWNWARD : UPWARD));
  });
  return { costs, firstParts, secondParts: new Int32Array(costs.length).fill(-1) };
}

/** `arcCosts` is `Infinity` for a closed arc. */
export function computeShortcuts(hierarchy: Hierarchy, edges: NodePair[], arcCosts: Float64Array): Shortcuts {
  const { firstLinks, lowerNodes, upperNodes } = hierarchy;
  const shortcuts = addArcs(hierarchy, edges, arcCosts);
  const { costs, firstParts, secondParts } = shortcuts;

  function setDetour(shortcut: number, cost: number, firstPart: number, secondPart: number): void {
    costs[shortcut] = cost;
    firstParts[shortcut] = firstPart;
    secondParts[shortcut] = secondPart;
  }

  // Any two links of a node, `low` and `high`, form a triangle with the link `top` between their upper nodes.
  // Links are ordered by lower node, so the costs of `low` and `high` are final when their turn comes.
  for (let lowLink = 0; lowLink < upperNodes.length; lowLink++) {
    const lowUp = 2 * lowLink + UPWARD;
    const lowDown = 2 * lowLink + DOWNWARD;
    const lowUpCost = costs[lowUp] ?? Infinity;
    const lowDownCost = costs[lowDown] ?? Infinity;
    if (lowUpCost === Infinity && lowDownCost === Infinity) continue;

    const endLink = firstLinks[(lowerNodes[lowLink] ?? 0) + 1] ?? 0;
    let topLink = firstLinks[upperNodes[lowLink] ?? 0] ?? 0;
    for (let highLink = lowLink + 1; highLink < endLink; highLink++) {
      const highNode = upperNodes[highLink];
      while (upperNodes[topLink] !== highNode) topLink++;
      const topUp = 2 * topLink + UPWARD;
      const topDown = 2 * topLink + DOWNWARD;
      const highUp = 2 * highLink + UPWARD;
      const highDown = 2 * highLink + DOWNWARD;
      const upCost = lowDownCost + (costs[highUp] ?? Infinity);
      const downCost = (costs[highDown] ?? Infinity) + lowUpCost;
      if (upCost < (costs[topUp] ?? 0)) setDetour(topUp, upCost, lowDown, highUp);
      if (downCost < (costs[topDown] ?? 0)) setDetour(topDown, downCost, highDown, lowUp);
    }
  }
  return shortcuts;
}

/** Appends the arcs that `shortcut` stands for, in travel order. */
export function unpackShortcut(shortcuts: Shortcuts, shortcut: number, arcs: number[]): void {
  const firstPart = shortcuts.firstParts[shortcut] ?? 0;
  const secondPart = shortcuts.secondParts[shortcut] ?? -1;
  if (secondPart === -1) {
    arcs.push(firstPart);
    return;
  }
  unpackShortcut(shortcuts, firstPart, arcs);
  unpackShortcut(shortcuts, secondPart, arcs);
}
