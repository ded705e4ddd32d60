import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-helper/core/time/durations';
import { expect, test, vi } from 'vitest';
import { createProviderTestContext } from '../../../../test/mock-providers/provider-test-context';
import { ProviderError } from './provider-request';
import { RefreshScheduler } from './refresh-scheduler';

function createScheduler(runRefresh: () => Promise<void>) {
  const context = createProviderTestContext();
  const refresh = vi.fn(runRefresh);
  const scheduler = new RefreshScheduler({ name: 'test', intervalMs: 5 * MINUTE_MS, refresh }, context);

  /** Reads once a second, and returns the seconds at which a refresh ran. */
  async function listRefreshSeconds(durationMs: number): Promise<number[]> {
    const seconds: number[] = [];
    for (let second = 0; second * SECOND_MS <= durationMs; second++) {
      refresh.mockClear();
      await scheduler.refreshIfDue({ hasData: false });
      if (refresh.mock.calls.length > 0) seconds.push(second);
      context.advanceTime(SECOND_MS);
    }
    return seconds;
  }

  return { context, refresh, scheduler, listRefreshSeconds };
}

test('refreshes once per interval', async () => {
  const { listRefreshSeconds } = createScheduler(() => Promise.resolve());

  expect(await listRefreshSeconds(10 * MINUTE_MS)).toEqual([0, 300, 600]);
});

test('doubles the retry delay after each failure, up to the interval', async () => {
  const { listRefreshSeconds } = createScheduler(() => Promise.reject(new ProviderError('failed')));

  expect(await listRefreshSeconds(18 * MINUTE_MS)).toEqual([0, 30, 90, 210, 450, 750, 1050]);
});

test('waits for the retry delay that the provider asked for', async () => {
  const { listRefreshSeconds } = createScheduler(() => Promise.reject(new ProviderError('failed', 10 * MINUTE_MS)));

  expect(await listRefreshSeconds(10 * MINUTE_MS)).toEqual([0, 600]);
});

test('limits a retry delay to one day', async () => {
  const { scheduler } = createScheduler(() => Promise.reject(new ProviderError('failed', Infinity)));

  await scheduler.refreshIfDue({ hasData: false });

  expect(scheduler.getStatus()).toMatchObject({ state: 'failing', retryAt: '2026-12-03T18:30:00.000Z' });
});

test('refreshes after the clock moves back', async () => {
  const { context, refresh, scheduler } = createScheduler(() => Promise.resolve());
  await scheduler.refreshIfDue({ hasData: false });

  context.advanceTime(-HOUR_MS);
  await scheduler.refreshIfDue({ hasData: true });

  expect(refresh).toHaveBeenCalledTimes(2);
});

test('stops waiting for a slow refresh when older data exists', async () => {
  const { context, refresh, scheduler } = createScheduler(() => new Promise(() => {}));
  context.staleDataTimeoutMs = 1;

  await scheduler.refreshIfDue({ hasData: true });
  await scheduler.refreshIfDue({ hasData: true });

  expect(refresh).toHaveBeenCalledTimes(1);
});

test('stops waiting for a slow retry, even without data', async () => {
  const { context, refresh, scheduler } = createScheduler(() => new Promise(() => {}));
  refresh.mockRejectedValueOnce(new ProviderError('failed'));
  context.staleDataTimeoutMs = 1;
  await scheduler.refreshIfDue({ hasData: false });
  context.advanceTime(MINUTE_MS);

  await scheduler.refreshIfDue({ hasData: false });

  expect(refresh).toHaveBeenCalledTimes(2);
});

test('clears the failure after a successful refresh', async () => {
  const { refresh, scheduler, listRefreshSeconds } = createScheduler(() => Promise.resolve());
  refresh.mockRejectedValueOnce(new ProviderError('failed'));

  await listRefreshSeconds(MINUTE_MS);

  expect(scheduler.getStatus()).toEqual({ name: 'test', state: 'ok', refreshedAt: '2026-12-02T18:30:30.000Z' });
});

test('keeps the message of an unexpected error out of the status', async () => {
  const { scheduler } = createScheduler(() => Promise.reject(new TypeError('internal detail')));

  await scheduler.refreshIfDue({ hasData: false });

  expect(scheduler.getStatus().error).toBe('unexpected error; see the log');
});
