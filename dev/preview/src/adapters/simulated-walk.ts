import {
  createPlane,
  getLineLengthM,
  getPoint,
  getPositionAlongLine,
  type Position,
} from '@campus-helper/core/geo/plane';
import { getPreviewSettings, subscribeToPreviewSettings, updatePreviewSettings } from '../preview-settings';

const STEP_INTERVAL_MS = 250;

let walkableRoute: Position[] | null = null;
let isWalking = false;

/** The map reports the route that it draws, which is the one that the next walk follows. */
export function setWalkableRoute(route: Position[] | null): void {
  walkableRoute = route;
}

async function walkRoute(route: Position[]): Promise<void> {
  const plane = createPlane(getPoint(route, 0)[0]);
  const lengthM = getLineLengthM(plane, route);
  let offsetM = 0;
  while (offsetM < lengthM && getPreviewSettings().walkSpeedMPerS > 0) {
    offsetM = Math.min(lengthM, offsetM + (getPreviewSettings().walkSpeedMPerS * STEP_INTERVAL_MS) / 1000);
    const [lat, lon] = getPositionAlongLine(plane, route, offsetM);
    updatePreviewSettings({ position: { lat, lon } });
    await new Promise((resolve) => setTimeout(resolve, STEP_INTERVAL_MS));
  }
}

async function startRequestedWalk(route: Position[] | null): Promise<void> {
  if (isWalking || getPreviewSettings().walkSpeedMPerS === 0) return;
  isWalking = true;
  if (route) await walkRoute(route);
  updatePreviewSettings({ walkSpeedMPerS: 0 });
  isWalking = false;
}

/** Moves the simulated position along the drawn route whenever the controls set a walking speed. */
export function enableSimulatedWalks(): void {
  subscribeToPreviewSettings(() => void startRequestedWalk(walkableRoute));
}
