import type { Page } from 'playwright-core';
import { changePreviewSettings } from '../../browser/browser-phone';
import { buildFeed, buildPost } from '../../builders/feed';
import { replaceResponse, stallRequests, type Scene } from '../scene';

async function openFeed(page: Page, expectedText: string | RegExp = 'Sample posts'): Promise<void> {
  await page.goto('/feed');
  await page.getByText(expectedText).last().waitFor();
}

function buildResponseScene(name: string, expectedText: string | RegExp, body: object, status = 200): Scene {
  return {
    name,
    async open(page) {
      await replaceResponse(page, '/v1/feed', body, status);
      await openFeed(page, expectedText);
    },
  };
}

const LONG_POST = buildPost({
  accountName: 'Office of Undergraduate Research and Creative Scholarship',
  text: 'Q&A tonight.\n\nRegister at example.edu/undergraduate-research/events/registration-and-accommodations',
  links: [{ start: 26, end: 99, url: 'https://example.edu/undergraduate-research' }],
  imageUrl: 'https://example.edu/missing.png',
});

export default [
  { name: 'feed', open: (page) => openFeed(page) },
  {
    name: 'feed-account',
    async open(page) {
      await openFeed(page);
      await page.getByRole('radiogroup', { name: 'Account' }).getByRole('radio').nth(1).click();
    },
  },
  {
    name: 'feed-offline',
    async open(page) {
      await openFeed(page);
      await changePreviewSettings(page, { isOffline: true });
      await page.getByText(/Offline · Updated/).waitFor();
    },
  },
  buildResponseScene('feed-long-text', /Q&A/, buildFeed({ posts: [LONG_POST] })),
  buildResponseScene('feed-no-source', 'No campus feed yet', { code: 'no_feed_source', message: '' }, 503),
  buildResponseScene('feed-empty', 'No posts yet', buildFeed({ posts: [] })),
  buildResponseScene('feed-error', 'Couldn’t load the feed', { code: 'feed_unavailable', message: '' }, 503),
  {
    name: 'feed-loading',
    async open(page) {
      await stallRequests(page, '/v1/feed');
      await page.goto('/feed');
      await page.getByRole('progressbar').last().waitFor();
    },
  },
  { name: 'feed-first-run', settings: { isOffline: true }, open: (page) => openFeed(page, /Connect once/) },
] satisfies Scene[];
