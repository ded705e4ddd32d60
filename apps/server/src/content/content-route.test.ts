import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import type { Content } from '@campus-helper/core/content/schema';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { buildContent } from '../../../../test/builders/content';
import { registerContentRoute } from './content-route';

function createContentServer() {
  const server = Fastify();
  const listeners: ((content: Content) => void)[] = [];
  registerContentRoute(server, { getContent: buildContent, subscribe: (listener) => listeners.push(listener) });
  return {
    requestContent: (headers = {}) => server.inject({ url: '/v1/content', headers }),
    publishContent: (content: Content) => listeners.forEach((listener) => listener(content)),
  };
}

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip', 'gzip', gunzipSync],
  ['br;q=0, gzip', 'gzip', gunzipSync],
  ['identity', undefined, (bytes: Buffer) => bytes],
])('answers Accept-Encoding %j with %s', async (acceptEncoding, expectedEncoding, decodeBytes) => {
  const response = await createContentServer().requestContent({ 'accept-encoding': acceptEncoding });

  expect(response.headers['content-encoding']).toBe(expectedEncoding);
  expect(JSON.parse(decodeBytes(response.rawPayload).toString())).toEqual(buildContent());
});

test('answers 304 to the current ETag', async () => {
  const { requestContent } = createContentServer();
  const { etag } = (await requestContent()).headers;

  const response = await requestContent({ 'if-none-match': etag, 'cache-control': 'no-cache' });

  expect([response.statusCode, response.body]).toEqual([304, '']);
});

test("answers the previous version's ETag with the new content", async () => {
  const { requestContent, publishContent } = createContentServer();
  const { etag } = (await requestContent()).headers;
  publishContent(buildContent({ menuItems: [] }));

  const response = await requestContent({ 'if-none-match': etag });

  expect(response.json().menuItems).toEqual([]);
});
