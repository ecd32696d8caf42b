import {z} from 'zod';

const skipCodeSchema = z.enum([
  'closed',
  'not_public',
  'not_free',
  'not_food',
  'missing_name',
  'missing_date',
  'missing_position',
  'invalid_position',
  'outside_us',
  'far_from_address',
  'malformed_row',
]);

const warningCodeSchema = z.enum([
  'dropped_field',
  'shortened_field',
  'unknown_type',
  'unknown_hours',
  'duplicate',
  'replaced_id',
]);

const rowNoticeSchema = z.object({
  rowNumber: z.int(),
  name: z.string(),
  message: z.string(),
});

export const importSummarySchema = z
  .object({
    format: z.enum(['csv', 'xlsx', 'json', 'hsds']),
    isDryRun: z.boolean(),
    rowCount: z
      .int()
      .describe(
        'The sum of created, updated, unchanged, duplicate and skipped',
      ),
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    duplicateCount: z
      .int()
      .describe('Rows joined to another row, or to the site of another source'),
    skippedCount: z.int(),
    closedCount: z.int().describe('Resources whose row vanished'),
    structuredHoursCount: z.int().describe('Imported sites with known hours'),
    requiresClosureConfirmation: z.boolean(),
    isPartial: z
      .boolean()
      .describe('The file says that it is incomplete, so nothing is closed'),
    columns: z.array(z.object({field: z.string(), column: z.string()})),
    ignoredColumns: z.array(z.string()),
    skippedRows: z.array(rowNoticeSchema.extend({code: skipCodeSchema})),
    warnings: z.array(rowNoticeSchema.extend({code: warningCodeSchema})),
    addressFiles: z
      .array(
        z.object({fileName: z.string(), county: z.string(), rowCount: z.int()}),
      )
      .describe('Census files that would locate the rows without coordinates'),
  })
  .meta({id: 'ImportSummary'});

export type ImportSummary = z.infer<typeof importSummarySchema>;
export type SkippedRow = ImportSummary['skippedRows'][number];
export type RowWarning = ImportSummary['warnings'][number];
export type SkipReason = Pick<SkippedRow, 'code' | 'message'>;
export type Warning = Pick<RowWarning, 'code' | 'message'>;
