export interface Point {
  x: number;
  y: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

export function listEdges(points: Point[]): [Point, Point][] {
  return points.slice(1).map((point, index) => [points[index] ?? point, point]);
}

export function getBoundingBox(points: Point[]): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  return box;
}

export function createBoxAround({ x, y }: Point, width: number, height = width): Box {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

export function padBox({ minX, minY, maxX, maxY }: Box, padding: number): Box {
  return { minX: minX - padding, minY: minY - padding, maxX: maxX + padding, maxY: maxY + padding };
}

export function scaleBox({ minX, minY, maxX, maxY }: Box, factor: number): Box {
  return { minX: minX * factor, minY: minY * factor, maxX: maxX * factor, maxY: maxY * factor };
}

export function doBoxesIntersect(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX && second.minX <= first.maxX && first.minY <= second.maxY && second.minY <= first.maxY
  );
}

/** `ring` ends at its first point, here and below. */
export function getRingArea(ring: Point[]): number {
  const doubleArea = listEdges(ring).reduce((sum, [from, to]) => sum + (to.x - from.x) * (to.y + from.y), 0);
  return Math.abs(doubleArea) / 2;
}

export function isInsideRing({ x, y }: Point, ring: Point[]): boolean {
  const crossedEdges = listEdges(ring).filter(
    ([from, to]) => from.y > y !== to.y > y && x < interpolatePoint(from, to, (y - from.y) / (to.y - from.y)).x,
  );
  return crossedEdges.length % 2 === 1;
}

export function getDistanceToLine(point: Point, line: Point[]): number {
  return listEdges(line).reduce((shortestDistance, [from, to]) => {
    const dotProduct = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
    const fraction = Math.max(0, Math.min(1, dotProduct / getDistance(from, to) ** 2 || 0));
    return Math.min(shortestDistance, getDistance(point, interpolatePoint(from, to, fraction)));
  }, Infinity);
}
