import { createLineIndex } from '../../geo/line-index';
import { getBearing, getPoint, getPositionAlongLine, getTurnAngle, type Plane } from '../../geo/plane';
import { isRoadway, type Edge } from '../graph';

const MAX_STREET_DISTANCE_M = 20;
const MAX_ANGLE_TO_STREET = 35;

/** Gives each unnamed sidewalk the name of the street that it runs along. */
export function nameSidewalks(plane: Plane, edges: Edge[]): void {
  const streets = createLineIndex(
    plane,
    edges.filter((edge) => edge.name && isRoadway(edge.type.kind)),
  );
  for (const edge of edges) {
    if (edge.name || edge.type.kind !== 'sidewalk') continue;
    const getPositionAt = (fraction: number) => getPositionAlongLine(plane, edge.points, edge.lengthM * fraction);
    const street = streets.findNearest(getPositionAt(0.5), MAX_STREET_DISTANCE_M);
    if (!street) continue;
    const { item, segmentIndex } = street;
    const streetBearing = getBearing(
      plane,
      getPoint(item.points, segmentIndex),
      getPoint(item.points, segmentIndex + 1),
    );
    const angle = Math.abs(getTurnAngle(streetBearing, getBearing(plane, getPositionAt(0.25), getPositionAt(0.75))));
    if (Math.min(angle, 180 - angle) <= MAX_ANGLE_TO_STREET) edge.name = item.name;
  }
}
