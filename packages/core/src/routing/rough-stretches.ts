import type { RoughStretch } from '../api/route';
import { getStartNode, type Leg } from './itinerary';

function getStretchName(leg: Leg, landmarks: (string | null)[]): string {
  const { name, type, fromNode, toNode } = leg.edge;
  if (name) return type.kind === 'sidewalk' ? `the sidewalk of ${name}` : name;
  const landmark = landmarks[getStartNode(leg)] ?? landmarks[fromNode] ?? landmarks[toNode];
  return landmark ? `the path by ${landmark}` : 'an unnamed path';
}

/** Returns one stretch for each run of consecutive legs with the same unpaved or rough surface. */
export function listRoughStretches(legs: Leg[], landmarks: (string | null)[]): RoughStretch[] {
  const stretches: RoughStretch[] = [];
  legs.forEach((leg, index) => {
    const { surface } = leg.edge.type;
    if (surface === 'paved') return;
    const currentStretch = legs[index - 1]?.edge.type.surface === surface ? stretches.at(-1) : undefined;
    if (currentStretch) currentStretch.distanceM += leg.lengthM;
    else stretches.push({ name: getStretchName(leg, landmarks), surface, distanceM: leg.lengthM });
  });
  return stretches.map((stretch) => ({ ...stretch, distanceM: Math.max(1, Math.round(stretch.distanceM)) }));
}
