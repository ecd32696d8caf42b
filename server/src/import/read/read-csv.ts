import {pipeline, type Readable} from 'node:stream';
import {parse, type Options} from 'csv-parse';
import {parse as parseText} from 'csv-parse/sync';
import {
  HEADER_SEARCH_ROW_COUNT,
  createMissingColumnError,
  createRowConverter,
} from './read-table.js';
import {readText} from './read-text.js';
import type {HeaderPredicate, SourceRecord} from './source-record.js';

const DELIMITERS = [',', '\t', ';', '|'];

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 2 ** 20,
};

/** The delimiter is the one under which the earliest row is a valid header. */
function findHeader(sample: string, isHeader: HeaderPredicate) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseText(sample, {
      ...PARSER_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      // The sample can end inside a quoted cell.
      skip_records_with_error: true,
    }).map((columns, index) => ({delimiter, columns, rowNumber: index + 1})),
  );
  const [header] = candidates
    .filter(({columns}) => isHeader(columns))
    .sort((first, second) => first.rowNumber - second.rowNumber);
  if (!header) {
    throw createMissingColumnError(candidates.map(({columns}) => columns));
  }
  return header;
}

/** Row numbers are those that a spreadsheet shows. */
export async function* readCsv(
  bytes: Readable,
  isHeader: HeaderPredicate,
): AsyncGenerator<SourceRecord> {
  const {sample, chunks} = await readText(bytes);
  const header = findHeader(sample, isHeader);
  const convertRow = createRowConverter(header.columns);
  const rows = pipeline(
    chunks,
    parse({
      ...PARSER_OPTIONS,
      delimiter: header.delimiter,
      from: header.rowNumber + 1,
    }),
    // An error reaches the caller through the iteration.
    () => {},
  );
  let {rowNumber} = header;
  for await (const row of rows) {
    rowNumber += 1;
    yield* convertRow(row, rowNumber);
  }
}
