import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { buildContent, buildMenuItem } from '../../../test/builders/content';
import { buildRssFeed, buildRssItem, startRssMock } from '../../../test/mock-providers/rss-mock';
import {
  readCampusContent,
  SAMPLE_CAMPUS_DIRECTORY,
  type BackendOptions,
} from '../../../test/support/backend-environment';
import { startBackendProcess } from '../../../test/support/server-process';

async function startProcess(options?: BackendOptions) {
  const backend = await startBackendProcess(options);
  onTestFinished(backend.stop);
  return backend;
}

test('an invalid variable stops the start with a message that names it', async () => {
  await expect(startProcess({ variables: { PORT: 'http' } })).rejects.toThrow(
    /status 1:\nThe backend cannot start:\nPORT must be a whole number; received "http"$/,
  );
});

test('a content file with errors stops the start with the list of them', async () => {
  const content = buildContent({ menuItems: [buildMenuItem({ hallId: 'd3' })] });

  await expect(startProcess({ content })).rejects.toThrow(/status 1:.*menuItems\[0\]\.hallId: no hall has id "d3"$/s);
});

test('the build serves a tile from its worker', async () => {
  const backend = await startProcess();

  const response = await fetch(`${backend.url}/v1/map/any/tiles/light/15/0/0.png`);

  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/png']);
});

test('the build loads the feed parser on first use', async () => {
  const rss = await startRssMock();
  onTestFinished(rss.close);
  const feedUrl = rss.publishFeed(
    '/news',
    buildRssFeed([buildRssItem({ title: 'Snow day', pubDate: new Date().toUTCString() })]),
  );
  const feedAccounts = [{ handle: 'news', displayName: 'News', feedUrl }];
  const backend = await startProcess({
    content: { ...(await readCampusContent(SAMPLE_CAMPUS_DIRECTORY)), feedAccounts },
  });

  const response = await fetch(`${backend.url}/v1/feed`);

  expect(await response.json()).toMatchObject({ posts: [{ title: 'Snow day' }] });
});

test('SIGTERM lets a request in flight finish, then exits with 0', async () => {
  const provider = createServer((_request, response) => setTimeout(() => response.writeHead(503).end(), 300));
  onTestFinished(() => provider.close().closeAllConnections());
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  const providerUrl = `http://127.0.0.1:${(provider.address() as AddressInfo).port}`;
  const backend = await startProcess({ variables: { NWS_BASE_URL: providerUrl } });
  const pendingResponse = fetch(`${backend.url}/v1/weather`).then((response) => response.json());
  await once(provider, 'request');

  const exitStatus = await backend.terminate();

  expect(await pendingResponse).toMatchObject({ code: 'weather_unavailable' });
  expect(exitStatus).toBe(0);
});

test('the most detailed log has no key, token or coordinates', async () => {
  const variables = { LOG_LEVEL: 'trace', WEATHERBUG_API_KEY: 'private-key', X_BEARER_TOKEN: 'private-token' };
  const backend = await startProcess({ variables });
  const routePath = '/v1/route?from=12.345678,23.456789&to=12.345678,23.456789&mode=walk';
  const paths = [routePath, routePath.replace('route', 'missing'), '/v1/weather', '/v1/feed'];
  await Promise.all(paths.map(async (path) => (await fetch(backend.url + path)).text()));
  const socket = connect(Number(new URL(backend.url).port), '127.0.0.1');
  await once(socket.end(`GET ${routePath} INVALID\r\n\r\n`).resume(), 'close');

  await backend.terminate();

  expect(backend.getOutput()).toContain('"url":"/v1/route"');
  expect(backend.getOutput()).not.toMatch(/private-|12\.345678|"type":"Buffer"/);
});
