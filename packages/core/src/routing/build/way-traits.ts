import type { OsmTags } from '../../osm/osm-data';
import type { Surface, WayKind, WayType } from '../graph';

/** `restricted` is open to those who have business there, so it is no shortcut. */
export type Permission = 'open' | 'restricted' | 'closed';

/** What the tags of a way mean for routing. */
export interface WayTraits extends Omit<WayType, 'traversals'> {
  walking: Permission;
  riding: Permission;
  /** The only direction in which a bike may be ridden. */
  ridingDirection: 'forward' | 'backward' | null;
  isStepFree: boolean;
  /** A roadway whose sidewalk is not mapped as a way of its own. */
  hasSidewalk: boolean;
  hasBikeLane: boolean;
}

export type BarrierTraits = Pick<WayTraits, 'walking' | 'riding' | 'isStepFree'>;

function createLookup<Value extends string>(keysByValue: Record<Value, string[]>) {
  const entries = Object.entries<string[]>(keysByValue);
  const values = new Map(entries.flatMap(([value, keys]) => keys.map((key) => [key, value as Value])));
  return (key: string | undefined) => values.get(key ?? '');
}

const findHighwayKind = createLookup({
  path: ['footway', 'path', 'pedestrian', 'track', 'bridleway', 'corridor', 'platform', 'elevator'],
  cycleway: ['cycleway'],
  stairs: ['steps'],
  'service-road': ['service', 'living_street'],
  street: ['residential', 'unclassified', 'road', 'tertiary', 'tertiary_link'],
  'main-road': ['secondary', 'secondary_link', 'primary', 'primary_link', 'trunk', 'trunk_link'],
});

const findPermission = createLookup({
  open: ['yes', 'designated', 'permissive', 'official', 'public'],
  restricted: ['destination', 'customers', 'delivery', 'permit', 'students', 'discouraged', 'use_sidepath'],
  closed: ['no', 'private', 'dismount', 'military', 'emergency', 'agricultural', 'forestry'],
});

const findSurface = createLookup({
  unpaved: [
    ...['unpaved', 'compacted', 'fine_gravel', 'gravel', 'pebblestone', 'woodchips', 'sand'],
    ...['ground', 'dirt', 'earth', 'mud', 'grass'],
  ],
  rough: ['cobblestone', 'unhewn_cobblestone', 'sett', 'grass_paver', 'rock', 'stepping_stones'],
});

const ROUGH_SMOOTHNESS = ['bad', 'very_bad', 'horrible', 'very_horrible', 'impassable'];
const HIGHWAYS_WITHOUT_RIDING = ['footway', 'pedestrian', 'bridleway', 'corridor', 'platform', 'elevator'];
const SOLID_BARRIERS = ['wall', 'fence', 'hedge', 'retaining_wall', 'ditch', 'guard_rail', 'debris'];
const BARRIERS_WITH_STEPS = ['stile', 'turnstile', 'full-height_turnstile', 'kissing_gate', 'step'];

function hasValue(tags: OsmTags, keys: string[], values: string[]): boolean {
  return keys.some((key) => values.includes(tags[key] ?? ''));
}

function getKind(tags: OsmTags): WayKind | undefined {
  const kind = findHighwayKind(tags.highway);
  if (kind !== 'path' && kind !== 'cycleway') return kind;
  if (hasValue(tags, ['footway', 'path', 'cycleway'], ['crossing', 'traffic_island'])) return 'crossing';
  if (kind === 'path' && (tags.footway === 'sidewalk' || tags.is_sidepath === 'yes')) return 'sidewalk';
  return kind;
}

function getSurface(tags: OsmTags): Surface {
  const surface = findSurface(tags.surface);
  if (surface) return surface;
  if (ROUGH_SMOOTHNESS.includes(tags.smoothness ?? '')) return 'rough';
  const isUnpavedByDefault = (tags.highway === 'track' && tags.tracktype !== 'grade1') || tags.informal === 'yes';
  return isUnpavedByDefault && !tags.surface ? 'unpaved' : 'paved';
}

