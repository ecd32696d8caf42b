import type {ErrorCode, ErrorResponse, FieldError} from './error-schemas.js';

interface ApiErrorDetails {
  fieldErrors?: FieldError[];
  /** Sent as the Retry-After header. */
  retryAfterSeconds?: number;
}

/** A refusal that the error handler sends to the client as it is. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }

  toResponse(): ErrorResponse {
    const {statusCode, code, message, details} = this;
    return {statusCode, code, message, fieldErrors: details.fieldErrors};
  }
}
