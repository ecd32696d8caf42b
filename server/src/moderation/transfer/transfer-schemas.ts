import {z} from 'zod';
import {importSummarySchema} from '../../import/import-summary.js';
import {
  FIELD_LIMITS,
  createTextSchema,
  dateSchema,
  idSchema,
  urlSchema,
} from '../../resources/field-schemas.js';
import {RESOURCE_TYPES} from '../../resources/resource-schemas.js';

const MAX_FILE_NAME_LENGTH = 255;

export const uploadSchema = z.object({
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH).regex(
    /.\.[A-Za-z]{1,10}$/,
    'Expected a file name with an extension',
  ),
  sourceName: createTextSchema(FIELD_LIMITS.sourceName).min(1),
  sourceUrl: urlSchema.optional(),
  verifiedDate: dateSchema
    .optional()
    .describe('For rows without a date of their own'),
  defaultType: z.enum(RESOURCE_TYPES).optional(),
});

export const importJobSchema = uploadSchema
  .extend({
    id: idSchema,
    state: z
      .enum(['checking', 'checked', 'importing', 'imported', 'failed'])
      .describe('checked: the dry run has finished and awaits confirmation'),
    processedRowCount: z.int(),
    summary: importSummarySchema.optional(),
    errorMessage: z.string().optional(),
  })
  .meta({id: 'ImportJob'});

export type Upload = z.infer<typeof uploadSchema>;
export type ImportJob = z.infer<typeof importJobSchema>;
