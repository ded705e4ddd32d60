export const PREVIEW_SETTINGS_KEY = 'preview-settings';

/** The state of the simulated phone. It lives in localStorage, which the controls and the app's frame share. */
export interface PreviewSettings {
  /** Overrides EXPO_PUBLIC_API_URL. */
  apiUrl: string | null;
  /** The simulated time minus the real time. */
  clockOffsetMs: number;
  timeZone: string;
  isOffline: boolean;
  isDialingDisabled: boolean;
  isLocationDenied: boolean;
  /** False until the app has asked for the permission. */
  isLocationRequested: boolean;
  /** Null is the center of the campus. */
  position: { lat: number; lon: number } | null;
  /** Directions come from the fixed-route fake, not from the backend. */
  isRouteFixed: boolean;
  /** Above 0, the position moves along the route on the map. It returns to 0 at the route's end. */
  walkSpeedMPerS: number;
  /** 1 is the default size and 2 is 200%. */
  textSize: number;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  apiUrl: null,
  clockOffsetMs: 0,
  timeZone: 'system',
  isOffline: false,
  isDialingDisabled: false,
  isLocationDenied: false,
  isLocationRequested: false,
  position: null,
  isRouteFixed: false,
  walkSpeedMPerS: 0,
  textSize: 1,
};

export function getPreviewSettings(): PreviewSettings {
  const storedSettings = JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}') as Partial<PreviewSettings>;
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify({ ...getPreviewSettings(), ...changes }));
  // The browser sends this event only to other frames.
  window.dispatchEvent(new StorageEvent('storage', { key: PREVIEW_SETTINGS_KEY }));
}

export function subscribeToPreviewSettings(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
