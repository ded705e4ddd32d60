import type { Feed, Post } from '@campus-helper/core/api/feed';
import type { FeedAccount } from '@campus-helper/core/content/schema';
import type { DateTime } from 'luxon';
import { buildLinkedText } from '../../apps/server/src/feed/linked-text';
import type { SampleImageName } from './sample-images';

/** A domain reserved for examples, so that no sample links to a real account. */
const SITE_URL = 'https://example.edu';
const LINK_PATTERN = /example\.edu\/[\w/-]+|[#@]\w+/g;

/** In the order of the sample campus's accounts. */
const TOPICS = ['news', 'dining', 'library', 'athletics'] as const;

interface SamplePost {
  topic: (typeof TOPICS)[number];
  ageMinutes: number;
  /** A post with a title stands for an RSS item. */
  title?: string;
  text: string;
  image?: { name: SampleImageName; alt: string };
}

const SAMPLE_POSTS: SamplePost[] = [
  {
    topic: 'dining',
    ageMinutes: 28,
    text: 'Late-night breakfast is back this week. Pancakes start at 9 PM. #CampusEats',
    image: { name: 'pancakes', alt: 'A stack of pancakes with butter, syrup and berries' },
  },
  {
    topic: 'library',
    ageMinutes: 130,
    text: 'The second floor stays open around the clock from Friday.\n\nStudy rooms can be booked at example.edu/rooms',
  },
  {
    topic: 'news',
    ageMinutes: 310,
    title: 'The clock tower rings again after a year of repairs',
    text: 'Engineering students helped to rebuild the century-old mechanism. The bells return to the quad at noon on Monday.',
    image: { name: 'tower', alt: 'The clock tower against a sunset' },
  },
  {
    topic: 'athletics',
    ageMinutes: 540,
    text: 'Final: 78–74 in overtime! 🏀 Thank you to a packed student section. Highlights: example.edu/highlights #GameDay',
    image: { name: 'court', alt: 'A basketball on the center court' },
  },
  {
    topic: 'dining',
    ageMinutes: 1290,
    text: 'Q&A with our dietitian on Thursday at noon. Bring your questions about allergens & plant-based meals.',
  },
  {
    topic: 'library',
    ageMinutes: 1750,
    text: 'Two hundred new titles have reached the leisure shelf, all chosen by students 📚 example.edu/new-books',
    image: { name: 'books', alt: 'A shelf of colorful books and a potted plant' },
  },
  {
    topic: 'news',
    ageMinutes: 2950,
    title: 'Evening buses now run every ten minutes',
    text: 'The campus loop has two more buses after 6 PM. Rides stay free with a student ID.',
  },
  {
    topic: 'athletics',
    ageMinutes: 4400,
    text: 'Intramural sign-ups close on Sunday.\n\nNo team? Join as a free agent: example.edu/intramurals\n\nSnacks by @sample_dining #PlayOn',
  },
  {
    topic: 'dining',
    ageMinutes: 5900,
    text: 'Bring your own mug and take 50¢ off any coffee, all term long. #Reuse',
  },
  {
    topic: 'library',
    ageMinutes: 11_600,
    text: 'Forgot your charger? Borrow one at the front desk for up to four hours.',
  },
];

/** Distributes the sample posts over `accounts`. `imageBaseUrl` is where the client can reach the sample images. */
export function buildSampleFeed(accounts: FeedAccount[], now: DateTime, imageBaseUrl: string): Feed {
  const posts = SAMPLE_POSTS.flatMap(({ topic, ageMinutes, title, text, image }, index): Post | [] => {
    const accountIndex = TOPICS.indexOf(topic) % accounts.length;
    const account = accounts[accountIndex];
    if (!account) return [];
    return {
      id: `sample-${index + 1}`,
      source: title ? 'rss' : 'x',
      accountHandle: account.handle,
      accountName: account.displayName,
      accountUrl: `${SITE_URL}/${encodeURIComponent(account.handle)}`,
      avatarUrl: `${imageBaseUrl}/${TOPICS[accountIndex]}.png`,
      title: title ?? null,
      ...buildLinkedText(text, LINK_PATTERN, (label) => ({ label, url: getLinkUrl(label) })),
      createdAt: now.minus({ minutes: ageMinutes }).toJSDate().toISOString(),
      url: `${SITE_URL}/posts/${index + 1}`,
      imageUrl: image ? `${imageBaseUrl}/${image.name}.png` : null,
      imageAlt: image?.alt ?? null,
    };
  });
  return { posts, fetchedAt: now.toJSDate().toISOString(), isSample: true };
}

function getLinkUrl(label: string): string {
  return /^[#@]/.test(label) ? `${SITE_URL}/${label.slice(1)}` : `https://${label}`;
}
