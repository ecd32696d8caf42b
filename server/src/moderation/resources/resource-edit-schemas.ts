import {z} from 'zod';
import {findStateAt} from '../../geocoding/state-locator.js';
import {describeIssue} from '../../http/validation.js';
import {
  latitudeSchema,
  longitudeSchema,
} from '../../resources/field-schemas.js';
import {
  resourceFieldsSchema,
  resourceSchema,
} from '../../resources/resource-schemas.js';
import {resourceChangesSchema} from '../../suggestions/suggestion-schemas.js';
import {createPageSchema} from '../paging.js';

export const versionSchema = z
  .int()
  .min(1)
  .describe('A write that names an outdated version gets a 409');

const fieldNameSchema = resourceFieldsSchema
  .keyof()
  .meta({id: 'ResourceFieldName'});

export const storedResourceSchema = z
  .object({
    resource: resourceSchema,
    version: versionSchema,
    correctedFields: z
      .array(fieldNameSchema)
      .describe('Changed by a moderator, so imports leave them as they are'),
  })
  .meta({id: 'StoredResource'});

const pinSchema = z
  .object({lat: latitudeSchema, lng: longitudeSchema})
  .refine(pin => findStateAt(pin) !== undefined, {
    ...describeIssue('outside_us', 'Expected a position in the US'),
    when: ({issues}) => issues.length === 0,
  });

export const resourceEditSchema = z
  .strictObject({
    changes: resourceChangesSchema.omit({lat: true, lng: true}).optional(),
    pin: pinSchema
      .optional()
      .describe('Required for a new resource, and when the address changes'),
    isChecked: z
      .boolean()
      .optional()
      .describe('The moderator checked the listing, which renews lastVerified'),
  })
  .meta({id: 'ResourceEdit'});

export const resourceUpdateSchema = resourceEditSchema
  .extend({
    version: versionSchema,
    status: resourceFieldsSchema.shape.status.optional(),
  })
  .meta({id: 'ResourceUpdate'});

const revisionValuesSchema = resourceFieldsSchema.meta({id: 'ResourceFields'});

const revisionSchema = z
  .object({
    id: z.int(),
    authorKind: z.enum(['moderator', 'import']),
    authorName: z
      .string()
      .describe("A moderator's e-mail address or a source name"),
    createdAt: z.iso.datetime(),
    before: revisionValuesSchema
      .nullable()
      .describe('Null when the revision created the resource'),
    after: revisionValuesSchema,
    changedFields: z.array(fieldNameSchema),
    canRevert: z.boolean(),
  })
  .meta({id: 'Revision'});

export const revisionPageSchema = createPageSchema(revisionSchema).meta({
  id: 'RevisionPage',
});

export type ResourceEdit = z.infer<typeof resourceEditSchema>;
export type ResourceUpdate = z.infer<typeof resourceUpdateSchema>;
export type Revision = z.infer<typeof revisionSchema>;
