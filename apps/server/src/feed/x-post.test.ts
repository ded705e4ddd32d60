import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertXPost, type XPostContent } from './x-post';
import { timelineSchema } from './x-schemas';

const LINK = { url: 'https://t.co/abc123', display_url: 'example.edu/rooms' };
const MEDIA_LINK = { url: 'https://t.co/media1', display_url: 'pic.x.com/media1', media_key: '3_1' };
const MEDIA_POST = {
  text: `Look ${MEDIA_LINK.url}`,
  attachments: { media_keys: ['3_1'] },
  entities: { urls: [MEDIA_LINK] },
};

function convertPost(fields: object, media: object[] = []): XPostContent {
  const post = { id: '1', text: '', created_at: '2026-12-02T17:00:00.000Z', ...fields };
  const { data, includes } = timelineSchema.parse({ data: [post], includes: { media } });
  if (!data[0]) throw new Error('The timeline has no post');
  return convertXPost(data[0], includes.media);
}

function listLinks({ text, links }: XPostContent): [label: string, url: string][] {
  return links.map(({ start, end, url }) => [text.slice(start, end), url]);
}

test('decodes escaped characters exactly once', () => {
  expect(convertPost({ text: 'Q&amp;A &lt;today&gt; &amp;lt;' }).text).toBe('Q&A <today> &lt;');
});

test('keeps a blank line', () => {
  expect(convertPost({ text: 'First\n\nSecond' }).text).toBe('First\n\nSecond');
});

test('keeps a link intact after an emoji', () => {
  const post = convertPost({ text: `Q&amp;A 📚 ${LINK.url}.`, entities: { urls: [{ ...LINK, start: 10, end: 29 }] } });

  expect(post).toMatchObject({ text: 'Q&A 📚 example.edu/rooms.', links: [{ start: 7, end: 24, url: LINK.url }] });
});

test('locates a link after any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (prefix) => {
      const post = convertPost({ text: `${prefix} ${LINK.url}`, entities: { urls: [LINK] } });

      expect(listLinks(post)).toEqual([[LINK.display_url, LINK.url]]);
    }),
  );
});

test('links the hashtags and mentions that X recognized, and no others', () => {
  const entities = { hashtags: [{ tag: 'Café' }], mentions: [{ username: 'dining' }] };

  const post = convertPost({ text: '#Café is #1, says @Dining (menu@dining.example)', entities });

  expect(listLinks(post)).toEqual([
    ['#Café', 'https://x.com/hashtag/Caf%C3%A9'],
    ['@Dining', 'https://x.com/Dining'],
  ]);
});

test('shows a photo in place of its link', () => {
  const photo = { media_key: '3_1', type: 'photo', url: 'https://images.example/1.jpg', alt_text: 'A lawn' };

  expect(convertPost(MEDIA_POST, [photo])).toMatchObject({ text: 'Look', imageUrl: photo.url, imageAlt: 'A lawn' });
});

test('shows the preview of a video, and keeps its link', () => {
  const video = { media_key: '3_1', type: 'video', preview_image_url: 'https://images.example/1.jpg' };

  const post = convertPost(MEDIA_POST, [video]);

  expect(post).toMatchObject({ text: 'Look pic.x.com/media1', imageUrl: video.preview_image_url });
});

test('has no image for a video without a preview', () => {
  expect(convertPost(MEDIA_POST, [{ media_key: '3_1', type: 'video' }]).imageUrl).toBeNull();
});

test('has no image for a media URL that is not HTTP(S)', () => {
  expect(convertPost(MEDIA_POST, [{ media_key: '3_1', type: 'photo', url: 'file:///1.jpg' }]).imageUrl).toBeNull();
});

test("uses a link's preview image when there is no media", () => {
  const entities = { urls: [{ ...LINK, images: [{ url: 'https://images.example/card.jpg' }] }] };

  expect(convertPost({ text: LINK.url, entities }).imageUrl).toBe('https://images.example/card.jpg');
});

test.each(['note_tweet', 'note_post'])('reads the full text of a long post from %s', (fieldName) => {
  const post = convertPost({ text: 'Short…', [fieldName]: { text: `Long ${LINK.url}`, entities: { urls: [LINK] } } });

  expect(post.text).toBe('Long example.edu/rooms');
});

test('derives the time from the ID when created_at is absent', () => {
  const id = String(1000n << 22n);

  expect(convertPost({ id, created_at: undefined }).createdAt).toBe('2010-11-04T01:42:55.657Z');
});
