import { apiErrorSchema } from '@campus-helper/core/api/error';
import type { z } from 'zod';
import { ServiceError } from '../adapters/service-error';

const DEFAULT_TIMEOUT_MS = 10_000;
const NOT_MODIFIED = 304;

export type Fetch = (url: string, init: { signal: AbortSignal; headers?: Record<string, string> }) => Promise<Response>;

export interface RequestOptions {
  /** Covers the whole request, including the body. */
  timeoutMs?: number;
  headers?: Record<string, string>;
}

export interface HttpClient {
  baseUrl: string;
  /** Passes a 2xx or 304 response to `readBody`. Every failure, also of `readBody`, is a `ServiceError`. */
  get: <Body>(path: string, readBody: (response: Response) => Promise<Body>, options?: RequestOptions) => Promise<Body>;
  getJson: <Body>(path: string, schema: z.ZodType<Body>, options?: RequestOptions) => Promise<Body>;
}

async function readErrorCode(response: Response): Promise<string | null> {
  const body: unknown = await response.json().catch(() => null);
  return apiErrorSchema.safeParse(body).data?.code ?? null;
}

/** On Android, Expo's fetch never settles a body read after an abort or a lost connection, so each step races this. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted before the end of its body')));
  });
}

export function createHttpClient(baseUrl: string, fetchResponse: Fetch): HttpClient {
  const get: HttpClient['get'] = async (path, readBody, { timeoutMs = DEFAULT_TIMEOUT_MS, headers } = {}) => {
    const controller = new AbortController();
    const aborted = rejectOnAbort(controller.signal);
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    let response: Response | undefined;
    try {
      response = await Promise.race([fetchResponse(baseUrl + path, { signal: controller.signal, headers }), aborted]);
      if (response.ok || response.status === NOT_MODIFIED) return await Promise.race([readBody(response), aborted]);
      const code = await Promise.race([readErrorCode(response), aborted]);
      throw new ServiceError(path, { kind: 'http', status: response.status, code });
    } catch (cause) {
      if (cause instanceof ServiceError) throw cause;
      if (controller.signal.aborted) throw new ServiceError(path, { kind: 'timeout' }, { cause });
      throw new ServiceError(path, { kind: response ? 'invalid-response' : 'unreachable' }, { cause });
    } finally {
      clearTimeout(timer);
    }
  };

  return {
    baseUrl,
    get,
    getJson: (path, schema, options) => get(path, async (response) => schema.parse(await response.json()), options),
  };
}
