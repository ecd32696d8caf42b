import {HttpStatusCode, isAxiosError} from 'axios';
import type {ErrorResponse} from './apiTypes';

/** The server's reply to a failed request. Undefined after a network error or a timeout. */
export function getErrorResponse(error: unknown) {
  return isAxiosError<ErrorResponse>(error) ? error.response : undefined;
}

export function isNotFoundError(error: unknown): boolean {
  return getErrorResponse(error)?.status === HttpStatusCode.NotFound;
}
