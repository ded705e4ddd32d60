import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../support/backend-environment';

export const APP_DIRECTORY = join(REPOSITORY_ROOT, 'apps/mobile');

/** Marker values: the bundles must contain none of them. */
export const SECRET_VARIABLES = {
  ANDROID_MAPS_API_KEY: 'marker-android-maps-key',
  WEATHERBUG_API_KEY: 'marker-weatherbug-key',
  X_BEARER_TOKEN: 'marker-x-bearer-token',
};

export const RELEASE_VARIABLES = {
  ...SECRET_VARIABLES,
  APP_IDENTIFIER: 'edu.example.releasecheck',
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.edu',
  NODE_ENV: 'production',
};
