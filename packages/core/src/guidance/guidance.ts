import type { Route } from '../api/route';
import type { Coordinates } from '../geo/coordinates';
import { getPlaneDistanceM, toPosition, type Position } from '../geo/plane';
import { createTrack, getTrackBearing, getTrackPosition, listNearestPoints, matchPosition, type Track } from './track';

/** A position is on the route within this distance plus its reported accuracy. */
const BASE_TOLERANCE_M = 20;
const DEFAULT_ACCURACY_M = 10;
/** A less accurate position says nothing about which path the traveler is on. */
const MAX_ACCURACY_M = 60;
/** This many positions in a row must agree before the traveler is off the route, or before a jump ahead is final. */
const CONFIRMATION_COUNT = 4;
/** A step stays the next one until the traveler is this far past its maneuver. */
const STEP_PASSED_M = 4;
/** The arrival radius is the reported accuracy, within these limits. */
const MIN_ARRIVAL_RADIUS_M = 12;
const MAX_ARRIVAL_RADIUS_M = 25;

export interface PositionFix extends Coordinates {
  /** The radius of uncertainty that the phone reports. */
  accuracyM?: number | null;
}

export interface GuidanceState {
  /**
   * Request a new route when this becomes `off-route`, and start guidance again with it. Without a new route the
   * status returns to `on-route` when the traveler does. `arrived` is final.
   */
  status: 'on-route' | 'off-route' | 'arrived';
  track: Track;
  progressM: number;
  /** The lower bounds on the progress from the latest matched positions. Matching resumes at the smallest. */
  recentMinOffsetsM: number[];
  /** The number of positions in a row that did not match. */
  strayCount: number;
  /** The closest approach to the route so far; 0 once the traveler has been on it. */
  closestGapM: number;
}

/** What the screen shows. */
export interface GuidanceProgress {
  /** The index in `route.steps` of the upcoming maneuver. The step before it is in progress. */
  nextStepIndex: number;
  distanceToNextStepM: number;
  remainingDistanceM: number;
  remainingDurationS: number;
  /** The traveler's position on the route line, and the line's direction there in degrees from north. */
  position: Position;
  bearing: number;
}

export function startGuidance(route: Pick<Route, 'geometry' | 'steps'>): GuidanceState {
  const track = createTrack(route);
  const status = track.lengthM === 0 ? 'arrived' : 'on-route';
  return { status, track, progressM: 0, recentMinOffsetsM: [0], strayCount: 0, closestGapM: Infinity };
}

/** A route starts on a path, which can be far from someone indoors or on a lawn. Only moving away is straying. */
function addUnmatchedFix(state: GuidanceState, gapM: number, toleranceM: number): GuidanceState {
  const closestGapM = Math.min(state.closestGapM, gapM);
  // After a reroute the traveler goes on in the wrong direction for a while, before reading the new first step.
  const isNearStart = state.progressM <= toleranceM;
  const strayCount = gapM > closestGapM + (isNearStart ? 2 : 1) * toleranceM ? state.strayCount + 1 : 0;
  return { ...state, closestGapM, strayCount, status: strayCount >= CONFIRMATION_COUNT ? 'off-route' : state.status };
}

function hasArrived(track: Track, progressM: number, position: Position, accuracyM: number): boolean {
  const radiusM = Math.min(Math.max(accuracyM, MIN_ARRIVAL_RADIUS_M), MAX_ARRIVAL_RADIUS_M);
  const distanceToEndM = getPlaneDistanceM(track.plane, position, getTrackPosition(track, track.lengthM));
  return track.lengthM - progressM <= radiusM && distanceToEndM <= 2 * radiusM;
}

/** Returns the state after one more position. `fixes.reduce(updateGuidance, startGuidance(route))` replays a trip. */
export function updateGuidance(state: GuidanceState, fix: PositionFix): GuidanceState {
  // iOS reports a negative accuracy for an invalid position.
  const accuracyM = fix.accuracyM ?? DEFAULT_ACCURACY_M;
  const isUsable = accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M && Number.isFinite(fix.lat + fix.lon);
  if (state.status === 'arrived' || !isUsable) return state;

  const position = toPosition(fix);
  const toleranceM = BASE_TOLERANCE_M + accuracyM;
  const minOffsetM = Math.min(...state.recentMinOffsetsM);
  const points = listNearestPoints(state.track, position, minOffsetM);
  const match = matchPosition(points, { toleranceM, previousOffsetM: state.progressM });
  if (!match) return addUnmatchedFix(state, Math.min(...points.map(({ gapM }) => gapM)), toleranceM);

  // Noise must not move the progress back. A match that is farther back than noise explains undoes a false jump.
  const isNoise = match.offsetM < state.progressM && state.progressM - match.offsetM <= 2 * toleranceM;
  const progressM = isNoise ? state.progressM : match.offsetM;
  const isAtEnd = hasArrived(state.track, progressM, position, accuracyM);
  return {
    status: isAtEnd ? 'arrived' : 'on-route',
    track: state.track,
    progressM: isAtEnd ? state.track.lengthM : progressM,
    recentMinOffsetsM: [...state.recentMinOffsetsM, Math.max(minOffsetM, match.minOffsetM)].slice(-CONFIRMATION_COUNT),
    strayCount: 0,
    closestGapM: 0,
  };
}

function getRemainingDurationS({ steps }: Track, progressM: number): number {
  return steps.reduce((totalS, { startM, endM, durationS }) => {
    if (endM <= progressM) return totalS;
    return totalS + (startM >= progressM ? durationS : (durationS * (endM - progressM)) / (endM - startM));
  }, 0);
}

export function getGuidanceProgress({ track, progressM }: GuidanceState): GuidanceProgress {
  const lastIndex = track.steps.length - 1;
  const nextStepIndex = track.steps.findIndex(
    ({ startM }, index) =>
      index === lastIndex || (index > 0 && progressM < startM + STEP_PASSED_M && progressM < track.lengthM),
  );
  return {
    nextStepIndex,
    distanceToNextStepM: Math.max(0, (track.steps[nextStepIndex]?.startM ?? 0) - progressM),
    remainingDistanceM: track.lengthM - progressM,
    remainingDurationS: getRemainingDurationS(track, progressM),
    position: getTrackPosition(track, progressM),
    bearing: getTrackBearing(track, progressM),
  };
}
