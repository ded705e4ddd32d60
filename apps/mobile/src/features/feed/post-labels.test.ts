import { expect, test } from 'vitest';
import { CAMPUS_TIME_ZONE } from '../../../../../test/builders/content';
import { buildPost } from '../../../../../test/builders/feed';
import { formatPostOrigin, formatPostTime, getInitials } from './post-labels';

test.each([
  ['2026-12-02T13:31-05:00', 'just now'],
  ['2026-12-02T13:02-05:00', '28 min ago'],
  ['2026-11-26T13:00-05:00', '6 d ago'],
  ['2026-11-20T22:00-05:00', 'Nov 20, 2026'],
])('formats a post from %s as "%s"', (createdAt, expectedText) => {
  const nowMs = Date.parse('2026-12-02T13:30-05:00');

  expect(formatPostTime(Date.parse(createdAt), nowMs, CAMPUS_TIME_ZONE)).toBe(expectedText);
});

test.each(['test_news', '@test_news'])('shows the handle %s with one @', (accountHandle) => {
  expect(formatPostOrigin(buildPost({ accountHandle }))).toBe('@test_news');
});

test('shows the website of an article in place of a handle', () => {
  expect(formatPostOrigin(buildPost({ source: 'rss', url: 'https://www.example.edu/news/1' }))).toBe('example.edu');
});

test.each([
  ['Office of Research', 'OR'],
  ['library', 'L'],
  ['📚 Library', '📚L'],
])('abbreviates "%s" as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
