import type { Surface, Traversal, Traversals, WayKind, WayType } from '../graph';
import { BIKE_SPEED_M_PER_S, WALK_SPEED_M_PER_S } from '../speeds';
import type { WayTraits } from './way-traits';

const STAIRS_SPEED_M_PER_S = 0.7;
const SHARED_PATH_BIKE_SPEED_M_PER_S = 3.5;

// A cost of 1.5 per meter makes the router accept a detour of up to 50% to avoid that way.
const WALKING_COST_PER_M: Record<WayKind, number> = {
  path: 1,
  sidewalk: 1,
  crossing: 1.1,
  cycleway: 1,
  stairs: 1.2,
  'service-road': 1.35,
  street: 1.6,
  'main-road': 2.5,
};

const RIDING_COST_PER_M: Record<WayKind, number> = {
  cycleway: 1,
  street: 1.2,
  path: 1.3,
  'service-road': 1.35,
  sidewalk: 1.5,
  crossing: 1.7,
  'main-road': 1.8,
  stairs: Infinity,
};

const ROADWAY_WITH_SIDEWALK_COST_PER_M = 1.05;
const BIKE_LANE_COST_PER_M = 1.1;
const PUSHING_COST_FACTOR = 6;
const CARRYING_COST_FACTOR = 40;
const RESTRICTED_COST_FACTOR = 2;
const RIDING_SURFACE_COST_FACTOR: Record<Surface, number> = { paved: 1, rough: 1.2, unpaved: 1.5 };
const STEP_FREE_SURFACE_COST_FACTOR: Record<Surface, number> = { paved: 1, rough: 6, unpaved: 10 };

const CLOSED: Traversals = { forward: null, backward: null };

function getWalking({ kind, walking, hasSidewalk }: WayTraits): Traversal | null {
  if (walking === 'closed') return null;
  const costPerM = hasSidewalk ? ROADWAY_WITH_SIDEWALK_COST_PER_M : WALKING_COST_PER_M[kind];
  return {
    costPerM: costPerM * (walking === 'restricted' ? RESTRICTED_COST_FACTOR : 1),
    speedMPerS: kind === 'stairs' ? STAIRS_SPEED_M_PER_S : WALK_SPEED_M_PER_S,
    isDismounted: false,
  };
}

function getPushing(traits: WayTraits): Traversal | null {
  const walking = getWalking(traits);
  const costFactor = traits.kind === 'stairs' ? CARRYING_COST_FACTOR : PUSHING_COST_FACTOR;
  return walking && { ...walking, costPerM: walking.costPerM * costFactor, isDismounted: true };
}

function getRiding({ kind, riding, surface, hasBikeLane }: WayTraits): Traversal | null {
  if (riding === 'closed') return null;
  const costPerM = hasBikeLane ? BIKE_LANE_COST_PER_M : RIDING_COST_PER_M[kind];
  const isSharedWithPedestrians = kind === 'path' || kind === 'sidewalk' || kind === 'crossing';
  return {
    costPerM: costPerM * RIDING_SURFACE_COST_FACTOR[surface] * (riding === 'restricted' ? RESTRICTED_COST_FACTOR : 1),
    speedMPerS: isSharedWithPedestrians ? SHARED_PATH_BIKE_SPEED_M_PER_S : BIKE_SPEED_M_PER_S,
    isDismounted: false,
  };
}

function getBikeTraversals(traits: WayTraits): Traversals {
  const pushing = getPushing(traits);
  const ridingOrPushing = getRiding(traits) ?? pushing;
  return {
    forward: traits.ridingDirection === 'backward' ? pushing : ridingOrPushing,
    backward: traits.ridingDirection === 'forward' ? pushing : ridingOrPushing,
  };
}

function getStepFreeTraversals({ isStepFree, surface }: WayTraits, { forward, backward }: Traversals): Traversals {
  if (!isStepFree) return CLOSED;
  const addSurfaceCost = (traversal: Traversal | null) =>
    traversal && { ...traversal, costPerM: traversal.costPerM * STEP_FREE_SURFACE_COST_FACTOR[surface] };
  return { forward: addSurfaceCost(forward), backward: addSurfaceCost(backward) };
}

export function getWayType(traits: WayTraits): WayType {
  const { kind, surface, structure, incline } = traits;
  const walking = getWalking(traits);
  const walk = { forward: walking, backward: walking };
  const bike = getBikeTraversals(traits);
  return {
    kind,
    surface,
    structure,
    incline,
    traversals: {
      walk,
      'walk-step-free': getStepFreeTraversals(traits, walk),
      bike,
      'bike-step-free': getStepFreeTraversals(traits, bike),
    },
  };
}
