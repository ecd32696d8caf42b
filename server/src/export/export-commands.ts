import {Option, type Command} from 'commander';
import {runWithDatabase} from '../database/run-with-database.js';
import {
  EXPORT_FORMATS,
  exportResources,
  type ExportOptions,
} from './export-resources.js';

async function runExport(
  path: string,
  {format}: Pick<ExportOptions, 'format'>,
): Promise<void> {
  const {resourceCount} = await runWithDatabase(database =>
    exportResources(database, {path, format}),
  );
  console.log(`Exported ${resourceCount} resources to ${path}`);
}

export function addExportCommands(program: Command): void {
  program
    .command('export-resources')
    .description('Write every resource, closed and out-of-season ones included')
    .argument(
      '<path>',
      'the file to write; for hsds, a directory or a .zip file',
    )
    .addOption(
      new Option('--format <format>', 'the file format')
        .choices(EXPORT_FORMATS)
        .makeOptionMandatory(),
    )
    .action(runExport);
}
