import {z} from 'zod';
import {describeIssue} from '../http/validation.js';
import {
  FIELD_LIMITS,
  addressSchema,
  createTextSchema,
  idSchema,
} from '../resources/field-schemas.js';
import {resourceFieldsSchema} from '../resources/resource-schemas.js';

const fields = resourceFieldsSchema.shape;
const addressParts = addressSchema.shape;

export const resourceChangesSchema = z
  .strictObject({
    name: fields.name,
    type: fields.type,
    address: z
      .strictObject({
        line1: addressParts.line1.min(1),
        city: addressParts.city.min(1),
        state: addressParts.state.min(1),
        zip: addressParts.zip.min(1),
      })
      .partial(),
    lat: fields.lat,
    lng: fields.lng,
    phone: fields.phone.nullable(),
    email: fields.email.nullable(),
    website: fields.website.nullable(),
    hours: fields.hours,
    hoursNote: fields.hoursNote.nullable(),
    season: fields.season.nullable(),
    closures: fields.closures.nullable(),
    languages: fields.languages,
    services: fields.services,
    eligibility: fields.eligibility.nullable(),
    audience: fields.audience.nullable(),
  })
  .partial()
  .meta({
    id: 'ResourceChanges',
    description:
      'null clears an optional field, address may be partial, and an array replaces the old one',
  });

export const suggestionFlagSchema = z.enum(['closed', 'not_free']);
export const suggestionStateSchema = z.enum([
  'pending',
  'accepted',
  'rejected',
  'withdrawn',
]);

export const installSchema = z.object({installId: z.guid().toLowerCase()});

function hasChanges({address, ...otherChanges}: ResourceChanges): boolean {
  return Object.keys({...address, ...otherChanges}).length > 0;
}

/** The paths in `changes` that a proposal of a new resource still needs. */
function listMissingPaths(changes: ResourceChanges): string[][] {
  const missingFields = (['name', 'type'] as const).filter(
    name => changes[name] === undefined,
  );
  const missingParts = addressSchema
    .keyof()
    .options.filter(part => changes.address?.[part] === undefined);
  return [
    ...missingFields.map(name => [name]),
    ...missingParts.map(part => ['address', part]),
  ];
}

export const suggestionRequestSchema = installSchema
  .extend({
    localId: z.guid(),
    resourceId: idSchema.optional().describe('Omitted to propose a new site'),
    changes: resourceChangesSchema.default({}),
    flags: z
      .array(suggestionFlagSchema)
      .overwrite(flags => [...new Set(flags)].sort())
      .default([]),
    note: createTextSchema(FIELD_LIMITS.note).optional(),
  })
  .superRefine(({resourceId, changes, flags, note}, context) => {
    if (resourceId === undefined) {
      for (const path of listMissingPaths(changes)) {
        context.addIssue({
          code: 'custom',
          path: ['changes', ...path],
          ...describeIssue('required', 'Required when resourceId is omitted'),
        });
      }
    } else if (!hasChanges(changes) && flags.length === 0 && !note) {
      context.addIssue({
        code: 'custom',
        path: ['changes'],
        ...describeIssue(
          'empty_suggestion',
          'Expected at least one change, flag or note',
        ),
      });
    }
  })
  .meta({
    id: 'SuggestionRequest',
    description:
      'Other properties, such as state, serverId, createdAt and updatedAt, are ignored',
  });

export const suggestionReceiptSchema = z
  .object({serverId: idSchema, state: suggestionStateSchema})
  .meta({id: 'SuggestionReceipt'});

export const suggestionStatusSchema = suggestionReceiptSchema
  .extend({localId: z.guid(), updatedAt: z.iso.datetime()})
  .meta({id: 'SuggestionStatus'});

export type ResourceChanges = z.infer<typeof resourceChangesSchema>;
export type SuggestionFlag = z.infer<typeof suggestionFlagSchema>;
export type SuggestionState = z.infer<typeof suggestionStateSchema>;
export type SuggestionRequest = z.infer<typeof suggestionRequestSchema>;
export type SuggestionReceipt = z.infer<typeof suggestionReceiptSchema>;
export type SuggestionStatus = z.infer<typeof suggestionStatusSchema>;
