import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';
import { launchBrowser, openBrowserPhone, type BrowserPhoneOptions } from '../browser/browser-phone';
import type { BackendOptions } from '../support/backend-environment';
import { startBackend, type Backend } from '../support/start-backend';

type PhoneOptions = Partial<Pick<BrowserPhoneOptions, 'time' | 'settings'>>;

/** Starts Chromium and the real backend for the tests of one file. Each test opens its own phone. */
export function setUpBrowserPhone(backendOptions?: BackendOptions) {
  let browser: Browser;
  let backend: Backend;

  beforeAll(async () => {
    [browser, backend] = await Promise.all([launchBrowser(), startBackend(backendOptions)]);
  });
  afterAll(() => Promise.all([browser.close(), backend.stop()]));

  return async function openPhone(options?: PhoneOptions): Promise<{ page: Page; backend: Backend }> {
    const page = await openBrowserPhone(browser, {
      previewUrl: inject('previewUrl'),
      apiUrl: backend.url,
      time: '2026-12-02T12:00',
      timeZone: backend.content.campus.timeZone,
      ...options,
    });
    onTestFinished(() => page.context().close());
    return { page, backend };
  };
}