function getWalkingPermission(tags: OsmTags): Permission {
  const permission = findPermission(tags.foot) ?? findPermission(tags.access) ?? 'open';
  // A building can be locked, so a route passes through one only when that saves much.
  const isIndoors = tags.highway === 'corridor' || tags.indoor === 'yes';
  return permission === 'open' && isIndoors ? 'restricted' : permission;
}

function getRidingPermission(tags: OsmTags, kind: WayKind): Permission {
  if (kind === 'stairs') return 'closed';
  const isForPedestrians = kind !== 'crossing' && HIGHWAYS_WITHOUT_RIDING.includes(tags.highway ?? '');
  return findPermission(tags.bicycle) ?? (isForPedestrians ? 'closed' : getVehiclePermission(tags));
}

function getVehiclePermission(tags: OsmTags): Permission {
  return findPermission(tags.vehicle) ?? findPermission(tags.access) ?? 'open';
}

function getRidingDirection(tags: OsmTags): WayTraits['ridingDirection'] {
  if (tags.cycleway?.startsWith('opposite')) return null;
  const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  const oneway = tags['oneway:bicycle'] ?? tags.oneway ?? (isRoundabout ? 'yes' : 'no');
  if (['yes', 'true', '1'].includes(oneway)) return 'forward';
  return oneway === '-1' || oneway === 'reverse' ? 'backward' : null;
}

function getStructure(tags: OsmTags): WayTraits['structure'] {
  if (tags.bridge && tags.bridge !== 'no') return 'bridge';
  return tags.tunnel === 'yes' ? 'tunnel' : null;
}

/** Returns `null` for a way that nobody walks or bikes on, such as a motorway or a building's outline. */
export function getWayTraits(tags: OsmTags): WayTraits | null {
  const kind = getKind(tags);
  if (!kind || tags.motorroad === 'yes') return null;
  const listSideKeys = (key: string) => [key, `${key}:both`, `${key}:left`, `${key}:right`];
  return {
    kind,
    surface: getSurface(tags),
    structure: getStructure(tags),
    incline: kind === 'stairs' && (tags.incline === 'up' || tags.incline === 'down') ? tags.incline : null,
    walking: getWalkingPermission(tags),
    riding: getRidingPermission(tags, kind),
    ridingDirection: getRidingDirection(tags),
    isStepFree: kind !== 'stairs' && tags.wheelchair !== 'no',
    hasSidewalk: hasValue(tags, listSideKeys('sidewalk'), ['yes', 'both', 'left', 'right']),
    hasBikeLane: hasValue(tags, listSideKeys('cycleway'), ['lane', 'track']),
  };
}

/** Returns `null` for a node that hinders nobody. */
export function getBarrierTraits(tags: OsmTags): BarrierTraits | null {
  const hasSteps = BARRIERS_WITH_STEPS.includes(tags.barrier ?? '') || tags.highway === 'steps';
  const isStepFree = tags.wheelchair === 'yes' || (tags.wheelchair !== 'no' && !hasSteps);
  if (!tags.barrier && !tags.entrance) return isStepFree ? null : { walking: 'open', riding: 'open', isStepFree };

  const isShut = SOLID_BARRIERS.includes(tags.barrier ?? '') || tags.locked === 'yes';
  const access = findPermission(tags.access) ?? (isShut ? 'closed' : 'open');
  const walking = findPermission(tags.foot) ?? access;
  const riding = findPermission(tags.bicycle) ?? (hasSteps ? 'closed' : (findPermission(tags.vehicle) ?? access));
  return walking === 'open' && riding === 'open' && isStepFree ? null : { walking, riding, isStepFree };
}

/** Returns the traits of the piece of a way that passes a barrier. */
export function applyBarrier(way: WayTraits, barrier: BarrierTraits): WayTraits {
  const getStricter = (first: Permission, second: Permission) =>
    first === 'open' || second === 'closed' ? second : first;
  return {
    ...way,
    walking: getStricter(way.walking, barrier.walking),
    riding: getStricter(way.riding, barrier.riding),
    isStepFree: way.isStepFree && barrier.isStepFree,
  };
}
