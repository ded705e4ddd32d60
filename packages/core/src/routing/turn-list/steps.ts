import type { RouteStep } from '../../api/route';
import { getBearing, getPoint, getTurnAngle, type Plane } from '../../geo/plane';
import type { Edge, Graph } from '../graph';
import { getStartNode, type Itinerary } from '../itinerary';
import { listInstructions, type Instruction } from './instructions';
import { getPhrase } from './phrases';

/** Instructions this close together come too fast to be read one by one, so they share a step. */
const MAX_GROUP_GAP_M = 18;
const MAX_GROUP_SIZE = 3;
/** A destination that is nearer to the path than this, or within this angle of its line, is on neither side of it. */
const MIN_SIDE_GAP_M = 3;
const MIN_SIDE_ANGLE = 30;
/** A turn at most this far before a street or stairs leads onto the crossing or the stairs. */
const MAX_APPROACH_M = 12;

type Group = [Instruction, ...Instruction[]];

/** The landmarks at the previous step, at this one and at the next. */
interface Surroundings {
  behind: string | null | undefined;
  here: string | null | undefined;
  ahead: string | null | undefined;
}

function groupInstructions(instructions: Instruction[]): Group[] {
  const groups: Group[] = [];
  let previousStartM = -Infinity;
  for (const instruction of instructions) {
    const group = groups.at(-1);
    const isClose = instruction.leg.startM - previousStartM <= MAX_GROUP_GAP_M;
    // "Walk your bike" always starts a step, where nobody overlooks it.
    if (group && isClose && instruction.kind !== 'dismount' && group.length < MAX_GROUP_SIZE) group.push(instruction);
    else groups.push([instruction]);
    previousStartM = instruction.leg.startM;
  }
  return groups;
}

/** Returns words such as " at Alder Hall", or an empty string. */
function describeLandmark({ kind }: Instruction, { behind, here, ahead }: Surroundings): string {
  // A landmark that the previous step has named does not tell the two junctions apart.
  if (here && here !== behind) return ` ${kind === 'depart' ? 'from' : 'at'} ${here}`;
  return ahead && ahead !== here && kind !== 'remount' ? ` toward ${ahead}` : '';
}

function getConjunction(previous: Instruction, instruction: Instruction): string {
  const leadsOnto = previous.kind === 'turn' && (instruction.kind === 'cross' || instruction.kind === 'stairs');
  return leadsOnto && instruction.leg.startM - previous.leg.startM <= MAX_APPROACH_M ? ' and ' : ', then ';
}

function describeGroup(group: Group, surroundings: Surroundings) {
  const [first] = group;
  const lead = getPhrase(first);
  let { isNamed } = lead;
  let previous = first;
  let continuation = '';
  for (const instruction of group.slice(1)) {
    const phrase = getPhrase(instruction, previous);
    isNamed ||= phrase.isNamed;
    continuation += getConjunction(previous, instruction) + phrase.text;
    previous = instruction;
  }
  const landmark = isNamed ? '' : describeLandmark(first, surroundings);
  const text = lead.text.charAt(0).toUpperCase() + lead.text.slice(1) + landmark + continuation;
  return { text, maneuver: lead.maneuver, isNamed };
}

function describeArrival(plane: Plane, { legs, end }: Itinerary, destinationName = 'your destination'): string {
  const arrival = `Arrive at ${destinationName}`;
  if (end.gapM < MIN_SIDE_GAP_M) return arrival;
  const { edge, segmentIndex } = end;
  const lastLeg = legs.at(-1);
  // The last leg is on another edge when the route ends at the very start of `edge`.
  if (lastLeg?.edge !== edge) return arrival;
  const segmentBearing = getBearing(
    plane,
    getPoint(edge.points, segmentIndex),
    getPoint(edge.points, segmentIndex + 1),
  );
  const travelBearing = lastLeg.isForward ? segmentBearing : (segmentBearing + 180) % 360;
  const angle = getTurnAngle(travelBearing, getBearing(plane, end.position, end.requested));
  if (Math.abs(angle) < MIN_SIDE_ANGLE || Math.abs(angle) > 180 - MIN_SIDE_ANGLE) return arrival;
  return `${arrival}, on your ${angle < 0 ? 'left' : 'right'}`;
}

/** `itinerary` needs at least one leg. The steps' rounded distances and durations add up to the rounded totals. */
export function listSteps(
  { plane, landmarks }: Graph,
  edgesByNode: Edge[][],
  itinerary: Itinerary,
  names: { start?: string; destination?: string },
): RouteStep[] {
  const groups = groupInstructions(listInstructions(itinerary.legs, edgesByNode));
  const stepLandmarks = groups.map(([{ leg }]) => landmarks[getStartNode(leg)]);
  stepLandmarks[0] = names.start ?? stepLandmarks[0];
  stepLandmarks.push(names.destination);

  let behind: Surroundings['behind'];
  const steps = groups.map((group, index): RouteStep => {
    const { leg } = group[0];
    const nextLeg = groups[index + 1]?.[0].leg;
    const here = stepLandmarks[index];
    const { text, maneuver, isNamed } = describeGroup(group, { behind, here, ahead: stepLandmarks[index + 1] });
    // A step that names a street leaves its landmark unmentioned, and so free for the next step.
    behind = isNamed ? null : here;
    return {
      text,
      maneuver,
      geometryIndex: leg.geometryIndex,
      distanceM: Math.round(nextLeg?.startM ?? itinerary.distanceM) - Math.round(leg.startM),
      durationS: Math.round(nextLeg?.startS ?? itinerary.durationS) - Math.round(leg.startS),
    };
  });
  const text = describeArrival(plane, itinerary, names.destination);
  steps.push({ text, maneuver: 'arrive', geometryIndex: itinerary.geometry.length - 1, distanceM: 0, durationS: 0 });
  return steps;
}
