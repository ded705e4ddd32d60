import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parseConfig, type Environment } from './config';
import { createServer } from './create-server';

const PROXY_ADDRESS = '10.0.0.5';

async function createTestServer(variables: Environment = {}): Promise<FastifyInstance> {
  const server = await createServer(parseConfig({ CAMPUS_DIRECTORY: 'unused', LOG_LEVEL: 'silent', ...variables }));
  server.get('/ping', () => ({ isAlive: true }));
  onTestFinished(() => server.close());
  return server;
}

describe('errors', () => {
  test('an unknown path gives 404 with the error body', async () => {
    const response = await (await createTestServer()).inject('/missing');

    expect([response.statusCode, response.json().code]).toEqual([404, 'not_found']);
  });

  test('a malformed URL gives 400 with the error body', async () => {
    const response = await (await createTestServer()).inject('/%E0%A4%A');

    expect([response.statusCode, response.json().code]).toEqual([400, 'bad_request']);
  });

  test("a handler's failure does not reveal its message", async () => {
    const server = await createTestServer();
    server.get('/failing', () => Promise.reject(new Error('/srv/private/path')));

    const response = await server.inject('/failing');

    expect(response.json()).toEqual({ code: 'internal_error', message: 'The server failed to process the request.' });
  });

  test('an error is not cached, although the handler had asked for caching', async () => {
    const server = await createTestServer();
    server.get('/failing', (_request, reply) => {
      reply.header('cache-control', 'immutable');
      throw new Error('Rendering failed');
    });

    expect((await server.inject('/failing')).headers['cache-control']).toBe('no-store');
  });
});

describe('headers', () => {
  test('a browser may neither sniff a response nor run it', async () => {
    expect((await (await createTestServer()).inject('/ping')).headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    });
  });

  test('another origin may read and embed a response', async () => {
    expect((await (await createTestServer()).inject('/ping')).headers).toMatchObject({
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  test('the preflight of a conditional request passes', async () => {
    const headers = {
      origin: 'http://127.0.0.1:8082',
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'if-none-match',
    };

    const response = await (await createTestServer()).inject({ method: 'OPTIONS', url: '/ping', headers });

    expect(response.headers['access-control-allow-headers']).toBe('if-none-match');
  });
});

describe('the rate limit', () => {
  /** Sends one request from PROXY_ADDRESS per X-Forwarded-For value, and returns the status codes. */
  async function sendForwarded(server: FastifyInstance, forwardedValues: string[]): Promise<number[]> {
    const statusCodes = [];
    for (const value of forwardedValues) {
      const request = { url: '/ping', remoteAddress: PROXY_ADDRESS, headers: { 'x-forwarded-for': value } };
      statusCodes.push((await server.inject(request)).statusCode);
    }
    return statusCodes;
  }

  test('answers with the error body and Retry-After', async () => {
    const server = await createTestServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await server.inject('/ping');

    const response = await server.inject('/ping');

    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('is off at 0', async () => {
    const server = await createTestServer({ RATE_LIMIT_PER_MINUTE: '0' });

    expect(await sendForwarded(server, ['192.0.2.1', '192.0.2.1'])).toEqual([200, 200]);
  });

  test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
    const server = await createTestServer({ RATE_LIMIT_PER_MINUTE: '1' });

    expect(await sendForwarded(server, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('counts each client behind a trusted proxy separately', async () => {
    const server = await createTestServer({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '10.0.0.0/24' });

    expect(await sendForwarded(server, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
  });

  test('ignores addresses that the client put before the one that the proxy appended', async () => {
    const server = await createTestServer({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: PROXY_ADDRESS });

    expect(await sendForwarded(server, ['198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1'])).toEqual([200, 429]);
  });
});

describe('connections', () => {
  test('closing finishes a request in flight, and does not wait for its keep-alive time', async () => {
    const server = await createTestServer();
    let closed: Promise<void> | undefined;
    server.get('/slow', () => {
      closed = server.close();
      return delay(200, 'finished');
    });
    const url = await server.listen({ host: '127.0.0.1', port: 0 });

    const response = await fetch(`${url}/slow`);

    expect(await response.text()).toBe('finished');
    await closed;
  });

  test('closing delivers a large response that the client has not read yet', async () => {
    const server = await createTestServer();
    const body = Buffer.alloc(32 * 1024 * 1024);
    server.get('/large', () => body);
    const response = await fetch(`${await server.listen({ host: '127.0.0.1', port: 0 })}/large`);

    const closed = server.close();
    await delay(300);

    expect((await response.arrayBuffer()).byteLength).toBe(body.length);
    await closed;
  });

  test('closing does not wait for a connection that has sent nothing', async () => {
    const server = await createTestServer();
    const url = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));
    const socket = connect(Number(url.port), url.hostname).resume();
    await once(server.server, 'connection');

    await Promise.all([server.close(), once(socket, 'close')]);

    expect(socket.destroyed).toBe(true);
  });

  test('a request that never completes gets 408', async () => {
    const server = await createTestServer();
    expect(server.server).toMatchObject({ headersTimeout: 10_000, requestTimeout: 10_000 });
    server.server.headersTimeout = 100;
    const url = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));

    const socket = connect(Number(url.port), url.hostname);
    socket.write('GET /ping HTTP/1.1\r\n');

    expect(String(await once(socket, 'data'))).toContain('408 Request Timeout');
  });
});
