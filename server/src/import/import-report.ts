import {extname} from 'node:path';
import {stringify} from 'csv-stringify/sync';
import {CSV_OPTIONS} from '../export/csv-cells.js';
import {groupByKeys} from '../geocoding/group-by-keys.js';
import type {ImportSummary, RowWarning, SkippedRow} from './import-summary.js';

/** How many rows the terminal shows for each reason. The report file has all. */
const SKIPPED_EXAMPLE_COUNT = 20;
const WARNING_EXAMPLE_COUNT = 3;

function formatNotices(
  title: string,
  notices: (SkippedRow | RowWarning)[],
  exampleCount: number,
): string[] {
  const groups = groupByKeys(notices, ({code}) => [code]);
  return [...groups].flatMap(([code, rows]) => [
    '',
    `${title}, ${code}: ${rows.length}`,
    ...rows
      .slice(0, exampleCount)
      .map(
        ({rowNumber, name, message}) =>
          `  Row ${rowNumber}${name && ` (${name})`}: ${message}`,
      ),
    ...(rows.length > exampleCount
      ? [
          `  and ${rows.length - exampleCount} more; --report-path lists them all`,
        ]
      : []),
  ]);
}

function formatColumns({columns, ignoredColumns}: ImportSummary): string[] {
  const uses = [...groupByKeys(columns, ({field}) => [field])].map(
    ([field, group]) =>
      `${field} (${group.map(({column}) => column).join(', ')})`,
  );
  return [
    uses.length > 0 && `Columns read: ${uses.join(', ')}`,
    ignoredColumns.length > 0 &&
      `Columns ignored: ${ignoredColumns.join(', ')}`,
  ].filter(line => line !== false);
}

function formatAddressFiles({addressFiles}: ImportSummary): string[] {
  const lines = addressFiles.map(
    ({fileName, county, rowCount}) =>
      `  ${fileName} (${county}), rows: ${rowCount}`,
  );
  const title =
    'To locate the rows without coordinates, load these Census files with import-addresses, then import again:';
  return lines.length > 0 ? ['', title, ...lines] : [];
}

function formatTotals(summary: ImportSummary): string[] {
  const {isDryRun, isPartial, requiresClosureConfirmation} = summary;
  return [
    '',
    `Read ${summary.rowCount} rows: ${summary.createdCount} created, ${summary.updatedCount} updated, ${summary.unchangedCount} unchanged, ${summary.duplicateCount} duplicates, ${summary.skippedCount} skipped.`,
    `Sites with structured hours: ${summary.structuredHoursCount}. Sites closed: ${summary.closedCount}.`,
    isPartial &&
      'The file says that it is incomplete, so no site was closed. Download the whole list.',
    isDryRun &&
      requiresClosureConfirmation &&
      'Closing this many sites needs --confirm-closures.',
    isDryRun && 'Dry run: nothing was changed.',
  ].filter(line => line !== false);
}

/** Control characters from the file are replaced, so that none reaches the terminal. */
export function formatSummary(summary: ImportSummary): string {
  return [
    ...formatColumns(summary),
    ...formatNotices('Warnings', summary.warnings, WARNING_EXAMPLE_COUNT),
    ...formatNotices('Skipped', summary.skippedRows, SKIPPED_EXAMPLE_COUNT),
    ...formatAddressFiles(summary),
    ...formatTotals(summary),
  ]
    .map(line => line.replace(/\p{Cc}/gu, ' '))
    .join('\n')
    .trim();
}

/** A table of the skipped rows and warnings for a .csv path; otherwise the summary as JSON. */
export function formatReport(summary: ImportSummary, path: string): string {
  if (extname(path).toLowerCase() !== '.csv') {
    return `${JSON.stringify(summary, null, 2)}\n`;
  }
  return stringify(
    [
      ...summary.skippedRows.map(row => ({...row, result: 'skipped'})),
      ...summary.warnings.map(row => ({...row, result: 'imported'})),
    ],
    {
      ...CSV_OPTIONS,
      columns: ['rowNumber', 'name', 'result', 'code', 'message'],
    },
  );
}
