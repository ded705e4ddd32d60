import type { PositionFix } from '@campus-helper/core/guidance/guidance';
import type { LocationPermission, LocationProvider } from '../../../../apps/mobile/src/adapters/location';
import { fetchCampus } from '../preview-backend';
import { getPreviewSettings, subscribeToPreviewSettings, updatePreviewSettings } from '../preview-settings';

const ACCURACY_M = 8;

function getPermission(): LocationPermission {
  const { isLocationDenied, isLocationRequested } = getPreviewSettings();
  if (!isLocationRequested) return 'undetermined';
  return isLocationDenied ? 'denied' : 'granted';
}

async function getPosition(): Promise<PositionFix> {
  const { lat, lon } = getPreviewSettings().position ?? (await fetchCampus());
  return { lat, lon, accuracyM: ACCURACY_M };
}

/** Reads the preview's controls. "Deny location" is the answer to the prompt, which the preview does not draw. */
export const locationProvider: LocationProvider = {
  getPermission: () => Promise.resolve(getPermission()),
  requestPermission() {
    updatePreviewSettings({ isLocationRequested: true });
    return Promise.resolve(getPermission());
  },
  getPosition,
  watchPosition({ onPosition, onError }) {
    const reportPosition = () => void getPosition().then(onPosition, onError);
    reportPosition();
    return subscribeToPreviewSettings(reportPosition);
  },
  openSettings: () => window.alert('A phone would open its settings. Here, use “Deny location” and restart the app.'),
};
