import type {SkipReason} from '../import-summary.js';

export type Cell = [column: string, text: string];

/** A row of a publisher's list, under the publisher's column names. */
export interface RowRecord {
  kind: 'row';
  rowNumber: number;
  cells: Cell[];
  /** Set when the format's own rules already exclude the row. */
  skipReason?: SkipReason;
}

/** An object in the Resource shape, not yet validated. */
export interface ResourceRecord {
  kind: 'resource';
  rowNumber: number;
  resource: Record<string, unknown>;
}

/** The file's own statement that it holds only a part of the source. */
interface TruncationRecord {
  kind: 'truncation';
}

export type SourceRecord = RowRecord | ResourceRecord | TruncationRecord;

/** Decides whether the cells of a table row are the column names. */
export type HeaderPredicate = (columns: string[]) => boolean;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function toCells(texts: Record<string, string | undefined>): Cell[] {
  return Object.entries(texts).map(([column, text]) => [column, text ?? '']);
}
