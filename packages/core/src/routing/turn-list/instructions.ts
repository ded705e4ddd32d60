import { getTurnAngle } from '../../geo/plane';
import { isRoadway, type Edge } from '../graph';
import { getStartNode, type Leg } from '../itinerary';

/** Up to this many degrees, a way continues straight on. */
export const MAX_STRAIGHT_ANGLE = 20;
/** Up to this angle, a person follows a bend past a side path without being told. */
const MAX_BEND_ANGLE = 50;
/** Another way competes with the route's when it is less than this many degrees farther from straight on. */
const FORK_MARGIN = 12;
/** Two turns closer together than this are one movement. */
const MAX_JOG_M = 6;
/** Both halves of a divided street are one crossing, and flights joined by a landing are one staircase. */
const MAX_CROSSING_WIDTH_M = 40;
const MAX_LANDING_M = 15;

/** One thing to say, at the start of `leg`. */
export type Instruction =
  | { kind: 'turn'; leg: Leg; previousLeg: Leg; angle: number }
  | { kind: 'keep'; leg: Leg; previousLeg: Leg; side: 'left' | 'right' }
  | { kind: 'cross'; leg: Leg; street: string }
  | { kind: 'depart' | 'stairs' | 'dismount' | 'remount'; leg: Leg };

export function getDepartureBearing({ edge, isForward }: Leg): number {
  return isForward ? edge.fromBearing : edge.toBearing;
}

export function getArrivalBearing({ edge, isForward }: Leg): number {
  return ((isForward ? edge.toBearing : edge.fromBearing) + 180) % 360;
}

/** Returns an instruction when a person who goes straight on at this junction would, or could, leave the route. */
function findTurn(previousLeg: Leg, leg: Leg, junctionEdges: Edge[]): Instruction | null {
  const node = getStartNode(leg);
  const arrivalBearing = getArrivalBearing(previousLeg);
  let rivalAngle = Infinity;
  for (const edge of junctionEdges) {
    if (edge === leg.edge || edge === previousLeg.edge) continue;
    const angle = getTurnAngle(arrivalBearing, edge.fromNode === node ? edge.fromBearing : edge.toBearing);
    if (Math.abs(angle) < Math.abs(rivalAngle)) rivalAngle = angle;
  }
  if (rivalAngle === Infinity) return null;

  const angle = getTurnAngle(arrivalBearing, getDepartureBearing(leg));
  if (Math.abs(angle) > MAX_BEND_ANGLE) return { kind: 'turn', leg, previousLeg, angle };
  if (Math.abs(rivalAngle) >= Math.abs(angle) + FORK_MARGIN) return null;
  if (Math.abs(angle) > MAX_STRAIGHT_ANGLE) return { kind: 'turn', leg, previousLeg, angle };
  return { kind: 'keep', leg, previousLeg, side: angle < rivalAngle ? 'left' : 'right' };
}

function findCrossedStreet(previousLeg: Leg, leg: Leg, junctionEdges: Edge[]): string | null {
  if (isRoadway(previousLeg.edge.type.kind) || isRoadway(leg.edge.type.kind)) return null;
  return junctionEdges.find((edge) => edge.name && isRoadway(edge.type.kind))?.name ?? null;
}

/** Appends `turn`, or merges it with a turn just before it. A sidestep whose turns cancel out needs no words. */
function addTurn(instructions: Instruction[], turn: Instruction): void {
  const last = instructions.at(-1);
  if ((last?.kind !== 'turn' && last?.kind !== 'keep') || turn.leg.startM - last.leg.startM > MAX_JOG_M) {
    instructions.push(turn);
    return;
  }
  instructions.pop();
  const angle = getTurnAngle(getArrivalBearing(last.previousLeg), getDepartureBearing(turn.leg));
  if (Math.abs(angle) <= MAX_STRAIGHT_ANGLE) return;
  instructions.push({ kind: 'turn', leg: turn.leg, previousLeg: last.previousLeg, angle });
}

/** Returns the instructions in travel order, without the arrival. */
export function listInstructions(legs: Leg[], edgesByNode: Edge[][]): Instruction[] {
  const instructions: Instruction[] = [];
  let previousLeg: Leg | undefined;
  let lastCrossing = { street: '', startM: -Infinity };
  let lastStairsEndM = -Infinity;

  for (const leg of legs) {
    const junctionEdges = edgesByNode[getStartNode(leg)] ?? [];
    if (!previousLeg) {
      instructions.push({ kind: 'depart', leg });
    } else if (junctionEdges.length > 2) {
      const street = findCrossedStreet(previousLeg, leg, junctionEdges);
      const turn = street ? null : findTurn(previousLeg, leg, junctionEdges);
      if (turn) addTurn(instructions, turn);
      if (street && (street !== lastCrossing.street || leg.startM - lastCrossing.startM > MAX_CROSSING_WIDTH_M)) {
        instructions.push({ kind: 'cross', leg, street });
        lastCrossing = { street, startM: leg.startM };
      }
    }

    const { isDismounted } = leg.traversal;
    if (isDismounted !== (previousLeg?.traversal.isDismounted ?? false)) {
      instructions.push({ kind: isDismounted ? 'dismount' : 'remount', leg });
    }
    if (leg.edge.type.kind === 'stairs') {
      const isSameStaircase = leg.startM - lastStairsEndM <= MAX_LANDING_M;
      if (!isSameStaircase) instructions.push({ kind: 'stairs', leg });
      lastStairsEndM = leg.startM + leg.lengthM;
    }
    previousLeg = leg;
  }
  return instructions;
}
