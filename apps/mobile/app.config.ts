import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Campus Helper',
  slug: 'campus-helper',
  scheme: 'campushelper',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
};

export default config;
