import { apiErrorSchema } from '@campus-helper/core/api/error';
import { mapInfoSchema } from '@campus-helper/core/api/map';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startBackend } from '../../../test/support/start-backend';

const backend = await startBackend();
afterAll(backend.stop);

const { mapVersion } = mapInfoSchema.parse(await fetchJson('/v1/map'));
const { lat, lon } = backend.content.campus;
const validPoint = `${lat},${lon}`;

const MALFORMED_VALUES = [
  '',
  'NaN',
  '-1',
  '1e999',
  '9'.repeat(400),
  'NaN,NaN',
  '1,2,3',
  '%',
  '%00',
  '%ff',
  '__proto__',
];

async function fetchJson(path: string): Promise<unknown> {
  return (await fetch(backend.url + path)).json();
}

/** Mostly a valid value, so that a malformed one reaches the code behind the other parameters. */
function createValueArbitrary(validValue: string): fc.Arbitrary<string> {
  return fc.oneof(
    { weight: 4, arbitrary: fc.constant(validValue) },
    { weight: 1, arbitrary: fc.constantFrom(...MALFORMED_VALUES) },
    { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }).map(encodeURIComponent) },
  );
}

async function expectResultOrClientError(path: string): Promise<void> {
  const response = await fetch(backend.url + path);
  const body = await response.text();
  expect(response.status).toBeLessThan(500);
  if (!response.ok) expect(apiErrorSchema.safeParse(JSON.parse(body)).success).toBe(true);
}

test('any route query gives a route or a client error', async () => {
  const validQuery = { from: validPoint, to: validPoint, mode: 'walk', toBuildingId: 'library', avoidStairs: 'true' };
  const parameterArbitraries = Object.entries(validQuery).map(([name, value]) =>
    createValueArbitrary(value).map((text) => `${name}=${text}`),
  );
  const repetitionArbitrary = fc.array(fc.oneof(...parameterArbitraries), { maxLength: 1 });

  await fc.assert(
    fc.asyncProperty(fc.tuple(...parameterArbitraries), repetitionArbitrary, (parameters, repetitions) =>
      expectResultOrClientError(`/v1/route?${[...parameters, ...repetitions].join('&')}`),
    ),
    { numRuns: 300 },
  );
});

test('any tile path gives a tile or a client error', async () => {
  const segmentsArbitrary = fc.tuple(...[mapVersion, 'light', '16', '0', '0'].map(createValueArbitrary));

  await fc.assert(
    fc.asyncProperty(segmentsArbitrary, ([version, theme, z, x, y]) =>
      expectResultOrClientError(`/v1/map/${version}/tiles/${theme}/${z}/${x}/${y}.png`),
    ),
    { numRuns: 300 },
  );
});

test.each([
  ['a malformed body', { method: 'POST', body: '{', headers: { 'content-type': 'application/json' } }],
  ['a large body', { method: 'PUT', body: 'x'.repeat(10_000) }],
  ['another method', { method: 'DELETE' }],
])('a request with %s gets a client error', async (_description, init) => {
  const response = await fetch(`${backend.url}/v1/content`, init);

  expect([400, 404, 413]).toContain(response.status);
  expect(apiErrorSchema.safeParse(await response.json()).success).toBe(true);
});

test('a URL over the header limit gets 431', async () => {
  expect((await fetch(`${backend.url}/v1/route?from=${'1'.repeat(20_000)}`)).status).toBe(431);
});

test('/health says why a published file was rejected, and stays 200', async () => {
  await backend.publishContent({ ...backend.content, contacts: [] });

  await expect
    .poll(() => fetchJson('/health'), { timeout: 5000 })
    .toMatchObject({ status: 'ok', content: { rejection: { errors: [expect.stringContaining('meta.version')] } } });
});
