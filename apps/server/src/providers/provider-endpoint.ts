import { isCacheStale } from '@campus-helper/core/time/cache-age';
import { SECOND_MS } from '@campus-helper/core/time/durations';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import type { ContentStore } from '../content/content-store';
import { createStaticBody, sendStaticBody, type StaticBody } from '../static-body';
import type { ProviderStatus } from './refresh-scheduler';

/** Requests within this time share one serialized and compressed body. */
const BODY_MAX_AGE_MS = SECOND_MS;

export interface ProviderEndpoint {
  listStatuses(): ProviderStatus[];
}

/** Registers /v1/weather or /v1/feed. The development entry point passes its own, which serve samples. */
export type RegisterProviderEndpoint = (
  server: FastifyInstance,
  contentStore: ContentStore,
  config: Config,
) => ProviderEndpoint | Promise<ProviderEndpoint>;

/** Serves the result of `getValue`, which is the same for every client, as cacheable JSON. */
export function registerSharedJsonRoute(server: FastifyInstance, path: string, getValue: () => Promise<object>): void {
  let cached: { body: Promise<StaticBody>; createdAtMs: number } | undefined;

  server.get(path, async (request, reply) => {
    const nowMs = Date.now();
    if (!cached || isCacheStale(cached.createdAtMs, nowMs, BODY_MAX_AGE_MS)) {
      cached = { body: getValue().then((value) => createStaticBody(JSON.stringify(value))), createdAtMs: nowMs };
    }
    const body = await cached.body;
    // A CDN absorbs the load for a minute, while a phone's HTTP cache revalidates on every pull to refresh.
    reply.type('application/json').header('cache-control', 'public, max-age=0, s-maxage=60');
    return sendStaticBody(request, reply, body);
  });
}
