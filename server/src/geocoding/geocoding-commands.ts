import type {Command} from 'commander';
import type {Database} from '../database/open-database.js';
import {runWithDatabase} from '../database/run-with-database.js';
import {replaceAddressRanges} from './address-range-repository.js';
import {readAddressFile} from './read-address-file.js';

async function importAddressFiles(
  database: Database,
  paths: string[],
): Promise<void> {
  for (const path of paths) {
    const {countyFips, ranges, skippedRangeCount} = await readAddressFile(path);
    replaceAddressRanges(database, countyFips, ranges);
    console.log(
      `${path}: imported ${ranges.length} address ranges, skipped ${skippedRangeCount}`,
    );
  }
}

export function addGeocodingCommands(program: Command): void {
  program
    .command('import-addresses')
    .description(
      'Load street address ranges, replacing those of the same county',
    )
    .argument('<paths...>', 'Census TIGER/Line ADDRFEAT zip files')
    .action((paths: string[]) =>
      runWithDatabase(database => importAddressFiles(database, paths)),
    );
}
