import type { Maneuver } from '../../api/route';
import { isRoadway } from '../graph';
import type { Leg } from '../itinerary';
import { getDepartureBearing, type Instruction } from './instructions';

const COMPASS_DIRECTIONS = ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'];
const MAX_SLIGHT_ANGLE = 50;
const MAX_PLAIN_TURN_ANGLE = 135;
const MAX_SHARP_ANGLE = 168;

export interface Phrase {
  /** In lower case, so that it fits anywhere in a sentence. */
  text: string;
  maneuver: Maneuver;
  /** The text names a street or a feature, so it needs no landmark. */
  isNamed: boolean;
}

export function getCompassDirection(bearing: number): string {
  return COMPASS_DIRECTIONS[Math.round(bearing / 45) % COMPASS_DIRECTIONS.length] ?? 'north';
}

function describeAngle(angle: number): Omit<Phrase, 'isNamed'> {
  const side = angle < 0 ? 'left' : 'right';
  const size = Math.abs(angle);
  if (size <= MAX_SLIGHT_ANGLE) return { text: `bear ${side}`, maneuver: `slight-${side}` };
  if (size <= MAX_PLAIN_TURN_ANGLE) return { text: `turn ${side}`, maneuver: side };
  if (size <= MAX_SHARP_ANGLE) return { text: `turn sharply ${side}`, maneuver: `sharp-${side}` };
  return { text: 'turn around', maneuver: 'u-turn' };
}

/** Returns the words that name the way which a turn enters, such as " onto Mill Lane", or an empty string. */
function describeEnteredWay({ edge }: Leg, { edge: previousEdge }: Leg): string {
  const { kind, structure } = edge.type;
  if (edge.name && edge.name !== previousEdge.name) return ` ${kind === 'sidewalk' ? 'along' : 'onto'} ${edge.name}`;
  if (structure && structure !== previousEdge.type.structure) {
    return structure === 'bridge' ? ' onto the bridge' : ' into the tunnel';
  }
  const isSameSortOfWay = isRoadway(kind) === isRoadway(previousEdge.type.kind);
  return edge.name && isSameSortOfWay && kind !== 'sidewalk' ? ` to stay on ${edge.name}` : '';
}

function describeStairs({ edge, isForward, traversal }: Leg): string {
  const { incline } = edge.type;
  const direction = incline && ((incline === 'up') === isForward ? 'up' : 'down');
  if (traversal.isDismounted) return `carry your bike ${direction ?? 'over'} the stairs`;
  return direction ? `take the stairs ${direction}` : 'take the stairs';
}

export function getPhrase(instruction: Instruction): Phrase {
  const { leg } = instruction;
  switch (instruction.kind) {
    case 'depart': {
      const { name, type } = leg.edge;
      const way = name ? ` ${type.kind === 'sidewalk' ? 'along' : 'on'} ${name}` : '';
      const text = `head ${getCompassDirection(getDepartureBearing(leg))}${way}`;
      return { text, maneuver: 'depart', isNamed: way !== '' };
    }
    case 'turn': {
      const { text, maneuver } = describeAngle(instruction.angle);
      const way = describeEnteredWay(leg, instruction.previousLeg);
      return { text: text + way, maneuver, isNamed: way !== '' };
    }
    case 'keep': {
      const way = describeEnteredWay(leg, instruction.previousLeg);
      return { text: `keep ${instruction.side}${way}`, maneuver: `slight-${instruction.side}`, isNamed: way !== '' };
    }
    case 'cross':
      return { text: `cross ${instruction.street}`, maneuver: 'cross', isNamed: true };
    case 'stairs':
      return { text: describeStairs(leg), maneuver: 'stairs', isNamed: true };
    case 'dismount':
      return { text: 'walk your bike', maneuver: 'dismount', isNamed: false };
    case 'remount':
      return { text: 'ride again', maneuver: 'remount', isNamed: false };
  }
}
