import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {z} from 'zod';
import {STATE_CODES} from '../geocoding/states.js';
import {describeIssue} from '../http/validation.js';

/** Maximum text lengths in characters, and maximum array lengths (`…Count`). */
export const FIELD_LIMITS = {
  id: 100,
  name: 200,
  line1: 200,
  city: 100,
  phone: 40,
  email: 254,
  url: 500,
  hoursNote: 1000,
  eligibility: 1000,
  service: 100,
  language: 35,
  sourceName: 200,
  note: 1000,
  intervalCount: 100,
  closureCount: 50,
  languageCount: 40,
  serviceCount: 30,
} as const;

const US_PHONE_COUNTRIES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'];

/** Returns a US number in any spelling as E.164, and otherwise undefined. */
export function normalizePhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, 'US');
  return phone?.isValid() && US_PHONE_COUNTRIES.includes(phone.country ?? '')
    ? phone.number
    : undefined;
}

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, {abort: true});
}

export const idSchema = z.string().min(1).max(FIELD_LIMITS.id);
export const dateSchema = z.iso.date();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const phoneSchema = createTextSchema(FIELD_LIMITS.phone)
  .check(context => {
    const phone = normalizePhone(context.value);
    if (phone) {
      context.value = phone;
    } else {
      context.issues.push({
        code: 'custom',
        input: context.value,
        ...describeIssue('invalid_phone', 'Expected a US phone number'),
      });
    }
  })
  .describe('Accepted in any US spelling; stored and returned as E.164');

export const emailSchema = createTextSchema(FIELD_LIMITS.email).refine(
  text => z.regexes.email.test(text),
  describeIssue('invalid_email', 'Expected an e-mail address'),
);

const URL_PATTERN = /^https?:\/\/[^\s/?#:%<>[\]\\^|]+(:\d{1,5})?([/?#]\S*)?$/i;

export const urlSchema = createTextSchema(FIELD_LIMITS.url).refine(
  text => URL_PATTERN.test(text) && URL.canParse(text),
  describeIssue('invalid_website', 'Expected an http or https URL'),
);

export const languageSchema = createTextSchema(FIELD_LIMITS.language).regex(
  /^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$/,
  'Expected a BCP 47 language tag',
);

/** Each part may be empty, because some sources give only coordinates. */
export const addressSchema = z
  .object({
    line1: createTextSchema(FIELD_LIMITS.line1),
    city: createTextSchema(FIELD_LIMITS.city),
    state: z
      .string()
      .trim()
      .toUpperCase()
      .refine(
        text => text === '' || STATE_CODES.includes(text),
        describeIssue('invalid_state', 'Expected a two-letter US state code'),
      ),
    zip: z
      .string()
      .trim()
      .refine(
        text => /^(\d{5})?$/.test(text),
        describeIssue('invalid_zip', 'Expected 5 digits'),
      ),
  })
  .meta({id: 'Address'});

export const dateRangeSchema = z
  .object({startDate: dateSchema, endDate: dateSchema})
  .refine(range => range.startDate <= range.endDate, {
    ...describeIssue('invalid_date_range', 'endDate is before startDate'),
    path: ['endDate'],
  })
  .meta({id: 'DateRange', description: 'Both dates are inclusive'});

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export const hoursIntervalSchema = z
  .object({
    day: z.int().min(0).max(6).describe('0 is Sunday'),
    open: z
      .string()
      .refine(
        time => TIME_PATTERN.test(time),
        describeIssue('invalid_hours', 'Expected HH:MM from 00:00 to 23:59'),
      )
      .describe('HH:MM, inclusive'),
    close: z
      .string()
      .refine(
        time => TIME_PATTERN.test(time) || time === '24:00',
        describeIssue('invalid_hours', 'Expected HH:MM from 00:00 to 24:00'),
      )
      .describe('HH:MM, exclusive; earlier than open when it crosses midnight'),
    weeksOfMonth: z
      .array(
        z
          .int()
          .min(-1)
          .max(5)
          .refine(week => week !== 0, 'Expected 1 to 5, or -1'),
      )
      .min(1)
      .max(6)
      .optional()
      .describe('Occurrences of the weekday: 1 to 5, and -1 for the last'),
    months: z.array(z.int().min(1).max(12)).min(1).max(12).optional(),
    date: dateSchema.optional().describe('A single distribution on this date'),
    service: createTextSchema(FIELD_LIMITS.service).min(1).optional(),
  })
  .refine(({open, close}) => open !== close, {
    ...describeIssue('invalid_hours', 'close must differ from open'),
    path: ['close'],
  })
  .refine(({date, day}) => !date || new Date(date).getUTCDay() === day, {
    ...describeIssue('invalid_hours', 'day must be the weekday of date'),
    path: ['day'],
  })
  .meta({id: 'HoursInterval'});
