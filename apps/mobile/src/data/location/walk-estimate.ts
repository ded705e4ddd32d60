import { getDistanceM, type Coordinates } from '@campus-helper/core/geo/coordinates';
import { WALK_SPEED_M_PER_S } from '@campus-helper/core/routing/speeds';

/** The typical ratio of a campus route's length to the straight line between its ends. */
const DETOUR_FACTOR = 1.3;
/** From farther away, nobody decides by the walking time. */
const MAX_ESTIMATE_MINUTES = 45;

/** Estimates the walk from the straight-line distance. Returns null without a position, or far from `destination`. */
export function estimateWalkMinutes(position: Coordinates | null, destination: Coordinates): number | null {
  if (!position) return null;
  const durationS = (getDistanceM(position, destination) * DETOUR_FACTOR) / WALK_SPEED_M_PER_S;
  const minutes = Math.max(1, Math.round(durationS / 60));
  return minutes <= MAX_ESTIMATE_MINUTES ? minutes : null;
}

/** Returns "about 6 min". */
export function formatWalkEstimate(minutes: number): string {
  return `about ${minutes} min`;
}
