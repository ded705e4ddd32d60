import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { DateTime } from 'luxon';
import { chromium, type Browser, type Page } from 'playwright-core';
import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '../../dev/preview/src/preview-settings';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** A development server compiles the bundle during the first navigation. */
const NAVIGATION_TIMEOUT_MS = 180_000;

/** The screens, with their status bar and home bar, of a current iPhone, the smallest one, and a tablet. */
export const SCREENS = {
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  820: { height: 1180, insets: { top: 24, bottom: 20 } },
};

export interface BrowserPhoneOptions {
  previewUrl: string;
  apiUrl: string;
  /** The wall-clock time in `timeZone`. */
  time: string;
  timeZone: string;
  width?: keyof typeof SCREENS;
  settings?: Partial<PreviewSettings>;
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = directories.flatMap((directory) => CHROMIUM_NAMES.map((name) => join(directory, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return path;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // No host name resolves, so a page can reach loopback only.
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  });
}

/** Opens a blank page with empty storage. `page.goto('/diary')` then launches the app. Dialogs are accepted. */
export async function openBrowserPhone(browser: Browser, options: BrowserPhoneOptions): Promise<Page> {
  const { previewUrl, apiUrl, time, timeZone, width = 390 } = options;
  const clockOffsetMs = DateTime.fromISO(time, { zone: timeZone }).diffNow().toMillis();
  const settings = JSON.stringify({ apiUrl, clockOffsetMs, timeZone, ...options.settings });
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width, height: SCREENS[width].height },
    deviceScaleFactor: 2,
    hasTouch: true,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: [{ name: PREVIEW_SETTINGS_KEY, value: settings }] }],
    },
  });
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const page = await context.newPage();
  page.on('dialog', (dialog) => void dialog.accept());
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SCREENS[width].insets });
  return page;
}

/** Does what the preview's controls do. A change of the clock takes effect at the next `page.goto`. */
export async function changePreviewSettings(page: Page, changes: Partial<PreviewSettings>): Promise<void> {
  await page.evaluate(
    ([key, newSettings]) => {
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...newSettings }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [PREVIEW_SETTINGS_KEY, changes] as const,
  );
}
