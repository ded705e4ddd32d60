import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitPostText } from './post-text-segments';

const LINK_URL = 'https://example.edu/rooms';

test('keeps a link intact after an emoji', () => {
  const segments = splitPostText({ text: '📚 example.edu today', links: [{ start: 3, end: 14, url: LINK_URL }] });

  expect(segments).toEqual([
    { text: '📚 ', url: null },
    { text: 'example.edu', url: LINK_URL },
    { text: ' today', url: null },
  ]);
});

test('never modifies the text, whatever the ranges of the links', () => {
  const links = fc.array(fc.record({ start: fc.nat(20), end: fc.nat(20), url: fc.constant(LINK_URL) }));
  fc.assert(
    fc.property(fc.record({ text: fc.string({ unit: 'grapheme' }), links }), (post) => {
      const texts = splitPostText(post).map((segment) => segment.text);

      expect(texts.join('')).toBe(post.text);
    }),
  );
});
