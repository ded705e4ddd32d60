import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import type { LocationPermission, LocationProvider, PositionListener } from '../../apps/mobile/src/adapters/location';

/** The phone's location services. Set its fields before launching the app. */
export class FakeLocation implements LocationProvider {
  permission: LocationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptAnswer: LocationPermission = 'granted';
  /** Null simulates a phone that cannot determine its position. */
  position: Coordinates | null = null;
  promptCount = 0;
  openSettingsCount = 0;
  readonly listeners = new Set<PositionListener>();

  readonly getPermission = async () => this.permission;

  readonly requestPermission = async () => {
    if (this.permission === 'undetermined') {
      this.promptCount++;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  };

  readonly getPosition = async () => {
    if (!this.position) throw new Error('FakeLocation.position is null');
    return this.position;
  };

  readonly watchPosition = (listener: PositionListener) => {
    this.listeners.add(listener);
    this.getPosition().then(listener.onPosition, listener.onError);
    return () => void this.listeners.delete(listener);
  };

  readonly openSettings = () => void this.openSettingsCount++;

  moveTo(position: Coordinates): void {
    this.position = position;
    this.listeners.forEach((listener) => listener.onPosition(position));
  }
}
