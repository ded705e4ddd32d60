import { getRoutePath, routeResultSchema } from '@campus-helper/core/api/route';
import type { RoutingService } from '../adapters/services';
import type { HttpClient } from './http-client';

export function createHttpRoutingService(client: HttpClient): RoutingService {
  return {
    fetchRoute: (request, timeoutMs) => client.getJson(getRoutePath(request), routeResultSchema, { timeoutMs }),
  };
}
