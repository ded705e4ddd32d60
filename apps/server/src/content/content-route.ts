import type { FastifyInstance } from 'fastify';
import { createStaticBody, sendStaticBody } from '../static-body';
import type { ContentStore } from './content-store';

export function registerContentRoute(
  server: FastifyInstance,
  contentStore: Pick<ContentStore, 'getContent' | 'subscribe'>,
): void {
  let body = createStaticBody(JSON.stringify(contentStore.getContent()));
  contentStore.subscribe((content) => {
    body = createStaticBody(JSON.stringify(content));
  });

  server.get('/v1/content', async (request, reply) =>
    // A cache must revalidate every time, or a pull to refresh could miss a closure that was just published.
    sendStaticBody(request, reply.type('application/json').header('cache-control', 'public, no-cache'), await body),
  );
}
