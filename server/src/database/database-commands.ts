import type {Command} from 'commander';
import {backUpDatabase} from './back-up-database.js';
import {runWithDatabase} from './run-with-database.js';
import {resources} from './schema/resources.js';

export function addDatabaseCommands(program: Command): void {
  program
    .command('backup-database')
    .description('write a consistent copy of the database')
    .argument('<path>', 'the file to create')
    .action((path: string) =>
      runWithDatabase(async database => {
        backUpDatabase(database, path);
        const resourceCount = await database.$count(resources);
        console.log(
          `Copied ${database.$client.name} (${resourceCount} resources) to ${path}`,
        );
      }),
    );
}
