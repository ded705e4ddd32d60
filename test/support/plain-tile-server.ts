import Fastify from 'fastify';
import sharp from 'sharp';

const TILE_SIZE_PX = 512;
const TILE_COLOR = '#E4E0DA';

export interface PlainTileServer {
  url: string;
  /** A tile URL with the `{z}`, `{x}` and `{y}` placeholders. */
  urlTemplate: string;
  /** The path of every tile request so far. */
  requestedPaths: string[];
  stop(): Promise<void>;
}

/** Starts a loopback server that answers every path that ends in `.png` with the same single-color tile. */
export async function startPlainTileServer(): Promise<PlainTileServer> {
  const png = await sharp({
    create: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3, background: TILE_COLOR },
  })
    .png()
    .toBuffer();
  const requestedPaths: string[] = [];

  const server = Fastify({ forceCloseConnections: true });
  server.get('/*', (request, reply) => {
    if (!request.url.endsWith('.png')) return reply.callNotFound();
    requestedPaths.push(request.url);
    return reply.type('image/png').header('access-control-allow-origin', '*').send(png);
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, urlTemplate: `${url}/{z}/{x}/{y}.png`, requestedPaths, stop: () => server.close() };
}
