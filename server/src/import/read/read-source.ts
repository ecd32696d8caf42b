import {createReadStream, statSync} from 'node:fs';
import {extname} from 'node:path';
import {ImportError} from '../import-error.js';
import type {ImportSummary} from '../import-summary.js';
import {readCsv} from './read-csv.js';
import {readHsds} from './read-hsds.js';
import {readJson} from './read-json.js';
import {readWorkbook} from './read-workbook.js';
import type {HeaderPredicate, SourceRecord} from './source-record.js';

type Format = ImportSummary['format'];

interface ReadOptions {
  path: string;
  format: Format;
  isHeader: HeaderPredicate;
  importDate: string;
}

const FORMATS_BY_EXTENSION = new Map<string, Format>([
  ['.csv', 'csv'],
  ['.tsv', 'csv'],
  ['.txt', 'csv'],
  ['.xlsx', 'xlsx'],
  ['.json', 'json'],
  ['.geojson', 'json'],
  ['.zip', 'hsds'],
]);

export function detectFormat(path: string): Format {
  const stats = statSync(path, {throwIfNoEntry: false});
  if (!stats) {
    throw new ImportError(`path (${path}) does not exist`);
  }
  const extension = extname(path).toLowerCase();
  const format = stats.isDirectory()
    ? 'hsds'
    : FORMATS_BY_EXTENSION.get(extension);
  if (!format) {
    const extensions = [...FORMATS_BY_EXTENSION.keys()].join(', ');
    throw new ImportError(
      `The file extension (${extension || 'none'}) must be one of ${extensions}`,
    );
  }
  return format;
}

async function* readRecords({path, format, isHeader, importDate}: ReadOptions) {
  if (format === 'hsds') {
    return yield* readHsds(path, importDate);
  }
  if (format === 'xlsx') {
    return yield* readWorkbook(path, isHeader);
  }
  const bytes = createReadStream(path);
  try {
    yield* format === 'csv' ? readCsv(bytes, isHeader) : readJson(bytes);
  } finally {
    bytes.destroy();
  }
}

/** Streams the records of a file. Every failure to read it is an ImportError. */
export async function* readSource(
  options: ReadOptions,
): AsyncGenerator<SourceRecord> {
  try {
    yield* readRecords(options);
  } catch (error) {
    if (error instanceof ImportError || !(error instanceof Error)) {
      throw error;
    }
    throw new ImportError(
      `The file cannot be read as ${options.format.toUpperCase()}: ${error.message}`,
      {cause: error},
    );
  }
}
