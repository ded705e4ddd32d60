import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-helper/core/time/durations';
import { describe, expect, test } from 'vitest';
import { buildAccount, readPostTexts, startFeedFixture } from '../../../../test/mock-providers/feed-fixture';
import { PROVIDER_FAULTS, type MockReply } from '../../../../test/mock-providers/mock-server';
import { buildProblem, X_BEARER_TOKEN } from '../../../../test/mock-providers/x-mock';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const POST_LOOKUP = /^\/2\/tweets$/;

/** Returns a source that has read one post, "First", from the account "news" at 18:30 UTC. */
async function startAfterFirstPoll(accounts = [buildAccount('news'), buildAccount('dining')]) {
  const fixture = await startFeedFixture();
  const firstPostId = fixture.x.addPost('news', 'First');
  const source = await fixture.openSource(accounts);
  await source.getFeed();

  function addPosts(count: number): void {
    for (let number = 1; number <= count; number++) {
      fixture.context.advanceTime(SECOND_MS);
      fixture.x.addPost('news', `Post ${number}`);
    }
  }

  function readTextsAfter(durationMs: number) {
    fixture.context.advanceTime(durationMs);
    return readPostTexts(source);
  }

  return { ...fixture, accounts, source, firstPostId, addPosts, readTextsAfter };
}

test('describes a post with its account, whose handle may have an @ and capitals', async () => {
  const { source, firstPostId } = await startAfterFirstPoll([{ handle: '@News', displayName: 'Campus News' }]);

  expect((await source.getFeed())?.posts).toEqual([
    {
      id: firstPostId,
      source: 'x',
      accountHandle: '@News',
      accountName: 'Campus News',
      accountUrl: 'https://x.com/news',
      avatarUrl: 'https://images.example/100.jpg',
      title: null,
      text: 'First',
      links: [],
      createdAt: '2026-12-02T18:30:00.000Z',
      url: `https://x.com/news/status/${firstPostId}`,
      imageUrl: null,
      imageAlt: null,
    },
  ]);
});

describe('billing', () => {
  test('pays for each post once, also across an empty poll', async () => {
    const { x, addPosts, readTextsAfter } = await startAfterFirstPoll();
    await readTextsAfter(POLL_INTERVAL_MS);
    addPosts(2);

    expect(await readTextsAfter(POLL_INTERVAL_MS)).toEqual(['Post 2', 'Post 1', 'First']);
    expect(x.getBilledPostCount()).toBe(3);
  });

  test('reads ten posts of a new account', async () => {
    const { x, openSource } = await startFeedFixture();
    for (let index = 0; index < 30; index++) x.addPost('news', 'Old');

    await (await openSource([buildAccount('news')])).getFeed();

    expect(x.getBilledPostCount()).toBe(10);
  });

  test('pages through a backlog, and stops at the 100 posts that the feed keeps', async () => {
    const { x, addPosts, readTextsAfter } = await startAfterFirstPoll();
    addPosts(180);

    const texts = await readTextsAfter(POLL_INTERVAL_MS);

    expect([texts?.length, texts?.[0], texts?.[99]]).toEqual([100, 'Post 180', 'Post 81']);
    expect(x.getBilledPostCount()).toBe(101);
  });

  test('continues after an empty page that has a successor', async () => {
    const { x, addPosts, readTextsAfter } = await startAfterFirstPoll([buildAccount('news')]);
    addPosts(1);
    x.overrideReply({ body: { meta: { result_count: 0, next_token: '0' } } }, { count: 1 });

    expect(await readTextsAfter(POLL_INTERVAL_MS)).toEqual(['Post 1', 'First']);
  });

  test.each([
    [6, 1],
    [7, 2],
  ])('after %i days, has looked up the users %i times', async (dayCount, expectedCount) => {
    const { x, readTextsAfter } = await startAfterFirstPoll();

    await readTextsAfter(dayCount * DAY_MS);

    expect(x.listRequests(/users\/by/)).toHaveLength(expectedCount);
  });
});

describe('deletions and edits', () => {
  test('does not recheck stored posts within a day', async () => {
    const { x, readTextsAfter } = await startAfterFirstPoll();

    await readTextsAfter(23 * HOUR_MS);

    expect(x.listRequests(POST_LOOKUP)).toEqual([]);
  });

  test('removes a deleted post at the daily recheck', async () => {
    const { x, firstPostId, addPosts, readTextsAfter } = await startAfterFirstPoll();
    addPosts(1);
    await readTextsAfter(POLL_INTERVAL_MS);
    x.deletePost(firstPostId);

    expect(await readTextsAfter(DAY_MS)).toEqual(['Post 1']);
  });

  test('repeats a failed recheck at the next poll', async () => {
    const { x, firstPostId, readTextsAfter } = await startAfterFirstPoll();
    x.deletePost(firstPostId);
    x.overrideReply({ status: 503 }, { pathPattern: POST_LOOKUP, count: 1 });

    expect(await readTextsAfter(DAY_MS)).toEqual(['First']);
    expect(await readTextsAfter(POLL_INTERVAL_MS)).toEqual([]);
  });

  test('replaces an edited post', async () => {
    const { x, firstPostId, readTextsAfter } = await startAfterFirstPoll();
    x.editPost(firstPostId, 'Edited');

    expect(await readTextsAfter(POLL_INTERVAL_MS)).toEqual(['Edited']);
  });
});

