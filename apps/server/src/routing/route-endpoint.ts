import type { RouteErrorCode, RouteResult } from '@campus-helper/core/api/route';
import type { Router } from '@campus-helper/core/routing/router';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../api-error';
import { parseRouteQuery, type RouteQuery } from './route-query';

const ERROR_MESSAGES: Record<RouteErrorCode, string> = {
  start_off_campus: 'from is outside the campus bounds.',
  destination_off_campus: 'to is outside the campus bounds.',
  no_route: 'No path connects from and to for the given mode and avoidStairs.',
};

/** `getRouter` is called for each request, because a content update replaces the router. */
export function registerRouteEndpoint(server: FastifyInstance, getRouter: () => Router): void {
  server.get<{ Querystring: RouteQuery }>('/v1/route', (request, reply) => {
    const outcome = getRouter().findRoute(parseRouteQuery(request.query));
    if (outcome.kind === 'failed') throw new ApiError(422, outcome.code, ERROR_MESSAGES[outcome.code]);
    const result: RouteResult = { ...outcome.route, fetchedAt: new Date().toISOString() };
    // The URL holds a student's position, so no shared cache may keep it.
    reply.header('cache-control', 'no-store').send(result);
  });
}
