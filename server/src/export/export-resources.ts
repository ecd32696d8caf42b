import {writeFile} from 'node:fs/promises';
import {extname} from 'node:path';
import {stringify} from 'csv-stringify/sync';
import type {Database} from '../database/open-database.js';
import {createResourceRepository} from '../resources/resource-repository.js';
import type {Resource} from '../resources/resource-schemas.js';
import {CSV_OPTIONS} from './csv-cells.js';
import {CSV_COLUMNS, toCsvRow} from './csv-columns.js';
import {writeHsdsDirectory, writeHsdsZip} from './write-hsds.js';
import {writeOutput} from './write-output.js';

export const EXPORT_FORMATS = ['json', 'csv', 'hsds'] as const;

export interface ExportOptions {
  /** For `hsds`, a directory, or a file whose name ends in .zip. */
  path: string;
  format: (typeof EXPORT_FORMATS)[number];
}

type Batches = Iterable<Resource[]>;

const BATCH_SIZE = 500;

/** An array with a resource on each line. */
function* formatJson(batches: Batches): Generator<string> {
  let separator = '[\n';
  for (const batch of batches) {
    yield separator + batch.map(item => JSON.stringify(item)).join(',\n');
    separator = ',\n';
  }
  yield separator === ',\n' ? '\n]\n' : '[]\n';
}

function* formatCsv(batches: Batches): Generator<string> {
  const options = {...CSV_OPTIONS, columns: CSV_COLUMNS};
  yield stringify([], options);
  for (const batch of batches) {
    yield stringify(batch.map(toCsvRow), {
      ...options,
      header: false,
      bom: false,
    });
  }
}

const FILE_WRITERS = {
  json: (batches: Batches, path: string) =>
    writeFile(path, formatJson(batches)),
  csv: (batches: Batches, path: string) => writeFile(path, formatCsv(batches)),
  hsds: writeHsdsZip,
};

/**
 * Streams a snapshot of every resource, closed and out-of-season ones included.
 * The connection cannot write until the promise settles.
 */
export async function exportResources(
  database: Database,
  {path, format}: ExportOptions,
): Promise<{resourceCount: number}> {
  let resourceCount = 0;

  function* readBatches(): Batches {
    let batch: Resource[] = [];
    for (const resource of createResourceRepository(
      database,
    ).iterateResources()) {
      resourceCount += 1;
      if (batch.push(resource) === BATCH_SIZE) {
        yield batch;
        batch = [];
      }
    }
    if (batch.length > 0) {
      yield batch;
    }
  }

  if (format === 'hsds' && extname(path).toLowerCase() !== '.zip') {
    await writeHsdsDirectory(readBatches(), path);
  } else {
    await writeOutput(database, path, temporaryPath =>
      FILE_WRITERS[format](readBatches(), temporaryPath),
    );
  }
  return {resourceCount};
}
