import {readFile, writeFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {Option, type Command} from 'commander';
import {runWithDatabase} from '../database/run-with-database.js';
import {writeOutput} from '../export/write-output.js';
import {OperatorError} from '../operator-error.js';
import {RESOURCE_TYPES} from '../resources/resource-schemas.js';
import type {
  ColumnMap,
  ImportOptions,
  ImportProgress,
} from './import-options.js';
import {formatReport, formatSummary} from './import-report.js';
import {importResources} from './import-resources.js';

interface CommandOptions extends Pick<
  ImportOptions,
  'sourceUrl' | 'verifiedDate' | 'defaultType' | 'dryRun' | 'confirmClosures'
> {
  source: string;
  columnMap?: string;
  reportPath?: string;
}

/** `importResources` validates the content. */
async function readColumnMap(path: string): Promise<ColumnMap> {
  try {
    return JSON.parse(new TextDecoder().decode(await readFile(path)));
  } catch (error) {
    throw OperatorError.wrap(
      `Cannot read --column-map (${path}) as JSON`,
      error,
    );
  }
}

function printProgress({phase, rowCount}: ImportProgress): void {
  console.error(
    `${phase === 'reading' ? 'Reading' : 'Storing'}: ${rowCount} rows`,
  );
}

async function runImport(
  path: string,
  {source, columnMap, reportPath, ...options}: CommandOptions,
): Promise<void> {
  if (reportPath && resolve(reportPath) === resolve(path)) {
    throw new OperatorError(
      `--report-path (${reportPath}) is the file to import`,
    );
  }
  await runWithDatabase(async database => {
    const importFile = async () => {
      const summary = await importResources(database, {
        ...options,
        path,
        sourceName: source,
        columnMap: columnMap ? await readColumnMap(columnMap) : undefined,
        onProgress: printProgress,
      });
      console.log(formatSummary(summary));
      return summary;
    };
    if (!reportPath) {
      await importFile();
      return;
    }
    // The import runs inside, so that an unwritable path fails before anything is stored.
    await writeOutput(database, reportPath, async temporaryPath =>
      writeFile(temporaryPath, formatReport(await importFile(), reportPath)),
    );
  });
}

export function addImportCommands(program: Command): void {
  program
    .command('import-resources')
    .description('Import a list of sites, or update an earlier import of it')
    .argument(
      '<path>',
      'a CSV, TSV, XLSX, JSON or GeoJSON file, or an HSDS directory or zip file',
    )
    .requiredOption(
      '--source <name>',
      'the publisher, shown as credit; it identifies the list in later imports',
    )
    .option('--source-url <url>', 'the link of the credit')
    .option(
      '--verified-date <date>',
      'YYYY-MM-DD, for rows without a date of their own',
    )
    .addOption(
      new Option(
        '--default-type <type>',
        'for rows that do not show their type',
      ).choices(RESOURCE_TYPES),
    )
    .option('--column-map <path>', 'a JSON object that maps fields to columns')
    .option('--dry-run', 'show the summary and change nothing')
    .option(
      '--report-path <path>',
      'write every skipped row and warning to this .json or .csv file',
    )
    .option('--confirm-closures', 'allow closing a large share of the source')
    .action(runImport);
}
