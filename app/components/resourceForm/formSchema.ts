import {z} from 'zod';
import type {DateRange} from '../../common/resource';
import {
  FIELD_LIMITS,
  isValidDateRange,
  parseUsPhone,
  STATE_CODES,
  WEBSITE_PATTERN,
  ZIP_PATTERN,
} from './fieldRules';
import {
  pickChangedValues,
  toFormValues,
  toResourceChanges,
  type FormValues,
} from './formValues';
import {findIntervalError, type IntervalValues} from './intervalValues';
import type {ResourceFields} from './resourceFields';

// The website's Content-Security-Policy forbids the `new Function` call that compiles a schema.
z.config({jitless: true});

export const RESOURCE_TYPES = [
  'pantry',
  'meal_site',
  'school_program',
  'mobile',
  'other',
] as const;
export const AUDIENCES = ['kids', 'seniors', 'restricted'] as const;

const requiredText = z.string('required').min(1, 'required');

function createOptionalTextSchema(
  isValid: (text: string) => unknown,
  errorCode: string,
) {
  return z.string().refine(text => text === '' || isValid(text), errorCode);
}

/** Each message is one of the server's field error codes, so both kinds of error share their translations. */
const changedValuesSchema = z.object({
  name: requiredText.max(FIELD_LIMITS.name, 'too_long'),
  type: z.enum(RESOURCE_TYPES, 'required'),
  line1: requiredText.max(FIELD_LIMITS.line1, 'too_long'),
  city: requiredText.max(FIELD_LIMITS.city, 'too_long'),
  state: requiredText.refine(
    text => STATE_CODES.includes(text),
    'invalid_state',
  ),
  zip: requiredText.regex(ZIP_PATTERN, 'invalid_zip'),
  hours: z
    .array(z.custom<IntervalValues>())
    .max(FIELD_LIMITS.hours, 'too_long')
    .refine(intervals => !intervals.some(findIntervalError), 'invalid_hours')
    .optional(),
  hoursNote: z.string().max(FIELD_LIMITS.hoursNote, 'too_long').optional(),
  season: z
    .custom<DateRange>()
    .refine(isValidDateRange, 'invalid_date_range')
    .nullish(),
  closures: z
    .array(z.custom<DateRange>())
    .max(FIELD_LIMITS.closures, 'too_long')
    .refine(ranges => ranges.every(isValidDateRange), 'invalid_date_range')
    .optional(),
  phone: createOptionalTextSchema(parseUsPhone, 'invalid_phone').optional(),
  email: createOptionalTextSchema(
    text => z.regexes.email.test(text),
    'invalid_email',
  )
    .max(FIELD_LIMITS.email, 'too_long')
    .optional(),
  website: createOptionalTextSchema(
    text => WEBSITE_PATTERN.test(text),
    'invalid_website',
  )
    .max(FIELD_LIMITS.website, 'too_long')
    .optional(),
  services: z
    .array(z.string())
    .max(FIELD_LIMITS.services, 'too_long')
    .optional(),
  languages: z
    .array(z.string())
    .max(FIELD_LIMITS.languages, 'too_long')
    .optional(),
  audience: z.enum(AUDIENCES).nullish(),
  eligibility: z.string().max(FIELD_LIMITS.eligibility, 'too_long').optional(),
});

/**
 * Parses form values into the changes against `original`, which is undefined for a new resource.
 * Only changed fields are validated, so a bad value in the listing never blocks a suggestion.
 */
export function createFormSchema(original: ResourceFields | undefined) {
  const originalValues = toFormValues(original ?? {});
  const valuesSchema: z.ZodType<Partial<FormValues>> = original
    ? changedValuesSchema.partial()
    : changedValuesSchema;
  return z
    .custom<FormValues>()
    .transform(values => pickChangedValues(values, originalValues))
    .pipe(valuesSchema)
    .transform(toResourceChanges);
}
