import type { PositionFix } from '@campus-helper/core/guidance/guidance';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface PositionListener {
  onPosition: (position: PositionFix) => void;
  /** The phone cannot determine a position, for example because its location services are off. */
  onError: () => void;
}

/** The phone's location, in the foreground only. */
export interface LocationProvider {
  /** Never shows a prompt. */
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system's prompt, unless the system has recorded a final answer. */
  requestPermission: () => Promise<LocationPermission>;
  /** Never shows a prompt. Rejects when the phone cannot determine a position. */
  getPosition: () => Promise<PositionFix>;
  /** Reports the position about once a second. Returns a function that stops the updates. */
  watchPosition: (listener: PositionListener) => () => void;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings: () => void;
}
