import readExcelFile, {type Row} from 'read-excel-file/node';
import {
  HEADER_SEARCH_ROW_COUNT,
  createMissingColumnError,
  createRowConverter,
} from './read-table.js';
import type {HeaderPredicate, SourceRecord} from './source-record.js';

/** Excel stores a time of day as a date in its first days, around 1900. */
const LAST_TIME_ONLY_YEAR = 1904;
/** Times are fractions of a day, which can fall just short of the minute. */
const ROUNDING_MS = 500;

const timeFormat = new Intl.DateTimeFormat('en-US', {
  timeStyle: 'short',
  timeZone: 'UTC',
});

function formatCell(value: Row[number]): string {
  if (!(value instanceof Date)) {
    return String(value ?? '');
  }
  return value.getUTCFullYear() <= LAST_TIME_ONLY_YEAR
    ? timeFormat.format(value.getTime() + ROUNDING_MS)
    : value.toISOString().split('T')[0];
}

/**
 * Reads every worksheet that has a header. Its title becomes a cell, because
 * publishers sort sites into sheets such as "Soup Kitchens" or "Closed".
 */
export async function* readWorkbook(
  path: string,
  isHeader: HeaderPredicate,
): AsyncGenerator<SourceRecord> {
  const sheets = (await readExcelFile(path)).map(({sheet, data}) => {
    const firstRows = data
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(row => row.map(formatCell));
    return {sheet, data, firstRows, headerIndex: firstRows.findIndex(isHeader)};
  });
  const tables = sheets.filter(({headerIndex}) => headerIndex >= 0);
  if (tables.length === 0) {
    throw createMissingColumnError(sheets.flatMap(({firstRows}) => firstRows));
  }
  for (const {sheet, data, firstRows, headerIndex} of tables) {
    const convertRow = createRowConverter(firstRows[headerIndex]);
    for (let index = headerIndex + 1; index < data.length; index++) {
      for (const record of convertRow(data[index].map(formatCell), index + 1)) {
        yield record.kind === 'row'
          ? {...record, cells: [...record.cells, ['worksheet', sheet]]}
          : record;
      }
    }
  }
}
