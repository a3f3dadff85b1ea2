import type { FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, codeOf } from '../errors';

const DISK_FULL_CODES = ['SQLITE_FULL', '53100'];

export function failureOf(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const code = codeOf(error);
  if (DISK_FULL_CODES.includes(code) || code.startsWith('SQLITE_IOERR')) {
    const message =
      'The server’s disk is full or failing, so this was not saved. Tell its administrator.';
    return new ApiError(507, 'storage_full', message);
  }
  const { statusCode = 500, message } = error as Error & { statusCode?: number };
  if (statusCode < 500) return new ApiError(statusCode, 'invalid_request', message);
  return new ApiError(500, 'internal', 'The server could not finish this. Try again in a moment.');
}

function tooLarge({ routeOptions }: FastifyRequest): ApiError {
  const kilobytes = (routeOptions.bodyLimit / 1024).toLocaleString('en');
  return new ApiError(413, 'too_large', `The body of this call can be at most ${kilobytes} kB.`);
}

export function sendFailure(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, message, retryAfterSeconds } =
    codeOf(error) === 'FST_ERR_CTP_BODY_TOO_LARGE' ? tooLarge(request) : failureOf(error);
  if (status >= 500) request.log.error({ err: error }, message);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.code(status).type('application/json').send({ error: { code, message } });
}
