import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FeedAccount } from '@campus-helper/core/content/schema';
import { onTestFinished } from 'vitest';
import { openFeedSource, type FeedSource } from '../../apps/server/src/feed/feed-source';
import { closeAfterTest, createProviderTestContext } from './provider-test-context';
import { startRssMock } from './rss-mock';
import { startXMock, X_BEARER_TOKEN } from './x-mock';

/** Starts mocks of X and of an RSS host for the current test. X has the accounts "news" and "dining", with no posts. */
export async function startFeedFixture() {
  const context = createProviderTestContext();
  const x = await closeAfterTest(startXMock(context.getNowMs));
  const rss = await closeAfterTest(startRssMock());
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'campus-feed-'));
  onTestFinished(() => rm(temporaryDirectory, { recursive: true }));
  const stateDirectory = join(temporaryDirectory, 'state');
  const statePath = join(stateDirectory, 'x-feed.json');
  const userIds = { news: x.addUser('news'), dining: x.addUser('dining') };

  /** Changing `accounts` later stands for a content update, and a second call for a restart. */
  function openSource(accounts: FeedAccount[], { hasToken = true } = {}): Promise<FeedSource> {
    const xBearerToken = hasToken ? X_BEARER_TOKEN : undefined;
    return openFeedSource(
      { getAccounts: () => accounts, xBaseUrl: x.url, xBearerToken, xStatePath: statePath },
      context,
    );
  }

  return { context, x, rss, userIds, stateDirectory, statePath, openSource };
}

export function buildAccount(handle: string, feedUrl?: string): FeedAccount {
  return { handle, displayName: `Campus ${handle}`, feedUrl };
}

/** Returns each post's title, or its text when it has none. */
export async function readPostTexts(source: FeedSource): Promise<string[] | undefined> {
  return (await source.getFeed())?.posts.map((post) => post.title ?? post.text);
}
