import { MINUTE_MS, SECOND_MS } from '@campus-helper/core/time/durations';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { ApiError, sendError, sendNotFound } from './api-error';
import type { Config } from './config';
import { drainConnectionsOnClose } from './drain-connections';
import { createLoggerOptions, registerAccessLog } from './logging';
import { registerRequestQueue } from './request-queue';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const INACTIVITY_TIMEOUT_MS = 60 * SECOND_MS;
/** No endpoint reads a body. */
const BODY_LIMIT_BYTES = 1024;

// A constant, because @fastify/helmet rebuilds its middleware for every request, at more than a bare request's cost.
const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'cross-origin',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/**
 * Creates the HTTP server with the behavior that all endpoints share, and no endpoint.
 * A route opts out of the rate limit with `{ config: { rateLimit: false } }`.
 */
export async function createServer(config: Config): Promise<FastifyInstance> {
  const server = Fastify({
    logger: createLoggerOptions(config),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: SECOND_MS },
    // A request that reaches an open connection during shutdown is still answered.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(sendNotFound);
  registerAccessLog(server, config);
  registerRequestQueue(server);
  drainConnectionsOnClose(server);

  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  // The API is public and read-only, so any origin may read it.
  await server.register(cors, { origin: '*', methods: ['GET', 'HEAD'], exposedHeaders: 'etag, retry-after' });
  if (config.rateLimitPerMinute > 0) await registerRateLimit(server, config.rateLimitPerMinute);
  return server;
}

async function registerRateLimit(server: FastifyInstance, requestsPerMinute: number): Promise<void> {
  await server.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    // A CDN would cache one client's counters and serve them to all the others.
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: (_request, { after }) =>
      new ApiError(429, 'rate_limited', `Too many requests from this address; retry in ${after}.`),
  });
}
