import { expect, test } from 'vitest';
import { buildPost } from '../../../../test/builders/feed';
import { postSchema } from './feed';

test('reads a source from a later server as other', () => {
  expect(postSchema.parse({ ...buildPost(), source: 'mastodon' }).source).toBe('other');
});

test('rejects a link that is not HTTP(S)', () => {
  const post = buildPost({ links: [{ start: 0, end: 3, url: 'tel:911' }] });

  expect(postSchema.safeParse(post).success).toBe(false);
});
