import { createLineIndex } from '../../geo/line-index';
import type { Plane, Position } from '../../geo/plane';
import { createOutlineFinder, type Outline } from './outlines';

const MAX_BUILDING_DISTANCE_M = 50;
const MAX_AREA_DISTANCE_M = 30;

export interface LocatedBuilding {
  name: string;
  position: Position;
  footprint: Outline | undefined;
}

function listNamedLines(name: string | null, lines: Position[][]) {
  return name ? lines.map((points) => ({ name, points })) : [];
}

/** Returns a function that names the building nearest to a position or, failing that, a lawn, pond or field. */
export function createLandmarkFinder(
  plane: Plane,
  outlines: Outline[],
  directory: LocatedBuilding[],
): (position: Position) => string | null {
  // The map's own name wins, because the base map shows it.
  const buildingLines = createLineIndex(plane, [
    ...outlines.flatMap(({ name, lines, isBuilding }) => (isBuilding ? listNamedLines(name, lines) : [])),
    ...directory.flatMap(({ name, position, footprint }) =>
      footprint?.name ? [] : listNamedLines(name, footprint?.lines ?? [[position, position]]),
    ),
  ]);
  const areas = outlines.filter((outline) => !outline.isBuilding);
  const areaLines = createLineIndex(
    plane,
    areas.flatMap(({ name, lines }) => listNamedLines(name, lines)),
  );
  const findArea = createOutlineFinder(areas);

  return (position) =>
    buildingLines.findNearest(position, MAX_BUILDING_DISTANCE_M)?.item.name ??
    findArea(position)?.name ??
    areaLines.findNearest(position, MAX_AREA_DISTANCE_M)?.item.name ??
    null;
}
