// Expo compiles only this file; tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { readBuildSettings } from './config/build-settings';
import { withBackupRules } from './config/with-backup-rules';
import { withDialerQuery } from './config/with-dialer-query';
import { version } from './package.json';
import { COLORS } from './src/ui/tokens';

const { appIdentifier, androidMapsKey, easProjectId } = readBuildSettings(process.env);

const config: ExpoConfig = {
  name: 'Campus Helper',
  slug: 'campus-helper',
  version,
  scheme: 'campushelper',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.accent,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appIdentifier,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/logo-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: appIdentifier,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.light.accent,
    },
    // Libraries and Expo's template declare these. The system's own dialogs add events and pick files.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo-light.png',
        imageWidth: 160,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/logo-dark.png', backgroundColor: COLORS.dark.background },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location shows you on the campus map and starts directions from where you are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        // Only iOS 16 asks; later versions show the event dialog without a permission.
        calendarPermission: 'Campus Helper adds the academic dates that you choose to your calendar.',
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    // Google's map view crashes the app when the manifest has no key.
    hasAndroidMapsKey: androidMapsKey !== undefined,
    ...(easProjectId && { eas: { projectId: easProjectId } }),
  },
};

export default withBackupRules(withDialerQuery(config));
