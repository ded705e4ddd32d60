import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { registerRequestQueue } from './request-queue';

test('spreads a burst of requests over several iterations of the event loop', async () => {
  const server = Fastify();
  registerRequestQueue(server);
  let handledCount = 0;
  const countsAtNextIteration = new Set<number>();
  server.get('/', () => {
    handledCount += 1;
    setImmediate(() => countsAtNextIteration.add(handledCount));
    return 'ok';
  });

  await Promise.all(Array.from({ length: 40 }, () => server.inject('/')));

  expect(Math.min(...countsAtNextIteration)).toBeLessThanOrEqual(16);
  expect(handledCount).toBe(40);
});
