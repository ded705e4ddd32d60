import type { Content } from '@campus-helper/core/content/schema';
import type { Fetch } from '../../apps/mobile/src/api/http-client';

export const NETWORK_FAULTS = ['down', 'slow', 'html', 'unexpected-shape', 'truncated', 'server-error'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

type Handler = (url: URL, headers: Record<string, string>) => Response | Promise<Response>;

export function buildJsonResponse(body: unknown, init?: ResponseInit): Response {
  return new Response(JSON.stringify(body), init);
}

function respondWithFault(fault: NetworkFault, signal: AbortSignal): Promise<Response> | Response {
  switch (fault) {
    case 'down':
      throw new TypeError('Network request failed');
    case 'slow':
      return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
    case 'html':
      return new Response('<!doctype html><title>Sign in to Wi-Fi</title>');
    case 'unexpected-shape':
      return buildJsonResponse({ result: 'ok' });
    case 'truncated':
      return new Response('{"meta":{"version":');
    case 'server-error':
      return new Response('Bad Gateway', { status: 502 });
  }
}

/** Answers the app's real HTTP services in memory. */
export class FakeBackend {
  /** While set, every request meets this fault. */
  fault: NetworkFault | null = null;
  readonly requestedUrls: URL[] = [];
  private readonly handlers = new Map<string, Handler>();

  constructor(content: Content) {
    this.publishContent(content);
  }

  setHandler(pathname: string, handler: Handler): void {
    this.handlers.set(pathname, handler);
  }

  publishContent(content: Content): void {
    const etag = `"${content.meta.version}"`;
    this.setHandler('/v1/content', (_url, headers) =>
      headers['If-None-Match'] === etag
        ? new Response(null, { status: 304 })
        : buildJsonResponse(content, { headers: { etag } }),
    );
  }

  countRequests(pathname: string): number {
    return this.requestedUrls.filter((url) => url.pathname === pathname).length;
  }

  readonly fetch: Fetch = async (address, { signal, headers = {} }) => {
    const url = new URL(address);
    this.requestedUrls.push(url);
    if (this.fault) return respondWithFault(this.fault, signal);
    const handler = this.handlers.get(url.pathname);
    return handler
      ? handler(url, headers)
      : buildJsonResponse({ code: 'not_found', message: address }, { status: 404 });
  };
}
