import {z} from 'zod';

export const fieldErrorCodeSchema = z.enum([
  'required',
  'invalid',
  'too_long',
  'not_editable',
  'invalid_phone',
  'invalid_email',
  'invalid_website',
  'invalid_zip',
  'invalid_state',
  'invalid_hours',
  'invalid_date_range',
  'outside_us',
  'unknown_resource',
  'empty_suggestion',
]);

const errorCodeSchema = z.enum([
  'invalid_request',
  'unauthorized',
  'invalid_credentials',
  'forbidden',
  'not_found',
  'conflict',
  'already_reviewed',
  'already_withdrawn',
  'suggestion_changed',
  'resource_changed',
  'payload_too_large',
  'rate_limited',
  'internal_error',
  'database_busy',
  'storage_unavailable',
]);

const fieldErrorSchema = z
  .object({
    path: z.string().describe('Dotted path, such as changes.address.zip'),
    code: fieldErrorCodeSchema,
    message: z.string(),
  })
  .meta({id: 'FieldError'});

export const errorResponseSchema = z
  .object({
    statusCode: z.int().min(400).max(599),
    code: errorCodeSchema,
    message: z.string(),
    fieldErrors: z.array(fieldErrorSchema).optional(),
  })
  .meta({id: 'ErrorResponse'});

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;
export type FieldError = z.infer<typeof fieldErrorSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
