import { readdir, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import type { Page } from 'playwright-core';
import { launchBrowser, openBrowserPhone, type SCREENS } from '../browser/browser-phone';
import { startPreviewServer } from '../browser/preview-server';
import { createBackendEnvironment, REPOSITORY_ROOT } from '../support/backend-environment';
import { startServerProcess } from '../support/server-process';
import { findAccessibilityViolations } from './accessibility';
import { writeContactSheet } from './contact-sheet';
import { SCENE_TIME, type Scene } from './scene';

const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, 'screenshots');
const SETTLE_MS = 400;
const SCENES_PER_SHEET = 5;

const COLOR_SCHEMES = ['light', 'dark'] as const;

interface Device {
  width: keyof typeof SCREENS;
  textSize: number;
}

const DEVICES: Record<string, Device> = {
  '390': { width: 390, textSize: 1 },
  '320': { width: 320, textSize: 1 },
  'large-text': { width: 390, textSize: 2 },
  tablet: { width: 820, textSize: 1 },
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
  options: { device: { type: 'string', multiple: true, default: ['390', '320'] } },
});
const devices = values.device.map((name) => {
  const device = DEVICES[name];
  if (!device) throw new Error(`--device must be one of ${Object.keys(DEVICES).join(', ')}; received "${name}"`);
  return { name, ...device };
});
const scenes = await loadScenes(positionals);

const { variables, content, dispose } = await createBackendEnvironment({
  campusDirectory: process.env.CAMPUS_DIRECTORY || undefined,
});
const preview = await startPreviewServer();
const backend = await startServerProcess('dev/server/main.ts', { ...variables, LOG_LEVEL: 'info' });
const browser = await launchBrowser();

function getImagePath(deviceName: string, colorScheme: string, imageName: string): string {
  return join(OUTPUT_DIRECTORY, `${deviceName}-${colorScheme}`, `${imageName}.png`);
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() => [...document.images].every((image) => image.complete || image.loading === 'lazy'));
}

/** Reports a state that was not reached, page errors and accessibility violations, and fails the run for each. */
async function captureScene(scene: Scene, device: Device & { name: string }): Promise<void> {
  function reportProblem(problem: string): void {
    console.error(`${device.name}/${scene.name}: ${problem}`);
    process.exitCode = 1;
  }

  const page = await openBrowserPhone(browser, {
    previewUrl: preview.url,
    apiUrl: backend.url,
    time: scene.time ?? SCENE_TIME,
    timeZone: content.campus.timeZone,
    width: device.width,
    settings: { textSize: device.textSize, ...scene.settings },
  });
  page.on('pageerror', (error) => reportProblem(`page error: ${error.message}`));
  await scene.open(page, content).catch((error: Error) => reportProblem(`not reached: ${error.message}`));

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    if (!scene.hasStalledImages) await waitForImages(page).catch((error: Error) => reportProblem(error.message));
    await page.screenshot({ path: getImagePath(device.name, colorScheme, scene.name) });
    for (const violation of await findAccessibilityViolations(page)) reportProblem(`${colorScheme}: ${violation}`);
  }
  await page.context().close();
}

async function writeContactSheets(deviceName: string, colorScheme: string): Promise<void> {
  const paths = scenes.map((scene) => getImagePath(deviceName, colorScheme, scene.name));
  for (let index = 0; index < paths.length; index += SCENES_PER_SHEET) {
    const sheetPath = getImagePath(deviceName, colorScheme, `_sheet-${index / SCENES_PER_SHEET + 1}`);
    await writeContactSheet(paths.slice(index, index + SCENES_PER_SHEET), sheetPath);
  }
}

try {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const limitConcurrency = pLimit(availableParallelism());
  for (const device of devices) {
    await limitConcurrency.map(scenes, (scene) => captureScene(scene, device));
    for (const colorScheme of COLOR_SCHEMES) await writeContactSheets(device.name, colorScheme);
    console.log(`${device.name}: ${scenes.length} states, light and dark, in ${OUTPUT_DIRECTORY}`);
  }
} finally {
  await Promise.all([browser.close(), preview.stop(), backend.terminate().then(dispose)]);
}
