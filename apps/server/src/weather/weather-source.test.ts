import { DAY_MS, HOUR_MS, MINUTE_MS } from '@campus-helper/core/time/durations';
import { describe, expect, test } from 'vitest';
import { PROVIDER_FAULTS } from '../../../../test/mock-providers/mock-server';
import { buildNwsAlert, buildNwsCollection } from '../../../../test/mock-providers/nws-mock';
import { startWeatherFixture } from '../../../../test/mock-providers/weather-fixture';
import { WEATHERBUG_API_KEY } from '../../../../test/mock-providers/weatherbug-mock';

const WITH_KEY = { apiKey: WEATHERBUG_API_KEY };
const ALERTS = { pathPattern: /^\/alerts/ };

describe('provider selection', () => {
  test('reads only the National Weather Service without a key', async () => {
    const { source, weatherBug } = await startWeatherFixture();

    expect(await source.getSnapshot()).toMatchObject({ tempC: 7.2, attribution: 'National Weather Service' });
    expect(weatherBug.requests).toEqual([]);
  });

  test('reads the National Weather Service when WeatherBug rejects the key', async () => {
    const { source } = await startWeatherFixture({ apiKey: 'expired-key' });

    expect(await source.getSnapshot()).toMatchObject({ tempC: 7.2, attribution: 'National Weather Service' });
  });

  test('prefers a fresh fallback to a stale WeatherBug snapshot', async () => {
    const { source, weatherBug, context } = await startWeatherFixture(WITH_KEY);
    await source.getSnapshot();
    weatherBug.overrideReply({ status: 500 });
    context.advanceTime(30 * MINUTE_MS);

    expect(await source.getSnapshot()).toMatchObject({ tempC: 7.2, attribution: 'National Weather Service' });
  });

  test('returns to WeatherBug when it recovers', async () => {
    const { source, weatherBug, context } = await startWeatherFixture(WITH_KEY);
    weatherBug.overrideReply({ status: 500 }, { count: 3 });
    await source.getSnapshot();
    context.advanceTime(MINUTE_MS);

    expect(await source.getSnapshot()).toMatchObject({ tempC: 12.5, attribution: 'Powered by WeatherBug' });
  });
});

describe('cache', () => {
  test('shares one refresh among 200 concurrent reads of a stale snapshot', async () => {
    const { source, weatherBug, context } = await startWeatherFixture(WITH_KEY);
    await source.getSnapshot();
    context.advanceTime(30 * MINUTE_MS);

    await Promise.all(Array.from({ length: 200 }, () => source.getSnapshot()));

    expect(weatherBug.listRequests(/current$/)).toHaveLength(2);
  });

  test.each(PROVIDER_FAULTS)('serves the last snapshot with its true age after %s', async (_name, reply) => {
    const { source, weatherBug, nws, context } = await startWeatherFixture(WITH_KEY);
    await source.getSnapshot();
    context.injectFault(weatherBug, reply);
    context.injectFault(nws, reply);
    context.advanceTime(HOUR_MS);

    expect(await source.getSnapshot()).toMatchObject({
      fetchedAt: '2026-12-02T18:30:00.000Z',
      tempC: 12.5,
      attribution: 'Powered by WeatherBug',
    });
  });

  test('does not retry a failed provider on every read', async () => {
    const { source, nws } = await startWeatherFixture();
    nws.overrideReply({ status: 500 });

    for (let readCount = 0; readCount < 20; readCount++) await source.getSnapshot();

    expect(nws.requests).toHaveLength(2);
  });

  test('waits for the Retry-After of a 429', async () => {
    const { source, weatherBug } = await startWeatherFixture(WITH_KEY);
    weatherBug.overrideReply({ status: 429, headers: { 'retry-after': '3600' } });

    await source.getSnapshot();

    expect(source.listStatuses()[0]).toMatchObject({ name: 'weatherbug', retryAt: '2026-12-02T19:30:00.000Z' });
  });

  test('serves nothing once the last snapshot is 24 hours old', async () => {
    const { source, nws, context } = await startWeatherFixture();
    await source.getSnapshot();
    nws.overrideReply({ status: 404 });
    context.advanceTime(DAY_MS);

    expect(await source.getSnapshot()).toBeNull();
  });
});

describe('alerts', () => {
  test('appear within two minutes, without a new forecast', async () => {
    const { source, nws, context } = await startWeatherFixture();
    await source.getSnapshot();
    nws.overrideReply({ body: buildNwsCollection([buildNwsAlert()]) }, ALERTS);
    context.advanceTime(2 * MINUTE_MS);

    expect(await source.getSnapshot()).toMatchObject({
      fetchedAt: '2026-12-02T18:30:00.000Z',
      alerts: [{ event: 'Wind Advisory' }],
    });
  });

  test('do not take the forecast down when they fail', async () => {
    const { source, nws } = await startWeatherFixture();
    nws.overrideReply({ status: 500 }, ALERTS);

    expect(await source.getSnapshot()).toMatchObject({ tempC: 7.2, alerts: [] });
  });

  test.each([
    ['stay until their end', 8 * HOUR_MS, 1],
    ['disappear at their end', 8.5 * HOUR_MS, 0],
  ])('%s while the provider fails', async (_name, elapsedMs, expectedCount) => {
    const { source, nws, context } = await startWeatherFixture();
    nws.overrideReply({ body: buildNwsCollection([buildNwsAlert()]) }, { ...ALERTS, count: 1 });
    nws.overrideReply({ status: 500 }, ALERTS);
    await source.getSnapshot();
    context.advanceTime(elapsedMs);

    expect((await source.getSnapshot())?.alerts).toHaveLength(expectedCount);
  });
});
