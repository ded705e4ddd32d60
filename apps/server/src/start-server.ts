import { registerContentRoute } from './content/content-route';
import { openContentStore } from './content/content-store';
import type { Config } from './config';
import { createServer } from './create-server';
import { registerFeedEndpoint } from './feed/feed-endpoint';
import { registerMapRoutes } from './map/map-routes';
import { openMapStore } from './map/map-store';
import type { RegisterProviderEndpoint } from './providers/provider-endpoint';
import { registerRouteEndpoint } from './routing/route-endpoint';
import { registerWeatherEndpoint } from './weather/weather-endpoint';

/** Replacements for the endpoints that read the real providers. */
export interface ProviderEndpoints {
  registerWeather?: RegisterProviderEndpoint;
  registerFeed?: RegisterProviderEndpoint;
}

export interface RunningServer {
  url: string;
  /** Finishes the requests in flight, then releases every resource. */
  close(): Promise<void>;
}

/** Loads the campus, registers every endpoint and listens. A resource is released in an `onClose` hook. */
export async function startServer(config: Config, providerEndpoints: ProviderEndpoints = {}): Promise<RunningServer> {
  const server = await createServer(config);
  try {
    const contentStore = await openContentStore(config.campusDirectory, server.log);
    server.addHook('onClose', () => contentStore.close());

    registerContentRoute(server, contentStore);

    const mapStore = await openMapStore(config.campusDirectory, contentStore, server.log);
    server.addHook('onClose', () => mapStore.close());
    registerMapRoutes(server, mapStore);
    registerRouteEndpoint(server, () => mapStore.getMap().router);

    const { registerWeather = registerWeatherEndpoint, registerFeed = registerFeedEndpoint } = providerEndpoints;
    const weather = await registerWeather(server, contentStore, config);
    const feed = await registerFeed(server, contentStore, config);

    server.get('/health', { config: { rateLimit: false } }, (_request, reply) =>
      reply.header('cache-control', 'no-store').send({
        status: 'ok',
        content: contentStore.getStatus(),
        map: mapStore.getStatus(),
        providers: [...weather.listStatuses(), ...feed.listStatuses()],
      }),
    );

    const url = await server.listen({ host: config.host, port: config.port });
    return { url, close: () => server.close() };
  } catch (error) {
    await server.close();
    throw error;
  }
}
