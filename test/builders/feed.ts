import type { Feed, Post } from '@campus-helper/core/api/feed';

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: '1001',
    source: 'x',
    accountHandle: 'test_news',
    accountName: 'Test News',
    accountUrl: 'https://x.com/test_news',
    avatarUrl: null,
    title: null,
    text: 'The library is open late this week.',
    links: [],
    createdAt: '2026-12-02T17:00:00.000Z',
    url: 'https://x.com/test_news/status/1001',
    imageUrl: null,
    imageAlt: null,
    ...overrides,
  };
}

/** By default, the feed of 2026-12-02 at 13:30 on campus. */
export function buildFeed(overrides: Partial<Feed> = {}): Feed {
  return { posts: [buildPost()], fetchedAt: '2026-12-02T18:30:00.000Z', isSample: false, ...overrides };
}
