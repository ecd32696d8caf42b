import type {FastifySchemaCompiler} from 'fastify';
import type {z} from 'zod';
import {ApiError} from './api-error.js';
import {
  fieldErrorCodeSchema,
  type FieldError,
  type FieldErrorCode,
} from './error-schemas.js';

/** Bounds the reply to a body that holds thousands of invalid items. */
const MAX_FIELD_ERROR_COUNT = 50;

/** Options for zod's `refine` that give the failure its field error code. */
export function describeIssue(code: FieldErrorCode, message: string) {
  return {message, params: {code}};
}

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  switch (issue.code) {
    case 'custom':
      return fieldErrorCodeSchema.catch('invalid').parse(issue.params?.code);
    case 'invalid_type':
      return issue.input === undefined ? 'required' : 'invalid';
    case 'too_small':
      return issue.origin === 'string' ? 'required' : 'invalid';
    case 'too_big':
      return typeof issue.input === 'number' ? 'invalid' : 'too_long';
    default:
      return 'invalid';
  }
}

function toFieldErrors(issue: z.core.$ZodIssue): FieldError[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map(key => ({
      path: [...issue.path, key].join('.'),
      code: 'not_editable',
      message: 'Not an editable field',
    }));
  }
  const {path, message} = issue;
  return [{path: path.join('.'), code: getFieldErrorCode(issue), message}];
}

export function createValidationError(fieldErrors: FieldError[]): ApiError {
  const summary = fieldErrors
    .map(({path, message}) => (path ? `${path}: ${message}` : message))
    .join('; ');
  return new ApiError(400, 'invalid_request', summary, {fieldErrors});
}

function validateInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): {value: Output} | {error: ApiError} {
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) {
    return {value: result.data};
  }
  const fieldErrors = result.error.issues.flatMap(toFieldErrors);
  return {
    error: createValidationError(fieldErrors.slice(0, MAX_FIELD_ERROR_COUNT)),
  };
}

/** Returns the parsed `input`, or throws a 400 that names each bad field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = validateInput(schema, input);
  if ('error' in result) {
    throw result.error;
  }
  return result.value;
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({schema}) =>
  input =>
    validateInput(schema, input);
