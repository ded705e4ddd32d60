import { feedSchema } from '@campus-helper/core/api/feed';
import { weatherSnapshotSchema } from '@campus-helper/core/api/weather';
import { expect, onTestFinished, test } from 'vitest';
import { startNwsMock } from '../../../../test/mock-providers/nws-mock';
import { closeAfterTest } from '../../../../test/mock-providers/provider-test-context';
import { startWeatherBugMock, WEATHERBUG_API_KEY } from '../../../../test/mock-providers/weatherbug-mock';
import { startXMock, X_BEARER_TOKEN } from '../../../../test/mock-providers/x-mock';
import { startBackendProcess } from '../../../../test/support/server-process';
import { startBackend } from '../../../../test/support/start-backend';
import type { Environment } from '../config';

async function startProviders() {
  const weatherBug = await closeAfterTest(startWeatherBugMock());
  const nws = await closeAfterTest(startNwsMock());
  const x = await closeAfterTest(startXMock());
  x.addUser('sample_news');
  x.addPost('sample_news', 'Classes resume on Monday.');
  const urls = { WEATHERBUG_BASE_URL: weatherBug.url, NWS_BASE_URL: nws.url, X_BASE_URL: x.url };
  return { weatherBug, nws, x, variables: { ...urls, WEATHERBUG_API_KEY, X_BEARER_TOKEN } };
}

/** Returns the backend's URL. Without a mock's URL in `variables`, that provider answers 503. */
async function startTestBackend(variables: Environment = {}): Promise<string> {
  const backend = await startBackend({ variables });
  onTestFinished(backend.stop);
  return backend.url;
}

function fetchConcurrently(url: string): Promise<unknown[]> {
  return Promise.all(Array.from({ length: 200 }, async () => (await fetch(url)).json()));
}

test('200 concurrent requests for /v1/weather cause one refresh', async () => {
  const { weatherBug, nws, variables } = await startProviders();

  const bodies = await fetchConcurrently(`${await startTestBackend(variables)}/v1/weather`);

  expect(bodies.map((body) => weatherSnapshotSchema.parse(body).tempC)).toEqual(Array(200).fill(12.5));
  expect(weatherBug.requests).toHaveLength(3);
  expect(nws.requests.map(({ path }) => path)).toEqual(['/alerts/active']);
});

test('200 concurrent requests for /v1/feed cause one refresh', async () => {
  const { x, variables } = await startProviders();

  const bodies = await fetchConcurrently(`${await startTestBackend(variables)}/v1/feed`);

  expect(bodies.map((body) => feedSchema.parse(body).posts.length)).toEqual(Array(200).fill(1));
  expect(x.requests.map(({ path }) => path)).toEqual(['/2/users/by', '/2/users/100/tweets']);
});

test.each(['/v1/weather', '/v1/feed'])('%s answers 304 for an unchanged body', async (path) => {
  const url = (await startTestBackend((await startProviders()).variables)) + path;
  const etag = (await fetch(url)).headers.get('etag') ?? '';

  const response = await fetch(url, { headers: { 'if-none-match': etag } });

  expect(response.status).toBe(304);
});

test.each([
  ['/v1/weather', 'weather_unavailable', {}],
  ['/v1/feed', 'no_feed_source', {}],
  ['/v1/feed', 'feed_unavailable', { X_BEARER_TOKEN }],
])('%s answers 503 with %s, and never with samples', async (path, code, variables) => {
  const response = await fetch((await startTestBackend(variables)) + path);

  expect(response.status).toBe(503);
  expect(await response.json()).toMatchObject({ code });
});

test('/health reports the state of each provider', async () => {
  const { nws } = await startProviders();
  nws.overrideReply({ status: 500 }, { pathPattern: /alerts/ });
  const url = await startTestBackend({ NWS_BASE_URL: nws.url });
  await fetch(`${url}/v1/weather`);

  const health = await (await fetch(`${url}/health`)).json();

  expect(health).toMatchObject({
    providers: [
      { name: 'weatherbug', state: 'not_configured' },
      { name: 'nws', state: 'ok' },
      { name: 'nws-alerts', state: 'failing', error: 'GET /alerts/active returned HTTP 500' },
      { name: 'x', state: 'not_configured' },
    ],
  });
});

test('no key or token reaches a response or the log, even when a provider repeats it', async () => {
  const { weatherBug, x, variables } = await startProviders();
  weatherBug.overrideReply({ status: 401, body: { message: `Invalid key ${WEATHERBUG_API_KEY}` } });
  x.overrideReply({ body: `${X_BEARER_TOKEN} is not valid` });
  const backend = await startBackendProcess({ variables: { ...variables, LOG_LEVEL: 'trace' } });

  let output = '';
  for (const path of ['/v1/weather', '/v1/feed', '/health']) {
    const response = await fetch(backend.url + path);
    output += JSON.stringify([...response.headers]) + (await response.text());
  }
  await backend.stop();
  output += backend.getOutput();

  expect(backend.getOutput()).toContain('returned HTTP 401');
  expect(output).not.toContain(WEATHERBUG_API_KEY);
  expect(output).not.toContain(X_BEARER_TOKEN);
});
