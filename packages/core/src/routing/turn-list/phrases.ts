import type { Maneuver } from '../../api/route';
import { isRoadway } from '../graph';
import type { Leg } from '../itinerary';
import { getDepartureBearing, isStraight, MAX_BEND_ANGLE, type Instruction, type Turn } from './instructions';

const COMPASS_DIRECTIONS = ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'];
const MAX_PLAIN_TURN_ANGLE = 135;
const MAX_SHARP_ANGLE = 168;

export interface Phrase {
  /** In lower case, so that it fits anywhere in a sentence. */
  text: string;
  maneuver: Maneuver;
  /** The text names a street, a trail or a structure, so it needs no landmark. */
  isNamed: boolean;
}

export function getCompassDirection(bearing: number): string {
  return COMPASS_DIRECTIONS[Math.round(bearing / 45) % COMPASS_DIRECTIONS.length] ?? 'north';
}

function describeAngle({ angle, rivalAngle }: Turn): Omit<Phrase, 'isNamed'> {
  if (isStraight(angle)) {
    return angle < rivalAngle
      ? { text: 'keep left', maneuver: 'slight-left' }
      : { text: 'keep right', maneuver: 'slight-right' };
  }
  const side = angle < 0 ? 'left' : 'right';
  const size = Math.abs(angle);
  if (size <= MAX_BEND_ANGLE) return { text: `bear ${side}`, maneuver: `slight-${side}` };
  if (size <= MAX_PLAIN_TURN_ANGLE) return { text: `turn ${side}`, maneuver: side };
  return { text: `turn sharply ${side}`, maneuver: size <= MAX_SHARP_ANGLE ? `sharp-${side}` : 'u-turn' };
}

/** Returns the words that name the way which a turn enters, such as " onto Mill Lane", or an empty string. */
function describeEnteredWay({ leg: { edge }, previousLeg: { edge: previousEdge } }: Turn): string {
  const { kind, structure } = edge.type;
  const previousKind = previousEdge.type.kind;
  if (edge.name) {
    const isSameName = edge.name === previousEdge.name;
    if (kind === 'sidewalk') return isSameName && previousKind === 'sidewalk' ? '' : ` along ${edge.name}`;
    const isSameWay = isSameName && isRoadway(kind) === isRoadway(previousKind);
    return ` ${isSameWay ? 'to stay on' : 'onto'} ${edge.name}`;
  }
  if (structure && structure !== previousEdge.type.structure) {
    return structure === 'bridge' ? ' onto the bridge' : ' into the tunnel';
  }
  return '';
}

function getDeparturePhrase(leg: Leg): Phrase {
  const { name, type } = leg.edge;
  const verb = leg.traversal.isDismounted ? 'walk your bike' : 'head';
  const way = name ? ` ${type.kind === 'sidewalk' ? 'along' : 'on'} ${name}` : '';
  const text = `${verb} ${getCompassDirection(getDepartureBearing(leg))}${way}`;
  return { text, maneuver: 'depart', isNamed: way !== '' };
}

function describeStairs({ edge, isForward, traversal }: Leg, staircaseCount: number, isBikeNamed: boolean): string {
  const { incline } = edge.type;
  const direction = incline && staircaseCount === 1 && ((incline === 'up') === isForward ? 'up' : 'down');
  const stairs = staircaseCount === 1 ? 'the stairs' : `${staircaseCount} sets of stairs`;
  if (traversal.isDismounted) return `carry ${isBikeNamed ? 'it' : 'your bike'} ${direction || 'over'} ${stairs}`;
  return direction ? `take ${stairs} ${direction}` : `take ${stairs}`;
}

/** `previous` is the instruction before this one in the same sentence. */
export function getPhrase(instruction: Instruction, previous?: Instruction): Phrase {
  switch (instruction.kind) {
    case 'depart':
      return getDeparturePhrase(instruction.leg);
    case 'turn': {
      const { text, maneuver } = describeAngle(instruction);
      const isJustNamed = previous?.kind === 'cross' && previous.street === instruction.leg.edge.name;
      const way = isJustNamed ? '' : describeEnteredWay(instruction);
      return { text: text + way, maneuver, isNamed: way !== '' };
    }
    case 'cross':
      return { text: `cross ${instruction.street}`, maneuver: 'cross', isNamed: true };
    case 'stairs': {
      const text = describeStairs(instruction.leg, instruction.staircaseCount, previous?.kind === 'dismount');
      return { text, maneuver: 'stairs', isNamed: false };
    }
    case 'dismount':
      return { text: 'walk your bike', maneuver: 'dismount', isNamed: false };
    case 'remount':
      return { text: 'get on your bike', maneuver: 'remount', isNamed: false };
  }
}
