import { feedSchema } from '@campus-helper/core/api/feed';
import { HOUR_MS, MINUTE_MS } from '@campus-helper/core/time/durations';
import { expect, test } from 'vitest';
import { buildAccount, readPostTexts, startFeedFixture } from '../../../../test/mock-providers/feed-fixture';
import { PROVIDER_FAULTS } from '../../../../test/mock-providers/mock-server';
import { buildRssFeed, buildRssItem } from '../../../../test/mock-providers/rss-mock';

const ARTICLE_FEED = buildRssFeed([buildRssItem({ title: 'Article' })]);

/** Opens a source without an X token, whose one account has the feed `body`. */
async function startWithRssAccount(body: string | Buffer = ARTICLE_FEED, contentType?: string) {
  const fixture = await startFeedFixture();
  const accounts = [buildAccount('paper', fixture.rss.publishFeed('/paper', body, contentType))];
  return { ...fixture, accounts, source: await fixture.openSource(accounts, { hasToken: false }) };
}

test('merges X and RSS, newest first', async () => {
  const { x, rss, openSource } = await startFeedFixture();
  x.addPost('news', 'Older', { created_at: '2026-12-01T12:00:00.000Z' });
  x.addPost('news', 'Newer');

  const source = await openSource([
    buildAccount('paper', rss.publishFeed('/paper', ARTICLE_FEED)),
    buildAccount('news'),
  ]);

  expect(await readPostTexts(source)).toEqual(['Newer', 'Article', 'Older']);
});

test('does not read X for an account that has a feedUrl', async () => {
  const { x, rss, openSource } = await startFeedFixture();

  await (await openSource([buildAccount('news', rss.publishFeed('/news', ARTICLE_FEED))])).getFeed();

  expect(x.requests).toEqual([]);
});

test('keeps the newest 100 posts of all accounts, with distinct IDs', async () => {
  const { rss, openSource } = await startFeedFixture();
  const items = Array.from({ length: 60 }, (_, index) => buildRssItem({ guid: `${index}` }));
  const feedUrl = rss.publishFeed('/paper', buildRssFeed(items));
  const source = await openSource([buildAccount('first', feedUrl), buildAccount('second', feedUrl)]);

  const { posts } = feedSchema.parse(await source.getFeed());

  expect(new Set(posts.map((post) => post.id)).size).toBe(100);
});

test('serves the other accounts when one feed and X fail', async () => {
  const { x, rss, accounts, openSource } = await startWithRssAccount();
  x.overrideReply({ status: 402 });

  const source = await openSource([buildAccount('gone', `${rss.url}/gone`), buildAccount('news'), ...accounts]);

  expect(await readPostTexts(source)).toEqual(['Article']);
});

test.each(PROVIDER_FAULTS)('serves the last RSS items with their true age after %s', async (_name, reply) => {
  const { rss, source, context } = await startWithRssAccount();
  await source.getFeed();
  context.injectFault(rss, reply);
  context.advanceTime(HOUR_MS);

  expect(await source.getFeed()).toMatchObject({
    posts: [{ title: 'Article' }],
    fetchedAt: '2026-12-02T18:30:00.000Z',
  });
});

test('shares one request among 200 concurrent reads', async () => {
  const { rss, source } = await startWithRssAccount();

  await Promise.all(Array.from({ length: 200 }, () => source.getFeed()));

  expect(rss.requests).toHaveLength(1);
});

test('counts a 304 as a refresh', async () => {
  const { rss, source, context } = await startWithRssAccount();
  await source.getFeed();
  context.advanceTime(5 * MINUTE_MS);

  expect(await source.getFeed()).toMatchObject({
    posts: [{ title: 'Article' }],
    fetchedAt: '2026-12-02T18:35:00.000Z',
  });
  expect(rss.requests[1]?.headers).toHaveProperty('if-none-match');
});

test('reads a changed feedUrl at once', async () => {
  const { rss, accounts, source } = await startWithRssAccount();
  await source.getFeed();

  accounts[0] = buildAccount('paper', rss.publishFeed('/moved', buildRssFeed([buildRssItem({ title: 'Moved' })])));

  expect(await readPostTexts(source)).toEqual(['Moved']);
});

test('holds back an item until its date', async () => {
  const item = buildRssItem({ title: 'Scheduled', pubDate: '2026-12-02T19:00:00Z' });
  const { source, context } = await startWithRssAccount(buildRssFeed([item]));

  expect(await readPostTexts(source)).toEqual([]);
  context.advanceTime(HOUR_MS);
  expect(await readPostTexts(source)).toEqual(['Scheduled']);
});

const CAFE_ITEMS = [buildRssItem({ title: 'Café' })];
test.each([
  ['the XML declaration', Buffer.from(buildRssFeed(CAFE_ITEMS, 'ISO-8859-1'), 'latin1'), 'text/xml'],
  ['the Content-Type', Buffer.from(buildRssFeed(CAFE_ITEMS), 'latin1'), 'text/xml; charset=ISO-8859-1'],
  ['a UTF-8 byte order mark', Buffer.from(`\uFEFF${buildRssFeed(CAFE_ITEMS)}`), 'text/xml'],
  ['a UTF-16 byte order mark', Buffer.from(`\uFEFF${buildRssFeed(CAFE_ITEMS, 'UTF-16')}`, 'utf16le'), 'text/xml'],
])('decodes a feed by %s', async (_name, body, contentType) => {
  const { source } = await startWithRssAccount(body, contentType);

  expect(await readPostTexts(source)).toEqual(['Café']);
});

test('keeps a secret in a feedUrl out of the status and the log', async () => {
  const { rss, context, openSource } = await startFeedFixture();
  const source = await openSource([buildAccount('paper', `${rss.url}/private?token=secret`)]);

  await source.getFeed();

  expect(source.listStatuses()[1]).toMatchObject({ name: 'rss:paper', error: 'feedUrl returned HTTP 404' });
  expect(context.logLines.join()).not.toContain('secret');
});
