import { getRoutePath, routeResultSchema, type RouteRequest } from '@campus-helper/core/api/route';
import { decodeGraph } from '@campus-helper/core/routing/graph-format';
import { createRouter } from '@campus-helper/core/routing/router';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startBackend } from '../../../../test/support/start-backend';

const backend = await startBackend();
afterAll(() => backend.stop());

const { campus, buildings } = backend.content;
const CENTER = `${campus.lat},${campus.lon}`;
const VALID_QUERY = `from=${CENTER}&to=${CENTER}&mode=walk`;

async function fetchJson(path: string) {
  const response = await fetch(backend.url + path);
  return { status: response.status, headers: response.headers, body: await response.json() };
}

async function fetchRouteBetweenBuildings(mode: RouteRequest['mode']) {
  const [from, to] = buildings;
  if (!from || !to) throw new Error(`Expected two buildings; received ${buildings.length}`);
  const path = getRoutePath({ from, to, fromBuildingId: from.id, toBuildingId: to.id, mode, avoidStairs: false });
  return routeResultSchema.parse((await fetchJson(path)).body);
}

test('answers a shorter time by bike than on foot between two buildings', async () => {
  const [walk, bike] = [await fetchRouteBetweenBuildings('walk'), await fetchRouteBetweenBuildings('bike')];

  expect(bike.durationS).toBeLessThan(walk.durationS);
});

test('forbids caching a route', async () => {
  expect((await fetchJson(`/v1/route?${VALID_QUERY}`)).headers.get('cache-control')).toBe('no-store');
});

test("gives the same result as a phone's router on the downloaded graph", async () => {
  const { body: map } = await fetchJson('/v1/map');
  const graphResponse = await fetch(`${backend.url}/v1/map/${map.mapVersion}/graph`);
  const phoneRouter = createRouter(decodeGraph(new Uint8Array(await graphResponse.arrayBuffer())));
  const { south, west, north, east } = campus.bounds;
  const fractionArbitrary = fc.noBias(fc.nat(1e9)).map((value) => value / 1e9);
  const coordinatesArbitrary = fc.record({
    lat: fractionArbitrary.map((fraction) => south + fraction * (north - south)),
    lon: fractionArbitrary.map((fraction) => west + fraction * (east - west)),
  });
  const buildingIdArbitrary = fc.oneof(fc.constant(undefined), fc.constantFrom(...buildings.map(({ id }) => id)));
  const requestArbitrary = fc.record({
    from: coordinatesArbitrary,
    to: coordinatesArbitrary,
    fromBuildingId: buildingIdArbitrary,
    toBuildingId: buildingIdArbitrary,
    mode: fc.constantFrom('walk', 'bike'),
    avoidStairs: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(requestArbitrary, async (request) => {
      const { body } = await fetchJson(getRoutePath(request));

      const outcome = phoneRouter.findRoute(request);
      expect(body).toMatchObject(outcome.kind === 'found' ? outcome.route : { code: outcome.code });
    }),
    { numRuns: 200 },
  );
});

test.each([
  { query: `from=0,0&to=${CENTER}&mode=walk`, code: 'start_off_campus' },
  { query: `from=${CENTER}&to=0,0&mode=bike`, code: 'destination_off_campus' },
])('answers 422 with $code', async ({ query, code }) => {
  expect(await fetchJson(`/v1/route?${query}`)).toMatchObject({ status: 422, body: { code } });
});

test.each(['demolished', '__proto__', ''])('routes to the coordinates for the unknown building id "%s"', async (id) => {
  expect((await fetchJson(`/v1/route?${VALID_QUERY}&toBuildingId=${id}`)).status).toBe(200);
});

test.each([
  '37.2',
  'NaN,NaN',
  'Infinity,0',
  '1e999,0',
  '91,0',
  '0,-181',
  '0x10,0',
  ',',
  '',
  '1,2,3',
  '%00',
  '%E0%A4%A',
])('answers 400 for from=%s', async (from) => {
  const response = await fetchJson(`/v1/route?from=${from}&to=${CENTER}&mode=walk`);

  expect(response).toMatchObject({ status: 400, body: { message: expect.stringMatching(/^from must be "lat,lon"/) } });
});

test.each([
  { query: `from=${CENTER}&to=${CENTER}`, message: 'mode must be "walk" or "bike"; received nothing' },
  { query: `from=${CENTER}&to=${CENTER}&mode=car`, message: 'mode must be "walk" or "bike"; received "car"' },
  { query: `${VALID_QUERY}&mode=bike`, message: 'mode must be "walk" or "bike"; received 2 values' },
  { query: `${VALID_QUERY}&avoidStairs=yes`, message: 'avoidStairs must be "true" or "false"; received "yes"' },
])('answers 400 with: $message', async ({ query, message }) => {
  expect(await fetchJson(`/v1/route?${query}`)).toMatchObject({ status: 400, body: { code: 'bad_request', message } });
});

test('quotes only the start of a huge value', async () => {
  const { body } = await fetchJson(`/v1/route?from=${'9'.repeat(10_000)},0&to=${CENTER}&mode=walk`);

  expect(body.message).toMatch(/received "9{60}"$/);
});
