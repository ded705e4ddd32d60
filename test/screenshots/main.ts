import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { DateTime } from 'luxon';
import { launchBrowser, openBrowserPhone, type SCREENS } from '../browser/browser-phone';
import { startPreviewServer } from '../browser/preview-server';
import { createBackendEnvironment, REPOSITORY_ROOT } from '../support/backend-environment';
import { startServerProcess } from '../support/server-process';
import { findAccessibilityViolations } from './accessibility';
import { writeContactSheet } from './contact-sheet';
import { SCENE_TIME, type Scene } from './scene';

const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, 'screenshots');
const SETTLE_MS = 500;
const SCENES_PER_SHEET = 5;

interface Variant {
  width: keyof typeof SCREENS;
  colorScheme: 'light' | 'dark';
  textSize: number;
}

const VARIANTS: Record<string, Variant> = {
  '390-light': { width: 390, colorScheme: 'light', textSize: 1 },
  '390-dark': { width: 390, colorScheme: 'dark', textSize: 1 },
  '320-light': { width: 320, colorScheme: 'light', textSize: 1 },
  '320-dark': { width: 320, colorScheme: 'dark', textSize: 1 },
  'large-text': { width: 390, colorScheme: 'light', textSize: 2 },
  tablet: { width: 820, colorScheme: 'light', textSize: 1 },
};

async function loadScenes(namePrefixes: string[]): Promise<Scene[]> {
  const fileNames = await readdir(new URL('scenes', import.meta.url));
  const modules: { default: Scene[] }[] = await Promise.all(fileNames.map((name) => import(`./scenes/${name}`)));
  const scenes = modules.flatMap((module) => module.default);
  return scenes.filter(
    ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) } },
});
const variants = values.variant.map((name) => {
  const variant = VARIANTS[name];
  if (!variant) throw new Error(`--variant must be one of ${Object.keys(VARIANTS).join(', ')}; received "${name}"`);
  return { name, ...variant };
});
const scenes = await loadScenes(positionals);

const { variables, content, dispose } = await createBackendEnvironment({
  campusDirectory: process.env.CAMPUS_DIRECTORY || undefined,
});
const { timeZone } = content.campus;
const preview = await startPreviewServer();
const backend = await startServerProcess('dev/server/main.ts', {
  ...variables,
  LOG_LEVEL: 'info',
  SAMPLE_TIME: DateTime.fromISO(SCENE_TIME, { zone: timeZone }).toUTC().toISO() ?? undefined,
});
const browser = await launchBrowser();

/** Returns the scene's problems: a state that was not reached, page errors and accessibility violations. */
async function captureScene(scene: Scene, { width, colorScheme, textSize }: Variant, path: string): Promise<string[]> {
  const page = await openBrowserPhone(browser, {
    previewUrl: preview.url,
    apiUrl: backend.url,
    time: scene.time ?? SCENE_TIME,
    timeZone,
    width,
    colorScheme,
    settings: { textSize, ...scene.settings },
  });
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`page error: ${error.message}`));
  await scene.open(page, content).catch((error: Error) => problems.push(`not reached: ${error.message}`));
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path });
  problems.push(...(await findAccessibilityViolations(page)));
  await page.context().close();
  return problems;
}

async function captureVariant(variant: Variant & { name: string }): Promise<void> {
  const directory = join(OUTPUT_DIRECTORY, variant.name);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  const getPath = (scene: Scene) => join(directory, `${scene.name}.png`);

  for (const scene of scenes) {
    for (const problem of await captureScene(scene, variant, getPath(scene))) {
      console.error(`${variant.name}/${scene.name}: ${problem}`);
      process.exitCode = 1;
    }
  }
  for (let index = 0; index < scenes.length; index += SCENES_PER_SHEET) {
    const sheetPath = join(directory, `_sheet-${index / SCENES_PER_SHEET + 1}.png`);
    await writeContactSheet(scenes.slice(index, index + SCENES_PER_SHEET).map(getPath), sheetPath);
  }
  console.log(`${directory}: ${scenes.length} screenshots`);
}

try {
  await Promise.all(variants.map(captureVariant));
} finally {
  await Promise.all([browser.close(), preview.stop(), backend.terminate().then(dispose)]);
}
