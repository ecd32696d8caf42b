import {createReadStream, createWriteStream} from 'node:fs';
import {appendFile, mkdir, readdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {stringify} from 'csv-stringify/sync';
import {Zip, ZipDeflate} from 'fflate';
import type {Resource} from '../resources/resource-schemas.js';
import {CSV_OPTIONS} from './csv-cells.js';
import {
  HSDS_COLUMNS,
  TAXONOMY_TERMS,
  toHsdsRows,
  type HsdsTable,
} from './hsds-rows.js';

const TABLES = Object.keys(HSDS_COLUMNS) as HsdsTable[];

/** Programs read these files, and some take a byte order mark for a part of `id`. */
function formatRows(table: HsdsTable, rows: object[], header: boolean): string {
  const columns = HSDS_COLUMNS[table].split(/\s+/);
  return stringify(rows, {...CSV_OPTIONS, bom: false, header, columns});
}

function formatDataPackage(): string {
  const resources = TABLES.map(table => ({
    name: table,
    path: `${table}.csv`,
    profile: 'tabular-data-resource',
    schema: {
      primaryKey: 'id',
      fields: HSDS_COLUMNS[table].split(/\s+/).map(name => ({name})),
    },
  }));
  const dataPackage = {
    name: 'free-food-finder',
    profile: 'tabular-data-package',
    resources,
  };
  return JSON.stringify(dataPackage, null, 2);
}

export async function writeHsdsDirectory(
  batches: Iterable<Resource[]>,
  directory: string,
): Promise<void> {
  const getPath = (table: HsdsTable) => join(directory, `${table}.csv`);
  await mkdir(directory, {recursive: true});
  await writeFile(join(directory, 'datapackage.json'), formatDataPackage());
  for (const table of TABLES) {
    const rows = table === 'taxonomy_terms' ? TAXONOMY_TERMS : [];
    await writeFile(getPath(table), formatRows(table, rows, true));
  }
  for (const batch of batches) {
    const rowsByResource = batch.map(toHsdsRows);
    for (const table of TABLES) {
      const rows = rowsByResource.flatMap(tables => tables[table] ?? []);
      await appendFile(getPath(table), formatRows(table, rows, false));
    }
  }
}

async function* compressDirectory(
  directory: string,
): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    output.push(chunk);
  });
  for (const name of await readdir(directory)) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    for await (const chunk of createReadStream(join(directory, name))) {
      entry.push(chunk);
      yield* output.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}

/** Leaves the tables in a directory beside `path`, for the caller to remove. */
export async function writeHsdsZip(
  batches: Iterable<Resource[]>,
  path: string,
): Promise<void> {
  const directory = `${path}-tables`;
  await writeHsdsDirectory(batches, directory);
  await pipeline(compressDirectory(directory), createWriteStream(path));
}
