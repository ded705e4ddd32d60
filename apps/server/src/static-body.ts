import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import isFresh from 'fresh';

/** Qualities 10 and 11 take seconds per megabyte. */
const BROTLI_QUALITY = 9;

/** A response body that is compressed once and sent many times. */
export interface StaticBody {
  etag: string;
  identity: Buffer;
  br: Buffer;
  gzip: Buffer;
}

export async function createStaticBody(data: string | Uint8Array): Promise<StaticBody> {
  const identity = Buffer.from(data);
  const [brotliBytes, gzipBytes] = await Promise.all([
    promisify(brotliCompress)(identity, { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
    promisify(gzip)(identity, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  // The ETag is weak because all encodings share it.
  const etag = `W/"${createHash('sha256').update(identity).digest('base64url')}"`;
  return { etag, identity, br: brotliBytes, gzip: gzipBytes };
}

/** Answers 304 when the client's copy is current, and otherwise sends the best encoding that it accepts. */
export function sendStaticBody(request: FastifyRequest, reply: FastifyReply, body: StaticBody): FastifyReply {
  reply.header('etag', body.etag).header('vary', 'accept-encoding');
  // Only the validator is compared: fetch() adds "Cache-Control: no-cache" to every conditional request.
  if (isFresh({ 'if-none-match': request.headers['if-none-match'] }, { etag: body.etag })) {
    return reply.code(304).send();
  }
  const encoding = negotiate(request.headers['accept-encoding'] ?? '', ['br', 'gzip']);
  return encoding ? reply.header('content-encoding', encoding).send(body[encoding]) : reply.send(body.identity);
}
