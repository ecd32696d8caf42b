import type {Database} from '../database/open-database.js';
import {findAddressFiles} from '../geocoding/address-files.js';
import {groupByKeys} from '../geocoding/group-by-keys.js';
import type {Address} from '../resources/resource-schemas.js';
import {
  createColumnMapper,
  type ColumnMapper,
} from './columns/column-mapper.js';
import {mapRow} from './columns/map-row.js';
import {ImportError} from './import-error.js';
import {
  PROGRESS_ROW_INTERVAL,
  type ImportOptions,
  type ImportSettings,
} from './import-options.js';
import type {ImportSummary, RowWarning, SkippedRow} from './import-summary.js';
import {composeName} from './normalize/name.js';
import {normalizeResource} from './normalize/normalize-resource.js';
import {normalizeRow} from './normalize/normalize-row.js';
import type {Rejection, RowContext, Site} from './normalize/row-context.js';
import {detectFormat, readSource} from './read/read-source.js';
import {createMissingColumnError, describeColumns} from './read/read-table.js';
import type {ResourceRecord, RowRecord} from './read/source-record.js';
import type {StagingArea} from './store/staging-area.js';

export type StagingReport = Awaited<ReturnType<typeof stageFile>>;

function normalizeRecord(
  record: RowRecord | ResourceRecord,
  mapper: ColumnMapper,
  context: RowContext,
): Site | Rejection {
  if (record.kind === 'resource') {
    return normalizeResource(record.resource, context);
  }
  const row = mapRow(record.cells, mapper);
  const name = composeName(row);
  const {skipReason} = record;
  return skipReason ? {name, skipReason} : normalizeRow(row, name, context);
}

/** A JSON file has no header, so its columns are known only after its last row. */
function summarizeColumns(mapper: ColumnMapper) {
  const columns = mapper.listColumns();
  const names = columns.map(({column}) => column);
  const [absentColumn] = mapper.listAbsentColumns();
  if (absentColumn !== undefined) {
    throw new ImportError(
      `columnMap names a column (${absentColumn}) that the file lacks. ${describeColumns(names)}.`,
    );
  }
  if (names.length > 0 && !mapper.hasRequiredColumns(names)) {
    throw createMissingColumnError([names]);
  }
  return {
    columns: columns.flatMap(({column, field}) =>
      field ? {column, field} : [],
    ),
    ignoredColumns: columns.flatMap(({column, field}) =>
      column && !field ? column : [],
    ),
  };
}

function listAddressFiles(addresses: Address[]): ImportSummary['addressFiles'] {
  const files = addresses.flatMap(findAddressFiles);
  return [...groupByKeys(files, file => [file.fileName]).values()]
    .map(group => ({...group[0], rowCount: group.length}))
    .sort((first, second) => second.rowCount - first.rowCount);
}

/** Reads and normalizes the file into `staging`, and reports on its rows. */
export async function stageFile(
  database: Database,
  staging: StagingArea,
  {path, onProgress}: ImportOptions,
  settings: ImportSettings,
) {
  const format = detectFormat(path);
  const mapper = createColumnMapper(settings.columnMap);
  const skippedRows: SkippedRow[] = [];
  const warnings: RowWarning[] = [];
  const unlocatedAddresses: Address[] = [];

  function stageRecord(record: RowRecord | ResourceRecord): void {
    const {rowNumber} = record;
    const context: RowContext = {database, settings, rowNumber, warnings: []};
    const result = normalizeRecord(record, mapper, context);
    if ('skipReason' in result) {
      const {name, skipReason, address} = result;
      skippedRows.push({rowNumber, name, ...skipReason});
      if (skipReason.code === 'missing_position' && address?.line1) {
        unlocatedAddresses.push(address);
      }
      return;
    }
    const earlierSite = staging.addSite(result, rowNumber);
    if (earlierSite) {
      const message = `Joined to row ${earlierSite.rowNumber}, the same site`;
      context.warnings.push({code: 'duplicate', message});
    }
    const {name} = result.fields;
    warnings.push(
      ...context.warnings.map(item => ({rowNumber, name, ...item})),
    );
  }

  const isHeader = mapper.hasRequiredColumns;
  const {importDate} = settings;
  let rowCount = 0;
  let isPartial = false;
  for await (const record of readSource({path, format, isHeader, importDate})) {
    if (record.kind === 'truncation') {
      isPartial = true;
      continue;
    }
    stageRecord(record);
    rowCount += 1;
    if (rowCount % PROGRESS_ROW_INTERVAL === 0) {
      onProgress?.({phase: 'reading', rowCount});
    }
  }
  if (rowCount === 0) {
    throw new ImportError('The file lists no sites');
  }
  staging.buildIndexes();
  return {
    format,
    rowCount,
    isPartial,
    ...summarizeColumns(mapper),
    addressFiles: listAddressFiles(unlocatedAddresses),
    skippedRows,
    warnings,
  };
}
