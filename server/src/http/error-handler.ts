import {STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import {findStorageFault} from '../database/storage-errors.js';
import {ApiError} from './api-error.js';
import type {ErrorCode} from './error-schemas.js';

const STORAGE_RETRY_SECONDS = 5;

const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

const STATUS_BY_CONNECTION_ERROR: Partial<Record<string, number>> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const fault = findStorageFault(error);
  if (fault) {
    const code = fault.isLocked ? 'database_busy' : 'storage_unavailable';
    return new ApiError(503, code, fault.message, {
      retryAfterSeconds: STORAGE_RETRY_SECONDS,
    });
  }
  const {statusCode = 500, message} = error;
  if (statusCode >= 500) {
    return new ApiError(500, 'internal_error', 'Internal server error');
  }
  const code = ERROR_CODE_BY_STATUS[statusCode] ?? 'invalid_request';
  return new ApiError(statusCode, code, message);
}

/** Sends every failure as an ErrorResponse. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  // The message of a 4xx can quote the request, so it is never logged.
  if (apiError.statusCode >= 500 && apiError.code !== 'database_busy') {
    request.log.error({err: error}, apiError.message);
  }
  const {retryAfterSeconds} = apiError.details;
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply.code(apiError.statusCode).send(apiError.toResponse());
}

export function handleNotFound(): never {
  throw new ApiError(404, 'not_found', 'No route matches the method and path');
}

/** Answers a request that Node's HTTP parser refused, which no route sees. */
export function handleClientError(
  {code}: ConnectionError,
  socket: Socket,
): void {
  const statusCode = STATUS_BY_CONNECTION_ERROR[code] ?? 400;
  const reason = `${STATUS_CODES[statusCode]}`;
  const error = new ApiError(statusCode, 'invalid_request', reason);
  const body = JSON.stringify(error.toResponse());
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${statusCode} ${reason}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
