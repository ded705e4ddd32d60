import { expect, test } from 'vitest';
import { buildPost } from '../../../../../test/builders/feed';
import { selectNewestPosts } from './newest-posts';

test('keeps the newest 100 posts, newest first', () => {
  const posts = Array.from({ length: 120 }, (_, index) =>
    buildPost({ id: String(index), createdAt: new Date(index * 1000).toISOString() }),
  );

  const ids = selectNewestPosts(posts).map((post) => post.id);

  expect([ids.length, ids[0], ids.at(-1)]).toEqual([100, '119', '20']);
});
