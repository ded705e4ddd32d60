import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { REPOSITORY_ROOT } from '../support/backend-environment';
import { runExpoCommand } from '../support/expo-command';
import { APP_DIRECTORY, RELEASE_VARIABLES, SECRET_VARIABLES } from './release-build';

const GENERATED_DIRECTORIES = ['android', 'ios', 'node_modules', '.expo'];

const projectDirectory = await mkdtemp(join(tmpdir(), 'campus-prebuild-'));
const androidDirectory = join(projectDirectory, 'android/app/src/main');

beforeAll(async () => {
  const filter = (path: string) => !GENERATED_DIRECTORIES.includes(relative(APP_DIRECTORY, path));
  await cp(APP_DIRECTORY, projectDirectory, { recursive: true, filter });
  await symlink(join(REPOSITORY_ROOT, 'node_modules'), join(projectDirectory, 'node_modules'));
  await runExpoCommand(projectDirectory, ['prebuild', '--no-install'], RELEASE_VARIABLES);
});
afterAll(() => rm(projectDirectory, { recursive: true }));

test('a production build fails without EXPO_PUBLIC_API_URL', async () => {
  const command = runExpoCommand(APP_DIRECTORY, ['config'], { ...RELEASE_VARIABLES, EXPO_PUBLIC_API_URL: '' });

  await expect(command).rejects.toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
});

describe('Info.plist', () => {
  async function readInfoPlist() {
    return plist.parse(await readFile(join(projectDirectory, 'ios/CampusHelper/Info.plist'), 'utf8'));
  }

  test('has usage strings only for what the app uses', async () => {
    const keys = Object.keys(await readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    // The development client adds the local network key, and a build phase removes it from a release.
    expect(keys.sort()).toEqual([
      'NSCalendarsUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('has no background mode', async () => {
    expect(await readInfoPlist()).not.toHaveProperty('UIBackgroundModes');
  });

  test('may query the tel scheme', async () => {
    expect((await readInfoPlist()).LSApplicationQueriesSchemes).toEqual(['tel']);
  });

  test('registers the scheme of deep links', async () => {
    expect((await readInfoPlist()).CFBundleURLTypes[0].CFBundleURLSchemes).toContain('campushelper');
  });

  test('forbids plain HTTP to the internet', async () => {
    expect((await readInfoPlist()).NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('follows the system color scheme', async () => {
    expect((await readInfoPlist()).UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android project', () => {
  function readManifest() {
    return AndroidConfig.Manifest.readAndroidManifestAsync(join(androidDirectory, 'AndroidManifest.xml'));
  }

  test('requests only the permissions that the app uses', async () => {
    const { manifest } = await readManifest();
    const permissions = manifest['uses-permission']?.filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(permissions?.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('may query the dialer', async () => {
    const { manifest } = await readManifest();

    expect(manifest.queries.flatMap((query) => query.intent)).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'tel' } }],
    });
  });

  test.each([
    { attribute: 'android:fullBackupContent', resourceName: 'backup_rules' },
    { attribute: 'android:dataExtractionRules', resourceName: 'data_extraction_rules' },
  ])('backs up only user.db by $attribute', async ({ attribute, resourceName }) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
    const rules = await readFile(join(androidDirectory, `res/xml/${resourceName}.xml`), 'utf8');

    expect(application.$[attribute]).toBe(`@xml/${resourceName}`);
    expect(new Set(rules.match(/<include .*>/g))).toEqual(new Set(['<include domain="database" path="user.db"/>']));
  });

  test('takes the maps key from the environment', async () => {
    const key = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      await readManifest(),
      'com.google.android.geo.API_KEY',
    );

    expect(key).toBe(SECRET_VARIABLES.ANDROID_MAPS_API_KEY);
  });

  test('registers the scheme of deep links', async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest())).toContain('campushelper');
  });

  test('takes the package name from the environment', async () => {
    const buildFile = await readFile(join(projectDirectory, 'android/app/build.gradle'), 'utf8');

    expect(buildFile).toContain(`applicationId '${RELEASE_VARIABLES.APP_IDENTIFIER}'`);
  });

  test('has an adaptive icon with a monochrome form', async () => {
    expect(await readFile(join(androidDirectory, 'res/mipmap-anydpi-v26/ic_launcher.xml'), 'utf8')).toContain(
      '<monochrome',
    );
  });

  test('has a splash image for dark mode', () => {
    expect(existsSync(join(androidDirectory, 'res/drawable-night-xxhdpi/splashscreen_logo.png'))).toBe(true);
  });
});
