import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Config } from './config';

/** Returns logger options under which no line contains a key, a token, a client's address or a request's URL. */
export function createLoggerOptions(config: Config): Exclude<FastifyServerOptions['logger'], boolean> {
  const secrets = [config.weatherBugApiKey, config.xBearerToken]
    .filter((secret) => secret !== undefined)
    .flatMap((secret) => [secret, encodeURIComponent(secret)]);

  return {
    level: config.logLevel,
    // A URL can hold a student's position, so the log has the route's pattern instead.
    serializers: { req: (request) => ({ method: request.method, url: request.routeOptions.url }) },
    // Node attaches the bytes of a request that it cannot parse.
    redact: ['err.rawPacket'],
    // An error from the HTTP client can quote a header or a URL.
    hooks: { streamWrite: (line) => secrets.reduce((text, secret) => text.replaceAll(secret, '[Redacted]'), line) },
  };
}

/** Logs one line per response at the debug level. */
export function registerAccessLog(server: FastifyInstance, { logLevel }: Config): void {
  if (logLevel !== 'debug' && logLevel !== 'trace') return;
  server.addHook('onResponse', (request, reply, done) => {
    request.log.debug({ req: request, statusCode: reply.statusCode, durationMs: reply.elapsedTime }, 'Response sent');
    done();
  });
}
