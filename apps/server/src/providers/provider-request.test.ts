import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { startMockServer, type MockResponse } from '../../../../test/mock-providers/mock-server';
import { closeAfterTest } from '../../../../test/mock-providers/provider-test-context';
import { buildProviderUrl, fetchJson, MAX_BODY_BYTES, type ProviderRequest } from './provider-request';

const schema = z.object({ values: z.array(z.number()) });

function startServer(response: MockResponse) {
  return closeAfterTest(startMockServer(() => response));
}

function fetchValues(url: string, overrides: Partial<ProviderRequest> = {}) {
  return fetchJson({ url, label: 'GET /values', timeoutMs: 20_000, ...overrides }, schema);
}

test('does not follow a redirect when the request has credentials', async () => {
  const target = await startServer({ body: { values: [1] } });
  const provider = await startServer({ status: 302, headers: { location: target.url } });

  const request = fetchValues(provider.url, { credentialHeaders: { 'Api-Key': 'secret' } });

  await expect(request).rejects.toThrow('GET /values returned HTTP 302');
  expect(target.requests).toEqual([]);
});

test('follows a redirect when the request has no credentials', async () => {
  const target = await startServer({ body: { values: [1] } });
  const provider = await startServer({ status: 301, headers: { location: target.url } });

  expect(await fetchValues(provider.url)).toEqual({ values: [1] });
});

test('does not quote a key that is an invalid header value', async () => {
  const provider = await startServer({});

  const request = fetchValues(provider.url, { credentialHeaders: { 'Api-Key': 'first\nsecond' } });

  await expect(request).rejects.toMatchObject({ message: 'GET /values failed: invalid URL, header or redirect' });
});

test('names the path of an invalid value without quoting it', async () => {
  const provider = await startServer({ body: { values: [1, 'secret'] } });

  await expect(fetchValues(provider.url)).rejects.toMatchObject({
    message: 'GET /values returned an invalid value at values[1]',
  });
});

test('applies the size limit to the decompressed body', async () => {
  const body = gzipSync(Buffer.alloc(MAX_BODY_BYTES + 1));
  const provider = await startServer({ headers: { 'content-encoding': 'gzip' }, body });

  await expect(fetchValues(provider.url)).rejects.toThrow(`returned more than ${MAX_BODY_BYTES} bytes`);
});

test('times out when the body stops arriving', async () => {
  const provider = await startServer({ headers: { 'content-length': '100' }, body: '{"values":' });

  await expect(fetchValues(provider.url, { timeoutMs: 100 })).rejects.toThrow('GET /values timed out after 100 ms');
});

test('names the code of a network error', async () => {
  const provider = await startServer({});
  provider.close();

  await expect(fetchValues(provider.url)).rejects.toThrow('GET /values failed: ECONNREFUSED');
});

test('keeps the path prefix of a base URL', () => {
  const url = buildProviderUrl('http://127.0.0.1/proxy/', '/values', { point: 'a&b' });

  expect(url.href).toBe('http://127.0.0.1/proxy/values?point=a%26b');
});
