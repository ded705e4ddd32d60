import type { Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const POLL_INTERVAL_MS = 100;

/** Makes `server.close()` deliver every response in full, and close each connection as soon as it is idle. */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  server.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  // Node closes a connection as idle once its response is buffered, even when a slow client has not received it.
  const hasUnsentBytes = () => [...sockets].some((socket) => socket.writableLength > 0);

  function closeIdleConnections(): void {
    if (!hasUnsentBytes()) server.server.closeIdleConnections();
    // Node does not count a connection as idle before its first request, and proxies open them in advance.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  let timer: NodeJS.Timeout | undefined;
  server.addHook('preClose', async () => {
    while (hasUnsentBytes()) await delay(POLL_INTERVAL_MS);
    // Node closes idle connections only once, so one that is busy now would delay the exit by its keep-alive time.
    timer = setInterval(closeIdleConnections, POLL_INTERVAL_MS);
  });
  server.addHook('onClose', () => clearInterval(timer));
}
