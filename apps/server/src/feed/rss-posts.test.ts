import { describe, expect, test } from 'vitest';
import { buildRssFeed, buildRssItem } from '../../../../test/mock-providers/rss-mock';
import { parseRssPosts } from './rss-posts';

const FEED_URL = 'https://news.example/feeds/all.xml';

function parseItem(...itemParameters: Parameters<typeof buildRssItem>) {
  return parseRssPosts(buildRssFeed([buildRssItem(...itemParameters)]), FEED_URL)[0];
}

function parseDescription(html: string) {
  return parseItem({ description: `<![CDATA[${html}]]>` });
}

function parseEntry(elementsXml: string) {
  const xml = `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://news.example/blog/">
    <id>blog</id><title>Blog</title><link href="./"/><icon>icon.png</icon>
    <entry><id>entry-1</id><updated>2026-12-02T09:00:00-05:00</updated>${elementsXml}</entry>
  </feed>`;
  return parseRssPosts(xml, FEED_URL)[0];
}

describe('RSS', () => {
  test('reads an item', () => {
    expect(parseItem({ guid: 'item-1', description: 'Open until 2 AM.' })).toEqual({
      id: 'item-1',
      source: 'rss',
      accountUrl: 'https://news.example/',
      avatarUrl: 'https://news.example/logo.png',
      title: 'Library extends its hours',
      text: 'Open until 2 AM.',
      links: [],
      createdAt: '2026-12-02T14:00:00.000Z',
      url: 'https://news.example/library',
      imageUrl: null,
      imageAlt: null,
    });
  });

  test('reads RSS 1.0', () => {
    const xml = `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
      xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>News</title></channel>
      <item><title>Hello</title><link>https://news.example/1</link><dc:date>2026-12-02T14:00:00Z</dc:date></item>
    </rdf:RDF>`;

    expect(parseRssPosts(xml, FEED_URL)).toMatchObject([{ title: 'Hello', createdAt: '2026-12-02T14:00:00.000Z' }]);
  });

  test.each(['Wed, 02 Dec 26 09:00:00 EST', '2 Dec 2026 14:00 GMT', '2026-12-02T09:00:00-05:00'])(
    'reads the date %s',
    (pubDate) => {
      expect(parseItem({ pubDate })?.createdAt).toBe('2026-12-02T14:00:00.000Z');
    },
  );

  test('skips only the items without a valid date', () => {
    const items = [buildRssItem({ pubDate: 'soon' }), buildRssItem({ pubDate: undefined }), buildRssItem()];

    expect(parseRssPosts(buildRssFeed(items), FEED_URL)).toHaveLength(1);
  });

  test('names the cause when no item can be used', () => {
    expect(() => parseItem({ pubDate: 'soon' })).toThrow('none of the 1 items of feedUrl has a valid date');
  });

  test('keeps different items that share a link and a date and have no guid', () => {
    const items = [buildRssItem({ title: 'Lot A is closed' }), buildRssItem({ title: 'Lot B is closed' })];

    expect(parseRssPosts(buildRssFeed(items), FEED_URL)).toHaveLength(2);
  });

  test('opens the website in place of a link that is not HTTP(S)', () => {
    expect(parseItem({ link: 'javascript:alert(1)' })?.url).toBe('https://news.example/');
  });

  test('uses a permalink guid when there is no link', () => {
    expect(parseItem({ link: undefined, guid: 'https://news.example/7' })?.url).toBe('https://news.example/7');
  });

  test('reads a feed without items as empty', () => {
    expect(parseRssPosts(buildRssFeed([]), FEED_URL)).toEqual([]);
  });

  test('rejects a truncated feed', () => {
    const xml = buildRssFeed([buildRssItem(), buildRssItem()]);

    expect(() => parseRssPosts(xml.slice(0, xml.lastIndexOf('<item>')), FEED_URL)).toThrow('not valid RSS or Atom');
  });
});

describe('text', () => {
  test('converts HTML to paragraphs without scripts', () => {
    const post = parseDescription('<h2>Q&amp;A</h2><script>run()</script><p>Ask <a href="/ask">us</a>.</p>');

    expect(post?.text).toBe('Q&A\n\nAsk us.');
  });

  test('keeps a blank line in a description without markup', () => {
    expect(parseItem({ description: 'First\n\nSecond' })?.text).toBe('First\n\nSecond');
  });

  test.each(['Q&amp;A: 1 &lt; 2', 'Q&amp;amp;A: 1 &amp;lt; 2', '<![CDATA[Q&A: 1 < 2]]>'])(
    'decodes the title %s',
    (title) => {
      expect(parseItem({ title })?.title).toBe('Q&A: 1 < 2');
    },
  );

  test('omits a description that repeats the title', () => {
    expect(parseItem({ title: 'Snow day', description: 'Snow day' })?.text).toBe('');
  });

  test('truncates at a word boundary', () => {
    expect(parseDescription('campus '.repeat(100))?.text).toBe(`${'campus '.repeat(40).trim()}…`);
  });

  test('links a URL without the punctuation after it', () => {
    const post = parseDescription('📚 See https://news.example/hours.');

    expect(post?.links).toEqual([{ start: 7, end: 33, url: 'https://news.example/hours' }]);
  });
});

describe('images', () => {
  test.each([
    ['an enclosure', '<enclosure url="https://news.example/a.jpg" type="image/jpeg"/>'],
    ['media:content', '<media:content url="https://news.example/a.jpg" medium="image"/>'],
    ['a media group', '<media:group><media:thumbnail url="https://news.example/a.jpg"/></media:group>'],
    ['the full content', '<content:encoded>&lt;img src="../a.jpg"&gt;</content:encoded>'],
  ])('come from %s', (_name, xml) => {
    expect(parseItem({}, xml)?.imageUrl).toBe('https://news.example/a.jpg');
  });

  test('do not come from an audio enclosure', () => {
    expect(parseItem({}, '<enclosure url="https://news.example/a.mp3" type="audio/mpeg"/>')?.imageUrl).toBeNull();
  });

  test('skip a tracking pixel, and keep the alt text', () => {
    const post = parseDescription('<img src="/pixel.gif" width="1"><img src="/a.jpg" alt="The quad">');

    expect(post).toMatchObject({ imageUrl: 'https://news.example/a.jpg', imageAlt: 'The quad' });
  });
});

describe('Atom', () => {
  test('resolves the alternate link against xml:base', () => {
    const post = parseEntry('<link rel="edit" href="edit/1"/><link href="posts/1"/>');

    expect(post).toMatchObject({
      url: 'https://news.example/blog/posts/1',
      avatarUrl: 'https://news.example/blog/icon.png',
      createdAt: '2026-12-02T14:00:00.000Z',
    });
  });

  test.each([
    ['text', 'Use &lt;b&gt; &amp; more'],
    ['html', '&lt;p&gt;Use &amp;lt;b&amp;gt; &amp;amp; more&lt;/p&gt;'],
    ['xhtml', '<div xmlns="http://www.w3.org/1999/xhtml"><p>Use &lt;b&gt; &amp; more</p></div>'],
  ])('reads a summary of type %s', (type, xml) => {
    expect(parseEntry(`<summary type="${type}">${xml}</summary>`)?.text).toBe('Use <b> & more');
  });
});
