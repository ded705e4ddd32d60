import { SECOND_MS } from '@campus-helper/core/time/durations';
import { z } from 'zod';

export const MAX_BODY_BYTES = 5 * 1024 * 1024;

/** The National Weather Service answers 403 without a User-Agent that names the application. */
const USER_AGENT = 'CampusHelper/1.0';

export interface ProviderRequest {
  url: URL | string;
  /** Names the request in error messages, in place of `url`, which can contain a secret. */
  label: string;
  headers?: Record<string, string>;
  /** Headers that hold a key or a token. A request that has them never follows a redirect. */
  credentialHeaders?: Record<string, string>;
  timeoutMs: number;
}

export interface ProviderResponse {
  status: number;
  /** The URL after any redirect. */
  url: string;
  headers: Headers;
  body: Buffer;
}

/**
 * A provider's failure. The message goes to the log and to /health, so it never quotes a header or a body:
 * either can repeat the key.
 */
export class ProviderError extends Error {
  constructor(
    message: string,
    /** The minimum time before the next request. */
    readonly retryDelayMs = 0,
  ) {
    super(message);
  }
}

export class ProviderStatusError extends ProviderError {
  readonly #response: ProviderResponse;

  constructor(label: string, response: ProviderResponse) {
    const retryAfterS = Number(response.headers.get('retry-after')) || 0;
    super(`${label} returned HTTP ${response.status}`, retryAfterS * SECOND_MS);
    this.#response = response;
  }

  /** An accessor, so that a logger that serializes this error does not print the body. */
  get response(): ProviderResponse {
    return this.#response;
  }
}

/** Joins `path` to `baseUrl`, keeping any path prefix of `baseUrl`. */
export function buildProviderUrl(baseUrl: string, path: string, query: Record<string, string> = {}): URL {
  const url = new URL(baseUrl.replace(/\/$/, '') + path);
  url.search = new URLSearchParams(query).toString();
  return url;
}

/** Resolves for the statuses 200 and 304, and throws a `ProviderError` otherwise. */
export async function fetchResponse(request: ProviderRequest): Promise<ProviderResponse> {
  const response = await sendRequest(request).catch((error: unknown) => {
    throw toProviderError(error, request);
  });
  if (response.status !== 200 && response.status !== 304) throw new ProviderStatusError(request.label, response);
  return response;
}

export async function fetchJson<Body>(request: ProviderRequest, schema: z.ZodType<Body>): Promise<Body> {
  const json = parseJsonBody(await fetchResponse(request));
  if (json === undefined) throw new ProviderError(`${request.label} returned a body that is not JSON`);

  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const path = z.core.toDotPath(result.error.issues[0]?.path ?? []);
  throw new ProviderError(`${request.label} returned an invalid value at ${path || 'the top level'}`);
}

/** Returns undefined for a body that is not JSON. */
export function parseJsonBody(response: ProviderResponse): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(response.body));
  } catch {
    return undefined;
  }
}

async function sendRequest(request: ProviderRequest): Promise<ProviderResponse> {
  const response = await fetch(request.url, {
    headers: { 'User-Agent': USER_AGENT, ...request.headers, ...request.credentialHeaders },
    redirect: request.credentialHeaders ? 'manual' : 'follow',
    signal: AbortSignal.timeout(request.timeoutMs),
  });
  const body = response.body ? await readBody(response.body, request.label) : Buffer.alloc(0);
  return { status: response.status, url: response.url, headers: response.headers, body };
}

async function readBody(stream: AsyncIterable<Uint8Array>, label: string): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new ProviderError(`${label} returned more than ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

// The message of a fetch error is dropped because it quotes an invalid header value, which can be the key.
function toProviderError(error: unknown, { label, timeoutMs }: ProviderRequest): ProviderError {
  if (error instanceof ProviderError) return error;
  if (error instanceof Error && error.name === 'TimeoutError') {
    return new ProviderError(`${label} timed out after ${timeoutMs} ms`);
  }
  const code = networkErrorSchema.safeParse(error).data?.cause.code;
  return new ProviderError(`${label} failed: ${code ?? 'invalid URL, header or redirect'}`);
}
