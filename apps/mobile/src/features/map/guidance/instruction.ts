import type { RouteStep } from '@campus-helper/core/api/route';
import { getGuidanceProgress } from '@campus-helper/core/guidance/guidance';
import type { Trip } from './trip';

/** A turn is due about ten seconds before the traveler reaches it. */
const DUE_DISTANCE_M = { walk: 15, bike: 40 };
/** Until the traveler has come this far, the instruction says which way to set out. */
const DEPARTURE_DISTANCE_M = 15;

export type Instruction =
  | { kind: 'arrived' | 'locating' | 'rerouting' | 'off-route' | 'off-campus' }
  | {
      /** `upcoming` gives the distance to the step, `departure` the distance along it, and `due` means now. */
      kind: 'departure' | 'upcoming' | 'due';
      step: RouteStep;
      stepIndex: number;
      distanceM: number;
    };

/** Returns what the traveler should be told now. */
export function getInstruction({ route, guidance, position, reroute }: Trip): Instruction {
  if (guidance.status === 'arrived') return { kind: 'arrived' };
  if (!position) return { kind: 'locating' };
  if (reroute && !reroute.failure) return { kind: 'rerouting' };
  if (reroute) return { kind: reroute.failure === 'start_off_campus' ? 'off-campus' : 'off-route' };

  const { nextStepIndex, distanceToNextStepM: distanceM } = getGuidanceProgress(guidance);
  const isDue = distanceM <= DUE_DISTANCE_M[route.mode];
  const isDeparting = nextStepIndex === 1 && guidance.progressM < DEPARTURE_DISTANCE_M;
  const stepIndex = isDeparting && (!isDue || guidance.progressM === 0) ? 0 : nextStepIndex;
  const step = route.steps[stepIndex];
  if (!step) throw new Error(`stepIndex must be below ${route.steps.length}; received ${stepIndex}`);
  if (stepIndex === 0) return { kind: 'departure', step, stepIndex, distanceM };
  // Arrival has its own instruction, so the last step is never due.
  return { kind: isDue && step.maneuver !== 'arrive' ? 'due' : 'upcoming', step, stepIndex, distanceM };
}
