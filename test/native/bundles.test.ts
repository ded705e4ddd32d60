import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readCampusContent, REPOSITORY_ROOT, SAMPLE_CAMPUS_DIRECTORY } from '../support/backend-environment';
import { runExpoCommand } from '../support/expo-command';
import { APP_DIRECTORY, RELEASE_VARIABLES, SECRET_VARIABLES } from './release-build';

const MAX_BUNDLE_BYTES = 8_500_000;
const REPORTED_PACKAGE_COUNT = 10;
const DEVELOPMENT_MODULE_PATTERN =
  /^\/?(dev|test|bench)\/|\.test\.|node_modules\/(sql\.js|leaflet|idb-keyval|react-native-web|react-dom)\//;

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

const outputDirectory = await mkdtemp(join(tmpdir(), 'campus-export-'));

beforeAll(async () => {
  // Metro caches inlined EXPO_PUBLIC_ values under TMPDIR, so this export must not share a cache with a real build.
  const TMPDIR = join(REPOSITORY_ROOT, 'node_modules/.cache/check-native');
  await mkdir(TMPDIR, { recursive: true });
  await runExpoCommand(APP_DIRECTORY, ['export', '--source-maps', '--output-dir', outputDirectory], {
    ...RELEASE_VARIABLES,
    TMPDIR,
  });
});
afterAll(() => rm(outputDirectory, { recursive: true }));

async function readExportedFile(platform: string, extension: string): Promise<Buffer> {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${directory} has no file that ends in ${extension}`);
  return readFile(join(directory, fileName));
}

async function readSourceMap(platform: string): Promise<SourceMap> {
  return JSON.parse(String(await readExportedFile(platform, '.hbc.map')));
}

function describeLargestPackages({ sources, sourcesContent }: SourceMap): string {
  const bytesByPackage = new Map<string, number>();
  for (const [index, path] of sources.entries()) {
    const name = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? 'the app';
    bytesByPackage.set(name, (bytesByPackage.get(name) ?? 0) + (sourcesContent[index]?.length ?? 0));
  }
  const largest = [...bytesByPackage].sort((first, second) => second[1] - first[1]).slice(0, REPORTED_PACKAGE_COUNT);
  return largest.map(([name, bytes]) => `${name} ${Math.round(bytes / 1000)} KB`).join(', ');
}

describe.each(['ios', 'android'])('the Hermes bundle for %s', (platform) => {
  test('is at most 8.5 MB', async () => {
    const { length } = await readExportedFile(platform, '.hbc');
    console.log(
      `${platform}: ${(length / 1e6).toFixed(2)} MB. By source size: ${describeLargestPackages(await readSourceMap(platform))}`,
    );

    expect(length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  test('contains no fake, test or preview library', async () => {
    const { sources } = await readSourceMap(platform);

    expect(sources.filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path))).toEqual([]);
  });

  test('contains no key and nothing of the sample campus', async () => {
    const bundle = await readExportedFile(platform, '.hbc');
    const { campus, halls } = await readCampusContent(SAMPLE_CAMPUS_DIRECTORY);
    const forbiddenTexts = [...Object.values(SECRET_VARIABLES), campus.name, ...halls.map((hall) => hall.name)];

    expect(forbiddenTexts.filter((text) => bundle.includes(text))).toEqual([]);
  });

  test("contains the backend's URL", async () => {
    expect((await readExportedFile(platform, '.hbc')).includes(RELEASE_VARIABLES.EXPO_PUBLIC_API_URL)).toBe(true);
  });

  test('contains the compiled styles', async () => {
    // Only NativeWind's compiled rules name a color variable with its prefix.
    expect((await readExportedFile(platform, '.hbc')).includes('--accentSurface')).toBe(true);
  });

  test('contains the polyfill that nanoid needs', async () => {
    const { sources } = await readSourceMap(platform);

    expect(sources).toContainEqual(expect.stringContaining('/react-native-get-random-values/'));
  });
});
