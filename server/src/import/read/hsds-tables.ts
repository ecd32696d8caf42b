import {createReadStream} from 'node:fs';
import {readFile, readdir, stat} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {Readable} from 'node:stream';
import {unzipSync} from 'fflate';
import {unescapeFormula} from '../../export/csv-cells.js';
import {ImportError} from '../import-error.js';
import {readCsv} from './read-csv.js';

/** Empty cells are absent. */
export type HsdsRow = Partial<Record<string, string>>;

/** A zip file is extracted in memory; a directory has no limit. */
const MAX_EXTRACTED_BYTES = 2 ** 29;

function extractCsvFiles(archive: Uint8Array) {
  let extractedBytes = 0;
  return unzipSync(archive, {
    filter({name, originalSize}) {
      extractedBytes += originalSize;
      if (extractedBytes > MAX_EXTRACTED_BYTES) {
        throw new ImportError(
          `The zip file holds more than ${MAX_EXTRACTED_BYTES} bytes; extract it and import the directory`,
        );
      }
      return /\.csv$/i.test(name);
    },
  });
}

async function listFiles(path: string) {
  if ((await stat(path)).isDirectory()) {
    return (await readdir(path)).map(name => ({
      name,
      open: (): Readable => createReadStream(join(path, name)),
    }));
  }
  return Object.entries(extractCsvFiles(await readFile(path))).map(
    ([entryPath, bytes]) => ({
      name: basename(entryPath),
      open: () => Readable.from([Buffer.from(bytes)]),
    }),
  );
}

async function readRows(bytes: Readable, fileName: string): Promise<HsdsRow[]> {
  const rows: HsdsRow[] = [];
  const toKey = (column: string) => column.trim().toLowerCase();
  const records = readCsv(bytes, row => row.map(toKey).includes('id'));
  for await (const record of records) {
    if (record.kind !== 'row') {
      continue;
    }
    if (record.skipReason) {
      throw new ImportError(
        `${fileName}, row ${record.rowNumber}: ${record.skipReason.message}`,
      );
    }
    const entries = record.cells
      .map(([column, text]) => [toKey(column), unescapeFormula(text.trim())])
      .filter(([, text]) => text !== '');
    rows.push({...Object.fromEntries(entries), row: `${record.rowNumber}`});
  }
  return rows;
}

/**
 * Opens an HSDS directory or zip file, and returns a function that reads one
 * table. Each row gains its row number as `row`. An absent table has no rows.
 */
export async function openHsdsTables(path: string) {
  const files = await listFiles(path);
  const findFile = (table: string) =>
    files.find(({name}) => name.toLowerCase() === `${table}.csv`);
  const missingTable = ['services', 'locations', 'service_at_location'].find(
    table => !findFile(table),
  );
  if (missingTable) {
    const names = files.map(({name}) => name).join(', ') || 'none';
    throw new ImportError(
      `An HSDS package needs ${missingTable}.csv. Files found: ${names}`,
    );
  }
  return async (table: string): Promise<HsdsRow[]> => {
    const file = findFile(table);
    return file ? readRows(file.open(), file.name) : [];
  };
}