describe('failures', () => {
  test.each(PROVIDER_FAULTS)('serves the last posts with their true age after %s', async (_name, reply) => {
    const { x, source, context } = await startAfterFirstPoll();
    context.injectFault(x, reply);
    context.advanceTime(HOUR_MS);

    expect(await source.getFeed()).toMatchObject({ posts: [{ text: 'First' }], fetchedAt: '2026-12-02T18:30:00.000Z' });
  });

  const resetTimeS = String(Date.parse('2026-12-02T18:47:00Z') / SECOND_MS);
  test.each<[string, number, MockReply]>([
    ['402', 60, buildProblem(402, 'credits-depleted')],
    ['429 for the monthly cap', 60, buildProblem(429, 'usage-capped')],
    ['403 for the spending limit', 60, buildProblem(403, 'spend-cap-reached')],
    ['429 with Retry-After', 7, { status: 429, headers: { 'retry-after': '420' } }],
    ['429 with a reset time', 12, { status: 429, headers: { 'x-rate-limit-reset': resetTimeS } }],
    ['429 without a header', 15, { status: 429 }],
  ])('after %s, sends no request for %i minutes', async (_name, minuteCount, reply) => {
    const { x, addPosts, readTextsAfter } = await startAfterFirstPoll([buildAccount('news')]);
    x.overrideReply(reply, { count: 1 });
    await readTextsAfter(POLL_INTERVAL_MS);
    addPosts(1);

    expect(await readTextsAfter((minuteCount - 1) * MINUTE_MS)).toEqual(['First']);
    expect(await readTextsAfter(MINUTE_MS)).toEqual(['Post 1', 'First']);
  });

  test.each<[string, MockReply]>([
    ['answers 500', { status: 500 }],
    ['is protected', { body: { errors: [{ type: 'https://api.x.com/2/problems/not-authorized-for-resource' }] } }],
  ])('reads the other accounts when one %s', async (_name, reply) => {
    const { x, source, userIds, addPosts, readTextsAfter } = await startAfterFirstPoll();
    x.overrideReply(reply, { pathPattern: new RegExp(`/${userIds.dining}/`) });
    addPosts(1);

    expect(await readTextsAfter(POLL_INTERVAL_MS)).toEqual(['Post 1', 'First']);
    expect(source.listStatuses()).toMatchObject([{ state: 'degraded', error: expect.stringContaining('@dining') }]);
  });

  test.each(['unknown', 'not a handle!'])('reads the other accounts when one is named "%s"', async (handle) => {
    const { source } = await startAfterFirstPoll([buildAccount(handle), buildAccount('news')]);

    expect(await readPostTexts(source)).toEqual(['First']);
  });

  test('does not send the token to the target of a redirect', async () => {
    const { x, rss, readTextsAfter } = await startAfterFirstPoll();
    x.overrideReply({ status: 302, headers: { location: rss.url } });

    await readTextsAfter(POLL_INTERVAL_MS);

    expect(rss.requests).toEqual([]);
  });
});

describe('content updates', () => {
  test('reads an added account at the next poll', async () => {
    const { x, accounts, context, readTextsAfter } = await startAfterFirstPoll([buildAccount('news')]);
    context.advanceTime(SECOND_MS);
    x.addPost('dining', 'Menu');
    accounts.push(buildAccount('dining'));

    expect(await readTextsAfter(POLL_INTERVAL_MS)).toEqual(['Menu', 'First']);
  });

  test("hides a removed account's posts at once", async () => {
    const { accounts, source } = await startAfterFirstPoll();
    accounts.shift();

    expect(await readPostTexts(source)).toEqual([]);
  });

  test('stops paying for a removed account', async () => {
    const { x, accounts, addPosts, readTextsAfter } = await startAfterFirstPoll();
    accounts.shift();
    addPosts(1);

    await readTextsAfter(DAY_MS);

    expect(x.getBilledPostCount()).toBe(1);
  });
});

describe('state file', () => {
  test('serves the stored posts after a restart without a request', async () => {
    const { x, accounts, openSource } = await startAfterFirstPoll();
    x.requests.length = 0;

    expect(await readPostTexts(await openSource(accounts))).toEqual(['First']);
    expect(x.requests).toEqual([]);
  });

  test('continues from the stored since_id after a restart', async () => {
    const { x, accounts, context, openSource, addPosts } = await startAfterFirstPoll();
    addPosts(1);
    context.advanceTime(POLL_INTERVAL_MS);

    expect(await readPostTexts(await openSource(accounts))).toEqual(['Post 1', 'First']);
    expect(x.getBilledPostCount()).toBe(2);
  });

  test('leaves no temporary file', async () => {
    const { stateDirectory } = await startAfterFirstPoll();

    expect(await readdir(stateDirectory)).toEqual(['x-feed.json']);
  });

  test('does not contain the token', async () => {
    const { statePath } = await startAfterFirstPoll();

    expect(await readFile(statePath, 'utf8')).not.toContain(X_BEARER_TOKEN);
  });

  test.each(['', '{"users":[', '{"users":1}'])('is rebuilt when it contains %j', async (text) => {
    const { accounts, context, statePath, openSource } = await startAfterFirstPoll();
    await writeFile(statePath, text);

    expect(await readPostTexts(await openSource(accounts))).toEqual(['First']);
    expect(context.logLines).toEqual([expect.stringContaining('is damaged')]);
  });

  test('does not take the feed down when it cannot be written', async () => {
    const { x, statePath, openSource } = await startFeedFixture();
    x.addPost('news', 'First');
    await mkdir(statePath, { recursive: true });
    const source = await openSource([buildAccount('news')]);

    expect(await readPostTexts(source)).toEqual(['First']);
    expect(source.listStatuses()[0]?.error).toContain('STATE_DIRECTORY is not writable');
  });
});
