import type { ApiErrorBody } from '@campus-helper/core/api/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Thrown by a route handler to answer with `statusCode` and a `{ code, message }` body. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof ApiError) {
    sendErrorBody(reply, error.statusCode, { code: error.code, message: error.message });
  } else if (error.statusCode !== undefined && error.statusCode < 500) {
    sendErrorBody(reply, error.statusCode, { code: 'bad_request', message: error.message });
  } else {
    request.log.error({ err: error, req: request }, 'Request failed');
    sendErrorBody(reply, 500, { code: 'internal_error', message: 'The server failed to process the request.' });
  }
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
  sendErrorBody(reply, 404, { code: 'not_found', message: `No ${request.method} endpoint has this path.` });
}

function sendErrorBody(reply: FastifyReply, statusCode: number, body: ApiErrorBody): void {
  // The handler may have set the headers of a successful response before it failed.
  reply.code(statusCode).header('cache-control', 'no-store').type('application/json').send(body);
}
