import {getErrorResponse} from '../../app/services/api/apiErrors';
import type {ErrorResponse} from '../../app/services/api/apiTypes';

type ErrorCode = ErrorResponse['code'];

const SERVER_FAULT_MESSAGE = 'The server ran into a problem. Try again.';

const MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_credentials: 'The e-mail address or the password is wrong.',
  rate_limited: 'Too many failed logins. Wait 15 minutes, then try again.',
  unauthorized: 'Your login had ended. Try again.',
  not_found: 'It does not exist. Check the link.',
  already_withdrawn: 'The sender withdrew this suggestion meanwhile.',
  already_reviewed: 'This suggestion was decided meanwhile.',
  suggestion_changed: 'The sender replaced this suggestion meanwhile.',
  resource_changed: 'The listing changed while you had it open.',
  payload_too_large: 'The file is too large for the server.',
  database_busy:
    'An import is writing to the directory. Try again in a moment.',
  internal_error: SERVER_FAULT_MESSAGE,
};

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorResponse(error)?.data.code;
}

export function describeError(error: unknown): string {
  const response = getErrorResponse(error);
  if (!response) {
    return 'The server did not answer. Check your connection.';
  }
  // A proxy's error page and a failed download have no `code`.
  const {code, message} = response.data;
  return code ? (MESSAGES[code] ?? message) : SERVER_FAULT_MESSAGE;
}
