import { feedSchema } from '@campus-helper/core/api/feed';
import { weatherSnapshotSchema } from '@campus-helper/core/api/weather';
import { DateTime } from 'luxon';
import { expect, onTestFinished, test } from 'vitest';
import { startBackend } from '../../test/support/start-backend';
import { selectSampleEndpoints } from './sample-endpoints';
import { buildSampleFeed } from './sample-feed';

const NO_KEYS = { weatherBugApiKey: undefined, xBearerToken: undefined };

async function fetchSample(path: string, sampleTime?: string): Promise<unknown> {
  const backend = await startBackend({}, selectSampleEndpoints(NO_KEYS, sampleTime));
  onTestFinished(backend.stop);
  return (await fetch(backend.url + path)).json();
}

test('serves labelled weather for SAMPLE_TIME in the campus time zone', async () => {
  const snapshot = weatherSnapshotSchema.parse(await fetchSample('/v1/weather', '2026-12-02T19:35'));

  expect(snapshot).toMatchObject({ isSample: true, fetchedAt: '2026-12-03T00:35:00.000Z', isDaylight: false });
});

test('prefers the time in the query to SAMPLE_TIME', async () => {
  const feed = feedSchema.parse(await fetchSample('/v1/feed?sampleTime=2027-03-15T12:00:00Z', '2026-12-02T19:35'));

  expect(feed.fetchedAt).toBe('2027-03-15T12:00:00.000Z');
});

test('serves labelled posts for the real time without SAMPLE_TIME', async () => {
  const feed = feedSchema.parse(await fetchSample('/v1/feed'));

  expect(feed.isSample).toBe(true);
  expect(DateTime.fromISO(feed.fetchedAt).diffNow().as('minutes')).toBeCloseTo(0, -1);
});

test('serves every picture and avatar at the address that the client used', async () => {
  const { posts } = feedSchema.parse(await fetchSample('/v1/feed'));
  const imageUrls = new Set(posts.flatMap((post) => [post.avatarUrl, post.imageUrl]).filter((url) => url !== null));

  const responses = await Promise.all([...imageUrls].map((url) => fetch(url)));

  expect(responses.map((response) => response.headers.get('content-type'))).toEqual(Array(8).fill('image/png'));
});

test("attributes the posts to the campus's own accounts", () => {
  const { posts } = buildSampleFeed([{ handle: 'only', displayName: 'Only' }], DateTime.now(), 'http://127.0.0.1');

  expect(new Set(posts.map((post) => post.accountHandle))).toEqual(new Set(['only']));
});

test('leaves a provider that has a key in place', () => {
  expect(Object.keys(selectSampleEndpoints({ ...NO_KEYS, weatherBugApiKey: 'key' }))).toEqual(['registerFeed']);
  expect(Object.keys(selectSampleEndpoints({ ...NO_KEYS, xBearerToken: 'token' }))).toEqual(['registerWeather']);
});

test('rejects an invalid SAMPLE_TIME', () => {
  expect(() => selectSampleEndpoints(NO_KEYS, 'tomorrow')).toThrow('SAMPLE_TIME must be an ISO 8601 time');
});
