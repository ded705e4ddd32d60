import type { PositionFix } from '@campus-helper/core/guidance/guidance';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';
import { Linking } from 'react-native';
import type { LocationProvider } from '../adapters/location';

const LAST_KNOWN_POSITION_LIMITS = { maxAge: 15_000, requiredAccuracy: 50 };

function toPositionFix({ coords }: LocationObject): PositionFix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}

export const locationProvider: LocationProvider = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,

  async getPosition() {
    const location =
      (await getLastKnownPositionAsync(LAST_KNOWN_POSITION_LIMITS)) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }));
    return toPositionFix(location);
  },

  watchPosition({ onPosition, onError }) {
    const subscription = watchPositionAsync(
      { accuracy: Accuracy.Highest, timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: false },
      (location) => onPosition(toPositionFix(location)),
      onError,
    ).catch(onError);
    return () => void subscription.then((startedSubscription) => startedSubscription?.remove());
  },

  openSettings: () => void Linking.openSettings(),
};
