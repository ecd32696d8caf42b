import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {stringify} from 'csv-stringify/sync';
import type {ImportOptions} from '../src/import/import-options.js';
import {importResources} from '../src/import/import-resources.js';
import {createResourceRepository} from '../src/resources/resource-repository.js';
import {TEST_TIME, createTempDirectory, openTestDatabase} from './test-app.js';

type Row = Record<string, unknown>;

/** A row of a fictional list. Each `index` gives another site, 1 km further north. */
export function buildRow(overrides: Row = {}, index = 0): Row {
  return {
    Name: index === 0 ? 'Eastside Pantry' : `Pantry ${index}`,
    Address: `${12 + index} Oak St`,
    City: 'Dayton',
    State: 'OH',
    ZIP: '45402',
    Latitude: 39.758 + index * 0.01,
    Longitude: -84.191,
    ...overrides,
  };
}

export function buildRows(count: number): Row[] {
  return Array.from({length: count}, (_, index) => buildRow({}, index));
}

export function formatCsv(rows: Row[]): string {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return stringify([
    columns,
    ...rows.map(row => columns.map(column => row[column])),
  ]);
}

/** An empty database, and functions that write a file and import it. */
export function createTestImporter() {
  const directory = createTempDirectory();
  const database = openTestDatabase();
  const repository = createResourceRepository(database);
  const listResources = () => [...repository.iterateResources()];

  function writeFile(name: string, content: string | Uint8Array): string {
    const path = join(directory, name);
    writeFileSync(path, content);
    return path;
  }

  async function importPath(
    path: string,
    options: Partial<ImportOptions> = {},
  ) {
    const summary = await importResources(database, {
      path,
      sourceName: 'Valley Food Bank',
      verifiedDate: '2026-12-01',
      time: TEST_TIME,
      ...options,
    });
    const resources = listResources();
    return {summary, resources, resource: resources[0]};
  }

  function importFile(
    name: string,
    content: string | Uint8Array,
    options?: Partial<ImportOptions>,
  ) {
    return importPath(writeFile(name, content), options);
  }

  return {
    directory,
    database,
    repository,
    listResources,
    writeFile,
    importPath,
    importFile,
    importRows: (rows: Row[], options?: Partial<ImportOptions>) =>
      importFile('sites.csv', formatCsv(rows), options),
    importJson: (value: unknown, options?: Partial<ImportOptions>) =>
      importFile('sites.json', JSON.stringify(value), options),
  };
}

/** Imports one row into an empty database. */
export function importRow(overrides: Row, options?: Partial<ImportOptions>) {
  return createTestImporter().importRows([buildRow(overrides)], options);
}
