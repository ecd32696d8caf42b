import {fromCsvRow, isExportHeader} from '../../export/csv-columns.js';
import {ImportError} from '../import-error.js';
import type {Cell, SourceRecord} from './source-record.js';

/** How many title and empty rows may precede the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const LISTED_COLUMN_COUNT = 60;
const LISTED_COLUMN_LENGTH = 60;

function listFilledCells(row: string[]): string[] {
  return row.filter(text => text.trim() !== '');
}

export function describeColumns(columns: string[]): string {
  const names = listFilledCells(columns)
    .slice(0, LISTED_COLUMN_COUNT)
    .map(column => JSON.stringify(column.slice(0, LISTED_COLUMN_LENGTH)));
  return `Columns found: ${names.join(', ') || 'none'}`;
}

/** `rows` are the candidates for the header; the first of the widest is listed. */
export function createMissingColumnError(rows: string[][]): ImportError {
  const [columns = []] = rows
    .map(listFilledCells)
    .sort((first, second) => second.length - first.length);
  return new ImportError(
    `The file needs a column for the site's name, and one for its address or columns for its coordinates. ${describeColumns(columns)}. Rename the columns, or map them (--column-map).`,
  );
}

/**
 * Returns a function that converts each row below `header`. It gives no record
 * for an empty row or a repeated header.
 */
export function createRowConverter(header: string[]) {
  const isExport = isExportHeader(header);

  return (row: string[], rowNumber: number): SourceRecord[] => {
    if (row.every((text, index) => !text.trim() || text === header[index])) {
      return [];
    }
    const cells = header.map((column, index): Cell => [
      column,
      row[index] ?? '',
    ]);
    if (listFilledCells(row.slice(header.length)).length > 0) {
      const message = `The row has ${row.length} cells and the header ${header.length}; a cell that contains the separator needs quotes`;
      const skipReason = {code: 'malformed_row', message} as const;
      return [{kind: 'row', rowNumber, cells, skipReason}];
    }
    return isExport
      ? [{kind: 'resource', rowNumber, resource: fromCsvRow(cells)}]
      : [{kind: 'row', rowNumber, cells}];
  };
}
