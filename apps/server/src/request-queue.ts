import type { FastifyInstance } from 'fastify';

const REQUESTS_PER_ITERATION = 4;

/**
 * Handles requests in arrival order, a few per iteration of the event loop. Node accepts only one new connection per
 * iteration, so under load, iterations that serve every open connection would make new clients time out.
 */
export function registerRequestQueue(server: FastifyInstance): void {
  const queue: (() => void)[] = [];

  function runBatch(): void {
    const batch = queue.splice(0, REQUESTS_PER_ITERATION);
    if (queue.length > 0) setImmediate(runBatch);
    for (const continueRequest of batch) continueRequest();
  }

  server.addHook('onRequest', (_request, _reply, done) => {
    if (queue.length === 0) setImmediate(runBatch);
    queue.push(done);
  });
}
