import { afterAll, expect, test } from 'vitest';
import { changePreviewSettings } from '../browser/browser-phone';
import { startNwsMock } from '../mock-providers/nws-mock';
import { buildRssFeed, buildRssItem, startRssMock } from '../mock-providers/rss-mock';
import { readCampusContent, SAMPLE_CAMPUS_DIRECTORY } from '../support/backend-environment';
import { setUpBrowserPhone } from './set-up-browser-phone';

/** The backend and the mock providers run on the real clock. */
const REAL_CLOCK = { settings: { clockOffsetMs: 0 } };

const [nws, rss] = await Promise.all([startNwsMock(), startRssMock()]);
afterAll(() => [nws, rss].forEach((server) => server.close()));

const item = buildRssItem({ title: 'Q&amp;A with the dean', pubDate: new Date().toUTCString() });
const feedAccounts = [{ handle: 'news', displayName: 'News', feedUrl: rss.publishFeed('/news', buildRssFeed([item])) }];
const openPhone = setUpBrowserPhone({
  content: { ...(await readCampusContent(SAMPLE_CAMPUS_DIRECTORY)), feedAccounts },
  variables: { NWS_BASE_URL: nws.url },
});

test('shows an RSS item, also after a restart offline', async () => {
  const { page } = await openPhone(REAL_CLOCK);
  await page.goto('/feed');
  await page.getByText('Q&A with the dean').waitFor();

  await changePreviewSettings(page, { isOffline: true });
  await page.reload();

  await page.getByText(/^Offline · Updated/).waitFor();
  expect(await page.getByRole('article').innerText()).toContain('Q&A with the dean');
});

test('shows the National Weather Service’s observation in the selected unit', async () => {
  const { page } = await openPhone(REAL_CLOCK);
  await page.goto('/weather');
  await page.getByLabel(/^Currently 45°F/).waitFor();

  await page.getByRole('radio', { name: '°C' }).click();

  await page.getByLabel(/^Currently 7°C/).waitFor();
  expect(await page.getByText(/National Weather Service/).isVisible()).toBe(true);
});
