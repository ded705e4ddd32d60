import { z } from 'zod';
import { MINUTE_MS } from '../time/durations';

/** A feed of this age is stale: it is refreshed, and shown with its age meanwhile. */
export const FEED_STALE_AGE_MS = 5 * MINUTE_MS;
export const MAX_POST_COUNT = 100;

const timestamp = z.iso.datetime({ offset: true });
const httpUrl = z.string().regex(/^https?:\/\/\S+$/i);

/**
 * A URL, hashtag or mention in a post. Its label is `post.text.slice(start, end)`: the indices count UTF-16 code
 * units, as JavaScript strings do. A post's links are sorted by `start` and never overlap.
 */
const postLinkSchema = z.object({
  start: z.int().nonnegative(),
  end: z.int().nonnegative(),
  url: httpUrl,
});

export const postSchema = z.object({
  id: z.string(),
  /** "rss" includes Atom. A source that a later server adds is read as "other". */
  source: z.enum(['x', 'rss', 'other']).catch('other'),
  /** The `handle` of the feed account, as the content file spells it. */
  accountHandle: z.string(),
  accountName: z.string(),
  /** The profile on X, or the feed's website. */
  accountUrl: httpUrl.nullable(),
  avatarUrl: httpUrl.nullable(),
  /** The headline of an RSS or Atom item; null for a post from X. */
  title: z.string().nullable(),
  /** Plain text, ready to display, with its line breaks. Can be empty when there is a title or an image. */
  text: z.string(),
  links: z.array(postLinkSchema),
  createdAt: timestamp,
  url: httpUrl,
  imageUrl: httpUrl.nullable(),
  imageAlt: z.string().nullable(),
});

/** The body of `GET /v1/feed`. It replaces the app's cached list, so that deleted posts disappear. */
export const feedSchema = z.object({
  /** Newest first, at most `MAX_POST_COUNT`. */
  posts: z.array(postSchema),
  /** When the backend last read a source, so the age includes the time in the backend's cache. */
  fetchedAt: timestamp,
  /** True for the invented posts of the development server, which the app labels as samples. */
  isSample: z.boolean(),
});

export type PostLink = z.infer<typeof postLinkSchema>;
export type Post = z.infer<typeof postSchema>;
export type Feed = z.infer<typeof feedSchema>;
