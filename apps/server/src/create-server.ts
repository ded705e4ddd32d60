import { MINUTE_MS, SECOND_MS } from '@campus-helper/core/time/durations';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { ApiError, sendError, sendNotFound } from './api-error';
import type { Config } from './config';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Creates the HTTP server with the behavior that all endpoints share, and no endpoint.
 * A route opts out of the rate limit with `{ config: { rateLimit: false } }`.
 */
export async function createServer(config: Config): Promise<FastifyInstance> {
  const server = Fastify({
    logger: {
      level: config.logLevel,
      // A URL can hold a student's position, so the log has the route's pattern instead.
      serializers: { req: (request) => ({ method: request.method, url: request.routeOptions.url }) },
    },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(sendNotFound);

  // The API is public and read-only, so any origin may read it and embed its tiles.
  await server.register(cors, { origin: '*', methods: ['GET', 'HEAD'], exposedHeaders: ['etag', 'retry-after'] });
  await server.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  if (config.rateLimitPerMinute > 0) {
    await server.register(rateLimit, {
      max: config.rateLimitPerMinute,
      timeWindow: MINUTE_MS,
      errorResponseBuilder: (_request, { after }) =>
        new ApiError(429, 'rate_limited', `Too many requests from this address; retry in ${after}.`),
    });
  }
  return server;
}
