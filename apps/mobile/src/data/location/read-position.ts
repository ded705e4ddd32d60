import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import type { LocationProvider } from '../../adapters/location';

/** Indoors, a phone can search for a position without ever giving up. */
const POSITION_TIMEOUT_MS = 10_000;

/** Resolves to null when the phone cannot determine its position in time. */
export function readPosition(locationProvider: LocationProvider): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    locationProvider
      .getPosition()
      .then(
        ({ lat, lon }) => resolve({ lat, lon }),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
}
