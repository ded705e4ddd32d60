import { expect, test } from 'vitest';
import { z } from 'zod';
import { getServiceFailure } from '../adapters/service-error';
import { createHttpClient } from './http-client';

test.each([200, 500])('a response with status %i times out when its body ignores the abort signal', async (status) => {
  const client = createHttpClient('http://127.0.0.1', async () => new Response(new ReadableStream(), { status }));

  const failure = await client.getJson('/v1/weather', z.unknown(), { timeoutMs: 5 }).catch(getServiceFailure);

  expect(failure).toEqual({ kind: 'timeout' });
});
