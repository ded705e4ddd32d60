import { getTurnAngle } from '../../geo/plane';
import { isRoadway, type Edge } from '../graph';
import { getStartNode, type Leg } from '../itinerary';

/** Up to this many degrees, a way continues straight on. */
const MAX_STRAIGHT_ANGLE = 20;
/** Up to this angle, a person follows a bend past a side path without being told. */
export const MAX_BEND_ANGLE = 50;
/** Another way competes with the route's when it is less than this many degrees farther from straight on. */
const FORK_MARGIN = 10;
/** Two turns closer together than this are one movement. */
const MAX_SIDESTEP_M = 6;
/** Both halves of a divided street are one crossing. */
const MAX_CROSSING_WIDTH_M = 40;
/** Flights with at most a landing between them are one staircase. */
const MAX_LANDING_M = 15;
/** Staircases in a straight line share an instruction when they are at most this far apart. */
const MAX_STAIRCASE_GAP_M = 60;

export interface Turn {
  kind: 'turn';
  leg: Leg;
  previousLeg: Leg;
  angle: number;
  /** The angle of the straightest way that the route does not take. */
  rivalAngle: number;
}

/** One thing to say, at the start of `leg`. */
export type Instruction =
  | Turn
  | { kind: 'cross'; leg: Leg; street: string }
  | { kind: 'stairs'; leg: Leg; staircaseCount: number }
  | { kind: 'depart' | 'dismount' | 'remount'; leg: Leg };

export function getDepartureBearing({ edge, isForward }: Leg): number {
  return isForward ? edge.fromBearing : edge.toBearing;
}

function getArrivalBearing({ edge, isForward }: Leg): number {
  return ((isForward ? edge.toBearing : edge.fromBearing) + 180) % 360;
}

export function isStraight(angle: number): boolean {
  return Math.abs(angle) <= MAX_STRAIGHT_ANGLE;
}

/** Returns a turn when a person who goes straight on at this junction would, or could, leave the route. */
function findTurn(previousLeg: Leg, leg: Leg, junctionEdges: Edge[]): Turn | null {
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
  const isObvious = Math.abs(angle) <= MAX_BEND_ANGLE && Math.abs(angle) + FORK_MARGIN <= Math.abs(rivalAngle);
  return isObvious ? null : { kind: 'turn', leg, previousLeg, angle, rivalAngle };
}

/** Appends `turn`, or merges it with a turn just before it. */
function addTurn(instructions: Instruction[], turn: Turn): void {
  const last = instructions.at(-1);
  if (last?.kind !== 'turn' || turn.leg.startM - last.leg.startM > MAX_SIDESTEP_M) {
    instructions.push(turn);
    return;
  }
  const angle = getTurnAngle(getArrivalBearing(last.previousLeg), getDepartureBearing(turn.leg));
  if (!isStraight(angle)) {
    instructions[instructions.length - 1] = { ...last, leg: turn.leg, angle };
  } else if (Math.abs(last.rivalAngle) > MAX_BEND_ANGLE) {
    // The turns cancel out, and no other way leads straight on: this is a staggered junction.
    instructions.pop();
  } else {
    instructions.push(turn);
  }
}

function findCrossedStreet(previousLeg: Leg, leg: Leg, junctionEdges: Edge[]): string | null {
  if (isRoadway(previousLeg.edge.type.kind) || isRoadway(leg.edge.type.kind)) return null;
  for (const { name, type } of junctionEdges) if (name && isRoadway(type.kind)) return name;
  return null;
}

function addCrossing(instructions: Instruction[], leg: Leg, street: string): void {
  const isSecondHalf = instructions.some(
    (other) =>
      other.kind === 'cross' && other.street === street && leg.startM - other.leg.startM <= MAX_CROSSING_WIDTH_M,
  );
  if (!isSecondHalf) instructions.push({ kind: 'cross', leg, street });
}

/** `gapM` is the distance from the end of the previous flight. */
function addStairs(instructions: Instruction[], leg: Leg, gapM: number): void {
  if (gapM <= MAX_LANDING_M) return;
  const last = instructions.at(-1);
  if (last?.kind === 'stairs' && gapM <= MAX_STAIRCASE_GAP_M) last.staircaseCount++;
  else instructions.push({ kind: 'stairs', leg, staircaseCount: 1 });
}

function addJunction(instructions: Instruction[], previousLeg: Leg, leg: Leg, junctionEdges: Edge[]): void {
  if (junctionEdges.length <= 2) return;
  const street = findCrossedStreet(previousLeg, leg, junctionEdges);
  if (street) addCrossing(instructions, leg, street);
  // Nobody who is told to cross a street mistakes it for the route.
  const rivalEdges = street ? junctionEdges.filter((edge) => !isRoadway(edge.type.kind)) : junctionEdges;
  const turn = findTurn(previousLeg, leg, rivalEdges);
  if (turn) addTurn(instructions, turn);
}

/** Returns the instructions in travel order, without the arrival. */
export function listInstructions(legs: Leg[], edgesByNode: Edge[][]): Instruction[] {
  const instructions: Instruction[] = [];
  let previousLeg: Leg | undefined;
  let stairsEndM = -Infinity;

  for (const leg of legs) {
    if (previousLeg) {
      const { isDismounted } = leg.traversal;
      if (isDismounted !== previousLeg.traversal.isDismounted) {
        instructions.push({ kind: isDismounted ? 'dismount' : 'remount', leg });
      }
      addJunction(instructions, previousLeg, leg, edgesByNode[getStartNode(leg)] ?? []);
    } else {
      instructions.push({ kind: 'depart', leg });
    }
    if (leg.edge.type.kind === 'stairs') {
      addStairs(instructions, leg, leg.startM - stairsEndM);
      stairsEndM = leg.startM + leg.lengthM;
    }
    previousLeg = leg;
  }
  return instructions;
}
