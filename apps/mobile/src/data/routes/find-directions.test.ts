import { decodeGraph } from '@campus-helper/core/routing/graph-format';
import { createRouter } from '@campus-helper/core/routing/router';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FakeBackend, NETWORK_FAULTS, type NetworkFault } from '../../../../../test/app/fake-backend';
import {
  publishSmallCampusMap,
  SMALL_CAMPUS_CONTENT,
  SMALL_CAMPUS_GRAPH,
} from '../../../../../test/builders/small-campus';
import { buildRouteRequest, FIXTURE_BOUNDS } from '../../../../../test/builders/street-map';
import { createHttpClient } from '../../api/http-client';
import { createHttpRoutingService } from '../../api/http-routing-service';
import { findDirections, type RouteSources } from './find-directions';

const REQUEST = buildRouteRequest([0, 0], [400, 300]);
const loadRouter = async () => createRouter(decodeGraph(SMALL_CAMPUS_GRAPH));

function setUpSources(fault: NetworkFault | null = null) {
  const backend = new FakeBackend(SMALL_CAMPUS_CONTENT);
  publishSmallCampusMap(backend);
  backend.fault = fault;
  const routingService = createHttpRoutingService(createHttpClient('http://127.0.0.1', backend.fetch));
  const sources: RouteSources = { campusBounds: FIXTURE_BOUNDS, isOnline: true, routingService, loadRouter: null };
  return { backend, sources };
}

/** Resolves to "pending" when `findDirections` takes longer than `durationMs`. */
async function findDirectionsWithin(durationMs: number, sources: RouteSources) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const directions = findDirections(REQUEST, sources);
  const deadline = new Promise((resolve) => setTimeout(resolve, durationMs + 1, 'pending'));
  const result = Promise.race([directions, deadline]);
  await vi.advanceTimersByTimeAsync(durationMs + 1);
  return result;
}

test.each([
  ['down', 'no_connection'],
  ['slow', 'no_connection'],
  ['html', 'backend_unavailable'],
  ['unexpected-shape', 'backend_unavailable'],
  ['truncated', 'backend_unavailable'],
  ['server-error', 'backend_unavailable'],
] as const)('without the offline map, the fault "%s" fails with %s', async (fault, code) => {
  expect(await findDirectionsWithin(10_000, setUpSources(fault).sources)).toEqual({ kind: 'failed', code });
});

test.each(NETWORK_FAULTS)('with the offline map, the fault "%s" gives a route within 3 s', async (fault) => {
  const directions = await findDirectionsWithin(3_000, { ...setUpSources(fault).sources, loadRouter });

  expect(directions).toMatchObject({ kind: 'found', route: { distanceM: 700 } });
});

test('an unreadable graph gives the failure of a phone without one', async () => {
  const sources = { ...setUpSources('down').sources, loadRouter: () => Promise.reject(new Error('Damaged graph')) };

  expect(await findDirections(REQUEST, sources)).toEqual({ kind: 'failed', code: 'no_connection' });
});

test('does not load the graph while the backend answers', async () => {
  const loadRouterSpy = vi.fn(loadRouter);

  await findDirections(REQUEST, { ...setUpSources().sources, loadRouter: loadRouterSpy });

  expect(loadRouterSpy).not.toHaveBeenCalled();
});

test.each([
  ['start_off_campus', buildRouteRequest([5_000, 0], [0, 0])],
  ['destination_off_campus', buildRouteRequest([0, 0], [5_000, 0])],
])('fails with %s without sending the position', async (code, request) => {
  const { backend, sources } = setUpSources();

  expect(await findDirections(request, sources)).toEqual({ kind: 'failed', code });
  expect(backend.requestedUrls).toEqual([]);
});

test('the offline route equals the backend’s for positions of any precision', async () => {
  const { sources } = setUpSources();
  const meters = fc.integer({ min: -100_000, max: 600_000 }).map((millimeters) => millimeters / 1000);
  const point = fc.tuple(meters, meters);

  await fc.assert(
    fc.asyncProperty(point, point, fc.constantFrom('walk', 'bike'), async (from, to, mode) => {
      const request = buildRouteRequest(from, to, { mode });
      const offlineDirections = await findDirections(request, { ...sources, isOnline: false, loadRouter });

      // The backend's route has been through JSON, which turns -0 into 0.
      expect(await findDirections(request, sources)).toMatchObject(JSON.parse(JSON.stringify(offlineDirections)));
    }),
  );
});
