import {z} from 'zod';
import {idSchema} from '../../resources/field-schemas.js';
import {resourceSchema} from '../../resources/resource-schemas.js';
import {
  resourceChangesSchema,
  suggestionFlagSchema,
  suggestionReceiptSchema,
} from '../../suggestions/suggestion-schemas.js';
import {createPageSchema, pageQuerySchema} from '../paging.js';
import {
  resourceEditSchema,
  storedResourceSchema,
  versionSchema,
} from '../resources/resource-edit-schemas.js';

/** Has no field that identifies the sender. */
const reviewSuggestionSchema = suggestionReceiptSchema
  .extend({
    version: versionSchema,
    changes: resourceChangesSchema,
    flags: z.array(suggestionFlagSchema),
    note: z.string().nullable(),
    reviewedBy: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'ReviewSuggestion'});

const queueFilterSchema = z.enum(['all', 'flagged', 'new']);

export const queueQuerySchema = pageQuerySchema.extend({
  filter: queueFilterSchema
    .default('all')
    .describe('flagged: reported closed or not free; new: proposed sites'),
});

const queueGroupSchema = z
  .object({
    resource: resourceSchema.nullable().describe('Null for a proposed site'),
    suggestionCount: z.int(),
    suggestions: z.array(reviewSuggestionSchema).describe('The oldest few'),
  })
  .meta({id: 'QueueGroup'});

export const queuePageSchema = createPageSchema(queueGroupSchema)
  .extend({counts: z.object({all: z.int(), flagged: z.int(), new: z.int()})})
  .meta({id: 'QueuePage'});

export const reviewSchema = z
  .object({
    suggestion: reviewSuggestionSchema,
    current: storedResourceSchema
      .nullable()
      .describe('Null for a proposed site'),
  })
  .meta({id: 'Review'});

export const reviewVersionsSchema = z
  .object({
    suggestionVersion: versionSchema,
    resourceVersion: versionSchema
      .optional()
      .describe('Required unless the suggestion proposes a site'),
  })
  .meta({id: 'ReviewVersions'});

export const acceptanceSchema = resourceEditSchema
  .extend({
    ...reviewVersionsSchema.shape,
    flags: z
      .array(suggestionFlagSchema)
      .optional()
      .describe('Any accepted flag closes the resource'),
  })
  .meta({
    id: 'Acceptance',
    description:
      'Only the changes and flags given here are applied, so each can be left out or corrected',
  });

export const decisionSchema = suggestionReceiptSchema
  .extend({resourceId: idSchema.nullable()})
  .meta({id: 'Decision'});

export type QueueFilter = z.infer<typeof queueFilterSchema>;
export type QueueQuery = z.infer<typeof queueQuerySchema>;
export type QueueGroup = z.infer<typeof queueGroupSchema>;
export type QueuePage = z.infer<typeof queuePageSchema>;
export type Review = z.infer<typeof reviewSchema>;
export type ReviewVersions = z.infer<typeof reviewVersionsSchema>;
export type Acceptance = z.infer<typeof acceptanceSchema>;
export type Decision = z.infer<typeof decisionSchema>;
