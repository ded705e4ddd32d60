import { expect, test } from 'vitest';
import { changePreviewSettings } from '../browser/browser-phone';
import { setUpBrowserPhone } from './set-up-browser-phone';

const LONG_STEP_TIMEOUT = { timeout: 120_000 };

const openPhone = setUpBrowserPhone();

test('a downloaded map guides a walk to a building after a restart offline', { timeout: 300_000 }, async () => {
  const { page, backend } = await openPhone();
  const { lat, lon } = backend.content.campus;
  await page.goto('/map');
  await page.getByRole('button', { name: 'Offline map' }).click();
  await page.getByRole('switch', { name: 'Offline map and directions' }).click();
  await page.getByText('Saved on this phone').waitFor(LONG_STEP_TIMEOUT);

  await changePreviewSettings(page, { isOffline: true, position: { lat, lon } });
  const backendRequests: string[] = [];
  await page.route(`${backend.url}/**`, (route) => {
    backendRequests.push(route.request().url());
    return route.abort();
  });
  await page.reload();
  await page.locator('.leaflet-tile-loaded').first().waitFor();

  await page.getByRole('button', { name: 'Find building' }).click();
  await page.getByRole('searchbox', { name: 'Find building' }).fill('recreation');
  await page.getByRole('button', { name: /Recreation Center/ }).click();
  await page.getByRole('button', { name: 'Directions' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByText(/^Go \d+ ft$/).waitFor();
  await changePreviewSettings(page, { walkSpeedMPerS: 80 });
  await page.getByText('You’ve arrived').waitFor(LONG_STEP_TIMEOUT);

  expect(backendRequests).toEqual([]);
});
