import { registerContentRoute } from './content/content-route';
import { openContentStore } from './content/content-store';
import type { Config } from './config';
import { createServer } from './create-server';

export interface RunningServer {
  url: string;
  /** Finishes the requests in flight, then releases every resource. */
  close(): Promise<void>;
}

/** Loads the campus, registers every endpoint and listens. A resource is released in an `onClose` hook. */
export async function startServer(config: Config): Promise<RunningServer> {
  const server = await createServer(config);
  try {
    const contentStore = await openContentStore(config.campusDirectory, server.log);
    server.addHook('onClose', () => contentStore.close());

    registerContentRoute(server, contentStore);

    server.get('/health', { config: { rateLimit: false } }, (_request, reply) =>
      reply.header('cache-control', 'no-store').send({
        status: 'ok',
        content: contentStore.getStatus(),
      }),
    );

    const url = await server.listen({ host: config.host, port: config.port });
    return { url, close: () => server.close() };
  } catch (error) {
    await server.close();
    throw error;
  }
}
