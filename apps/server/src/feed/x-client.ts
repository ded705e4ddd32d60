import { MAX_POST_COUNT } from '@campus-helper/core/api/feed';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-helper/core/time/durations';
import type { z } from 'zod';
import type { ProviderContext } from '../providers/provider-context';
import {
  buildProviderUrl,
  fetchJson,
  parseJsonBody,
  ProviderError,
  ProviderStatusError,
} from '../providers/provider-request';
import { convertXPost, listReplacedIds, type XPostContent } from './x-post';
import { getProblemName, postLookupSchema, timelineSchema, userLookupSchema, type XUser } from './x-schemas';

/** X bills for every post that it returns, so a new account starts with few. */
const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 50;
/** A page can be empty and still have a successor. */
const MAX_PAGE_COUNT = 5;
export const MAX_USERNAMES_PER_LOOKUP = 100;

const RATE_LIMIT_WINDOW_MS = 15 * MINUTE_MS;
const BILLING_RETRY_DELAY_MS = HOUR_MS;
const BILLING_PROBLEMS = ['credits-depleted', 'usage-capped', 'spend-cap-reached'];
const UNAVAILABLE_PROBLEMS = ['resource-not-found', 'resource-unavailable', 'not-authorized-for-resource'];

const TIMELINE_QUERY = {
  exclude: 'replies,retweets',
  'tweet.fields': 'created_at,entities,attachments,note_tweet',
  expansions: 'attachments.media_keys',
  'media.fields': 'type,url,preview_image_url,alt_text',
};

/** A refusal that applies to every request with the token: it is invalid, rate-limited or out of credit. */
export class XTokenError extends ProviderError {}

interface TimelineUpdate {
  /** Newest first. */
  posts: XPostContent[];
  /** The IDs of posts that an edit has replaced. */
  replacedIds: string[];
}

export class XClient {
  constructor(
    private readonly options: { baseUrl: string; bearerToken: string },
    private readonly context: ProviderContext,
  ) {}

  /** An unknown or suspended account is absent from the result. */
  async fetchUsers(usernames: string[]): Promise<XUser[]> {
    const query = { usernames: usernames.join(','), 'user.fields': 'profile_image_url' };
    return (await this.fetchBody('/2/users/by', query, userLookupSchema)).data;
  }

  /** Returns the posts after `sinceId`, or the newest few when it is null. */
  async fetchTimeline(userId: string, sinceId: string | null): Promise<TimelineUpdate> {
    const path = `/2/users/${userId}/tweets`;
    const query: Record<string, string> = sinceId
      ? { ...TIMELINE_QUERY, max_results: `${PAGE_SIZE}`, since_id: sinceId }
      : { ...TIMELINE_QUERY, max_results: `${FIRST_PAGE_SIZE}` };
    const minPostCount = sinceId ? MAX_POST_COUNT : 1;
    const update: TimelineUpdate = { posts: [], replacedIds: [] };

    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT && update.posts.length < minPostCount; pageIndex++) {
      const { data, includes, meta, errors } = await this.fetchBody(path, query, timelineSchema);
      if (data.length === 0 && errors.length > 0) {
        throw new ProviderError(`GET ${path} returned only errors; the account may be protected or suspended`);
      }
      update.posts.push(...data.map((post) => convertXPost(post, includes.media)));
      update.replacedIds.push(...data.flatMap(listReplacedIds));
      if (!meta?.next_token) break;
      query.pagination_token = meta.next_token;
    }
    return update;
  }

  /** Returns those of at most 100 `postIds` that X reports as deleted, protected or suspended. */
  async fetchUnavailablePostIds(postIds: string[]): Promise<string[]> {
    const { errors } = await this.fetchBody('/2/tweets', { ids: postIds.join(',') }, postLookupSchema);
    return errors
      .filter((problem) => UNAVAILABLE_PROBLEMS.includes(getProblemName(problem)))
      .flatMap((problem) => problem.resource_id ?? []);
  }

  private async fetchBody<Body>(path: string, query: Record<string, string>, schema: z.ZodType<Body>): Promise<Body> {
    const request = {
      url: buildProviderUrl(this.options.baseUrl, path, query),
      label: `GET ${path}`,
      credentialHeaders: { Authorization: `Bearer ${this.options.bearerToken}` },
      timeoutMs: this.context.timeoutMs,
    };
    try {
      return await fetchJson(request, schema);
    } catch (error) {
      throw error instanceof ProviderStatusError ? this.classifyError(error) : error;
    }
  }

  private classifyError(error: ProviderStatusError): ProviderError {
    const { status, headers } = error.response;
    if (status === 402 || BILLING_PROBLEMS.includes(getProblemName(parseJsonBody(error.response)))) {
      return new XTokenError(`${error.message}; the credit or the spending cap is used up`, BILLING_RETRY_DELAY_MS);
    }
    if (status === 429) {
      const untilResetMs = Number(headers.get('x-rate-limit-reset')) * SECOND_MS - this.context.getNowMs();
      const defaultDelayMs = untilResetMs > 0 ? untilResetMs : RATE_LIMIT_WINDOW_MS;
      return new XTokenError(error.message, error.retryDelayMs || defaultDelayMs);
    }
    return status === 401 ? new XTokenError(`${error.message}; check X_BEARER_TOKEN`) : error;
  }
}
