import type {Database} from '../../database/open-database.js';
import type {
  Address,
  ResourceFields,
} from '../../resources/resource-schemas.js';
import type {ImportSettings} from '../import-options.js';
import type {SkipReason, Warning} from '../import-summary.js';

export interface RowContext {
  database: Database;
  settings: ImportSettings;
  rowNumber: number;
  /** Normalizers append to this. */
  warnings: Warning[];
}

/** A valid row, ready to be stored. */
export interface Site {
  fields: ResourceFields;
  /** The source's own id for the row. */
  externalId?: string;
  /** A row in the Resource shape is stored as it is, under `externalId`. */
  isVerbatim?: boolean;
  /** The schedule in the source's words. */
  hoursText?: string;
}

export interface Rejection {
  name: string;
  skipReason: SkipReason;
  /** The address that could not be located. */
  address?: Address;
}

export function warnOfDroppedField(
  {warnings}: RowContext,
  field: string,
  text: string,
): undefined {
  warnings.push({
    code: 'dropped_field',
    message: `${field} (${text}) is invalid and was left out`,
  });
}
