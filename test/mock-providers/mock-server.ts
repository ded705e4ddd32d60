import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MAX_BODY_BYTES } from '../../apps/server/src/providers/provider-request';

export interface MockRequest {
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
}

export interface MockResponse {
  status?: number;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: string | Buffer | object;
}

/** "no-response" leaves the request open until the client gives up. */
export type MockReply = MockResponse | 'no-response';

export interface MockServer {
  url: string;
  requests: MockRequest[];
  listRequests(pathPattern: RegExp): MockRequest[];
  /** Answers matching requests with `reply`, at most `count` times, in place of the normal response. */
  overrideReply(reply: MockReply, options?: { pathPattern?: RegExp; count?: number }): void;
  clearOverrides(): void;
  close(): void;
}

/** The ways in which any provider can fail. */
export const PROVIDER_FAULTS: [name: string, reply: MockReply][] = [
  ['a timeout', 'no-response'],
  ['HTTP 401', { status: 401, body: { statusCode: 401, message: 'Access denied.' } }],
  ['HTTP 429', { status: 429, headers: { 'retry-after': '60' } }],
  ['HTTP 503', { status: 503, body: { title: 'Service Unavailable', status: 503 } }],
  ['an HTML page', { body: '<html><body>Sign in to the network</body></html>' }],
  ['a truncated body', { body: '{"data":[{"id":' }],
  ['a body of the wrong shape', { body: { data: 'none', properties: [] } }],
  ['an oversized body', { body: `{"padding":"${'x'.repeat(MAX_BODY_BYTES)}"}` }],
];

/** Listens on a free loopback port and records every request. */
export async function startMockServer(handleRequest: (request: MockRequest) => MockResponse): Promise<MockServer> {
  const requests: MockRequest[] = [];
  let overrides: { reply: MockReply; pathPattern: RegExp; count: number }[] = [];

  const server = createServer((incoming, response) => {
    const { pathname, searchParams } = new URL(incoming.url ?? '', 'http://127.0.0.1');
    const request = { path: pathname, query: searchParams, headers: incoming.headers };
    requests.push(request);

    const override = overrides.find(({ pathPattern, count }) => count > 0 && pathPattern.test(pathname));
    if (override) override.count -= 1;
    const reply = override?.reply ?? handleRequest(request);
    if (reply !== 'no-response') sendResponse(response, reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    listRequests: (pathPattern) => requests.filter(({ path }) => pathPattern.test(path)),
    overrideReply: (reply, { pathPattern = /./, count = Infinity } = {}) =>
      overrides.push({ reply, pathPattern, count }),
    clearOverrides: () => (overrides = []),
    close: () => server.close().closeAllConnections(),
  };
}

function sendResponse(response: ServerResponse, { status = 200, headers, body = '' }: MockResponse): void {
  const isRawBody = typeof body === 'string' || Buffer.isBuffer(body);
  response.writeHead(status, headers).end(isRawBody ? body : JSON.stringify(body));
}
