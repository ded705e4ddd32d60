import type { Content } from '@campus-helper/core/content/schema';
import type { Page } from 'playwright-core';
import type { PreviewSettings } from '../../dev/preview/src/preview-settings';

export const SCENE_TIME = '2026-12-02T19:35';

/** One screen in one state. Each file in scenes/ exports a list of them as its default. */
export interface Scene {
  /** The file name without its extension, such as "diary-empty". */
  name: string;
  /** The wall-clock time on campus; `SCENE_TIME` by default. */
  time?: string;
  settings?: Partial<PreviewSettings>;
  /** The scene holds back image requests, so the capture does not wait for them. */
  hasStalledImages?: boolean;
  /** Launches the app with `page.goto`, reaches the state and waits for it. It must work on any campus's `content`. */
  open(page: Page, content: Content): Promise<void>;
}

/** Leaves every request for `pathname` unanswered, which holds a screen in its loading state. */
export async function stallRequests(page: Page, pathname: string): Promise<void> {
  await page.route(
    (url) => url.pathname === pathname,
    () => undefined,
  );
}

/** Answers every request for `pathname` with `json`. */
export async function replaceResponse(page: Page, pathname: string, json: unknown, status = 200): Promise<void> {
  await page.route(
    (url) => url.pathname === pathname,
    (route) => route.fulfill({ status, json, headers: { 'access-control-allow-origin': '*' } }),
  );
}
