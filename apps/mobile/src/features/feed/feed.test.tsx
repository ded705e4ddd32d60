import type { Feed } from '@campus-helper/core/api/feed';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { buildJsonResponse, NETWORK_FAULTS } from '../../../../../test/app/fake-backend';
import { createFixedFeedService } from '../../../../../test/app/fixed-services';
import { advanceTime, launchApp, TestPhone } from '../../../../../test/app/test-phone';
import { pressButton, pressControl, pullToRefresh } from '../../../../../test/app/user-actions';
import { buildContent } from '../../../../../test/builders/content';
import { buildFeed, buildPost } from '../../../../../test/builders/feed';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

const POST = buildPost();
const DINING_POST = buildPost({ id: '1002', accountHandle: 'test_dining', text: 'Pancakes tonight.' });
const FEED_ACCOUNTS = [
  { handle: 'test_news', displayName: 'Test News' },
  { handle: 'test_dining', displayName: 'Test Dining' },
];

function publishFeed(phone: TestPhone, overrides: Partial<Feed>): void {
  phone.backend.setHandler('/v1/feed', () => buildJsonResponse(buildFeed(overrides)));
}

/** Opens the feed at the `fetchedAt` of the builder's feed. */
async function openFeed(overrides: Partial<Feed> = {}): Promise<TestPhone> {
  const phone = new TestPhone({ time: '2026-12-02T13:30', content: buildContent({ feedAccounts: FEED_ACCOUNTS }) });
  publishFeed(phone, overrides);
  await phone.launchApp('/feed');
  return phone;
}

beforeEach(() => void jest.clearAllMocks());

describe('posts', () => {
  test('shows the account, the handle and the age of a post', async () => {
    await openFeed();

    expect(screen.getByRole('link', { name: /@test_news/ })).toHaveTextContent(/Test News/);
    expect(screen.getByText('1 h ago')).toBeOnTheScreen();
  });

  test('shows an ampersand and a blank line unmodified, and no image for a post without one', async () => {
    await openFeed({ posts: [buildPost({ text: 'Q&A\n\nTonight', imageUrl: null })] });

    expect(screen.getByText('Q&A\n\nTonight', { normalizer: (text) => text })).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });

  test('removes an image that fails to load', async () => {
    const imageUrl = 'https://example.edu/quad.png';
    await openFeed({ posts: [buildPost({ imageUrl, imageAlt: 'The quad' })] });
    const image = screen.getByRole('img', { name: 'The quad' }).findByProps({ source: imageUrl });

    fireEvent(image, 'error');

    expect(screen.queryByRole('img')).toBeNull();
  });

  test('filters by account', async () => {
    await openFeed({ posts: [POST, DINING_POST] });

    await pressControl('radio', 'Test Dining');

    expect(screen.getByText(DINING_POST.text)).toBeOnTheScreen();
    expect(screen.queryByText(POST.text)).toBeNull();
  });

  test('labels sample posts', async () => {
    await openFeed({ isSample: true });

    expect(screen.getByText('Sample posts')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('opens a post in the in-app browser', async () => {
    await openFeed();

    fireEvent.press(screen.getByText(POST.text));

    expect(openBrowserAsync).toHaveBeenCalledWith(POST.url, expect.anything());
  });

  test('opens a link that follows an emoji', async () => {
    const links = [{ start: 3, end: 14, url: 'https://t.co/abc' }];
    await openFeed({ posts: [buildPost({ text: '📚 example.edu', links })] });

    await pressControl('link', 'example.edu');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://t.co/abc', expect.anything());
  });

  test('opens "View on X" through the system, and offers it on posts from X only', async () => {
    await openFeed({ posts: [POST, { ...DINING_POST, source: 'rss' }] });

    await pressControl('link', 'View on X');

    expect(openUrl).toHaveBeenCalledWith(POST.url);
  });

  test('does not open a link that is not HTTP(S)', async () => {
    const feedService = createFixedFeedService(buildFeed({ posts: [buildPost({ url: 'tel:911' })] }));
    await launchApp({ url: '/feed', adapters: { feedService } });

    await pressControl('link', 'View on X');

    expect(openUrl).not.toHaveBeenCalled();
    expect(screen.getByText('This link can’t be opened.')).toBeOnTheScreen();
  });
});

describe('cache', () => {
  test('acceptance check 8: in airplane mode, the cached posts show with an "Updated" banner', async () => {
    const phone = await openFeed();
    await phone.setOnline(false);

    phone.setTime('2026-12-02T15:00');
    await phone.launchApp('/feed');

    expect(screen.getByText(POST.text)).toBeOnTheScreen();
    expect(screen.getByText('Offline · Updated 1:30 PM')).toBeOnTheScreen();
  });

  test('downloads again only after 5 minutes', async () => {
    const phone = await openFeed();

    await phone.resumeAt('2026-12-02T13:34:59');
    expect(phone.backend.countRequests('/v1/feed')).toBe(1);

    await phone.resumeAt('2026-12-02T13:35:01');
    expect(phone.backend.countRequests('/v1/feed')).toBe(2);
  });

  test('replaces the posts on a pull, so that a deleted post disappears', async () => {
    const phone = await openFeed();
    publishFeed(phone, { posts: [DINING_POST] });

    await pullToRefresh();

    expect(screen.getByText(DINING_POST.text)).toBeOnTheScreen();
    expect(screen.queryByText(POST.text)).toBeNull();
  });

  test.each(NETWORK_FAULTS)('keeps the posts after the fault "%s"', async (fault) => {
    const phone = await openFeed();
    phone.backend.fault = fault;

    await pullToRefresh();
    await advanceTime(10_000);

    expect(screen.getByText(POST.text)).toBeOnTheScreen();
    expect(screen.getByText('Couldn’t refresh · Updated 1:30 PM')).toBeOnTheScreen();
  });
});

describe('without posts', () => {
  test('asks for a connection on a first run offline', async () => {
    await launchApp({ url: '/feed', isOnline: false });

    expect(screen.getByText('Connect once to load campus data')).toBeOnTheScreen();
  });

  test('recovers from a failed first download with Try again', async () => {
    const phone = await launchApp({ url: '/feed' });
    publishFeed(phone, {});

    await pressButton('Try again');

    expect(screen.getByText(POST.text)).toBeOnTheScreen();
  });

  test('drops the cached posts when the campus has no feed source', async () => {
    const phone = await openFeed();
    phone.backend.setHandler('/v1/feed', () =>
      buildJsonResponse({ code: 'no_feed_source', message: 'No source is configured' }, { status: 503 }),
    );

    await pullToRefresh();

    expect(screen.getByText('No campus feed yet')).toBeOnTheScreen();
  });
});
