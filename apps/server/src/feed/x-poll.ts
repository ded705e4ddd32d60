import { isCacheStale } from '@campus-helper/core/time/cache-age';
import { DAY_MS } from '@campus-helper/core/time/durations';
import { ProviderError } from '../providers/provider-request';
import { parseHttpUrl } from './http-url';
import { selectNewestPosts } from './post-list';
import { MAX_USERNAMES_PER_LOOKUP, XTokenError, type XClient } from './x-client';
import type { StoredUser, XState } from './x-state';

/** X's terms require that a deleted post disappears within a day. */
const RECHECK_INTERVAL_MS = DAY_MS;
/** A lookup is billed per user, and only updates the avatar. */
const USER_LOOKUP_INTERVAL_MS = 7 * DAY_MS;
/** One invalid username would make X reject the lookup of all. */
const USERNAME_PATTERN = /^\w{1,20}$/;

/** One round of requests to X. Each step updates `state` as it succeeds, so a later failure loses nothing paid for. */
export class XPoll {
  /** The failures that affected only one account or one step. */
  readonly problems: string[] = [];
  private tokenError: XTokenError | null = null;

  constructor(
    private readonly client: XClient,
    private readonly state: XState,
    private readonly nowMs: number,
  ) {}

  /** Throws when X refuses the token, or when no timeline could be read. */
  async pollAccounts(usernames: string[]): Promise<void> {
    this.replaceUsers(this.state.users.filter((user) => usernames.includes(user.username)));

    await this.runStep('user lookup', () => this.lookUpUsers(usernames));
    await this.runStep('deletion check', () => this.removeDeletedPosts());
    const timelineResults = await Promise.all(
      this.state.users.map((user) => this.runStep(`@${user.username}`, () => this.readTimeline(user))),
    );

    if (this.tokenError) throw this.tokenError;
    if (!timelineResults.includes(true)) throw new ProviderError(this.problems.join('; '));
  }

  /** Resolves to whether the step succeeded. No step starts once X has refused the token. */
  private async runStep(name: string, step: () => Promise<void>): Promise<boolean> {
    if (this.tokenError) return false;
    try {
      await step();
      return true;
    } catch (error) {
      if (error instanceof XTokenError) this.tokenError = error;
      else if (error instanceof ProviderError) this.problems.push(`${name}: ${error.message}`);
      else throw error;
      return false;
    }
  }

  private async lookUpUsers(usernames: string[]): Promise<void> {
    const dueUsernames = usernames.filter((username) => {
      const user = this.findUser(username);
      const isDue = !user || isCacheStale(user.lookedUpAtMs, this.nowMs, USER_LOOKUP_INTERVAL_MS);
      return isDue && USERNAME_PATTERN.test(username);
    });

    for (let index = 0; index < dueUsernames.length; index += MAX_USERNAMES_PER_LOOKUP) {
      const users = await this.client.fetchUsers(dueUsernames.slice(index, index + MAX_USERNAMES_PER_LOOKUP));
      for (const { id, username, profile_image_url } of users) {
        this.storeUser({ id, username: username.toLowerCase(), avatarUrl: parseHttpUrl(profile_image_url) });
      }
    }

    const unknownUsernames = usernames.filter((username) => !this.findUser(username));
    this.problems.push(...unknownUsernames.map((username) => `@${username}: X has no active account of this name`));
  }

  private storeUser(profile: Pick<StoredUser, 'id' | 'username' | 'avatarUrl'>): void {
    // A username can pass to another account, to which the stored cursor and posts do not apply.
    const sinceId = this.state.users.find((user) => user.id === profile.id)?.sinceId ?? null;
    const otherUsers = this.state.users.filter((user) => user.username !== profile.username);
    this.replaceUsers([...otherUsers, { ...profile, sinceId, lookedUpAtMs: this.nowMs }]);
  }

  /** Polling with since_id never reveals a deletion. */
  private async removeDeletedPosts(): Promise<void> {
    const { posts, recheckedAtMs } = this.state;
    if (posts.length > 0) {
      if (recheckedAtMs !== null && !isCacheStale(recheckedAtMs, this.nowMs, RECHECK_INTERVAL_MS)) return;
      const deletedIds = await this.client.fetchUnavailablePostIds(posts.map((post) => post.id));
      this.state.posts = posts.filter((post) => !deletedIds.includes(post.id));
    }
    this.state.recheckedAtMs = this.nowMs;
  }

  private async readTimeline(user: StoredUser): Promise<void> {
    const { posts, replacedIds } = await this.client.fetchTimeline(user.id, user.sinceId);
    const allPosts = [...this.state.posts, ...posts.map((post) => ({ ...post, userId: user.id }))];
    // Only the posts that the feed can show are kept, because the deletion check is billed per stored post.
    this.state.posts = selectNewestPosts(allPosts.filter((post) => !replacedIds.includes(post.id)));
    this.state.fetchedAtMs = this.nowMs;
    user.sinceId = posts[0]?.id ?? user.sinceId;
  }

  /** Also removes the posts of every user that is no longer present. */
  private replaceUsers(users: StoredUser[]): void {
    this.state.users = users;
    this.state.posts = this.state.posts.filter((post) => users.some((user) => user.id === post.userId));
  }

  private findUser(username: string): StoredUser | undefined {
    return this.state.users.find((user) => user.username === username);
  }
}
