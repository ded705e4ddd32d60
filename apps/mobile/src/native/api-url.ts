import Constants from 'expo-constants';

const DEVELOPMENT_BACKEND_PORT = 3000;

/** Returns EXPO_PUBLIC_API_URL, or the backend on the computer that serves a development build its bundle. */
export function getApiUrl(): string {
  const configuredUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof configuredUrl === 'string' && configuredUrl) return configuredUrl.replace(/\/+$/, '');

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('EXPO_PUBLIC_API_URL must be set for a build that does not run from Metro');
  return `http://${metroAddress.replace(/:\d+$/, '')}:${DEVELOPMENT_BACKEND_PORT}`;
}
