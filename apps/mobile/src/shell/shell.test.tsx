import { describe, expect, jest, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { NETWORK_FAULTS } from '../../../../test/app/fake-backend';
import { advanceTime, launchApp, TestPhone } from '../../../../test/app/test-phone';
import { pressButton } from '../../../../test/app/user-actions';
import { buildContent, buildHall } from '../../../../test/builders/content';

function buildRenamedContent(version: number) {
  const content = buildContent({ halls: [buildHall({ name: 'The New Commons' })] });
  return { ...content, meta: { ...content.meta, version } };
}

describe('navigation', () => {
  test('shows the five tabs with Dining selected', async () => {
    await launchApp();

    expect(screen.getAllByRole('tab')).toHaveLength(5);
    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Dining');
  });

  test('offers a way back from an unknown link', async () => {
    await launchApp({ url: '/no-such-screen' });

    await pressButton('Go to Dining');

    expect(screen.getByText('The Commons')).toBeOnTheScreen();
  });

  test('offers a way back after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const getTimeZone = jest.fn<() => string>(() => {
      throw new Error('Injected render error');
    });
    await launchApp({ url: '/about', adapters: { clock: { getTimeMs: () => Date.now(), getTimeZone } } });
    getTimeZone.mockImplementation(() => 'America/New_York');

    await pressButton('Back to Dining');

    expect(screen.getByText('The Commons')).toBeOnTheScreen();
  });

  test('shows the date of the content on About', async () => {
    await launchApp({ url: '/about' });

    expect(screen.getByText('Published August 1, 2026. Last checked 12 PM.')).toBeOnTheScreen();
  });
});

describe('content refresh', () => {
  test('asks for a connection on a first run offline', async () => {
    await launchApp({ isOnline: false });

    expect(screen.getByText('Connect once to load campus data')).toBeOnTheScreen();
  });

  test('loads the content when the connection returns', async () => {
    const phone = await launchApp({ isOnline: false });

    await phone.setOnline(true);

    expect(screen.getByText('The Commons')).toBeOnTheScreen();
  });

  test('does not check again on a launch within 12 hours', async () => {
    const phone = await launchApp({ time: '2026-12-02T08:00' });

    phone.setTime('2026-12-02T19:59');
    await phone.launchApp();

    expect(phone.backend.countRequests('/v1/content')).toBe(1);
  });

  test('takes a newer version on return to the foreground after 12 hours', async () => {
    const phone = await launchApp({ time: '2026-12-02T08:00' });
    phone.backend.publishContent(buildRenamedContent(2));

    await phone.resumeAt('2026-12-02T20:01');

    expect(screen.getByText('The New Commons')).toBeOnTheScreen();
  });

  test('ignores an older version', async () => {
    const phone = await launchApp({ time: '2026-12-02T08:00' });
    phone.backend.publishContent(buildRenamedContent(0));

    await phone.resumeAt('2026-12-02T20:01');

    expect(screen.getByText('The Commons')).toBeOnTheScreen();
  });

  test('counts the cache as stale after the clock moves back', async () => {
    const phone = await launchApp({ time: '2026-12-02T08:00' });
    phone.backend.publishContent(buildRenamedContent(2));

    await phone.resumeAt('2026-12-02T07:00');

    expect(screen.getByText('The New Commons')).toBeOnTheScreen();
  });

  test.each(NETWORK_FAULTS)('keeps the cached content after the fault "%s"', async (fault) => {
    const phone = await launchApp({ time: '2026-12-02T08:00' });
    phone.backend.fault = fault;

    await phone.resumeAt('2026-12-03T08:00');
    await advanceTime(30_000);
    await phone.launchApp();

    expect(screen.getByText('The Commons')).toBeOnTheScreen();
  });

  test('names a full disk as the reason why the content did not load', async () => {
    const phone = new TestPhone();
    phone.storage.fillDisk();

    await phone.launchApp();

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  test('rebuilds a damaged cache.db and leaves user.db untouched', async () => {
    const phone = await launchApp();
    const userDatabaseBytes = phone.storage.files.get('user.db');
    phone.storage.files.set('cache.db', new Uint8Array(4096).fill(7));

    await phone.launchApp();

    expect(screen.getByText('The Commons')).toBeOnTheScreen();
    expect(phone.storage.files.get('user.db')).toBe(userDatabaseBytes);
  });
});
