import {z} from 'zod';
import {
  FIELD_LIMITS,
  addressSchema,
  createTextSchema,
  dateRangeSchema,
  dateSchema,
  emailSchema,
  hoursIntervalSchema,
  idSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  phoneSchema,
  urlSchema,
} from './field-schemas.js';

export const RESOURCE_TYPES = [
  'pantry',
  'meal_site',
  'school_program',
  'mobile',
  'other',
] as const;
export const CATEGORIES = ['meals', 'groceries', 'kids'] as const;

/** Everything that a moderator or an import can write. */
export const resourceFieldsSchema = z.object({
  name: createTextSchema(FIELD_LIMITS.name).min(1),
  type: z.enum(RESOURCE_TYPES),
  address: addressSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  phone: phoneSchema.optional(),
  email: emailSchema.optional(),
  website: urlSchema.optional(),
  hours: z
    .array(hoursIntervalSchema)
    .max(FIELD_LIMITS.intervalCount)
    .describe('Empty when the hours are unknown'),
  hoursNote: createTextSchema(FIELD_LIMITS.hoursNote).min(1).optional(),
  season: dateRangeSchema.optional(),
  closures: z.array(dateRangeSchema).max(FIELD_LIMITS.closureCount).optional(),
  languages: z.array(languageSchema).max(FIELD_LIMITS.languageCount),
  services: z
    .array(createTextSchema(FIELD_LIMITS.service).min(1))
    .max(FIELD_LIMITS.serviceCount),
  eligibility: createTextSchema(FIELD_LIMITS.eligibility).min(1).optional(),
  audience: z
    .enum(['kids', 'seniors', 'restricted'])
    .optional()
    .describe('Set when not everyone may come'),
  lastVerified: dateSchema,
  isVerified: z
    .boolean()
    .default(false)
    .describe('True when lastVerified is a real check, not only an edit date'),
  status: z.enum(['active', 'closed']),
  source: z
    .object({
      name: createTextSchema(FIELD_LIMITS.sourceName).min(1),
      url: urlSchema.optional(),
    })
    .optional(),
});

export const resourceSchema = z
  .object({
    id: idSchema,
    ...resourceFieldsSchema.shape,
    timeZone: z.string().describe('IANA name'),
    categories: z.array(z.enum(CATEGORIES)),
  })
  .meta({id: 'Resource'});

export const RESOURCE_FIELD_NAMES = resourceFieldsSchema.keyof().options;

export type Resource = z.infer<typeof resourceSchema>;
export type ResourceFields = z.infer<typeof resourceFieldsSchema>;
export type ResourceFieldName = keyof ResourceFields;
export type ResourceType = Resource['type'];
export type Category = (typeof CATEGORIES)[number];
export type Address = z.infer<typeof addressSchema>;
export type HoursInterval = z.infer<typeof hoursIntervalSchema>;
export type DateRange = z.infer<typeof dateRangeSchema>;
