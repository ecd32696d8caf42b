import {z} from 'zod';
import {
  FIELD_LIMITS,
  createTextSchema,
  urlSchema,
} from '../resources/field-schemas.js';
import {RESOURCE_TYPES} from '../resources/resource-schemas.js';
import {ImportError} from './import-error.js';

const settingsSchema = z.object({
  sourceName: createTextSchema(FIELD_LIMITS.sourceName).min(1),
  sourceUrl: urlSchema.optional(),
  /** For rows without a date of their own. */
  verifiedDate: z.iso.date('Expected a date as YYYY-MM-DD').optional(),
  /** For rows that do not show their type. */
  defaultType: z.enum(RESOURCE_TYPES).optional(),
  /** The column, or the columns, to read each field from. */
  columnMap: z
    .record(z.string(), z.union([z.string(), z.array(z.string())]))
    .optional(),
});

export interface ImportProgress {
  phase: 'reading' | 'storing';
  rowCount: number;
}

export interface ImportOptions extends z.input<typeof settingsSchema> {
  path: string;
  dryRun?: boolean;
  confirmClosures?: boolean;
  /** Defaults to the current time. */
  time?: Date;
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportSettings extends z.output<typeof settingsSchema> {
  /** YYYY-MM-DD */
  importDate: string;
}

export type ColumnMap = NonNullable<ImportSettings['columnMap']>;

export const PROGRESS_ROW_INTERVAL = 5000;

export function parseSettings(options: ImportOptions): ImportSettings {
  const {time = new Date()} = options;
  const {data, error} = settingsSchema.safeParse(options, {reportInput: true});
  if (error) {
    const [{path, input, message}] = error.issues;
    throw new ImportError(
      `${path.join('.')} (${JSON.stringify(input)}) is invalid: ${message}`,
    );
  }
  const [importDate] = time.toISOString().split('T');
  if (data.verifiedDate && data.verifiedDate > importDate) {
    throw new ImportError(
      `verifiedDate (${data.verifiedDate}) is in the future`,
    );
  }
  return {...data, importDate};
}
