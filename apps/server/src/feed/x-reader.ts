import { FEED_STALE_AGE_MS, type Post } from '@campus-helper/core/api/feed';
import type { FeedAccount } from '@campus-helper/core/content/schema';
import type { ProviderContext } from '../providers/provider-context';
import { RefreshScheduler, type ProviderStatus } from '../providers/refresh-scheduler';
import type { PostList } from './post-list';
import type { XClient } from './x-client';
import { XPoll } from './x-poll';
import { X_SITE_URL } from './x-post';
import { writeXState, type XState } from './x-state';

interface XReaderOptions {
  client: XClient;
  getAccounts: () => FeedAccount[];
  state: XState;
  statePath: string;
}

/** Serves the stored posts from X, and polls for new ones when they are stale. */
export class XReader {
  private readonly scheduler: RefreshScheduler;
  private problems: string[] = [];

  constructor(
    private readonly options: XReaderOptions,
    private readonly context: ProviderContext,
  ) {
    const refreshedAtMs = options.state.fetchedAtMs;
    this.scheduler = new RefreshScheduler(
      { name: 'x', intervalMs: FEED_STALE_AGE_MS, refreshedAtMs, refresh: () => this.refreshState() },
      context,
    );
  }

  async readPosts(): Promise<PostList | null> {
    const { getAccounts, state } = this.options;
    if (getAccounts().length === 0) return null;

    await this.scheduler.refreshIfDue({ hasData: state.fetchedAtMs !== null });
    if (state.fetchedAtMs === null) return null;
    return { posts: getAccounts().flatMap((account) => this.listPosts(account)), fetchedAtMs: state.fetchedAtMs };
  }

  getStatus(): ProviderStatus {
    const status = this.scheduler.getStatus();
    const isDegraded = status.state === 'ok' && this.problems.length > 0;
    return isDegraded ? { ...status, state: 'degraded', error: this.problems.join('; ') } : status;
  }

  private async refreshState(): Promise<void> {
    const { client, getAccounts, state } = this.options;
    const poll = new XPoll(client, state, this.context.getNowMs());
    try {
      await poll.pollAccounts([...new Set(getAccounts().map(getUsername))]);
    } finally {
      this.problems = poll.problems;
      await this.saveState();
    }
    for (const problem of poll.problems) this.context.logger.warn({ provider: 'x' }, problem);
  }

  private async saveState(): Promise<void> {
    const { state, statePath } = this.options;
    try {
      await writeXState(statePath, state);
    } catch (error) {
      this.problems = [...this.problems, 'STATE_DIRECTORY is not writable, so a restart pays for the posts again'];
      this.context.logger.error({ provider: 'x', err: error }, `${statePath} could not be written`);
    }
  }

  private listPosts(account: FeedAccount): Post[] {
    const { users, posts } = this.options.state;
    const user = users.find(({ username }) => username === getUsername(account));
    if (!user) return [];

    const accountUrl = `${X_SITE_URL}/${user.username}`;
    return posts.flatMap(({ userId, ...content }): Post | [] => {
      if (userId !== user.id) return [];
      return {
        ...content,
        source: 'x',
        accountHandle: account.handle,
        accountName: account.displayName,
        accountUrl,
        avatarUrl: user.avatarUrl,
        title: null,
        url: `${accountUrl}/status/${content.id}`,
      };
    });
  }
}

function getUsername(account: FeedAccount): string {
  return account.handle.replace(/^@/, '').toLowerCase();
}
