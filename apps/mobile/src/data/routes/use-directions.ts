import type { RouteRequest } from '@campus-helper/core/api/route';
import type { Bounds } from '@campus-helper/core/geo/coordinates';
import { onlineManager, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters';
import { findRouterLoader } from '../offline-map/use-stored-map';
import { findDirections, type Directions } from './find-directions';

export interface DirectionsQuery {
  /** Undefined without a request, and while the route is being found. */
  directions: Directions | undefined;
  isFetching: boolean;
  retry: () => void;
}

/** Returns `findDirections` with the phone's connectivity, backend and offline map. */
export function useFindDirections(campusBounds: Bounds): (request: RouteRequest) => Promise<Directions> {
  const { routingService, offlineMapFiles } = useAdapters();
  const queryClient = useQueryClient();
  return async (request) => {
    const loadRouter = await findRouterLoader(queryClient, offlineMapFiles);
    return findDirections(request, { campusBounds, isOnline: onlineManager.isOnline(), routingService, loadRouter });
  };
}

/** Returns the directions for the latest `request`, whatever the order of the responses. */
export function useDirections(request: RouteRequest | null, campusBounds: Bounds): DirectionsQuery {
  const loadDirections = useFindDirections(campusBounds);
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['directions', request],
    queryFn: request ? () => loadDirections(request) : skipToken,
    // A route stays on the screen when the signal is lost, and a failure is retried when the signal returns.
    staleTime: ({ state }) => (state.data?.kind === 'found' ? Infinity : 0),
    refetchOnReconnect: true,
  });
  return { directions: data, isFetching, retry: () => void refetch() };
}
