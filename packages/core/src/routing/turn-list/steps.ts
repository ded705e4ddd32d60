import type { RouteStep } from '../../api/route';
import { getBearing, getTurnAngle } from '../../geo/plane';
import type { Edge, Graph } from '../graph';
import { getStartNode, type Itinerary } from '../itinerary';
import { getArrivalBearing, listInstructions, type Instruction } from './instructions';
import { getPhrase } from './phrases';

/** Instructions this close together come too fast to be read one by one, so they share a step. */
const MAX_GROUP_GAP_M = 15;
const MAX_GROUP_SIZE = 3;
/** A destination that is nearer to the path than this is on neither side of it. */
const MIN_SIDE_GAP_M = 3;

type Group = [Instruction, ...Instruction[]];

function groupInstructions(instructions: Instruction[]): Group[] {
  const groups: Group[] = [];
  let previousStartM = -Infinity;
  for (const instruction of instructions) {
    const group = groups.at(-1);
    const isClose = instruction.leg.startM - previousStartM <= MAX_GROUP_GAP_M;
    const changesMode = instruction.kind === 'dismount';
    if (group && isClose && !changesMode && group.length < MAX_GROUP_SIZE) group.push(instruction);
    else groups.push([instruction]);
    previousStartM = instruction.leg.startM;
  }
  return groups;
}

/** Returns words such as " at Alder Hall", or an empty string. */
function describeLandmark({ kind, leg }: Instruction, landmarks: Graph['landmarks'], nextNode: number): string {
  const landmark = landmarks[getStartNode(leg)];
  if (landmark) return ` ${kind === 'depart' ? 'from' : 'at'} ${landmark}`;
  const nextLandmark = landmarks[nextNode];
  return nextLandmark && kind !== 'dismount' && kind !== 'remount' ? ` toward ${nextLandmark}` : '';
}

function describeGroup(group: Group, landmarks: Graph['landmarks'], nextNode: number) {
  const [first, ...rest] = group;
  const lead = getPhrase(first);
  let text = lead.text;
  let isNamed = lead.isNamed;
  let continuation = '';
  rest.forEach((instruction, index) => {
    const phrase = getPhrase(instruction);
    isNamed ||= phrase.isNamed;
    continuation += `${index === rest.length - 1 ? ', then' : ','} ${phrase.text}`;
  });
  if (!isNamed) text += describeLandmark(first, landmarks, nextNode);
  return { text: text.charAt(0).toUpperCase() + text.slice(1) + continuation, maneuver: lead.maneuver };
}

function describeArrival({ plane }: Graph, { legs, end }: Itinerary, destinationName: string | undefined): string {
  const arrival = `Arrive at ${destinationName ?? 'your destination'}`;
  const lastLeg = legs.at(-1);
  if (!lastLeg || end.gapM < MIN_SIDE_GAP_M) return arrival;
  const angle = getTurnAngle(getArrivalBearing(lastLeg), getBearing(plane, end.position, end.requested));
  if (Math.abs(angle) < 30 || Math.abs(angle) > 150) return arrival;
  return `${arrival}, on your ${angle < 0 ? 'left' : 'right'}`;
}

/** `itinerary` needs at least one leg. The steps' rounded distances and durations add up to the rounded totals. */
export function listSteps(
  graph: Graph,
  edgesByNode: Edge[][],
  itinerary: Itinerary,
  destinationName?: string,
): RouteStep[] {
  const groups = groupInstructions(listInstructions(itinerary.legs, edgesByNode));
  const steps = groups.map((group, index): RouteStep => {
    const { leg } = group[0];
    const nextLeg = groups[index + 1]?.[0].leg;
    const { text, maneuver } = describeGroup(
      group,
      graph.landmarks,
      nextLeg ? getStartNode(nextLeg) : itinerary.end.edge.toNode,
    );
    return {
      text,
      maneuver,
      geometryIndex: leg.geometryIndex,
      distanceM: Math.round(nextLeg?.startM ?? itinerary.distanceM) - Math.round(leg.startM),
      durationS: Math.round(nextLeg?.startS ?? itinerary.durationS) - Math.round(leg.startS),
    };
  });
  const text = describeArrival(graph, itinerary, destinationName);
  steps.push({ text, maneuver: 'arrive', geometryIndex: itinerary.geometry.length - 1, distanceM: 0, durationS: 0 });
  return steps;
}
