import { expect, test } from 'vitest';
import { readBuildSettings } from './build-settings';

test.each([undefined, '', 'http://api.example.edu', 'https://'])(
  'refuses a production build with the API URL %j',
  (url) => {
    const environment = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: url };

    expect(() => readBuildSettings(environment)).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
  },
);

test('refuses a local release build without an API URL', () => {
  expect(() => readBuildSettings({ NODE_ENV: 'production' })).toThrow('EXPO_PUBLIC_API_URL');
});

test('needs no variable for a development build', () => {
  expect(readBuildSettings({ EAS_BUILD_PROFILE: 'development' })).toEqual({
    appIdentifier: 'edu.example.campushelper',
  });
});

test('treats an empty maps key as none', () => {
  expect(readBuildSettings({ ANDROID_MAPS_API_KEY: '' }).androidMapsKey).toBeUndefined();
});
