type Environment = Record<string, string | undefined>;

export interface BuildSettings {
  /** The iOS bundle identifier and the Android package name. */
  appIdentifier: string;
  androidMapsKey: string | undefined;
  easProjectId: string | undefined;
}

const DEFAULT_APP_IDENTIFIER = 'edu.example.campushelper';

/** Reads the variables of a build, and throws when a production build would not reach its backend securely. */
export function readBuildSettings(environment: Environment): BuildSettings {
  const isProduction = environment.EAS_BUILD_PROFILE === 'production' || environment.NODE_ENV === 'production';
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  if (isProduction && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL in a production build; received "${apiUrl}"`);
  }
  return {
    appIdentifier: environment.APP_IDENTIFIER || DEFAULT_APP_IDENTIFIER,
    androidMapsKey: environment.ANDROID_MAPS_API_KEY || undefined,
    easProjectId: environment.EAS_PROJECT_ID || undefined,
  };
}
